import { defineConfig } from "vitest/config";

if (!process.env.MODEL_DIR) {
  throw new Error("Missing environment variable MODEL_DIR: expected the model files' directory");
}

export default defineConfig({
  test: { include: ["test/models/**/*.test.ts"], testTimeout: 60_000, hookTimeout: 60_000 },
});
