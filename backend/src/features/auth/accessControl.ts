import type { FastifyInstance, FastifyRequest } from "fastify";
import { HttpError } from "../../platform/httpError";
import { createSuspendedError, findSession, renewSession, type Session } from "./sessions";

function readToken(request: FastifyRequest): string {
  // WebSocket clients cannot set headers.
  if (request.ws) return String((request.query as { token?: unknown }).token);
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? "";
}

function authorizeRequest(request: FastifyRequest): Session {
  const { access } = request.routeOptions.config;
  const session = findSession(request.server.context, readToken(request));
  if (!session) throw new HttpError(401, "unauthorized", "Please sign in again.");
  if (session.status === "suspended" && access !== "session") throw createSuspendedError();
  if (access === "moderator" && !session.isModerator) {
    throw new HttpError(403, "forbidden", "Only moderators can do that.");
  }
  return session;
}

/** Enforces each route's `access` and `rateLimit`. Routes without `access` are static content. */
export function registerAccessControl(app: FastifyInstance): void {
  const { rateLimiter } = app.context;
  app.decorateRequest("userId", "");
  app.decorateRequest("tokenHash", "");

  // onRequest precedes body parsing, so a rejected request costs no parsing.
  app.addHook("onRequest", async (request) => {
    const { access, rateLimit } = request.routeOptions.config;
    if (access && access !== "public") {
      const session = authorizeRequest(request);
      request.userId = session.userId;
      request.tokenHash = session.tokenHash;
      renewSession(app.context, session);
      await rateLimiter.consumeQuota("requests", session.userId);
    }
    if (rateLimit) await rateLimiter.consumeQuota(rateLimit, request.userId || request.ip);
  });

  // The account may have been suspended or deleted while the body was arriving.
  app.addHook("preHandler", async (request) => {
    if (request.userId && request.body !== undefined) authorizeRequest(request);
  });
}
