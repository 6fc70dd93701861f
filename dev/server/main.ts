import path from "node:path";
import { parseArgs } from "node:util";
import { createDraftGenerator } from "../../backend/src/adapters/createDraftGenerator";
import { createSmtpMailer } from "../../backend/src/adapters/smtpMailer";
import { buildApp } from "../../backend/src/app";
import { loadConfig } from "../../backend/src/config";
import { exitWithError } from "../../backend/src/platform/exitWithError";
import { createLogger } from "../../backend/src/platform/logger";
import { systemClock } from "../../backend/src/platform/time";
import { startServer } from "../../backend/src/startServer";
import { DEFAULT_API_PORT } from "../devApi";
import { allowPreviewOrigins, registerDevRoutes } from "./devRoutes";
import { DEV_DIRECTORY, spawnExpoCli } from "./expoCli";
import { startMailbox } from "./mailbox";
import { seedIfEmpty } from "./seed/seedNeighbourhood";

const apiPort = process.env.PORT ?? DEFAULT_API_PORT;
const metroPort = process.env.METRO_PORT ?? "8081";

const INSTRUCTIONS = `
Overfence is starting. Ctrl-C stops it.

  iOS simulator     press i
  Android emulator  press a
  Phone             run "npm run dev -- --lan" and scan the QR code
                    (these three need a development build: see docs/phone-builds.md)
  API reference     http://localhost:${apiPort}/docs
  Browser preview   http://localhost:${metroPort}

The purple tab on the app's left edge has the test logins and the latest mail.
`;

const LAN_WARNING =
  "Warning: with --lan, anyone on this network can use the test logins and read the sign-in codes.\n";

async function startApi(host: string): Promise<void> {
  const mailbox = await startMailbox(({ to, text }) =>
    console.log(`Mail to ${to}: ${text.split("\n")[0]}`),
  );
  const config = loadConfig({
    CURRENCY: "GBP",
    LOG_LEVEL: "warn",
    ...process.env,
    PORT: apiPort,
    HOST: host,
    PUBLIC_URL: `http://localhost:${apiPort}`,
    // A separate variable, so that a production DATA_DIR in the shell never gets test logins.
    DATA_DIR: process.env.DEV_DATA_DIR ?? path.join(DEV_DIRECTORY, ".data"),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "Overfence <hello@overfence.example>",
  });
  config.passkeys.origins.push(`http://localhost:${metroPort}`);

  const logger = createLogger(config.logLevel);
  const app = await buildApp({
    config,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    draftGenerator: createDraftGenerator(config, logger),
  });
  await allowPreviewOrigins(app, [
    `http://localhost:${metroPort}`,
    `http://127.0.0.1:${metroPort}`,
  ]);
  registerDevRoutes(app, mailbox);
  await startServer(app);
  await seedIfEmpty(app);
}

try {
  const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  await startApi(lan ? "0.0.0.0" : "127.0.0.1");
  console.log(INSTRUCTIONS);
  if (lan) console.warn(LAN_WARNING);

  const expoProcess = spawnExpoCli(
    ["start", "--dev-client", lan ? "--lan" : "--localhost", "--port", metroPort],
    { EXPO_PUBLIC_API_PORT: apiPort },
  );
  expoProcess.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("exit", () => expoProcess.kill());
} catch (error) {
  exitWithError(error);
}
