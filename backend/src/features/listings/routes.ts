import {
  editListingEndpoint,
  getListingEndpoint,
  publishListingEndpoint,
  type ListingChanges,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { assertContentAllowed } from "../contentFilter/contentFilter";
import { normalizeArea } from "../places/area";
import { buildListing, getVisibleListing } from "./listingDetail";
import { editListing, publishListing } from "./writeListing";

export function registerListingRoutes(app: FastifyInstance): void {
  const { database, gazetteer, contentFilter } = app.context;

  function assertTextsAllowed({ title, description, lookingFor }: ListingChanges): void {
    assertContentAllowed(contentFilter, { title, description, lookingFor });
  }

  registerTransactionRoute(
    app,
    publishListingEndpoint,
    (transaction, { userId, body }) => {
      assertTextsAllowed(body);
      const listingId = publishListing(transaction, userId, normalizeArea(gazetteer, body));
      return buildListing(transaction, userId, listingId);
    },
    { rateLimit: "listings" },
  );
  registerTransactionRoute(app, editListingEndpoint, (transaction, { userId, params, body }) => {
    assertTextsAllowed(body);
    editListing(transaction, userId, params.id, normalizeArea(gazetteer, body));
    return buildListing(transaction, userId, params.id);
  });
  registerRoute(app, getListingEndpoint, ({ userId, params }) =>
    getVisibleListing(database, userId, params.id),
  );
}
