import { describe, expect } from "vitest";
import { createProposedTrade, listItems, openSocket } from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { fetchCounts, fetchTrade, readThread, sendText } from "../../../../test/server/userActions";

const MESSAGE_COUNT = 55;

/** Returns a trade whose thread spans two pages, with its texts in the order of sending. */
async function createLongThread(server) {
  const scenario = await createProposedTrade(server);
  const { threadId } = scenario.trade;
  const connection = await openSocket(server, scenario.ada);
  const texts = Array.from({ length: MESSAGE_COUNT }, (_value, index) => `Message ${index}`);
  for (const text of texts) {
    connection.socket.send(JSON.stringify({ type: "message.send", data: { threadId, text } }));
  }
  await connection.listEvents();
  return { ...scenario, threadId, texts: ["Offer made", ...texts] };
}

describe("listing", () => {
  test.for(["", "?after=", "?after=0"])(
    "messages%s pages through the thread, oldest first",
    async (query, { server }) => {
      const { ben, threadId, texts } = await createLongThread(server);

      const messages = await listItems(ben, `/threads/${threadId}/messages${query}`);

      expect(messages).toMatchObject(texts.map((text, index) => ({ text, seq: index + 1 })));
    },
  );

  test("history pages through the thread, newest first", async ({ server }) => {
    const { ben, threadId, texts } = await createLongThread(server);

    const messages = await listItems(ben, `/threads/${threadId}/history`);

    expect(messages.map(({ text }) => text)).toEqual(texts.toReversed());
  });

  test("after a dropped connection, a reply and a resend each appear once", async ({ server }) => {
    const { ada, ben, trade } = await createProposedTrade(server);
    const ownMessage = { threadId: trade.threadId, text: "Own message", clientId: "1" };
    await sendText(server, ben, trade, "Reply");
    const droppedConnection = await openSocket(server, ada);
    await droppedConnection.sendMessage(ownMessage);
    droppedConnection.socket.terminate();

    const newConnection = await openSocket(server, ada);
    await newConnection.sendMessage(ownMessage);

    expect(await listItems(ada, `/threads/${trade.threadId}/messages?after=1`)).toMatchObject([
      { seq: 2, text: "Reply" },
      { seq: 3, text: "Own message" },
    ]);
  });
});

describe("read positions", () => {
  /** Ben has three unread messages: the notice of the offer, and two texts. */
  async function createUnreadThread(server) {
    const scenario = await createProposedTrade(server);
    await sendText(server, scenario.ada, scenario.trade, "First");
    await sendText(server, scenario.ada, scenario.trade, "Second");
    return scenario;
  }

  test.for([
    [[], 3],
    [[2], 1],
    [[3], 0],
    [[3, 1], 0],
  ])("reading up to %j leaves %i unread", async ([positions, unreadCount], { server }) => {
    const { ben, trade } = await createUnreadThread(server);

    for (const seq of positions) await ben.post(`/threads/${trade.threadId}/read`, { seq });

    expect(await fetchTrade(ben, trade)).toMatchObject({ unreadCount });
  });

  test("own messages and notices are never unread", async ({ server }) => {
    const { ada, trade } = await createUnreadThread(server);

    expect((await fetchTrade(ada, trade)).unreadCount).toBe(0);
  });

  test("sending a message marks no earlier one as read", async ({ server }) => {
    const { ben, trade } = await createUnreadThread(server);

    await sendText(server, ben, trade, "Reply");

    expect((await fetchTrade(ben, trade)).unreadCount).toBe(3);
  });

  test("a position past the last message marks no later one as read", async ({ server }) => {
    const { ada, ben, trade } = await createProposedTrade(server);
    await ben.post(`/threads/${trade.threadId}/read`, { seq: 1000 });
    await sendText(server, ada, trade, "Later");

    await ben.post(`/threads/${trade.threadId}/read`, { seq: 1 });

    expect((await fetchTrade(ben, trade)).unreadCount).toBe(1);
  });

  test("a read one-message thread stays read after a restart", async ({ server }) => {
    const { ben, trade } = await createProposedTrade(server);
    await readThread(ben, trade);

    await server.restart();

    expect((await fetchCounts(ben)).trades).toBe(0);
  });
});
