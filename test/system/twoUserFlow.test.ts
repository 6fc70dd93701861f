import * as contract from "@overfence/contract";
import { expect, test } from "vitest";
import { callEndpoint, sendSocketMessage, signInByEmail } from "../../bench/durability/httpClient";
import { createJpeg, createPhotoForm, HOME_AREA } from "../server";
import { deployServer } from "./support/fixtures";

async function joinWithListing(deployment, displayName, title) {
  const account = await signInByEmail(deployment, `${displayName.toLowerCase()}@example.com`);
  const callApi = (endpoint, input) => callEndpoint(deployment, account, endpoint, input);
  await callApi(contract.updateProfileEndpoint, {
    body: { displayName, acceptedRules: true, ...HOME_AREA },
  });
  const photo = await callApi(contract.uploadPhotoEndpoint, {
    body: createPhotoForm(await createJpeg()),
  });
  await callApi(contract.publishListingEndpoint, {
    body: { type: "item", title, category: "other", photoUrls: [photo.url] },
  });
  return { ...account, callApi };
}

async function saveNearestListing(user) {
  const [card] = (await user.callApi(contract.discoverListingsEndpoint)).items;
  await user.callApi(contract.saveListingEndpoint, { id: card.id });
}

async function runTwoUserFlow(deployment) {
  const ada = await joinWithListing(deployment, "Ada", "Bike");
  const ben = await joinWithListing(deployment, "Ben", "Guitar");
  await saveNearestListing(ada);
  await saveNearestListing(ben);
  const [match] = (await ada.callApi(contract.listMatchesEndpoint)).items;
  const { id, threadId, currentOfferId } = await ada.callApi(contract.proposeTradeEndpoint, {
    body: {
      responderId: match.counterpart.id,
      giveListingIds: match.listingIdsByUser[ada.id],
      getListingIds: match.listingIdsByUser[ben.id],
    },
  });
  await ben.callApi(contract.acceptOfferEndpoint, { id, body: { offerId: currentOfferId } });
  await sendSocketMessage(deployment, ben, { threadId, text: "See you on Saturday" });
  await ada.callApi(contract.completeTradeEndpoint, { id });
  await ben.callApi(contract.completeTradeEndpoint, { id });
  return ada;
}

async function readOutcome(deployment, user) {
  const [trade] = (await user.callApi(contract.listTradesEndpoint)).items;
  const thumbnailResponse = await fetch(deployment.url + trade.offer.listings[0].thumbUrl);
  return {
    trade,
    profile: await user.callApi(contract.getCurrentUserEndpoint),
    messages: (await user.callApi(contract.listMessagesEndpoint, { id: trade.threadId })).items,
    badges: (await user.callApi(contract.listBadgesEndpoint)).items,
    thumbnailStatus: thumbnailResponse.status,
    thumbnailBytes: Buffer.from(await thumbnailResponse.arrayBuffer()),
  };
}

test("two users sign in by e-mail, list, match and complete a trade", async () => {
  const deployment = await deployServer();

  const ada = await runTwoUserFlow(deployment);

  expect(await readOutcome(deployment, ada)).toMatchObject({
    trade: {
      state: "completed",
      counterpart: { displayName: "Ben" },
      offer: { listings: [{ status: "traded" }, { status: "traded" }] },
    },
    profile: { completedTrades: 1 },
    messages: expect.arrayContaining([expect.objectContaining({ text: "See you on Saturday" })]),
    badges: [{ code: "first_listing" }, { code: "first_trade" }],
    thumbnailStatus: 200,
  });
});

test("a session, a completed trade and its photos survive a restart", async () => {
  const deployment = await deployServer();
  const ada = await runTwoUserFlow(deployment);
  const expectedOutcome = await readOutcome(deployment, ada);

  await deployment.stop();
  await deployment.start();

  expect(await readOutcome(deployment, ada)).toEqual(expectedOutcome);
});
