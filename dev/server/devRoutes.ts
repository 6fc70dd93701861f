import cors from "@fastify/cors";
import { createSession } from "../../backend/src/features/auth/sessions";
import type { SignInResult } from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import type { DevState } from "../devApi";
import type { Mailbox } from "./mailbox";

/** Lets the browser preview, which has another origin, call the API and show its photos. */
export async function allowPreviewOrigins(app: FastifyInstance, origins: string[]): Promise<void> {
  await app.register(cors, { origin: origins, methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  // These headers are set on send, so that they are also on responses that access control rejects.
  app.addHook("onSend", async ({ headers: { origin = "" } }, reply) => {
    reply.header("Cross-Origin-Resource-Policy", "cross-origin");
    if (origins.includes(origin)) {
      reply.header("Access-Control-Allow-Origin", origin);
    }
  });
}

export function createTestSession({ context }: FastifyInstance, userId: string): SignInResult {
  return context.database.runTransaction((transaction) =>
    createSession(transaction, userId, context.config.currency),
  );
}

/** Serves the dev menu. These routes sign anyone in as any user. */
export function registerDevRoutes(app: FastifyInstance, mailbox: Mailbox): void {
  app.get("/dev/state", (): DevState => ({
    logins: app.context.database.getRows(
      `SELECT id, display_name AS displayName, is_moderator AS isModerator FROM users
       WHERE display_name IS NOT NULL ORDER BY created_at LIMIT 20`,
    ),
    latestMail: mailbox.mails.at(-1) ?? null,
  }));
  app.post<{ Params: { userId: string } }>("/dev/sign-in/:userId", ({ params }) =>
    createTestSession(app, params.userId),
  );
}
