import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { readBundle } from "./bundles";
import {
  CLI_TIMEOUT_MS,
  DEVELOPMENT_DIRECTORY,
  EXPO_CLI_PATH,
  PLATFORMS,
  runNodeScript,
} from "./expoCli";

const EXPORT_ARGUMENTS = [EXPO_CLI_PATH, "export", "--dev", "--no-bytecode", "--source-maps"];

vi.setConfig({ testTimeout: CLI_TIMEOUT_MS });

test.each(PLATFORMS)("bundles the dev entry point with the %s adapters", async (platform) => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "overfence-bundle-"));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));

  await runNodeScript(
    [...EXPORT_ARGUMENTS, "--platform", platform, "--output-dir", outputDirectory],
    DEVELOPMENT_DIRECTORY,
  );

  const { sourcePaths } = readBundle(outputDirectory, platform);
  expect(sourcePaths).toContain("/apps/mobile/adapters/phoneServices.ts");
});
