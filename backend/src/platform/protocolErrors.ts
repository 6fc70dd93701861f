import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import type { ConnectionError, FastifyInstance } from "fastify";
import { convertClientError } from "./errorHandler";
import { NotFoundError } from "./httpError";

const STATUS_BY_ERROR_CODE: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** Answers a request that Node's HTTP parser rejected, which no route or error handler sees. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  const { statusCode, code, message } = convertClientError(STATUS_BY_ERROR_CODE[error.code] ?? 400);
  const body = JSON.stringify({ code, message });
  const responseLines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
    "",
    body,
  ];
  if (socket.writable) socket.write(responseLines.join("\r\n"));
  socket.destroy();
}

/**
 * Allows a WebSocket upgrade on `socketUrl` only, and no plain request there. On any other route,
 * the WebSocket plugin would accept the upgrade and log the URL with its token.
 */
export function registerUpgradeGuard(app: FastifyInstance, socketUrl: string): void {
  app.addHook("onRequest", (request, _reply, done) => {
    const isSocketRoute = request.routeOptions.url === socketUrl;
    done(request.ws === isSocketRoute ? undefined : new NotFoundError("page"));
  });
}
