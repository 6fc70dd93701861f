import {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import { pino, type DestinationStream } from "pino";

/** Logs the route's pattern, because a query string or an unknown path can hold a token or a point. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, path: request.routeOptions.url };
}

/** Logs each request once, with its outcome, instead of on arrival and again on completion. */
export class SingleLineLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, "Request received");
  }

  override requestCompleted(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) request.log.error({ ...fields, err: error }, "Response failed");
    else request.log.info(fields, "Request completed");
  }
}

export function createLogger(level: string, destination?: DestinationStream): FastifyBaseLogger {
  return pino({ level, serializers: { req: serializeRequest } }, destination);
}
