import { expect } from "vitest";
import {
  acceptTrade,
  createAcceptedTrade,
  createProposedTrade,
  createUser,
  listItems,
  proposeSwap,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  fetchListingStatus,
  fetchTrade,
  listMessages,
  listNotificationTitles,
} from "../../../../test/server/userActions";

async function proposeAsNewUser(server, listing) {
  const proposer = await createUser(server);
  const trade = await proposeSwap(proposer, await publishTestListing(proposer), listing);
  return { proposer, trade };
}

test("makes the offer's listings pending", async ({ server }) => {
  const { ada, bike, guitar } = await createAcceptedTrade(server);

  expect(await fetchListingStatus(ada, bike)).toBe("pending");
  expect(await fetchListingStatus(ada, guitar)).toBe("pending");
});

test("of eight concurrent accepts for one listing, seven are cancelled", async ({ server }) => {
  const owner = await createUser(server);
  const sofa = await publishTestListing(owner, { title: "Sofa" });
  const offers = await Promise.all(Array.from({ length: 8 }, () => proposeAsNewUser(server, sofa)));

  const responses = await Promise.all(offers.map(({ trade }) => acceptTrade(owner, trade)));

  expect(await listItems(owner, "/trades?tab=active")).toMatchObject([{ state: "accepted" }]);
  const rejectedOffers = offers.filter((_offer, index) => responses[index].statusCode === 409);
  expect(rejectedOffers).toHaveLength(7);
  for (const { proposer, trade } of rejectedOffers) {
    expect((await fetchTrade(proposer, trade)).state).toBe("cancelled");
    expect((await listMessages(proposer, trade)).at(-1).text).toContain("item no longer available");
  }
});

test("notifies the proposer of an overlapping trade", async ({ server }) => {
  const { ben, guitar, trade } = await createProposedTrade(server);
  const { proposer } = await proposeAsNewUser(server, guitar);

  await readBody(acceptTrade(ben, trade));

  const titles = await listNotificationTitles(proposer);
  expect(titles).toEqual(["Trade cancelled: item no longer available"]);
});

test("does not notify the accepting user of the resulting cancellations", async ({ server }) => {
  const { ben, guitar, trade } = await createProposedTrade(server);
  await proposeAsNewUser(server, guitar);

  await readBody(acceptTrade(ben, trade));

  expect(await listNotificationTitles(ben)).toEqual([]);
});

test("posts one notice in a trade that overlaps in two listings", async ({ server }) => {
  const { ben, bike, guitar, trade } = await createProposedTrade(server);
  const reverseTrade = await proposeSwap(ben, guitar, bike);

  await readBody(acceptTrade(ben, trade));

  const texts = (await listMessages(ben, reverseTrade)).map(({ text }) => text);
  expect(texts).toEqual(["Offer made", "Trade cancelled: item no longer available"]);
});

test("keeps a trade whose counter no longer includes the listing", async ({ server }) => {
  const { ben, guitar, trade } = await createProposedTrade(server);
  const { trade: otherTrade } = await proposeAsNewUser(server, guitar);
  await ben.post(`/trades/${otherTrade.id}/counter`, {
    offerId: otherTrade.currentOfferId,
    getListingIds: otherTrade.offer.giveListingIds,
    cashAmount: 30,
    cashPayer: "responder",
  });

  await readBody(acceptTrade(ben, trade));

  expect((await fetchTrade(ben, otherTrade)).state).toBe("countered");
});

test.for(["ada", "ben"])(
  "a cancellation by %s reactivates the listings",
  async (name, { server }) => {
    const scenario = await createAcceptedTrade(server);

    const { offer } = await readBody(scenario[name].post(`/trades/${scenario.trade.id}/cancel`));

    expect(offer.listings).toMatchObject([{ status: "active" }, { status: "active" }]);
  },
);

test("cancelling a proposed trade leaves a paused listing paused", async ({ server }) => {
  const { ada, bike, trade } = await createProposedTrade(server);
  await ada.post(`/listings/${bike.id}/pause`);

  await readBody(ada.post(`/trades/${trade.id}/cancel`));

  expect(await fetchListingStatus(ada, bike)).toBe("paused");
});
