import type { Queries } from "../../platform/queries";
import { LISTING_ID_BIT_COUNT, type ListingKey } from "../listings/searchIndex";
import type { ListingFilter } from "../listings/searchTokens";
import type { CellRange } from "../places/geohash";
import { MATCH_COLUMNS } from "./keywordMatches";

export interface SearchFilter extends ListingFilter {
  /** An FTS5 expression, which includes `category` and `type`. */
  matchExpression?: string;
}

const CELL_BATCH_SIZE = 32;

const SELECT_CELL_MATCHES = `SELECT ${MATCH_COLUMNS}
  FROM json_each(@cells) AS cells CROSS JOIN listing_search
  WHERE listing_search MATCH @matchExpression
    AND listing_search.rowid >= cells.value << ${LISTING_ID_BIT_COUNT}
    AND listing_search.rowid < (cells.value << ${LISTING_ID_BIT_COUNT}) | @beforeId
  ORDER BY id DESC LIMIT ${CELL_BATCH_SIZE}`;

/** Names only the filters in use, so that SQLite picks the index that starts with one of them. */
function createFilterCondition({ category, type }: ListingFilter): string {
  const conditions = ["status = 'active'"];
  if (category) conditions.push("category = @category");
  // The unary plus rules out the type index; the category index is narrower and has both columns.
  if (type) conditions.push(category ? "+type = @type" : "type = @type");
  return conditions.join(" AND ");
}

/** Returns the cells in `ranges` that hold an active listing of the filter's category and type. */
export function listOccupiedCells(
  queries: Queries,
  { category, type }: ListingFilter,
  ranges: CellRange[],
): number[] {
  // A skip-scan: each step seeks the next occupied cell instead of reading every listing.
  const sql = `WITH RECURSIVE occupied (cell) AS (
      SELECT @firstCell - 1
      UNION ALL
      SELECT (
        SELECT min(cell) FROM listings
        WHERE cell > occupied.cell AND cell <= @lastCell
          AND ${createFilterCondition({ category, type })}
      ) FROM occupied WHERE occupied.cell IS NOT NULL
    )
    SELECT cell FROM occupied WHERE cell >= @firstCell`;
  return ranges.flatMap((range) => queries.getValues<number>(sql, { category, type, ...range }));
}

/** Yields the listings in `cells` that pass `filter` and are older than `beforeId`, newest first. */
export function* iterateCellListings(
  queries: Queries,
  { category, type, matchExpression }: SearchFilter,
  cells: number[],
  beforeId: number,
): Generator<ListingKey> {
  const sql = matchExpression
    ? SELECT_CELL_MATCHES
    : `SELECT cell, id FROM listings
       WHERE cell IN (SELECT value FROM json_each(@cells)) AND id < @beforeId
         AND ${createFilterCondition({ category, type })}
       ORDER BY id DESC LIMIT ${CELL_BATCH_SIZE}`;
  const parameters = { category, type, matchExpression, beforeId, cells: JSON.stringify(cells) };
  for (;;) {
    const batch = queries.getRows<ListingKey>(sql, parameters);
    yield* batch;
    const lastKey = batch[CELL_BATCH_SIZE - 1];
    if (!lastKey) return;
    parameters.beforeId = lastKey.id;
  }
}
