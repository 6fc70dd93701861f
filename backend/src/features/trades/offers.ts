import { isDeepStrictEqual } from "node:util";
import { findOfferViolation, type OfferTerms, type TradeRole } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import type { Queries } from "../../platform/queries";
import { findListingRecord } from "../listings/repository";

interface OfferParties {
  authorId: string;
  authorRole: TradeRole;
  recipientId: string;
}

interface OfferKeys {
  offerId: string;
  tradeId: string;
  authorId: string;
  previousOfferId: string | null;
}

function normalizeTerms(terms: OfferTerms): OfferTerms {
  return {
    giveListingIds: [...new Set(terms.giveListingIds)].sort(),
    getListingIds: [...new Set(terms.getListingIds)].sort(),
    cashAmount: terms.cashAmount,
    cashPayer: terms.cashAmount > 0 ? terms.cashPayer : "none",
    note: terms.note || null,
  };
}

export function areTermsEqual(first: OfferTerms, second: OfferTerms): boolean {
  return isDeepStrictEqual(normalizeTerms(first), normalizeTerms(second));
}

export function createUnavailableListingError(): HttpError {
  return new HttpError(
    409,
    "listing_unavailable",
    "Something in this offer isn't available right now.",
  );
}

function areListingsOfferable(queries: Queries, listingIds: string[], ownerId: string): boolean {
  return listingIds.every((listingId) => {
    const listing = findListingRecord(queries, listingId);
    return listing?.ownerId === ownerId && listing.status === "active";
  });
}

export function assertOfferValid(queries: Queries, terms: OfferTerms, parties: OfferParties): void {
  const violation = findOfferViolation(terms, parties.authorRole);
  if (violation) throw new HttpError(422, "invalid_offer", violation);
  if (
    !areListingsOfferable(queries, terms.giveListingIds, parties.authorId) ||
    !areListingsOfferable(queries, terms.getListingIds, parties.recipientId)
  ) {
    throw createUnavailableListingError();
  }
}

function insertOfferListings(
  transaction: Transaction,
  offerId: string,
  side: "give" | "get",
  listingIds: string[],
): void {
  for (const listingId of listingIds) {
    transaction.execute(
      `INSERT INTO offer_listings (offer_id, listing_id, side, title)
       SELECT @offerId, id, @side, title FROM listings WHERE id = @listingId`,
      { offerId, side, listingId },
    );
  }
}

export function insertOffer(transaction: Transaction, keys: OfferKeys, input: OfferTerms): void {
  const terms = normalizeTerms(input);
  transaction.execute(
    `INSERT INTO offers (id, trade_id, author_id, previous_offer_id, cash_amount, cash_payer, note, created_at)
     VALUES (@offerId, @tradeId, @authorId, @previousOfferId, @cashAmount, @cashPayer, @note, @now)`,
    { ...keys, ...terms, now: transaction.now },
  );
  insertOfferListings(transaction, keys.offerId, "give", terms.giveListingIds);
  insertOfferListings(transaction, keys.offerId, "get", terms.getListingIds);
}

export function eraseOfferNotes(transaction: Transaction, authorId: string): void {
  transaction.execute("UPDATE offers SET note = NULL WHERE author_id = @authorId", { authorId });
}
