import {
  getUnreadCountsEndpoint,
  listNotificationsEndpoint,
  markMatchesSeenEndpoint,
  markNotificationDeliveredEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { createSinglePage } from "../../platform/pagination";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import {
  deleteMatchNotifications,
  listUndeliveredNotifications,
  markNotificationDelivered,
} from "./notifications";
import { emitUnreadCounts, getUnreadCounts } from "./unreadCounts";

export function registerNotificationRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerRoute(app, listNotificationsEndpoint, ({ userId }) =>
    createSinglePage(listUndeliveredNotifications(database, userId)),
  );
  registerRoute(app, getUnreadCountsEndpoint, ({ userId }) => getUnreadCounts(database, userId));
  registerTransactionRoute(
    app,
    markNotificationDeliveredEndpoint,
    (transaction, { userId, params }) => markNotificationDelivered(transaction, userId, params.id),
  );
  registerTransactionRoute(app, markMatchesSeenEndpoint, (transaction, { userId }) => {
    deleteMatchNotifications(transaction, userId);
    emitUnreadCounts(transaction, userId);
  });
}
