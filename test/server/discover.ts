import { roundCoordinates } from "@overfence/contract";
import { insertListing } from "../../backend/src/features/listings/repository";
import { updateSearchIndex } from "../../backend/src/features/listings/searchIndex";
import { createUser, HOME_AREA, listItems, readBody } from "./clients";

const LISTING_DEFAULTS = {
  ...HOME_AREA,
  type: "item",
  title: "Bike",
  description: "",
  category: "sports",
  condition: "good",
  lookingFor: null,
  aiDrafted: false,
};

/** Inserts listings without photos in one transaction, for speed. Returns them with their ids. */
export function insertTestListings(server, owner, fieldSets) {
  return server.app.context.database.runTransaction((transaction) =>
    fieldSets.map((fields) => {
      const unroundedContent = { ...LISTING_DEFAULTS, ...fields };
      const content = { ...unroundedContent, ...roundCoordinates(unroundedContent) };
      const id = insertListing(transaction, owner.id, null, content);
      updateSearchIndex(transaction, id);
      return { ...content, id };
    }),
  );
}

export function createDiscoverUrl(query = {}) {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return `/listings?${new URLSearchParams(entries)}`;
}

/** Returns the cards of every page of Discover. */
export function discoverCards(viewer, query = {}) {
  return listItems(viewer, createDiscoverUrl(query));
}

export async function discoverTitles(viewer, query = {}) {
  return (await discoverCards(viewer, query)).map(({ title }) => title);
}

/** Reports the listing and applies the moderator's `action`. Returns a function that applies another. */
export async function moderateListing(server, listing, action) {
  const reporter = await createUser(server);
  const moderator = await createUser(server, { isModerator: true });
  await readBody(
    reporter.post("/reports", { targetType: "listing", targetId: listing.id, reason: "scam" }),
  );
  const [report] = await listItems(moderator, "/moderation/reports");
  const applyAction = (name) =>
    readBody(moderator.post(`/moderation/reports/${report.id}/${name}`));
  await applyAction(action);
  return applyAction;
}
