import {
  listMessageHistoryEndpoint,
  listMessagesEndpoint,
  markThreadReadEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { listMessagesAfter, listMessagesBefore } from "./messageQueries";
import { getThreadMember, markThreadRead } from "./threads";

export function registerChatRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerRoute(app, listMessagesEndpoint, ({ userId, params, query }) => {
    const { threadId } = getThreadMember(database, params.id, userId);
    return listMessagesAfter(database, threadId, query.cursor ?? query.after);
  });
  registerRoute(app, listMessageHistoryEndpoint, ({ userId, params, query }) => {
    const { threadId } = getThreadMember(database, params.id, userId);
    return listMessagesBefore(database, threadId, query.cursor);
  });
  registerTransactionRoute(app, markThreadReadEndpoint, (transaction, { userId, params, body }) =>
    markThreadRead(transaction, params.id, userId, body.seq),
  );
}
