import { execFile } from "node:child_process";
import path from "node:path";
import { onTestFinished } from "vitest";
import { createServerEnvironment } from "../../server";
import { findFreePort, SERVER_BUNDLE_PATH } from "../../server/serverProcess";
import { createTestDirectory } from "./fixtures";

const ADMIN_BUNDLE_PATH = path.join(path.dirname(SERVER_BUNDLE_PATH), "admin.js");

function runBundle(nodeArguments, variables) {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      nodeArguments,
      { env: variables },
      (_, stdout, stderr) =>
        resolve({
          exitCode: child.exitCode,
          stdout,
          errorLines: stderr.split("\n").filter(Boolean),
        }),
    );
    onTestFinished(() => void child.kill("SIGKILL"));
  });
}

/** Runs `npm run admin`, and resolves with `{exitCode, stdout, errorLines}`. */
export function runAdminCommand(dataDirectory, ...commandArguments) {
  return runBundle([ADMIN_BUNDLE_PATH, ...commandArguments], { DATA_DIR: dataDirectory });
}

/** Runs `npm start` with a valid environment except for `overrides`, until it exits by itself. */
export async function runServerUntilExit(overrides) {
  const port = await findFreePort();
  const variables = createServerEnvironment({
    PORT: String(port),
    DATA_DIR: createTestDirectory(),
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MODEL_BASE_URL: `http://127.0.0.1:${port}`,
    MODEL_DIR: process.env.MODEL_DIR,
    ...overrides,
  });
  return runBundle([SERVER_BUNDLE_PATH], variables);
}
