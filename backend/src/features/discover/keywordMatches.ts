import type { Queries } from "../../platform/queries";
import { LISTING_ID_BIT_COUNT, MAX_LISTING_ID, type ListingKey } from "../listings/searchIndex";
import type { CellRange } from "../places/geohash";

const MATCH_BATCH_SIZE = 200;

// Two JSON arrays reach JavaScript several times faster than a row for each match.
const SELECT_NEXT_MATCHES = `SELECT json_group_array(rowid >> ${LISTING_ID_BIT_COUNT}) AS cells,
    json_group_array(rowid & ${MAX_LISTING_ID}) AS ids
  FROM (
    SELECT rowid FROM listing_search
    WHERE listing_search MATCH @matchExpression
      AND rowid > (@cell << ${LISTING_ID_BIT_COUNT}) | @id
      AND rowid <= (@lastCell << ${LISTING_ID_BIT_COUNT}) | ${MAX_LISTING_ID}
    ORDER BY rowid LIMIT ${MATCH_BATCH_SIZE}
  )`;

/** Returns up to MATCH_BATCH_SIZE matches that follow `previousKey`, in ascending order. */
function listNextMatches(
  queries: Queries,
  matchExpression: string,
  previousKey: ListingKey,
  lastCell: number,
): ListingKey[] {
  const parameters = { matchExpression, lastCell, ...previousKey };
  const row = queries.getRow<{ cells: string; ids: string }>(SELECT_NEXT_MATCHES, parameters)!;
  const ids = JSON.parse(row.ids);
  return JSON.parse(row.cells).map((cell: number, index: number) => ({ cell, id: ids[index] }));
}

function isInRanges(ranges: CellRange[], cell: number): boolean {
  return ranges.some(({ firstCell, lastCell }) => cell >= firstCell && cell <= lastCell);
}

/**
 * Returns every match in the ascending `ranges`, or undefined when there are more than about
 * `matchLimit`. Starting an FTS5 query costs as much as reading a hundred matches, so a batch continues
 * past the end of its range, and a rare keyword needs one query for all of them.
 */
export function listKeywordMatches(
  queries: Queries,
  matchExpression: string,
  ranges: CellRange[],
  matchLimit: number,
): ListingKey[] | undefined {
  const lastCell = ranges.at(-1)?.lastCell ?? 0;
  const matches: ListingKey[] = [];
  let lastKey: ListingKey | undefined = { cell: 0, id: 0 };
  for (const range of ranges) {
    if (lastKey.cell < range.firstCell) lastKey = { cell: range.firstCell, id: 0 };
    while (lastKey.cell <= range.lastCell) {
      if (matches.length >= matchLimit) return undefined;
      const batch = listNextMatches(queries, matchExpression, lastKey, lastCell);
      matches.push(...batch.filter(({ cell }) => isInRanges(ranges, cell)));
      lastKey = batch[MATCH_BATCH_SIZE - 1];
      if (!lastKey) return matches;
    }
  }
  return matches;
}
