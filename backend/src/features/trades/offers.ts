import { isDeepStrictEqual } from "node:util";
import {
  findOfferViolation,
  type ListingSummary,
  type Offer,
  type OfferTerms,
  type TradeRole,
} from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError, NotFoundError } from "../../platform/httpError";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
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

export function findCounterOfferId(queries: Queries, offerId: string): string | undefined {
  return queries.getValue("SELECT id FROM offers WHERE previous_offer_id = @offerId", { offerId });
}

export function getOffer(queries: Queries, offerId: string): Offer {
  const row = queries.getRow<
    StoredRow<Omit<Offer, "listings" | "giveListingIds" | "getListingIds">>
  >(
    `SELECT id, trade_id AS tradeId, author_id AS authorId, cash_amount AS cashAmount,
       cash_payer AS cashPayer, note, created_at AS createdAt
     FROM offers WHERE id = @offerId`,
    { offerId },
  );
  if (!row) throw new NotFoundError("offer");
  const listingRows = queries.getRows<ListingSummary & { side: string }>(
    `SELECT CAST(listing_id AS TEXT) AS id, side, offer_listings.title, type, status,
       iif(status = 'hidden', NULL, thumb_url) AS thumbUrl
     FROM offer_listings JOIN listings ON listings.id = listing_id WHERE offer_id = @offerId`,
    { offerId },
  );
  return {
    ...row,
    giveListingIds: listingRows.filter(({ side }) => side === "give").map(({ id }) => id),
    getListingIds: listingRows.filter(({ side }) => side === "get").map(({ id }) => id),
    listings: listingRows.map(({ id, title, type, status, thumbUrl }) => ({
      id,
      title,
      type,
      status,
      thumbUrl,
    })),
    createdAt: formatTimestamp(row.createdAt),
  };
}

export function eraseOfferNotes(transaction: Transaction, authorId: string): void {
  transaction.execute("UPDATE offers SET note = NULL WHERE author_id = @authorId", { authorId });
}
