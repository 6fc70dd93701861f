import {
  deleteAccountEndpoint,
  deleteListingEndpoint,
  pauseListingEndpoint,
  resumeListingEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerTransactionRoute } from "../../platform/registerRoute";
import { buildListing } from "../listings/listingDetail";
import { deleteAccount } from "./deleteAccount";
import { deleteListing, setListingAvailability } from "./listingAvailability";

export function registerDeactivationRoutes(app: FastifyInstance): void {
  registerTransactionRoute(app, pauseListingEndpoint, (transaction, { userId, params }) => {
    setListingAvailability(transaction, userId, params.id, "paused");
    return buildListing(transaction, userId, params.id);
  });
  registerTransactionRoute(app, resumeListingEndpoint, (transaction, { userId, params }) => {
    setListingAvailability(transaction, userId, params.id, "active");
    return buildListing(transaction, userId, params.id);
  });
  registerTransactionRoute(app, deleteListingEndpoint, (transaction, { userId, params }) => {
    deleteListing(transaction, userId, params.id);
    return buildListing(transaction, userId, params.id);
  });
  registerTransactionRoute(app, deleteAccountEndpoint, (transaction, { userId }) =>
    deleteAccount(transaction, userId),
  );
}
