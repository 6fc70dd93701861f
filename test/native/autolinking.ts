import { AUTOLINKING_CLI_PATH, runNodeScript, type Platform } from "./expoCli";

type ExpoModules = Record<string, { path: string }>;
type ReactNativeConfig = { dependencies: Record<string, { root: string }> };

/** Returns the sorted directories of the packages that Gradle or CocoaPods would link. */
export async function listLinkedPackages(
  projectDirectory: string,
  platform: Platform,
): Promise<string[]> {
  async function runAutolinking<Result>(command: string): Promise<Result> {
    const cliArguments = [AUTOLINKING_CLI_PATH, command, "--json", "--platform", platform];
    return JSON.parse(await runNodeScript(cliArguments, projectDirectory));
  }

  const expoModules = await runAutolinking<ExpoModules>("search");
  const { dependencies } = await runAutolinking<ReactNativeConfig>("react-native-config");
  const packageDirectories = new Set([
    ...Object.values(expoModules).map(({ path }) => path),
    ...Object.values(dependencies).map(({ root }) => root),
  ]);
  return [...packageDirectories].sort();
}
