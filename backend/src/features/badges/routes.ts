import { listBadgesEndpoint, markBadgeCelebratedEndpoint } from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { createSinglePage } from "../../platform/pagination";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { listBadges, markBadgeCelebrated } from "./badges";

export function registerBadgeRoutes(app: FastifyInstance): void {
  registerRoute(app, listBadgesEndpoint, ({ userId }) =>
    createSinglePage(listBadges(app.context.database, userId)),
  );
  registerTransactionRoute(app, markBadgeCelebratedEndpoint, (transaction, { userId, params }) => {
    markBadgeCelebrated(transaction, userId, params.code);
    return createSinglePage(listBadges(transaction, userId));
  });
}
