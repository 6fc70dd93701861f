import type { AvailabilityStatus, Match, SaveResult } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError, NotFoundError } from "../../platform/httpError";
import { canUsersInteract } from "../accounts/blocks";
import { assertProfileComplete, getProfile } from "../accounts/profile";
import { recomputeMatch } from "./recomputeMatch";

interface SaveTarget {
  ownerId: string;
  status: AvailabilityStatus;
}

/** The statuses in which users who have not saved a listing can see it. */
const PUBLIC_STATUSES: AvailabilityStatus[] = ["active", "pending", "traded"];

function findSaveTarget(transaction: Transaction, listingId: string): SaveTarget | undefined {
  // SQLite also matches "07" and "7.0" to the integer 7; only the canonical form is an id.
  return transaction.getRow(
    `SELECT owner_id AS ownerId, status FROM listings
     WHERE id = @listingId AND CAST(id AS TEXT) = @listingId`,
    { listingId },
  );
}

function handleSaveChange(transaction: Transaction, userId: string, ownerId: string): Match | null {
  // The event refreshes the owner's suggestions. For a private save it would reveal the saver.
  if (getProfile(transaction, userId).showSaves && canUsersInteract(transaction, userId, ownerId)) {
    transaction.emitEvent(ownerId, { type: "match.changed", data: { userId } });
  }
  return recomputeMatch(transaction, userId, ownerId);
}

export function saveListing(
  transaction: Transaction,
  userId: string,
  listingId: string,
): SaveResult {
  assertProfileComplete(transaction, userId);
  const listing = findSaveTarget(transaction, listingId);
  if (listing?.ownerId === userId) {
    throw new HttpError(422, "own_listing", "You can't save your own listing.");
  }
  if (
    !listing ||
    !PUBLIC_STATUSES.includes(listing.status) ||
    !canUsersInteract(transaction, userId, listing.ownerId)
  ) {
    throw new NotFoundError("listing");
  }
  if (listing.status !== "active") {
    throw new HttpError(409, "listing_unavailable", "That listing is no longer available.");
  }

  transaction.execute(
    `INSERT INTO saves (user_id, owner_id, listing_id, created_at)
     VALUES (@userId, @ownerId, @listingId, @now) ON CONFLICT DO NOTHING`,
    { userId, ownerId: listing.ownerId, listingId, now: transaction.now },
  );
  return { saved: true, newMatch: handleSaveChange(transaction, userId, listing.ownerId) };
}

export function unsaveListing(
  transaction: Transaction,
  userId: string,
  listingId: string,
): SaveResult {
  const ownerId = transaction.getValue<string>(
    `DELETE FROM saves WHERE user_id = @userId AND listing_id = @listingId
       AND owner_id = (SELECT owner_id FROM listings WHERE id = @listingId)
     RETURNING owner_id`,
    { userId, listingId },
  );
  if (ownerId) handleSaveChange(transaction, userId, ownerId);
  return { saved: false, newMatch: null };
}

export function eraseUserSaves(transaction: Transaction, userId: string): void {
  transaction.execute("DELETE FROM saves WHERE user_id = @userId OR owner_id = @userId", {
    userId,
  });
  transaction.execute("DELETE FROM announced_saves WHERE user_id = @userId", { userId });
}
