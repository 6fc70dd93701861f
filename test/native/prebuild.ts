import { readFileSync } from "node:fs";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { EXPO_CLI_PATH, REPOSITORY_DIRECTORY, runNodeScript, type Platform } from "./expoCli";

const GENERATED_NAMES = ["android", "ios", "dist", "node_modules", ".expo", ".data"];

export interface NativeProject {
  /** The generated `ios` or `android` directory. */
  directory: string;
  readFile(relativePath: string): string;
  deleteFiles(): Promise<void>;
}

/**
 * Runs `expo prebuild` on a temporary copy of `workspace`.
 * The copy of apps/mobile has no dev/ or test/ beside it.
 */
export async function generateNativeProject(
  workspace: "apps/mobile" | "dev",
  platform: Platform,
  variables: Record<string, string> = {},
): Promise<NativeProject> {
  const copyDirectory = await mkdtemp(path.join(tmpdir(), "overfence-prebuild-"));
  for (const entry of new Set(["package.json", "tsconfig.base.json", "apps/mobile", workspace])) {
    await cp(path.join(REPOSITORY_DIRECTORY, entry), path.join(copyDirectory, entry), {
      recursive: true,
      filter: (sourcePath) => !GENERATED_NAMES.includes(path.basename(sourcePath)),
    });
  }
  await symlink(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(copyDirectory, "node_modules"),
    "junction",
  );

  const workspaceDirectory = path.join(copyDirectory, workspace);
  await runNodeScript(
    [EXPO_CLI_PATH, "prebuild", "--no-install", "--platform", platform],
    workspaceDirectory,
    variables,
  );
  const directory = path.join(workspaceDirectory, platform);
  return {
    directory,
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), "utf8"),
    deleteFiles: () => rm(copyDirectory, { recursive: true }),
  };
}
