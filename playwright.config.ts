import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

export default defineConfig({
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "captureScreens.ts" },
  ],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/London",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
