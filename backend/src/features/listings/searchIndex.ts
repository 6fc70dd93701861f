import { isDeepStrictEqual } from "node:util";
import type { Transaction } from "../../platform/database";
import { getListingRecord, type ListingRecord } from "./repository";
import { createFilterTokens, createIndexTokens } from "./searchTokens";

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
function createSearchEntry(listing: ListingRecord): SearchEntry | undefined {
  const { id, cell, tradingStatus, title, description } = listing;
  if (tradingStatus === "traded" || tradingStatus === "deleted") return undefined;
  const tokens = [...createIndexTokens(`${title} ${description}`), ...createFilterTokens(listing)];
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
  const previousEntry = previous && createSearchEntry(previous);
  const entry = createSearchEntry(getListingRecord(transaction, listingId));
  if (isDeepStrictEqual(entry, previousEntry)) return;

  if (previousEntry) {
    transaction.execute(
      `DELETE FROM listing_search WHERE rowid = ${ROWID_EXPRESSION}`,
      previousEntry,
    );
  }
  if (entry) insertSearchEntry(transaction, entry);
}
