import type {
  ListingCard,
  listUserListingsEndpoint,
  MatchSuggestion,
  Page,
  RequestQuery,
} from "@overfence/contract";
import { NotFoundError } from "../../platform/httpError";
import { mapPage, selectPage, type RowPosition } from "../../platform/pagination";
import type { Queries } from "../../platform/queries";
import {
  canUsersInteract,
  NOT_BLOCKED_CONDITION,
  USER_VISIBLE_CONDITION,
} from "../accounts/blocks";
import { getHomeArea } from "../accounts/profile";
import { getPublicUser } from "../accounts/users";
import { CARD_COLUMNS, convertToCard, type CardRow } from "../listings/cards";
import { listSavedActiveListings } from "../matching/matches";

export function listUserListings(
  queries: Queries,
  viewerId: string,
  ownerId: string,
  { cursor, status }: RequestQuery<typeof listUserListingsEndpoint> = {},
): Page<ListingCard> {
  if (!canUsersInteract(queries, viewerId, ownerId)) throw new NotFoundError("person");
  const homeArea = getHomeArea(queries, viewerId);
  const page = selectPage<CardRow & RowPosition>(
    queries,
    `SELECT ${CARD_COLUMNS}, listings.id AS sortKey
     FROM listings JOIN users ON users.id = listings.owner_id
     WHERE listings.owner_id = @ownerId AND (@status IS NULL OR listings.status = @status)
       AND iif(@ownerId = @viewerId, listings.status <> 'deleted', listings.status = 'active')`,
    { viewerId, ownerId, status: status ?? null },
    cursor,
  );
  return mapPage(page, (row) => convertToCard(row, homeArea));
}

export function listSavedCards(
  queries: Queries,
  viewerId: string,
  cursor?: string,
): Page<ListingCard> {
  const homeArea = getHomeArea(queries, viewerId);
  const page = selectPage<CardRow & RowPosition & { isModerated: number }>(
    queries,
    `SELECT ${CARD_COLUMNS}, viewer_save.created_at AS sortKey,
       listings.status = 'hidden' OR users.status <> 'active' AS isModerated
     FROM saves AS viewer_save
     CROSS JOIN listings ON listings.id = viewer_save.listing_id
     CROSS JOIN users ON users.id = listings.owner_id
     WHERE viewer_save.user_id = @viewerId AND ${NOT_BLOCKED_CONDITION}`,
    { viewerId },
    cursor,
  );
  return mapPage(page, (row): ListingCard => {
    const card = convertToCard(row, homeArea);
    return row.isModerated
      ? { ...card, status: "hidden", thumbUrl: null, ownerSavedTitle: null }
      : card;
  });
}

export function listMatchSuggestions(
  queries: Queries,
  viewerId: string,
  cursor?: string,
): Page<MatchSuggestion> {
  const page = selectPage(
    queries,
    `SELECT users.id, max(saves.created_at) AS sortKey FROM saves
     CROSS JOIN users ON users.id = saves.user_id
     CROSS JOIN listings ON listings.id = saves.listing_id
     WHERE saves.owner_id = @viewerId AND listings.status = 'active'
       AND users.show_saves AND ${USER_VISIBLE_CONDITION}
       AND NOT EXISTS (SELECT 1 FROM matches WHERE user_id = @viewerId AND counterpart_id = users.id)
       AND EXISTS (SELECT 1 FROM listings WHERE owner_id = users.id AND status = 'active')
     GROUP BY saves.user_id`,
    { viewerId },
    cursor,
  );
  return mapPage(page, ({ id: saverId }) => ({
    user: getPublicUser(queries, saverId),
    savedTitles: listSavedActiveListings(queries, saverId, viewerId).map(({ title }) => title),
    listings: listUserListings(queries, viewerId, saverId).items,
  }));
}
