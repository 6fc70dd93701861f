import type { Category, ListingType } from "@overfence/contract";
import type { Queries } from "../../platform/queries";
import { USER_VISIBLE_CONDITION } from "../accounts/blocks";
import { CARD_COLUMNS, type CardRow } from "../listings/cards";
import { LISTING_ID_BIT_COUNT } from "../listings/searchIndex";
import type { CellRange } from "../places/geohash";

export interface SearchFilter {
  viewerId: string;
  category: Category | null;
  type: ListingType | null;
  matchExpression: string | null;
}

export interface CellSlice {
  cell: number;
  /** An exclusive upper bound. */
  beforeId: number;
  limit: number;
}

export const MAX_LISTING_ID = 2 ** LISTING_ID_BIT_COUNT - 1;

const FILTER_CONDITION = `listings.status = 'active'
  AND (@category IS NULL OR category = @category) AND (@type IS NULL OR type = @type)`;
const OWNER_CONDITION = `users.id <> @viewerId AND ${USER_VISIBLE_CONDITION}`;

// A skip-scan: each step seeks the next occupied cell instead of reading every listing.
const SELECT_CELLS = `WITH RECURSIVE occupied (cell) AS (
    SELECT @firstCell - 1
    UNION ALL
    SELECT (
      SELECT cell FROM listings
      WHERE cell > occupied.cell AND cell <= @lastCell AND ${FILTER_CONDITION} ORDER BY cell LIMIT 1
    ) FROM occupied WHERE occupied.cell IS NOT NULL
  )
  SELECT cell FROM occupied WHERE cell >= @firstCell`;

const SELECT_CELLS_BY_KEYWORD = `SELECT DISTINCT rowid >> ${LISTING_ID_BIT_COUNT} FROM listing_search
  WHERE listing_search MATCH @matchExpression
    AND rowid BETWEEN @firstCell << ${LISTING_ID_BIT_COUNT}
    AND (@lastCell << ${LISTING_ID_BIT_COUNT}) | ${MAX_LISTING_ID}`;

const SELECT_CARDS = `SELECT ${CARD_COLUMNS} FROM listings
  CROSS JOIN users ON users.id = listings.owner_id
  WHERE cell = @cell AND listings.id < @beforeId AND ${FILTER_CONDITION} AND ${OWNER_CONDITION}
  ORDER BY listings.id DESC LIMIT @limit + 0`;

const SELECT_CARDS_BY_KEYWORD = `SELECT ${CARD_COLUMNS} FROM listing_search
  CROSS JOIN listings ON listings.id = listing_search.rowid & ${MAX_LISTING_ID}
  CROSS JOIN users ON users.id = listings.owner_id
  WHERE listing_search MATCH @matchExpression
    AND listing_search.rowid >= @cell << ${LISTING_ID_BIT_COUNT}
    AND listing_search.rowid < (@cell << ${LISTING_ID_BIT_COUNT}) | @beforeId
    AND ${FILTER_CONDITION} AND ${OWNER_CONDITION}
  ORDER BY listing_search.rowid DESC LIMIT @limit + 0`;

/** Returns the cells in `range` that may hold a listing that passes `filter`. */
export function listOccupiedCells(
  queries: Queries,
  filter: SearchFilter,
  range: CellRange,
): number[] {
  return queries.getValues(filter.matchExpression ? SELECT_CELLS_BY_KEYWORD : SELECT_CELLS, {
    ...filter,
    ...range,
  });
}

/** Returns one cell's cards, newest first. */
export function listCellCards(queries: Queries, filter: SearchFilter, slice: CellSlice): CardRow[] {
  return queries.getRows(filter.matchExpression ? SELECT_CARDS_BY_KEYWORD : SELECT_CARDS, {
    ...filter,
    ...slice,
  });
}
