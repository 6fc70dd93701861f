import { rmSync } from "node:fs";
import { onTestFinished } from "vitest";
import { startDeployment } from "../../../bench/durability/deployment";
import { createTemporaryDirectory, startTestServer } from "../../server";

// What these functions create is removed when the calling test finishes.

export function createTestDirectory() {
  const directory = createTemporaryDirectory();
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs the built server in a child process. */
export async function deployServer(variables = {}) {
  const deployment = await startDeployment(variables);
  onTestFinished(deployment.dispose);
  return deployment;
}

/** Runs the app in this process, for a test that needs options which the `server` fixture lacks. */
export async function startConfiguredServer(options) {
  const server = await startTestServer(options);
  onTestFinished(server.dispose);
  return server;
}
