import {
  discoverListingsEndpoint,
  listMatchSuggestionsEndpoint,
  listSavesEndpoint,
  listUserListingsEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute } from "../../platform/registerRoute";
import { listMatchSuggestions, listSavedCards, listUserListings } from "./cardLists";
import { discoverListings } from "./discoverListings";

export function registerDiscoverRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerRoute(app, discoverListingsEndpoint, ({ userId, query }) =>
    database.readSnapshot((queries) => discoverListings(queries, userId, query)),
  );
  registerRoute(app, listUserListingsEndpoint, ({ userId, params, query }) =>
    listUserListings(database, userId, params.id, query),
  );
  registerRoute(app, listSavesEndpoint, ({ userId, query }) =>
    listSavedCards(database, userId, query.cursor),
  );
  registerRoute(app, listMatchSuggestionsEndpoint, ({ userId, query }) =>
    listMatchSuggestions(database, userId, query.cursor),
  );
}
