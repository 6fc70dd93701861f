import type { Transaction } from "../../platform/database";
import { listActiveOffers } from "../listings/activeOffers";
import { replaceListingPhotos } from "../listings/photos";
import {
  getListingRecord,
  getOwnListingRecord,
  type HideSource,
  type ListingRecord,
} from "../listings/repository";
import { assertListingEditable, assertNotPending, changeListingStatus } from "../listings/status";
import { createNotification, deleteNotification } from "../notifications/notifications";
import { cancelTradesWithListing } from "../trades/closeTrades";
import { emitTradeUpdate } from "../trades/tradeUpdates";

const HIDE_TITLES: Record<HideSource, string> = {
  reports: "Your listing is hidden while we review it",
  moderator: "A moderator hid your listing",
};

/** Shows the listing's new status in the trades that stay active. */
function emitOfferUpdates(transaction: Transaction, listingId: string): void {
  for (const { tradeId } of listActiveOffers(transaction, listingId)) {
    emitTradeUpdate(transaction, tradeId);
  }
}

/** Pauses or resumes a listing. Its open trades stay open. */
export function setListingAvailability(
  transaction: Transaction,
  ownerId: string,
  listingId: string,
  tradingStatus: "active" | "paused",
): void {
  assertListingEditable(getOwnListingRecord(transaction, ownerId, listingId));
  changeListingStatus(transaction, [listingId], { tradingStatus });
  emitOfferUpdates(transaction, listingId);
}

export function deleteListing(transaction: Transaction, ownerId: string, listingId: string): void {
  assertNotPending(getOwnListingRecord(transaction, ownerId, listingId));
  changeListingStatus(transaction, [listingId], { tradingStatus: "deleted" });
  replaceListingPhotos(transaction, ownerId, listingId, []);
  cancelTradesWithListing(transaction, listingId, ownerId);
  deleteNotification(transaction, ownerId, { kind: "moderation", targetId: listingId });
}

function notifyOwner(transaction: Transaction, listing: ListingRecord, title: string): void {
  if (listing.status === "deleted") return;
  createNotification(transaction, listing.ownerId, {
    kind: "moderation",
    counterpartId: null,
    targetId: listing.id,
    title,
    body: listing.title,
  });
}

export function hideListing(
  transaction: Transaction,
  listingId: string,
  hiddenBy: HideSource,
): void {
  const listing = getListingRecord(transaction, listingId);
  // Further reports must not downgrade a moderator's hide to one that Dismiss clears.
  if (listing.hiddenBy === hiddenBy || listing.hiddenBy === "moderator") return;

  changeListingStatus(transaction, [listingId], { hiddenBy });
  if (hiddenBy === "moderator") cancelTradesWithListing(transaction, listingId, null);
  emitOfferUpdates(transaction, listingId);
  notifyOwner(transaction, listing, HIDE_TITLES[hiddenBy]);
}

export function unhideListing(transaction: Transaction, listingId: string): void {
  const listing = getListingRecord(transaction, listingId);
  if (listing.hiddenBy === null) return;
  changeListingStatus(transaction, [listingId], { hiddenBy: null });
  emitOfferUpdates(transaction, listingId);
  notifyOwner(transaction, listing, "Your listing is no longer hidden");
}
