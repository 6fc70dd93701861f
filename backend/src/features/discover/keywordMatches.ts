import type { Queries } from "../../platform/queries";
import { LISTING_ID_BIT_COUNT, MAX_LISTING_ID, type ListingKey } from "../listings/searchIndex";
import type { CellRange } from "../places/geohash";

const MATCH_BATCH_SIZE = 100;
const MAX_MATCH_COUNT = 1500;

/** Selects a ListingKey from `listing_search`. */
export const MATCH_COLUMNS = `listing_search.rowid >> ${LISTING_ID_BIT_COUNT} AS cell,
  listing_search.rowid & ${MAX_LISTING_ID} AS id`;

const SELECT_NEXT_MATCHES = `SELECT ${MATCH_COLUMNS} FROM listing_search
  WHERE listing_search MATCH @matchExpression
    AND rowid > (@cell << ${LISTING_ID_BIT_COUNT}) | @id
    AND rowid <= (@lastCell << ${LISTING_ID_BIT_COUNT}) | ${MAX_LISTING_ID}
  ORDER BY rowid LIMIT ${MATCH_BATCH_SIZE}`;

/**
 * Returns every match in the ascending `ranges`, or undefined when it finds MAX_MATCH_COUNT. The
 * result may hold matches from between the ranges: starting an FTS5 query costs as much as reading
 * dozens of rows, so each batch runs on past the end of its range.
 */
export function listKeywordMatches(
  queries: Queries,
  matchExpression: string,
  ranges: CellRange[],
): ListingKey[] | undefined {
  const lastCell = ranges.at(-1)?.lastCell;
  const matches: ListingKey[] = [];
  let lastKey: ListingKey | undefined = { cell: 0, id: 0 };
  for (const range of ranges) {
    if (lastKey.cell < range.firstCell) lastKey = { cell: range.firstCell, id: 0 };
    while (lastKey.cell <= range.lastCell) {
      if (matches.length >= MAX_MATCH_COUNT) return undefined;
      const batch: ListingKey[] = queries.getRows(SELECT_NEXT_MATCHES, {
        matchExpression,
        lastCell,
        ...lastKey,
      });
      matches.push(...batch);
      lastKey = batch[MATCH_BATCH_SIZE - 1];
      if (!lastKey) return matches;
    }
  }
  return matches;
}
