import type { ListingSummary, Offer } from "@overfence/contract";
import { NotFoundError } from "../../platform/httpError";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { USER_VISIBLE_CONDITION } from "../accounts/blocks";

type OfferRow = StoredRow<Omit<Offer, "listings" | "giveListingIds" | "getListingIds">>;

function listOfferListings(
  queries: Queries,
  viewerId: string,
  offerId: string,
  side: "give" | "get",
): ListingSummary[] {
  // The thumbnail is the listing's current one, so a hide, a block or a suspension withholds it.
  return queries.getRows(
    `SELECT CAST(listing_id AS TEXT) AS id, offer_listings.title, type, listings.status,
       iif(listings.status <> 'hidden' AND ${USER_VISIBLE_CONDITION}, thumb_url, NULL) AS thumbUrl
     FROM offer_listings
     JOIN listings ON listings.id = listing_id
     JOIN users ON users.id = listings.owner_id
     WHERE offer_id = @offerId AND side = @side`,
    { viewerId, offerId, side },
  );
}

export function getOffer(queries: Queries, viewerId: string, offerId: string): Offer {
  const row = queries.getRow<OfferRow>(
    `SELECT id, trade_id AS tradeId, author_id AS authorId, cash_amount AS cashAmount,
       cash_payer AS cashPayer, note, created_at AS createdAt
     FROM offers WHERE id = @offerId`,
    { offerId },
  );
  if (!row) throw new NotFoundError("offer");
  const giveListings = listOfferListings(queries, viewerId, offerId, "give");
  const getListings = listOfferListings(queries, viewerId, offerId, "get");
  return {
    ...row,
    giveListingIds: giveListings.map(({ id }) => id),
    getListingIds: getListings.map(({ id }) => id),
    listings: [...giveListings, ...getListings],
    createdAt: formatTimestamp(row.createdAt),
  };
}

export function findCounterOfferId(queries: Queries, offerId: string): string | undefined {
  return queries.getValue("SELECT id FROM offers WHERE previous_offer_id = @offerId", { offerId });
}
