import { describe, expect } from "vitest";
import { acceptTrade, createProposedTrade, openSocket, readBody } from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { createErrorResponse, fetchTrade } from "../../../../test/server/userActions";

const INVALID_STATE = createErrorResponse(409, "invalid_state");
const STALE_OFFER = createErrorResponse(409, "stale_offer");

/** Responds to the offer in `trade`. A counter keeps its listings, from the other side. */
function respondToOffer(user, trade, action, terms = {}) {
  return user.post(`/trades/${trade.id}/${action}`, {
    offerId: trade.currentOfferId,
    giveListingIds: trade.offer.getListingIds,
    getListingIds: trade.offer.giveListingIds,
    ...terms,
  });
}

describe.for([
  ["accept", "accepted"],
  ["decline", "declined"],
  ["counter", "countered"],
  ["cancel", "cancelled"],
])("%s", ([action, state]) => {
  test(`sends both parties the ${state} trade`, async ({ server }) => {
    const { ada, ben, trade } = await createProposedTrade(server);
    const adaSocket = await openSocket(server, ada);
    const benSocket = await openSocket(server, ben);

    const updatedTrade = await readBody(respondToOffer(ben, trade, action));

    expect(updatedTrade.state).toBe(state);
    expect(await benSocket.listEvents("trade.updated")).toEqual([updatedTrade]);
    expect(await adaSocket.listEvents("trade.updated")).toEqual([await fetchTrade(ada, trade)]);
  });

  test("is idempotent", async ({ server }) => {
    const { ada, ben, trade } = await createProposedTrade(server);
    const firstResult = await readBody(respondToOffer(ben, trade, action));
    const adaSocket = await openSocket(server, ada);

    expect(await readBody(respondToOffer(ben, trade, action))).toEqual(firstResult);
    expect(await adaSocket.listEvents()).toEqual([]);
  });
});

describe.for(["accept", "decline", "counter"])("%s", (action) => {
  test("is rejected for the offer's author", async ({ server }) => {
    const { ada, trade } = await createProposedTrade(server);

    expect(await respondToOffer(ada, trade, action)).toMatchObject(INVALID_STATE);
  });

  test("is rejected with a stale offerId", async ({ server }) => {
    const { ada, ben, trade } = await createProposedTrade(server);
    await readBody(respondToOffer(ben, trade, "counter"));

    expect(await respondToOffer(ada, trade, action)).toMatchObject(STALE_OFFER);
  });

  test("is rejected after a cancellation", async ({ server }) => {
    const { ada, ben, trade } = await createProposedTrade(server);
    await readBody(respondToOffer(ada, trade, "cancel"));

    expect(await respondToOffer(ben, trade, action)).toMatchObject(INVALID_STATE);
  });
});

test("an accept that a counter precedes gets 409, and the new terms appear", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  const counteredTrade = await readBody(respondToOffer(ben, trade, "counter"));
  const benSocket = await openSocket(server, ben);
  const newTerms = { cashAmount: 900, cashPayer: "responder" };
  await readBody(respondToOffer(ada, counteredTrade, "counter", newTerms));

  expect(await acceptTrade(ben, trade)).toMatchObject(STALE_OFFER);
  expect(await benSocket.listEvents("trade.updated")).toMatchObject([{ offer: newTerms }]);
});

test("a second counter to one offer with other terms gets 409", async ({ server }) => {
  const { ben, trade } = await createProposedTrade(server);
  await readBody(respondToOffer(ben, trade, "counter"));

  const response = await respondToOffer(ben, trade, "counter", { note: "Changed" });

  expect(response).toMatchObject(STALE_OFFER);
});

test("after two counters with cash, both users read the same payer", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  const firstTerms = { cashAmount: 40, cashPayer: "proposer" };
  const secondTerms = { cashAmount: 25, cashPayer: "proposer" };
  const counteredTrade = await readBody(respondToOffer(ben, trade, "counter", firstTerms));

  await readBody(respondToOffer(ada, counteredTrade, "counter", secondTerms));

  const expected = { proposerId: ada.id, responderId: ben.id, offer: secondTerms };
  expect(await fetchTrade(ada, trade)).toMatchObject(expected);
  expect(await fetchTrade(ben, trade)).toMatchObject(expected);
});

test("a counter's sides are its author's, and the roles stay", async ({ server }) => {
  const { ada, ben, bike, guitar, trade } = await createProposedTrade(server);

  await readBody(respondToOffer(ben, trade, "counter"));

  expect(await fetchTrade(ada, trade)).toMatchObject({
    proposerId: ada.id,
    offer: { authorId: ben.id, giveListingIds: [guitar.id], getListingIds: [bike.id] },
  });
});

test.for([
  ["responder", 200],
  ["proposer", 422],
])(
  "a responder's counter of cash from the %s gets %i",
  async ([cashPayer, statusCode], { server }) => {
    const { ben, trade } = await createProposedTrade(server);
    const terms = { giveListingIds: [], cashAmount: 80, cashPayer };

    expect(await respondToOffer(ben, trade, "counter", terms)).toMatchObject({ statusCode });
  },
);
