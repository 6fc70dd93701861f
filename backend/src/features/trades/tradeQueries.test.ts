import { expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  listItems,
  proposeSwap,
  publishTestListing,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  completeSwap,
  fetchTrade,
  hideAsModerator,
  listIds,
  sendText,
  suspendUser,
} from "../../../../test/server/userActions";
import { MINUTE_MS } from "../../platform/time";
import { PAGE_SIZE } from "../../platform/pagination";

test.for([
  ["active", ["proposed"]],
  ["completed", ["completed"]],
  ["closed", ["cancelled"]],
  ["", ["cancelled", "completed", "proposed"]],
])("tab=%s lists the states %j", async ([tab, expectedStates], { server }) => {
  const { ada, ben, bike, guitar } = await createProposedTrade(server);
  await completeSwap(ada, bike, ben, guitar);
  await proposeSwap(ben, await publishTestListing(ben), await publishTestListing(ada));

  const trades = await listItems(ada, `/trades?tab=${tab}`);

  expect(trades.map(({ state }) => state).sort()).toEqual(expectedStates);
});

test("lists the trade with the latest message first", async ({ server }) => {
  const { ada, ben, bike, guitar, trade } = await createProposedTrade(server);
  const newerTrade = await proposeSwap(ada, bike, guitar);
  server.clock.advanceTime(MINUTE_MS);

  await sendText(server, ben, trade, "Hello");

  expect(await listIds(ada, "/trades")).toEqual([trade.id, newerTrade.id]);
});

test("pagination returns each trade once", async ({ server }) => {
  const { ada, bike, guitar } = await createTraders(server);
  const proposals = Array.from({ length: PAGE_SIZE + 1 }, () => proposeSwap(ada, bike, guitar));
  const tradeIds = (await Promise.all(proposals)).map(({ id }) => id);

  expect((await listIds(ada, "/trades")).sort()).toEqual(tradeIds.sort());
});

test.for([
  ["a block", ({ ada, ben }) => ada.put(`/blocks/${ben.id}`)],
  ["a suspension", ({ ada }, server) => suspendUser(server, ada)],
  ["a hide", ({ bike }, server) => hideAsModerator(server, bike)],
])("after %s, an offer shows the title without the photo", async ([, applyEvent], { server }) => {
  const scenario = await createProposedTrade(server);

  await applyEvent(scenario, server);

  const { offer } = await fetchTrade(scenario.ben, scenario.trade);
  expect(offer.listings).toMatchObject([
    { title: "Bike", thumbUrl: null },
    { title: "Guitar", thumbUrl: scenario.guitar.thumbUrl },
  ]);
});
