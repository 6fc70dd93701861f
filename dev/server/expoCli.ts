import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const DEV_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

/** Runs the Expo CLI on the dev project, in this terminal and without network access. */
export function spawnExpoCli(
  cliArguments: string[],
  variables: Record<string, string> = {},
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    env: {
      ...process.env,
      ...variables,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_UNSTABLE_BONJOUR: "0",
      // Without a terminal, Expo would otherwise download React Native DevTools.
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
    },
  });
}
