// Exports and checks the release bundles: npm run export -w apps/mobile
import { spawnSync } from "node:child_process";
import path from "node:path";
import { assertReleaseSources, readBundle } from "./bundles";
import { EXPO_CLI_PATH, OFFLINE_VARIABLES, PLATFORMS, RELEASE_DIRECTORY } from "./expoCli";

const BYTES_PER_MB = 1_000_000;

// On Linux, the Hermes compiler is published for x64 only.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";

const cliArguments = ["export", "--platform", "ios", "--platform", "android", "--source-maps"];
if (!canCompileBytecode) cliArguments.push("--no-bytecode");

const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
  cwd: RELEASE_DIRECTORY,
  stdio: "inherit",
  env: { ...process.env, ...OFFLINE_VARIABLES },
});
if (status !== 0) process.exit(status ?? 1);

const formatName = canCompileBytecode ? "Hermes bytecode" : "JavaScript";
for (const platform of PLATFORMS) {
  const { sizeBytes, sourcePaths } = readBundle(path.join(RELEASE_DIRECTORY, "dist"), platform);
  assertReleaseSources(sourcePaths);
  const sizeMb = (sizeBytes / BYTES_PER_MB).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB of ${formatName}, ${sourcePaths.length} modules, none from dev/, test/ or bench/`,
  );
}
