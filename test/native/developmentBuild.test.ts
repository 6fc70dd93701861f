import { expect, onTestFinished, test, vi } from "vitest";
import { listLinkedPackages } from "./autolinking";
import { CLI_TIMEOUT_MS, DEVELOPMENT_DIRECTORY, PLATFORMS, RELEASE_DIRECTORY } from "./expoCli";
import { generateNativeProject } from "./prebuild";

vi.setConfig({ testTimeout: CLI_TIMEOUT_MS });

test.each(PLATFORMS)("links the same %s packages as the release app", async (platform) => {
  const releasePackages = await listLinkedPackages(RELEASE_DIRECTORY, platform);
  const developmentPackages = await listLinkedPackages(DEVELOPMENT_DIRECTORY, platform);

  expect(releasePackages).toContainEqual(expect.stringContaining("expo-image-picker"));
  expect(developmentPackages).toEqual(releasePackages);
});

test.each([
  ["ios", "OverfenceDev.xcodeproj/project.pbxproj"],
  ["android", "app/build.gradle"],
] as const)("generates its %s project with a separate app id", async (platform, relativePath) => {
  const project = await generateNativeProject("dev", platform);
  onTestFinished(project.deleteFiles);

  expect(project.readFile(relativePath)).toContain("app.overfence.dev");
});
