import { describe, expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  createUser,
  listItems,
  openSocket,
  proposeSwap,
  readBody,
} from "../../../../test/server";
import { listMails } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import {
  completeSwap,
  createMatch,
  fetchCounts,
  fetchListingStatus,
  fetchTrade,
  listIds,
  listMessages,
  listNotificationTitles,
  reportTarget,
  sendText,
} from "../../../../test/server/userActions";
import { HOUR_MS } from "../../platform/time";

describe.for([
  ["the blocker", ({ ada, ben }) => readBody(ben.put(`/blocks/${ada.id}`))],
  ["the blocked user", ({ ada, ben }) => readBody(ada.put(`/blocks/${ben.id}`))],
])("%s", ([, createBlock]) => {
  test("cannot see the other's listing", async ({ server }) => {
    const { ada, ben, bike } = await createTraders(server);

    await createBlock({ ada, ben });

    expect((await ben.get(`/listings/${bike.id}`)).statusCode).toBe(404);
    expect(await listIds(ben, "/listings")).not.toContain(bike.id);
  });

  test("cannot propose", async ({ server }) => {
    const { ada, ben, bike, guitar } = await createTraders(server);

    await createBlock({ ada, ben });

    await expect(proposeSwap(ben, guitar, bike)).rejects.toThrow("not_found");
  });

  test("cannot send a message, even in a completed trade", async ({ server }) => {
    const { ada, ben, bike, guitar } = await createTraders(server);
    const trade = await completeSwap(ada, bike, ben, guitar);

    await createBlock({ ada, ben });

    await expect(sendText(server, ben, trade, "Hello")).rejects.toThrow("rejected");
  });

  test("can still read and report the other's message", async ({ server }) => {
    const { ada, ben, trade } = await createProposedTrade(server);
    const message = await sendText(server, ada, trade, "Hello");

    await createBlock({ ada, ben });

    expect(await listMessages(ben, trade)).toContainEqual(message);
    expect((await reportTarget(ben, "message", message)).statusCode).toBe(200);
  });

  test("can still report the other user and their listing", async ({ server }) => {
    const { ada, ben, bike } = await createTraders(server);

    await createBlock({ ada, ben });

    expect((await reportTarget(ben, "user", ada)).statusCode).toBe(200);
    expect((await reportTarget(ben, "listing", bike)).statusCode).toBe(200);
  });

  test("gets no notification, e-mail or count for earlier activity", async ({ server }) => {
    const { ada, ben, bike, guitar } = await createMatch(server);
    await sendText(server, ada, await proposeSwap(ada, bike, guitar), "Hello");

    await createBlock({ ada, ben });
    server.clock.advanceTime(HOUR_MS);
    await server.runJobs();

    expect(await listNotificationTitles(ben)).toEqual([]);
    expect(listMails(server, ben.email)).toEqual([]);
    expect(await fetchCounts(ben)).toEqual({ matches: 0, trades: 0 });
  });

  test("receives the cancelled trade silently", async ({ server }) => {
    const { ada, ben } = await createProposedTrade(server);
    const benSocket = await openSocket(server, ben);

    await createBlock({ ada, ben });

    const cancelledTrade = { state: "cancelled", unreadCount: 0, canMessage: false };
    expect(await benSocket.listEvents("trade.updated")).toMatchObject([cancelledTrade]);
    expect(await benSocket.listEvents("notification.created")).toEqual([]);
  });
});

test("a block keeps trades and notifications with other users", async ({ server }) => {
  const { ben, trade } = await createProposedTrade(server);
  const otherUser = await createUser(server);

  await readBody(ben.put(`/blocks/${otherUser.id}`));

  expect(await fetchTrade(ben, trade)).toMatchObject({ state: "proposed", unreadCount: 1 });
  expect(await listNotificationTitles(ben)).toHaveLength(1);
});

test("a repeated block is listed once, for the blocker only", async ({ server }) => {
  const { ada, ben } = await createTraders(server);

  await readBody(ada.put(`/blocks/${ben.id}`));
  await readBody(ada.put(`/blocks/${ben.id}`));

  const block = { id: ben.id, displayName: "Ben", blockerId: ada.id, blockedId: ben.id };
  expect(await listItems(ada, "/blocks")).toMatchObject([block]);
  expect(await listItems(ben, "/blocks")).toEqual([]);
});

test("an unblock shows the listings again", async ({ server }) => {
  const { ada, ben, bike } = await createTraders(server);
  await ada.put(`/blocks/${ben.id}`);

  await readBody(ada.delete(`/blocks/${ben.id}`));

  expect(await fetchListingStatus(ben, bike)).toBe("active");
});

test("the blocked user cannot remove the block", async ({ server }) => {
  const { ada, ben } = await createTraders(server);
  await ada.put(`/blocks/${ben.id}`);

  await ben.delete(`/blocks/${ada.id}`);

  expect(await listIds(ada, "/blocks")).toEqual([ben.id]);
});

test("rejects blocking oneself", async ({ server }) => {
  const user = await createUser(server);

  expect((await user.put(`/blocks/${user.id}`)).statusCode).toBe(422);
});
