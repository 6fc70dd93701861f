import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";
import { createJobs } from "./jobs";
import { scheduleJobs } from "./platform/scheduler";

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens, runs the scheduled jobs, and finishes in-flight requests on SIGINT or SIGTERM. */
export async function startServer(app: FastifyInstance): Promise<void> {
  const { port, host } = app.context.config;
  scheduleJobs(app, createJobs(app.context));
  try {
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw new Error(`Cannot listen on HOST ${host}, PORT ${port}: ${(error as Error).message}`, {
      cause: error,
    });
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, "Uncaught error");
    app.log.info({ signal }, "Shutting down");
    await app.close();
  });
}
