import { describe, expect } from "vitest";
import {
  acceptTrade,
  createAcceptedTrade,
  createProposedTrade,
  createTraders,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  completeSwap,
  createErrorResponse,
  fetchListingStatus,
  fetchTrade,
  hideAsModerator,
  listMessages,
  reportAsNewUsers,
  suspendUser,
} from "../../../../test/server/userActions";

describe.for([
  ["a block", ({ ada, ben }) => ada.put(`/blocks/${ben.id}`)],
  ["a suspension", ({ ada }, server) => suspendUser(server, ada)],
  ["an account deletion", ({ ada }) => ada.delete("/me")],
  ["a moderator's hide", ({ bike }, server) => hideAsModerator(server, bike)],
])("%s", ([, applyEvent]) => {
  test("cancels a proposed trade", async ({ server }) => {
    const scenario = await createProposedTrade(server);

    await applyEvent(scenario, server);

    expect((await fetchTrade(scenario.ben, scenario.trade)).state).toBe("cancelled");
  });

  test("cancels an accepted trade and reactivates the other listing", async ({ server }) => {
    const scenario = await createAcceptedTrade(server);

    await applyEvent(scenario, server);

    expect((await fetchTrade(scenario.ben, scenario.trade)).state).toBe("cancelled");
    expect(await fetchListingStatus(scenario.ben, scenario.guitar)).toBe("active");
  });

  test("keeps a completed trade", async ({ server }) => {
    const traders = await createTraders(server);
    const trade = await completeSwap(traders.ada, traders.bike, traders.ben, traders.guitar);

    await applyEvent(traders, server);

    expect((await fetchTrade(traders.ben, trade)).state).toBe("completed");
  });
});

describe.for([
  ["an automatic hide", ({ bike }, server) => reportAsNewUsers(server, bike, 3)],
  ["a pause", ({ ada, bike }) => ada.post(`/listings/${bike.id}/pause`)],
])("%s", ([, applyEvent]) => {
  test("keeps a proposed trade open, but prevents accepting it", async ({ server }) => {
    const scenario = await createProposedTrade(server);
    await applyEvent(scenario, server);

    const response = await acceptTrade(scenario.ben, scenario.trade);

    expect(response).toMatchObject(createErrorResponse(409, "listing_unavailable"));
    expect((await fetchTrade(scenario.ben, scenario.trade)).state).toBe("proposed");
  });
});

test("an accepted trade continues after an automatic hide", async ({ server }) => {
  const { ada, ben, bike, trade } = await createAcceptedTrade(server);
  await reportAsNewUsers(server, bike, 3);

  await ada.post(`/trades/${trade.id}/complete`);
  await ben.post(`/trades/${trade.id}/complete`);

  expect((await fetchTrade(ben, trade)).state).toBe("completed");
});

test("deleting a listing cancels its proposed trade with a notice", async ({ server }) => {
  const { ada, ben, bike, trade } = await createProposedTrade(server);

  await readBody(ada.delete(`/listings/${bike.id}`));

  expect((await fetchTrade(ben, trade)).state).toBe("cancelled");
  expect((await listMessages(ben, trade)).at(-1).text).toContain("item no longer available");
});
