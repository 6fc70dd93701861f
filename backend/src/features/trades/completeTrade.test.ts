import { expect } from "vitest";
import {
  acceptTrade,
  createAcceptedTrade,
  createProposedTrade,
  createTraders,
  proposeSwap,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  completeSwap,
  createErrorResponse,
  fetchListingStatus,
  fetchTrade,
} from "../../../../test/server/userActions";

const INVALID_STATE = createErrorResponse(409, "invalid_state");

function markCompleted(user, trade) {
  return user.post(`/trades/${trade.id}/complete`);
}

test("two confirmations by one party leave the trade accepted", async ({ server }) => {
  const { ada, trade } = await createAcceptedTrade(server);
  await readBody(markCompleted(ada, trade));

  const result = await readBody(markCompleted(ada, trade));

  expect(result).toMatchObject({ state: "accepted", completedBy: [ada.id] });
});

test("two confirmations by each party count one trade", async ({ server }) => {
  const { ada, ben, trade } = await createAcceptedTrade(server);

  await Promise.all([ada, ben, ada, ben].map((user) => readBody(markCompleted(user, trade))));

  expect((await fetchTrade(ada, trade)).state).toBe("completed");
  expect((await ada.get("/me")).body.completedTrades).toBe(1);
  expect((await ben.get("/me")).body.completedTrades).toBe(1);
});

test("a skill is pending while its trade is accepted", async ({ server }) => {
  const { ada, ben, guitar } = await createTraders(server);
  const skill = await publishTestListing(ada, { type: "skill" });

  await readBody(acceptTrade(ben, await proposeSwap(ada, skill, guitar)));

  expect(await fetchListingStatus(ada, skill)).toBe("pending");
});

test.for([
  ["item", "traded"],
  ["skill", "active"],
])("a completed trade makes a listing of type %s %s", async ([type, status], { server }) => {
  const { ada, ben, guitar } = await createTraders(server);
  const listing = await publishTestListing(ada, { type });

  await completeSwap(ada, listing, ben, guitar);

  expect(await fetchListingStatus(ada, listing)).toBe(status);
});

test("a proposed trade cannot be completed", async ({ server }) => {
  const { ben, trade } = await createProposedTrade(server);

  expect(await markCompleted(ben, trade)).toMatchObject(INVALID_STATE);
});

test("a trade that is cancelled after one confirmation cannot be completed", async ({ server }) => {
  const { ada, ben, trade } = await createAcceptedTrade(server);
  await readBody(markCompleted(ada, trade));
  await readBody(ada.post(`/trades/${trade.id}/cancel`));

  expect(await markCompleted(ben, trade)).toMatchObject(INVALID_STATE);
});

test("a completed trade cannot be cancelled", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  const trade = await completeSwap(ada, bike, ben, guitar);

  expect(await ada.post(`/trades/${trade.id}/cancel`)).toMatchObject(INVALID_STATE);
});
