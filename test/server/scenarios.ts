import { createUser, readBody } from "./clients";
import { createJpeg, createPhotoForm } from "./photos";

export async function uploadPhoto(user, photoBytes = undefined) {
  return readBody(user.post("/media", createPhotoForm(photoBytes ?? (await createJpeg()))));
}

export async function publishTestListing(user, fields = {}) {
  const photoUrls = fields.photoUrls ?? [(await uploadPhoto(user)).url];
  return readBody(
    user.post("/listings", {
      type: "item",
      title: "Bike",
      description: "",
      category: "sports",
      condition: "good",
      photoUrls,
      ...fields,
    }),
  );
}

/** Creates Ada, who lists a bike, and Ben, who lists a guitar. */
export async function createTraders(server, profile = {}) {
  const ada = await createUser(server, { displayName: "Ada", ...profile });
  const ben = await createUser(server, { displayName: "Ben", ...profile });
  const bike = await publishTestListing(ada);
  const guitar = await publishTestListing(ben, { title: "Guitar", category: "music" });
  await ada.post("/badges/first_listing/celebrated");
  await ben.post("/badges/first_listing/celebrated");
  return { ada, ben, bike, guitar };
}

export function proposeSwap(proposer, ownListing, otherListing, fields = {}) {
  return readBody(
    proposer.post("/trades", {
      responderId: otherListing.ownerId,
      giveListingIds: [ownListing.id],
      getListingIds: [otherListing.id],
      cashAmount: 0,
      cashPayer: "none",
      ...fields,
    }),
  );
}

/** Ada has offered her bike for Ben's guitar. */
export async function createProposedTrade(server, offerFields = {}) {
  const traders = await createTraders(server);
  return {
    ...traders,
    trade: await proposeSwap(traders.ada, traders.bike, traders.guitar, offerFields),
  };
}

export function acceptTrade(user, trade) {
  return user.post(`/trades/${trade.id}/accept`, { offerId: trade.currentOfferId });
}

export async function createAcceptedTrade(server) {
  const scenario = await createProposedTrade(server);
  return { ...scenario, trade: await readBody(acceptTrade(scenario.ben, scenario.trade)) };
}
