import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";
import { createJobs } from "./jobs";
import { scheduleJobs } from "./platform/scheduler";

const IDLE_CHECK_INTERVAL_MS = 50;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;
const REQUEST_DRAIN_TIMEOUT_MS = 5000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const STOP_SIGNALS = ["SIGINT", "SIGTERM"] as const;

/** `app.close` alone waits for every connection, so one silent client would block it. */
async function closeServer(app: FastifyInstance): Promise<void> {
  const { server, websocketServer } = app;
  const timers = [
    // A keep-alive connection becomes idle when its in-flight request ends.
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS),
    setTimeout(() => {
      for (const socket of websocketServer.clients) socket.terminate();
    }, CLOSE_HANDSHAKE_TIMEOUT_MS),
    setTimeout(() => server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS),
  ];
  await app.close();
  for (const timer of timers) clearTimeout(timer);
}

function registerShutdownHandlers(app: FastifyInstance): void {
  // close-with-grace aborts at a second signal, and Ctrl-C under `npm start` can deliver two: one
  // from the terminal and one from npm. So these signals have listeners of their own.
  const options = { delay: SHUTDOWN_TIMEOUT_MS, skip: [...STOP_SIGNALS] };
  let isClosing = false;
  const { close } = closeWithGrace(options, async ({ err }) => {
    isClosing = true;
    if (err) app.log.error({ err }, "Uncaught error");
    app.log.info("Shutting down");
    await closeServer(app);
  });
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      if (!isClosing) close();
    });
  }
}

/** Listens, runs the scheduled jobs, and finishes in-flight requests on SIGINT or SIGTERM. */
export async function startServer(app: FastifyInstance): Promise<void> {
  const { port, host } = app.context.config;
  scheduleJobs(app, createJobs(app.context));
  await app.ready();
  try {
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw new Error(`Cannot listen on HOST ${host}, PORT ${port}: ${(error as Error).message}`, {
      cause: error,
    });
  }

  registerShutdownHandlers(app);
}
