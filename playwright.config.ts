import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/e2e/support/findChromium";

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
