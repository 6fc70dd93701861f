import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{backend,packages}/**/*.test.ts", "test/{system,native}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
