import {
  requestEmailCodeEndpoint,
  signOutEndpoint,
  verifyEmailCodeEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { sendEmailCode, signInWithEmailCode } from "./emailCodes";
import { deleteSession } from "./sessions";

export function registerAuthRoutes(app: FastifyInstance): void {
  const { context } = app;

  // Failed deliveries do not count against the code limits, so the request limit bounds them.
  registerRoute(
    app,
    requestEmailCodeEndpoint,
    ({ body, request }) => sendEmailCode(context, body.email, request.ip),
    { rateLimit: "requests" },
  );
  registerRoute(
    app,
    verifyEmailCodeEndpoint,
    ({ body, request }) => signInWithEmailCode(context, body, request.ip),
    { rateLimit: "requests" },
  );
  registerTransactionRoute(app, signOutEndpoint, (transaction, { userId, request }) =>
    deleteSession(transaction, userId, request.tokenHash),
  );
}
