import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

/** A JSON response is private, and no browser should render, frame or store it. */
const API_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "strict-transport-security": "max-age=31536000; includeSubDomains",
  "x-content-type-options": "nosniff",
};

/**
 * Pages and photos get helmet's headers. API routes opt out of it and get API_HEADERS, because the
 * plugin rebuilds its policy for every request.
 */
export async function registerSecurityHeaders(app: FastifyInstance): Promise<void> {
  // Upgrading requests would break the OpenAPI page wherever the server is reached over HTTP.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.addHook("onRequest", (request, reply, done) => {
    if (request.routeOptions.config.access) void reply.headers(API_HEADERS);
    done();
  });
}
