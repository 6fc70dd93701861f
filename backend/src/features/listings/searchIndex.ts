import type { Transaction } from "../../platform/database";
import { getListingRecord, type ListingRecord } from "./repository";
import { createIndexTokens } from "./searchTokens";

/** The low bits of a `listing_search` rowid hold the listing's id; the high bits hold its cell. */
export const LISTING_ID_BIT_COUNT = 31;

const ROWID_EXPRESSION = `(@cell << ${LISTING_ID_BIT_COUNT}) | @id`;

/** Makes the index agree with the stored listing. `previous` is its record before the change. */
export function updateSearchIndex(
  transaction: Transaction,
  listingId: string,
  previous?: ListingRecord,
): void {
  if (previous?.status === "active") {
    transaction.execute(`DELETE FROM listing_search WHERE rowid = ${ROWID_EXPRESSION}`, previous);
  }
  const { id, cell, status, title, description } = getListingRecord(transaction, listingId);
  if (status === "active") {
    const tokens = createIndexTokens(`${title} ${description}`);
    transaction.execute(
      `INSERT INTO listing_search (rowid, tokens) VALUES (${ROWID_EXPRESSION}, @tokens)`,
      { id, cell, tokens },
    );
  }
}
