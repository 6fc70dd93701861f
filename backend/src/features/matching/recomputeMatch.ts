import type { Match } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { canUsersInteract } from "../accounts/blocks";
import { createNotification } from "../notifications/notifications";
import { emitUnreadCounts } from "../notifications/unreadCounts";
import { buildMatch, listSavedActiveListings } from "./matches";

interface MatchSide {
  userId: string;
  counterpartId: string;
}

interface MutualSave {
  userId: string;
  listingId: string;
}

/** Returns the saves that make up the pair's match, or none when there is no match. */
function listMutualSaves(
  transaction: Transaction,
  { userId, counterpartId }: MatchSide,
): MutualSave[] {
  const ownListings = listSavedActiveListings(transaction, counterpartId, userId);
  if (ownListings.length === 0) return [];
  const counterpartListings = listSavedActiveListings(transaction, userId, counterpartId);
  if (counterpartListings.length === 0) return [];
  if (!canUsersInteract(transaction, userId, counterpartId)) return [];

  return [
    ...ownListings.map(({ id }) => ({ userId: counterpartId, listingId: id })),
    ...counterpartListings.map(({ id }) => ({ userId, listingId: id })),
  ];
}

/** Returns true when any of `saves` was not announced before. */
function recordAnnouncements(transaction: Transaction, saves: MutualSave[]): boolean {
  let insertedRowCount = 0;
  for (const save of saves) {
    insertedRowCount += transaction.execute(
      "INSERT INTO announced_saves VALUES (@userId, @listingId) ON CONFLICT DO NOTHING",
      save,
    );
  }
  return insertedRowCount > 0;
}

function storeMatchSide(transaction: Transaction, side: MatchSide, listingIds: string): void {
  if (listingIds === "") {
    transaction.execute(
      "DELETE FROM matches WHERE user_id = @userId AND counterpart_id = @counterpartId",
      side,
    );
  } else {
    transaction.execute(
      "REPLACE INTO matches VALUES (@userId, @counterpartId, @listingIds, @now)",
      { ...side, listingIds, now: transaction.now },
    );
  }
}

function announceMatch(transaction: Transaction, { userId, counterpartId }: MatchSide): void {
  const match = buildMatch(transaction, userId, counterpartId, transaction.now);
  transaction.emitEvent(userId, { type: "match.created", data: match });
  createNotification(transaction, userId, {
    kind: "match",
    counterpartId,
    targetId: counterpartId,
    title: `It's a match with ${match.counterpart.displayName}`,
    body: "You each want something the other has.",
  });
}

/**
 * Updates the stored match of two users from their saves, statuses and blocks. Returns the match
 * from the side of `userId` when this call both created and announced it.
 */
export function recomputeMatch(
  transaction: Transaction,
  userId: string,
  counterpartId: string,
): Match | null {
  const ownSide = { userId, counterpartId };
  const saves = listMutualSaves(transaction, ownSide);
  const listingIds = saves
    .map(({ listingId }) => listingId)
    .sort()
    .join(",");
  const previousListingIds =
    transaction.getValue<string>(
      "SELECT listing_ids FROM matches WHERE user_id = @userId AND counterpart_id = @counterpartId",
      ownSide,
    ) ?? "";
  if (listingIds === previousListingIds) return null;

  const hasNewListing = recordAnnouncements(transaction, saves);
  for (const side of [ownSide, { userId: counterpartId, counterpartId: userId }]) {
    storeMatchSide(transaction, side, listingIds);
    if (hasNewListing) {
      announceMatch(transaction, side);
    } else {
      transaction.emitEvent(side.userId, {
        type: "match.changed",
        data: { userId: side.counterpartId },
      });
    }
    emitUnreadCounts(transaction, side.userId);
  }
  const isNewMatch = hasNewListing && previousListingIds === "";
  return isNewMatch ? buildMatch(transaction, userId, counterpartId, transaction.now) : null;
}

/**
 * Recomputes each pair in which `userId` and another user have saved from each other; with
 * `listingId`, only those in which the other user saved that listing.
 */
export function recomputeUserMatches(
  transaction: Transaction,
  userId: string,
  listingId: string | null = null,
): void {
  // Starting from the user's own saves keeps the cost independent of a listing's number of savers.
  const counterpartIds = transaction.getValues<string>(
    `SELECT DISTINCT own.owner_id FROM saves AS own
     CROSS JOIN saves AS other ON other.user_id = own.owner_id AND other.owner_id = @userId
     WHERE own.user_id = @userId AND (@listingId IS NULL OR other.listing_id = @listingId)`,
    { userId, listingId },
  );
  for (const counterpartId of counterpartIds) recomputeMatch(transaction, userId, counterpartId);
}
