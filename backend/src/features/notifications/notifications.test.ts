import { describe, expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  listItems,
  openSocket,
  proposeSwap,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  createMatch,
  fetchCounts,
  listIds,
  listNotificationTitles,
  readThread,
  sendText,
} from "../../../../test/server/userActions";

/** Gives Ben one notification each of a match, an offer and a message. */
async function createActivity(server, { ada, ben, bike, guitar }) {
  await ben.put(`/saves/${bike.id}`);
  await ada.put(`/saves/${guitar.id}`);
  await sendText(server, ada, await proposeSwap(ada, bike, guitar), "Hello");
}

function listSortedKinds(notifications) {
  return notifications.map(({ kind }) => kind).sort();
}

test("an offer notifies its recipient only", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);

  expect(await listItems(ada, "/notifications")).toEqual([]);
  expect(await listItems(ben, "/notifications")).toMatchObject([
    { kind: "trade", targetId: trade.id, title: "Ada sent you an offer", body: "Bike, Guitar" },
  ]);
});

test.for([
  ["notifyMatches", ["message", "trade"]],
  ["notifyTrades", ["match", "message"]],
  ["notifyMessages", ["match", "trade"]],
  ["notifyEmail", ["match", "message", "trade"]],
])("with %s off, the kinds %j arrive", async ([toggle, expectedKinds], { server }) => {
  const traders = await createTraders(server, { [toggle]: false });
  const benSocket = await openSocket(server, traders.ben);

  await createActivity(server, traders);

  const liveNotifications = await benSocket.listEvents("notification.created");
  expect(listSortedKinds(liveNotifications)).toEqual(expectedKinds);
  expect(listSortedKinds(await listItems(traders.ben, "/notifications"))).toEqual(expectedKinds);
});

test("a delivered notification is not listed again", async ({ server }) => {
  const { ben } = await createProposedTrade(server);
  const [notificationId] = await listIds(ben, "/notifications");

  await readBody(ben.post(`/notifications/${notificationId}/delivered`));

  expect(await listIds(ben, "/notifications")).toEqual([]);
});

test("a cancellation replaces the notification of the offer", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);

  await ada.post(`/trades/${trade.id}/cancel`);

  expect(await listNotificationTitles(ben)).toEqual(["Ada cancelled your trade"]);
});

test("the delivery of a replaced notification keeps its successor", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  const [replacedId] = await listIds(ben, "/notifications");
  await ada.post(`/trades/${trade.id}/cancel`);

  await readBody(ben.post(`/notifications/${replacedId}/delivered`));

  expect(await listIds(ben, "/notifications")).toHaveLength(1);
});

test("reading a thread removes its notifications", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  await sendText(server, ada, trade, "Hello");

  await readThread(ben, trade);

  expect(await listIds(ben, "/notifications")).toEqual([]);
});

describe("unread counts", () => {
  test("do not depend on the toggles", async ({ server }) => {
    const toggles = { notifyMatches: false, notifyTrades: false, notifyMessages: false };
    const traders = await createTraders(server, toggles);

    await createActivity(server, traders);

    expect(await fetchCounts(traders.ben)).toEqual({ matches: 1, trades: 2 });
  });

  test("arrive on the socket", async ({ server }) => {
    const traders = await createTraders(server);
    const benSocket = await openSocket(server, traders.ben);

    await createActivity(server, traders);

    expect(await benSocket.listEvents("counts.updated")).toEqual([
      { matches: 1, trades: 0 },
      { matches: 1, trades: 1 },
      { matches: 1, trades: 2 },
    ]);
  });

  test("seeing the matches clears the count of that user only", async ({ server }) => {
    const { ada, ben } = await createMatch(server);

    await readBody(ben.post("/matches/seen"));

    expect((await fetchCounts(ben)).matches).toBe(0);
    expect((await fetchCounts(ada)).matches).toBe(1);
  });

  test("an unseen match counts only while it exists", async ({ server }) => {
    const { ada, ben, guitar } = await createMatch(server);

    await ada.delete(`/saves/${guitar.id}`);
    expect((await fetchCounts(ben)).matches).toBe(0);

    await ada.put(`/saves/${guitar.id}`);
    expect((await fetchCounts(ben)).matches).toBe(1);
  });
});
