import type { Transaction } from "../../platform/database";
import { HttpError, NotFoundError } from "../../platform/httpError";
import { recomputeUserMatches } from "../matching/recomputeMatch";
import {
  getListingRecord,
  type HideSource,
  type ListingRecord,
  type TradingStatus,
} from "./repository";
import { updateSearchIndex } from "./searchIndex";

type StatusChange = { tradingStatus: TradingStatus } | { hiddenBy: HideSource | null };

/** The only function that changes a listing's status, so search and matches always follow it. */
export function changeListingStatus(
  transaction: Transaction,
  listingIds: string[],
  change: StatusChange,
): void {
  const listings = listingIds.map((listingId) => getListingRecord(transaction, listingId));
  for (const listing of listings) {
    transaction.execute(
      `UPDATE listings SET trading_status = @tradingStatus, hidden_by = @hiddenBy, updated_at = @now,
         hidden_at = iif(@hiddenBy IS NULL, NULL, coalesce(hidden_at, @now))
       WHERE id = @id`,
      { ...listing, ...change, now: transaction.now },
    );
    updateSearchIndex(transaction, listing.id, listing);
  }
  // Matches follow once every status is final, so that no intermediate match is announced.
  for (const { ownerId, id } of listings) recomputeUserMatches(transaction, ownerId, id);
}

export function assertNotPending({ tradingStatus }: ListingRecord): void {
  if (tradingStatus === "pending") {
    throw new HttpError(
      409,
      "listing_pending",
      "This listing is part of an accepted trade. Complete or cancel the trade first.",
    );
  }
}

/** Throws unless the listing's trading status is `active` or `paused`. */
export function assertListingEditable(listing: ListingRecord): void {
  assertNotPending(listing);
  if (listing.tradingStatus === "deleted") throw new NotFoundError("listing");
  if (listing.tradingStatus === "traded") {
    throw new HttpError(
      409,
      "listing_traded",
      "This listing has been traded, so it can't be changed.",
    );
  }
}
