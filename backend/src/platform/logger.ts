import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { pino, type DestinationStream } from "pino";

/** Omits the query string, which holds socket tokens and coordinates. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, path: request.url.split("?")[0] };
}

export function createLogger(level: string, destination?: DestinationStream): FastifyBaseLogger {
  return pino({ level, serializers: { req: serializeRequest } }, destination);
}
