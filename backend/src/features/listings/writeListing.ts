import { isDeepStrictEqual } from "node:util";
import type { ListingChanges, ListingInput } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { assertProfileComplete, getHomeArea } from "../accounts/profile";
import { awardBadge } from "../badges/badges";
import { postNotice } from "../chat/messages";
import { listActiveOffers } from "./activeOffers";
import { listPhotoUrls, replaceListingPhotos } from "./photos";
import {
  findListingIdByClientId,
  getOwnListingRecord,
  insertListing,
  updateListingContent,
  type ListingContent,
} from "./repository";
import { updateSearchIndex } from "./searchIndex";
import { assertListingEditable } from "./status";

const CONTENT_DEFAULTS = {
  description: "",
  condition: "n/a",
  lookingFor: null,
  aiDrafted: false,
} as const;

function normalizeContent<Content extends ListingContent>(content: Content): Content {
  return {
    ...content,
    condition: content.type === "skill" ? "n/a" : content.condition,
    lookingFor: content.lookingFor || null,
  };
}

/** Returns the id of the new listing, or of the one already published with `input.clientId`. */
export function publishListing(
  transaction: Transaction,
  ownerId: string,
  input: ListingInput,
): string {
  const { clientId = null, photoUrls, ...fields } = input;
  assertProfileComplete(transaction, ownerId);
  const existingListingId = findListingIdByClientId(transaction, ownerId, clientId);
  if (existingListingId) return existingListingId;

  const content = normalizeContent({
    ...CONTENT_DEFAULTS,
    ...getHomeArea(transaction, ownerId),
    ...fields,
  });
  const listingId = insertListing(transaction, ownerId, clientId, content);
  replaceListingPhotos(transaction, ownerId, listingId, photoUrls);
  updateSearchIndex(transaction, listingId);
  awardBadge(transaction, ownerId, "first_listing");
  return listingId;
}

export function editListing(
  transaction: Transaction,
  ownerId: string,
  listingId: string,
  changes: ListingChanges,
): void {
  const previous = {
    ...getOwnListingRecord(transaction, ownerId, listingId),
    photoUrls: listPhotoUrls(transaction, listingId),
  };
  assertListingEditable(previous);
  const edited = normalizeContent({ ...previous, ...changes });
  if (isDeepStrictEqual(edited, previous)) return;

  updateListingContent(transaction, listingId, edited);
  replaceListingPhotos(transaction, ownerId, listingId, edited.photoUrls);
  updateSearchIndex(transaction, listingId, previous);
  for (const { tradeId, listingTitle } of listActiveOffers(transaction, listingId)) {
    const notice = `“${listingTitle}” was edited after this offer was made`;
    postNotice(transaction, tradeId, notice, ownerId);
  }
}
