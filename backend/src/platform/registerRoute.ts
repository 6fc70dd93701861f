import type {
  AccessLevel,
  Endpoint,
  PathParameters,
  RequestBody,
  RequestQuery,
  ResponseBody,
} from "@overfence/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Transaction } from "./database";
import { createRouteSchema } from "./openApi";
import type { RateLimitName } from "./rateLimiter";
import { validateInput } from "./validation";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: AccessLevel;
    rateLimit?: RateLimitName;
  }
  /** Access control sets both fields on every route that is not public. */
  interface FastifyRequest {
    userId: string;
    tokenHash: string;
  }
}

interface RouteInput<E extends Endpoint> {
  userId: E["access"] extends "public" ? never : string;
  params: PathParameters<E>;
  query: RequestQuery<E>;
  body: RequestBody<E>;
  request: FastifyRequest;
}

/** The handler of an endpoint that responds with only `{ok}` returns nothing. */
type RouteOutput<E extends Endpoint> =
  { ok: boolean } extends ResponseBody<E> ? void : ResponseBody<E>;

interface RouteOptions {
  /** A per-user limit in addition to the general request limit. */
  rateLimit?: RateLimitName;
}

export function registerRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (input: RouteInput<E>) => RouteOutput<E> | Promise<RouteOutput<E>>,
  options: RouteOptions = {},
): void {
  const { method, url, access, querySchema, bodySchema } = endpoint;
  app.route({
    method,
    url,
    config: { access, ...options },
    // registerSecurityHeaders sets the headers of these routes.
    helmet: false,
    schema: createRouteSchema(endpoint),
    // yup validates requests, so that forms and routes give the same messages.
    validatorCompiler: () => () => true,
    async handler(request) {
      const input = {
        userId: request.userId,
        params: request.params,
        query: querySchema && validateInput(querySchema, request.query),
        body: bodySchema && validateInput(bodySchema, request.body),
        request,
      };
      return (await handleRequest(input as RouteInput<E>)) ?? { ok: true };
    },
  });
}

/** Registers a route whose whole handler runs in one database transaction. */
export function registerTransactionRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (transaction: Transaction, input: RouteInput<E>) => RouteOutput<E>,
  options?: RouteOptions,
): void {
  const { database } = app.context;
  registerRoute(
    app,
    endpoint,
    (input) => database.runTransaction((transaction) => handleRequest(transaction, input)),
    options,
  );
}
