import { once } from "node:events";
import { connect, createServer } from "node:net";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** Returns the port of a loopback server that accepts connections and never writes. */
export async function startSilentServer() {
  const listener = createServer((socket) => socket.on("error", () => socket.destroy()).resume());
  await once(listener.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void listener.close());
  return listener.address().port;
}

/** Returns the URL of a loopback SMTP server with the smtp-server `handlers`. */
export async function startSmtpServer(handlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    ...handlers,
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtpServer.close());
  return `smtp://127.0.0.1:${smtpServer.server.address().port}`;
}

/** Opens a TCP connection to `server`, for requests that an HTTP client cannot produce. */
export async function openRawConnection(server) {
  const socket = connect(Number(new URL(server.url).port), "127.0.0.1");
  onTestFinished(() => void socket.destroy());
  await once(socket, "connect");
  let receivedText = "";
  socket.on("data", (chunk) => (receivedText += chunk));
  socket.on("error", () => socket.destroy());
  return { write: (text) => socket.write(text), getReceivedText: () => receivedText };
}

/** Resolves with the close code. Unlike `once`, it tolerates an error before the close. */
export function waitForClose(socket) {
  socket.on("error", () => socket.terminate());
  return new Promise((resolve) => socket.on("close", resolve));
}

/** For `expect.poll`, whose default timeout is too short for a loaded machine. */
export const POLL_OPTIONS = { timeout: 20_000 };
