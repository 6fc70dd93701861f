import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createSmtpMailer } from "../../backend/src/adapters/smtpMailer";
import { buildApp } from "../../backend/src/app";
import { loadConfig } from "../../backend/src/config";
import { createJobs } from "../../backend/src/jobs";
import { createLogger } from "../../backend/src/platform/logger";
import { startMailbox } from "../../dev/server/mailbox";
import { createFakeClock } from "../fakes/fakeClock";
import { createFakeDraftGenerator } from "../fakes/fakeDraftGenerator";

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), "overfence-test-"));
}

export function createServerEnvironment(overrides) {
  return {
    PORT: "3000",
    HOST: "127.0.0.1",
    PUBLIC_URL: "http://localhost:3000",
    MAIL_FROM: "hello@overfence.example",
    ...overrides,
  };
}

/**
 * Starts the real app on loopback, with SQLite in a temporary directory and mail over SMTP.
 * `configureApp` runs before it listens. Scheduled jobs run only through `runJobs`.
 */
export async function startTestServer({
  environment = {},
  draftGenerator = createFakeDraftGenerator(),
  configureApp = undefined,
} = {}) {
  const mailbox = await startMailbox();
  const clock = createFakeClock();
  const dataDirectory = environment.DATA_DIR ?? createTemporaryDirectory();
  const config = loadConfig(
    createServerEnvironment({ DATA_DIR: dataDirectory, SMTP_URL: mailbox.smtpUrl, ...environment }),
  );
  const logLines = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });

  const server = {
    app: undefined,
    port: 0,
    url: "",
    clock,
    dataDirectory,
    draftGenerator,
    logLines,
    mailbox,
    /** After `stop`, starts again with the same port and data. */
    async start() {
      server.app = await buildApp({
        config,
        clock,
        logger,
        draftGenerator,
        mailer: createSmtpMailer(config),
      });
      await configureApp?.(server.app, server);
      server.url = await server.app.listen({ host: "127.0.0.1", port: server.port });
      server.port = Number(new URL(server.url).port);
    },
    async stop() {
      for (const socket of server.app.websocketServer.clients) socket.terminate();
      const timer = setInterval(() => server.app.server.closeAllConnections(), 10);
      await server.app.close();
      clearInterval(timer);
    },
    async restart() {
      await server.stop();
      await server.start();
    },
    async runJobs() {
      const { dropDeadSockets: _socketJob, ...databaseJobs } = createJobs(server.app.context);
      for (const runJob of Object.values(databaseJobs)) await runJob();
    },
    async dispose() {
      await server.stop();
      await mailbox.close();
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
