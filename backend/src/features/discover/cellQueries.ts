import type { Queries } from "../../platform/queries";
import { LISTING_ID_BIT_COUNT, MAX_LISTING_ID, type ListingKey } from "../listings/searchIndex";
import type { ListingFilter } from "../listings/searchTokens";
import type { CellRange } from "../places/geohash";

export interface SearchFilter extends ListingFilter {
  /** An FTS5 expression, which includes `category` and `type`. */
  matchExpression?: string;
}

const CELL_BATCH_SIZE = 36;

const SELECT_MATCHING_IDS = `SELECT rowid & ${MAX_LISTING_ID} FROM listing_search
  WHERE listing_search MATCH @matchExpression
    AND rowid >= @cell << ${LISTING_ID_BIT_COUNT}
    AND rowid < (@cell << ${LISTING_ID_BIT_COUNT}) | @beforeId
  ORDER BY rowid DESC LIMIT ${CELL_BATCH_SIZE}`;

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
      SELECT CAST(@firstCell AS INTEGER) - 1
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

/** Yields the listings in `cells` that pass `filter` and are older than `startId`, newest first. */
export function* iterateCellListings(
  queries: Queries,
  { category, type, matchExpression }: SearchFilter,
  cells: number[],
  startId: number,
): Generator<ListingKey> {
  const sql = matchExpression
    ? SELECT_MATCHING_IDS
    : `SELECT id FROM listings
       WHERE cell = @cell AND id < @beforeId AND ${createFilterCondition({ category, type })}
       ORDER BY id DESC LIMIT ${CELL_BATCH_SIZE}`;
  let beforeId: number | undefined = startId;

  function listNextKeys(cell: number): ListingKey[] {
    const ids = queries.getValues<number>(sql, { category, type, matchExpression, cell, beforeId });
    return ids.map((id) => ({ cell, id }));
  }

  while (beforeId !== undefined) {
    const keys = cells.flatMap(listNextKeys).sort((first, second) => second.id - first.id);
    // Past this length, a cell may hold newer listings that have not been read yet.
    yield* keys.slice(0, CELL_BATCH_SIZE);
    beforeId = keys[CELL_BATCH_SIZE - 1]?.id;
  }
}
