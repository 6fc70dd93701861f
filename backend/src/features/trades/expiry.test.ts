import { expect } from "vitest";
import { createAcceptedTrade, createProposedTrade, readBody } from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { fetchTrade, sendText } from "../../../../test/server/userActions";
import { DAY_MS, HOUR_MS } from "../../platform/time";

async function fetchStateAfter(server, durationMs, { ada, trade }) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
  return (await fetchTrade(ada, trade)).state;
}

test("a trade expires after 14 inactive days, with a restart in between", async ({ server }) => {
  const scenario = await createProposedTrade(server);
  expect(await fetchStateAfter(server, 14 * DAY_MS - HOUR_MS, scenario)).toBe("proposed");

  await server.restart();

  expect(await fetchStateAfter(server, HOUR_MS, scenario)).toBe("expired");
});

test("a message restarts the 14 days", async ({ server }) => {
  const scenario = await createProposedTrade(server);
  server.clock.advanceTime(10 * DAY_MS);

  await sendText(server, scenario.ben, scenario.trade, "Still thinking");

  expect(await fetchStateAfter(server, 13 * DAY_MS, scenario)).toBe("proposed");
  expect(await fetchStateAfter(server, DAY_MS, scenario)).toBe("expired");
});

test("a counter restarts the 14 days", async ({ server }) => {
  const scenario = await createProposedTrade(server);
  server.clock.advanceTime(10 * DAY_MS);

  await scenario.ben.post(`/trades/${scenario.trade.id}/counter`, {
    offerId: scenario.trade.currentOfferId,
    giveListingIds: [scenario.guitar.id],
    getListingIds: [scenario.bike.id],
  });

  expect(await fetchStateAfter(server, 13 * DAY_MS, scenario)).toBe("countered");
  expect(await fetchStateAfter(server, DAY_MS, scenario)).toBe("expired");
});

test("a notice does not restart the 14 days", async ({ server }) => {
  const scenario = await createProposedTrade(server);
  server.clock.advanceTime(10 * DAY_MS);

  await readBody(scenario.ada.patch(`/listings/${scenario.bike.id}`, { title: "Road bike" }));

  expect(await fetchStateAfter(server, 4 * DAY_MS, scenario)).toBe("expired");
});

test("an accepted trade does not expire", async ({ server }) => {
  const scenario = await createAcceptedTrade(server);

  expect(await fetchStateAfter(server, 20 * DAY_MS, scenario)).toBe("accepted");
});
