import {
  listMatchesEndpoint,
  saveListingEndpoint,
  unsaveListingEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { listMatches } from "./matches";
import { saveListing, unsaveListing } from "./saves";

export function registerMatchingRoutes(app: FastifyInstance): void {
  registerTransactionRoute(app, saveListingEndpoint, (transaction, { userId, params }) =>
    saveListing(transaction, userId, params.listingId),
  );
  registerTransactionRoute(app, unsaveListingEndpoint, (transaction, { userId, params }) =>
    unsaveListing(transaction, userId, params.listingId),
  );
  registerRoute(app, listMatchesEndpoint, ({ userId, query }) =>
    listMatches(app.context.database, userId, query.cursor),
  );
}
