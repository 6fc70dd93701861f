import { isDeepStrictEqual } from "node:util";
import type { Transaction } from "../../platform/database";
import { getListingRecord, type ListingRecord } from "./repository";
import { createFilterTokens, createIndexTokens } from "./searchTokens";

type IndexedFields = Pick<
  ListingRecord,
  "id" | "cell" | "title" | "description" | "category" | "type"
>;

export interface SearchEntry {
  id: string;
  cell: number;
  tokens: string;
}

/** The key of a listing in both the cell index and the full-text index. */
export interface ListingKey {
  cell: number;
  id: number;
}

/** The low bits of a `listing_search` rowid hold the listing's id; the high bits hold its cell. */
export const LISTING_ID_BIT_COUNT = 31;
export const MAX_LISTING_ID = 2 ** LISTING_ID_BIT_COUNT - 1;

const ROWID_EXPRESSION = `(@cell << ${LISTING_ID_BIT_COUNT}) | @id`;

/**
 * A listing has an entry for as long as it can become active again. Removing an entry rewrites a
 * page for each token, which would slow down pausing and accepting; searches check the status.
 */
function getIndexedFields(listing: ListingRecord): IndexedFields | undefined {
  const { id, cell, title, description, category, type, tradingStatus } = listing;
  if (tradingStatus === "traded" || tradingStatus === "deleted") return undefined;
  return { id, cell, title, description, category, type };
}

function createSearchEntry(fields: IndexedFields): SearchEntry {
  const { id, cell, title, description } = fields;
  const tokens = [...createIndexTokens(`${title} ${description}`), ...createFilterTokens(fields)];
  return { id, cell, tokens: tokens.join(" ") };
}

export function insertSearchEntry(transaction: Transaction, entry: SearchEntry): void {
  transaction.execute(
    `INSERT INTO listing_search (rowid, tokens) VALUES (${ROWID_EXPRESSION}, @tokens)`,
    entry,
  );
}

/** Makes the index agree with the stored listing. `previous` is its record before the change. */
export function updateSearchIndex(
  transaction: Transaction,
  listingId: string,
  previous?: ListingRecord,
): void {
  const previousFields = previous && getIndexedFields(previous);
  const fields = getIndexedFields(getListingRecord(transaction, listingId));
  if (isDeepStrictEqual(fields, previousFields)) return;

  if (previousFields) {
    transaction.execute(
      `DELETE FROM listing_search WHERE rowid = ${ROWID_EXPRESSION}`,
      previousFields,
    );
  }
  if (fields) insertSearchEntry(transaction, createSearchEntry(fields));
}
