import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { HttpError, NotFoundError } from "./httpError";

const STORAGE_FULL_CODES = ["SQLITE_FULL", "ENOSPC", "EDQUOT"];

export function convertClientError(statusCode: number): HttpError {
  switch (statusCode) {
    case 403:
    case 404:
      return new NotFoundError("page");
    case 413:
      return new HttpError(
        413,
        "too_large",
        "That's too much to send at once. Make it shorter and try again.",
      );
    case 415:
      return new HttpError(415, "unsupported_type", "Send this request as JSON.");
    default:
      return new HttpError(statusCode, "invalid_request", "We couldn't read that request.");
  }
}

/** Converts any thrown value to a response for the user, and logs the unexpected ones. */
export function convertToHttpError(error: unknown, logger: FastifyBaseLogger): HttpError {
  if (error instanceof HttpError) return error;

  const { statusCode = 500, code } = error as FastifyError;
  if (statusCode < 500) return convertClientError(statusCode);

  logger.error({ err: error }, "Request failed");
  return STORAGE_FULL_CODES.includes(code)
    ? new HttpError(
        507,
        "storage_full",
        "The server is out of space, so nothing was saved. Try again later.",
      )
    : new HttpError(500, "internal_error", "Something went wrong on our side. Please try again.");
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, field } = convertToHttpError(error, request.log);
  void reply.code(statusCode).send({ code, message, field });
}

/** Replaces the default handler, which logs and returns the URL with its query string. */
export function handleNotFound(): never {
  throw new NotFoundError("page");
}
