import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";

export const PLATFORMS = ["ios", "android"] as const;
export type Platform = (typeof PLATFORMS)[number];

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "../..");
export const RELEASE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "apps/mobile");
export const DEVELOPMENT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev");

const require = createRequire(import.meta.url);
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
export const AUTOLINKING_CLI_PATH = require.resolve("expo/bin/autolinking");

/** Allows for a loaded machine, on which Metro compiles about 2,000 modules with an empty cache. */
export const CLI_TIMEOUT_MS = 20 * 60_000;

export const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** Keeps the developer's own build settings, from the shell or from .env, out of the tests. */
const UNSET_BUILD_VARIABLES = {
  EXPO_NO_DOTENV: "1",
  SERVER_URL: undefined,
  APP_ID: undefined,
  BUILD_NUMBER: undefined,
  GOOGLE_MAPS_ANDROID_KEY: undefined,
  BUGSNAG_API_KEY: undefined,
};

/** Resolves with stdout. Rejects with an error whose message includes stderr. */
export async function runNodeScript(
  scriptArguments: string[],
  workingDirectory: string,
  variables: Record<string, string | undefined> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, scriptArguments, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      // Vitest sets NODE_ENV to "test", which changes how Babel compiles a bundle.
      NODE_ENV: undefined,
      ...OFFLINE_VARIABLES,
      ...UNSET_BUILD_VARIABLES,
      ...variables,
    },
  });
  return stdout;
}
