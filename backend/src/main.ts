import { createDraftGenerator } from "./adapters/createDraftGenerator";
import { createSmtpMailer } from "./adapters/smtpMailer";
import { buildApp } from "./app";
import { loadConfig } from "./config";
import { OWNER_ONLY_UMASK } from "./paths";
import { exitWithError } from "./platform/exitWithError";
import { createLogger } from "./platform/logger";
import { systemClock } from "./platform/time";
import { startServer } from "./startServer";

process.umask(OWNER_ONLY_UMASK);
// Drops a log line that cannot be written. pino's own destination hangs the server on a full disk.
process.stdout.on("error", () => {});

try {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel, process.stdout);
  const app = await buildApp({
    config,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    draftGenerator: createDraftGenerator(config, logger),
  });
  await startServer(app);
} catch (error) {
  exitWithError(error);
}
