import type { Queries } from "../../platform/queries";

interface ActiveOffer {
  tradeId: string;
  /** The listing's title at the time of the offer. */
  listingTitle: string;
}

/** Returns the current offers that include `listingId`, of proposed, countered and accepted trades. */
export function listActiveOffers(queries: Queries, listingId: string): ActiveOffer[] {
  return queries.getRows(
    `SELECT trades.id AS tradeId, title AS listingTitle
     FROM offer_listings JOIN trades ON current_offer_id = offer_id
     WHERE listing_id = @listingId AND state IN ('proposed', 'countered', 'accepted')`,
    { listingId },
  );
}
