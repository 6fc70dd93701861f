import type { ListingSummary, Match, Page } from "@overfence/contract";
import { mapPage, selectPage } from "../../platform/pagination";
import type { Queries } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { getPublicUser } from "../accounts/users";

/** Returns the active listings of `ownerId` that `saverId` has saved, most recently saved first. */
export function listSavedActiveListings(
  queries: Queries,
  saverId: string,
  ownerId: string,
): ListingSummary[] {
  // The unary plus keeps the planner on the primary key instead of the index saves_by_time.
  return queries.getRows(
    `SELECT CAST(id AS TEXT) AS id, title, type, thumb_url AS thumbUrl, status
     FROM saves CROSS JOIN listings ON listings.id = listing_id
     WHERE user_id = @saverId AND saves.owner_id = @ownerId AND status = 'active'
     ORDER BY +saves.created_at DESC, listing_id DESC`,
    { saverId, ownerId },
  );
}

/** Builds the match from the side of `userId`. Either list of listings may be empty. */
export function buildMatch(
  queries: Queries,
  userId: string,
  counterpartId: string,
  updatedAt: number,
): Match {
  const userIds = [userId, counterpartId].sort();
  const ownListings = listSavedActiveListings(queries, counterpartId, userId);
  const counterpartListings = listSavedActiveListings(queries, userId, counterpartId);
  return {
    id: userIds.join("_"),
    userIds,
    listingIdsByUser: {
      [userId]: ownListings.map(({ id }) => id),
      [counterpartId]: counterpartListings.map(({ id }) => id),
    },
    counterpart: getPublicUser(queries, counterpartId),
    ownListings,
    counterpartListings,
    updatedAt: formatTimestamp(updatedAt),
  };
}

export function listMatches(queries: Queries, userId: string, cursor?: string): Page<Match> {
  const page = selectPage(
    queries,
    "SELECT counterpart_id AS id, updated_at AS sortKey FROM matches WHERE user_id = @userId",
    { userId },
    cursor,
  );
  return mapPage(page, ({ id, sortKey }) => buildMatch(queries, userId, id, sortKey));
}
