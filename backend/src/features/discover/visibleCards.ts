import type { Queries } from "../../platform/queries";
import { SELECT_BLOCKED_IDS } from "../accounts/blocks";
import { CARD_COLUMNS, type CardRow } from "../listings/cards";
import { LISTING_ID_BIT_COUNT, MAX_LISTING_ID, type ListingKey } from "../listings/searchIndex";

// Reads no row of `users`, which would cost a page for each card. A deleted account needs no check,
// because it has no active listings.
const SELECT_VISIBLE_CARDS = `SELECT ${CARD_COLUMNS} FROM json_each(@keys) AS keys
  CROSS JOIN listings INDEXED BY active_listings_by_cell
    ON cell = keys.value >> ${LISTING_ID_BIT_COUNT} AND listings.id = keys.value & ${MAX_LISTING_ID}
  WHERE status = 'active' AND owner_id <> @viewerId
    AND NOT EXISTS (
      SELECT 1 FROM users INDEXED BY suspended_users WHERE id = owner_id AND status = 'suspended')
    AND owner_id NOT IN (${SELECT_BLOCKED_IDS})
  ORDER BY keys.rowid`;

function listVisibleCards(queries: Queries, viewerId: string, keys: ListingKey[]): CardRow[] {
  const packedKeys = keys.map(
    ({ cell, id }) => (BigInt(cell) << BigInt(LISTING_ID_BIT_COUNT)) | BigInt(id),
  );
  return queries.getRows(SELECT_VISIBLE_CARDS, { viewerId, keys: `[${packedKeys.join()}]` });
}

/** Returns the cards of the first `cardCount` candidates that `viewerId` may discover. */
export function collectVisibleCards(
  queries: Queries,
  viewerId: string,
  candidates: Iterable<ListingKey>,
  cardCount: number,
): CardRow[] {
  const rows: CardRow[] = [];
  let batch: ListingKey[] = [];
  for (const candidate of candidates) {
    batch.push(candidate);
    if (rows.length + batch.length < cardCount) continue;
    rows.push(...listVisibleCards(queries, viewerId, batch));
    if (rows.length === cardCount) return rows;
    batch = [];
  }
  return [...rows, ...listVisibleCards(queries, viewerId, batch)];
}
