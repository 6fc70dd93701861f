import { calculateDistanceKm, type Coordinates, type ListingCard } from "@overfence/contract";
import type { StoredRow } from "../../platform/queries";

export interface CardRow extends StoredRow<Omit<ListingCard, "pin" | "distanceKm">>, Coordinates {
  pinLat: number;
  pinLng: number;
}

/**
 * Selects a CardRow for `@viewerId` from `listings`. Both subqueries seek by the viewer's id, so
 * that all the cards of a page read the same few index pages.
 */
export const CARD_COLUMNS = `CAST(listings.id AS TEXT) AS id, listings.title, listings.type,
  listings.category, listings.thumb_url AS thumbUrl, listings.status, listings.lat, listings.lng,
  listings.pin_lat AS pinLat, listings.pin_lng AS pinLng,
  EXISTS (
    SELECT 1 FROM saves
    WHERE user_id = @viewerId AND owner_id = listings.owner_id AND listing_id = listings.id
  ) AS saved,
  (
    SELECT viewer_listing.title FROM saves INDEXED BY saves_by_owner
    CROSS JOIN users AS saver ON saver.id = saves.user_id
    CROSS JOIN listings AS viewer_listing ON viewer_listing.id = saves.listing_id
    WHERE saves.owner_id = @viewerId AND saves.user_id = listings.owner_id
      AND saver.show_saves AND viewer_listing.status = 'active'
  ) AS ownerSavedTitle`;

export function convertToCard(row: CardRow, viewerPoint: Coordinates): ListingCard {
  return {
    id: row.id,
    title: row.title,
    type: row.type,
    category: row.category,
    thumbUrl: row.thumbUrl,
    status: row.status,
    distanceKm: Math.round(calculateDistanceKm(viewerPoint, row)),
    pin: { lat: row.pinLat, lng: row.pinLng },
    saved: Boolean(row.saved),
    ownerSavedTitle: row.ownerSavedTitle,
  };
}
