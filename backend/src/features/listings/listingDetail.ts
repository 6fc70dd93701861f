import type { Listing } from "@overfence/contract";
import { NotFoundError } from "../../platform/httpError";
import type { Queries } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { canUsersInteract } from "../accounts/blocks";
import { getHomeArea } from "../accounts/profile";
import { getCompletedTradeCount, getPublicUser } from "../accounts/users";
import { listBadges } from "../badges/badges";
import { encodeGeohash } from "../places/geohash";
import { CARD_COLUMNS, convertToCard, type CardRow } from "./cards";
import { listPhotoUrls } from "./photos";
import { getListingRecord } from "./repository";

/** Builds the listing for `viewerId` without checking that the viewer may see it. */
export function buildListing(queries: Queries, viewerId: string, listingId: string): Listing {
  const record = getListingRecord(queries, listingId);
  const { ownerId, lat, lng } = record;
  const cardRow = queries.getRow<CardRow>(
    `SELECT ${CARD_COLUMNS} FROM listings JOIN users ON users.id = listings.owner_id
     WHERE listings.id = @listingId`,
    { viewerId, listingId },
  );
  if (!cardRow) throw new NotFoundError("listing");

  return {
    ...convertToCard(cardRow, getHomeArea(queries, viewerId)),
    ownerId,
    owner: {
      ...getPublicUser(queries, ownerId),
      completedTrades: getCompletedTradeCount(queries, ownerId),
      badges: listBadges(queries, ownerId).map(({ code }) => code),
    },
    description: record.description,
    condition: record.condition,
    lookingFor: record.lookingFor,
    photoUrls: listPhotoUrls(queries, listingId),
    areaLabel: record.areaLabel,
    aiDrafted: record.aiDrafted,
    createdAt: formatTimestamp(record.createdAt),
    updatedAt: formatTimestamp(record.updatedAt),
    ...(ownerId === viewerId && { lat, lng, geohash: encodeGeohash(record) }),
  };
}

function isListingVisible(queries: Queries, viewerId: string, listing: Listing): boolean {
  if (listing.status === "deleted") return false;
  if (listing.ownerId === viewerId) return true;
  if (listing.status === "hidden" || (listing.status === "paused" && !listing.saved)) return false;
  return canUsersInteract(queries, viewerId, listing.ownerId);
}

export function getVisibleListing(queries: Queries, viewerId: string, listingId: string): Listing {
  const listing = buildListing(queries, viewerId, listingId);
  if (!isListingVisible(queries, viewerId, listing)) throw new NotFoundError("listing");
  return listing;
}
