import { expect } from "vitest";
import {
  createAcceptedTrade,
  createProposedTrade,
  createTraders,
  createUser,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  completeSwap,
  createErrorResponse,
  hideAsModerator,
  listIds,
} from "../../../../test/server/userActions";

const LISTING_UNAVAILABLE = createErrorResponse(409, "listing_unavailable");

/** Ada offers her bike for Ben's guitar, except where `overrides` differ. */
function sendOffer({ ada, ben, bike, guitar }, overrides = {}) {
  const terms = { giveListingIds: [bike.id], getListingIds: [guitar.id] };
  return ada.post("/trades", { responderId: ben.id, ...terms, ...overrides });
}

test("returns the proposed trade with its offer and counterpart", async ({ server }) => {
  const { ada, ben, bike, guitar, trade } = await createProposedTrade(server, { note: "Hello" });

  expect(trade).toMatchObject({
    proposerId: ada.id,
    responderId: ben.id,
    state: "proposed",
    completedBy: [],
    threadId: expect.any(String),
    counterpart: { id: ben.id, displayName: "Ben" },
    offer: {
      id: trade.currentOfferId,
      tradeId: trade.id,
      authorId: ada.id,
      giveListingIds: [bike.id],
      getListingIds: [guitar.id],
      cashAmount: 0,
      cashPayer: "none",
      note: "Hello",
    },
  });
});

test.for([
  { cashAmount: 5000, cashPayer: "responder" },
  { giveListingIds: [], cashAmount: 1, cashPayer: "proposer" },
  { getListingIds: [], cashAmount: 50, cashPayer: "responder" },
])("accepts %j", async (terms, { server }) => {
  const { offer } = await readBody(sendOffer(await createTraders(server), terms));

  expect(offer).toMatchObject(terms);
});

test.for([
  [{ cashAmount: 0, cashPayer: "proposer" }, { cashPayer: "none" }],
  [{ cashAmount: "1,200", cashPayer: "proposer" }, { cashAmount: 1200 }],
  [{ note: "  " }, { note: null }],
])("normalizes %j to %j", async ([terms, expected], { server }) => {
  const { offer } = await readBody(sendOffer(await createTraders(server), terms));

  expect(offer).toMatchObject(expected);
});

test("counts a repeated listing once", async ({ server }) => {
  const traders = await createTraders(server);
  const { id } = traders.bike;

  const { offer } = await readBody(sendOffer(traders, { giveListingIds: [id, id] }));

  expect(offer.giveListingIds).toEqual([id]);
});

test("rejects an offer of cash only", async ({ server }) => {
  const terms = { giveListingIds: [], getListingIds: [], cashAmount: 50, cashPayer: "proposer" };

  const { statusCode, body } = await sendOffer(await createTraders(server), terms);

  expect(statusCode).toBe(422);
  expect(body.message).toBe("Trades need at least one item or skill.");
});

test.for([
  [{ giveListingIds: [] }, 422],
  [{ giveListingIds: [], cashAmount: 50, cashPayer: "responder" }, 422],
  [{ cashAmount: 50, cashPayer: "none" }, 422],
  [{ cashAmount: 5001, cashPayer: "proposer" }, 400],
  [{ cashAmount: "12.50", cashPayer: "proposer" }, 400],
])("rejects %j with status %i", async ([terms, statusCode], { server }) => {
  expect(await sendOffer(await createTraders(server), terms)).toMatchObject({ statusCode });
});

test.for(["giveListingIds", "getListingIds"])(
  "rejects a third user's listing in %s",
  async (field, { server }) => {
    const { id } = await publishTestListing(await createUser(server));

    const response = await sendOffer(await createTraders(server), { [field]: [id] });

    expect(response).toMatchObject(LISTING_UNAVAILABLE);
  },
);

test.for([
  ["paused", ({ ben, guitar }) => ben.post(`/listings/${guitar.id}/pause`)],
  ["deleted", ({ ada, bike }) => ada.delete(`/listings/${bike.id}`)],
  ["hidden", ({ bike }, server) => hideAsModerator(server, bike)],
  ["traded", ({ ada, ben, bike, guitar }) => completeSwap(ada, bike, ben, guitar)],
])("rejects a %s listing", async ([, withdrawListing], { server }) => {
  const traders = await createTraders(server);
  await withdrawListing(traders, server);

  expect(await sendOffer(traders)).toMatchObject(LISTING_UNAVAILABLE);
});

test("rejects a pending listing", async ({ server }) => {
  expect(await sendOffer(await createAcceptedTrade(server))).toMatchObject(LISTING_UNAVAILABLE);
});

test("rejects a trade with oneself", async ({ server }) => {
  const traders = await createTraders(server);
  const overrides = { responderId: traders.ada.id, getListingIds: [traders.bike.id] };

  const response = await sendOffer(traders, overrides);

  expect(response).toMatchObject(createErrorResponse(422, "invalid_offer"));
});

test("returns 409 when a repeated clientId has other terms", async ({ server }) => {
  const traders = await createTraders(server);
  await readBody(sendOffer(traders, { clientId: "offer-1" }));

  const response = await sendOffer(traders, { clientId: "offer-1", note: "Saturday suits me" });

  expect(response).toMatchObject({ statusCode: 409, body: { code: "already_sent" } });
});

test("concurrent requests with one clientId create one trade", async ({ server }) => {
  const traders = await createTraders(server);
  const sendRequest = () => readBody(sendOffer(traders, { clientId: "offer-1" }));

  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

  expect(second).toEqual(first);
  expect(await listIds(traders.ben, "/trades")).toEqual([first.id]);
});
