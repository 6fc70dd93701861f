import { MESSAGE_MAX_LENGTH } from "@overfence/contract";
import { expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  createUser,
  openSocket,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { completeSwap, listMessages, sendText } from "../../../../test/server/userActions";

/** The thread's first message, with seq 1, is the notice of the offer. */
async function openThread(server) {
  const scenario = await createProposedTrade(server);
  return {
    ...scenario,
    threadId: scenario.trade.threadId,
    adaSocket: await openSocket(server, scenario.ada),
    benSocket: await openSocket(server, scenario.ben),
  };
}

test("both parties receive the stored message", async ({ server }) => {
  const { ada, trade, threadId, adaSocket, benSocket } = await openThread(server);

  await adaSocket.sendMessage({ threadId, text: "Hello" });

  const [, message] = await listMessages(ada, trade);
  expect(message).toMatchObject({ threadId, seq: 2, senderId: ada.id, text: "Hello" });
  expect(await adaSocket.listEvents("message.new")).toEqual([message]);
  expect(await benSocket.listEvents("message.new")).toEqual([message]);
});

test("accepts a message of the maximum length", async ({ server }) => {
  const { ada, trade } = await createProposedTrade(server);
  const text = "🎸".repeat(MESSAGE_MAX_LENGTH);

  expect(await sendText(server, ada, trade, text)).toMatchObject({ text });
});

test("a resend with the same clientId returns the stored message", async ({ server }) => {
  const { threadId, adaSocket, benSocket } = await openThread(server);

  await adaSocket.sendMessage({ threadId, text: "Hello", clientId: "1" });
  await adaSocket.sendMessage({ threadId, text: "Hello", clientId: "1" });

  const [original, resent] = await adaSocket.listEvents("message.new");
  expect(resent).toEqual(original);
  expect(await benSocket.listEvents("message.new")).toEqual([original]);
});

test("both parties can use the same clientId", async ({ server }) => {
  const { ada, trade, threadId, adaSocket, benSocket } = await openThread(server);

  await adaSocket.sendMessage({ threadId, text: "Hello", clientId: "1" });
  await benSocket.sendMessage({ threadId, text: "Hello", clientId: "1" });

  expect(await listMessages(ada, trade)).toHaveLength(3);
});

test("equal messages without a clientId are both stored", async ({ server }) => {
  const { ada, trade } = await createProposedTrade(server);

  await sendText(server, ada, trade, "Hello");
  await sendText(server, ada, trade, "Hello");

  expect(await listMessages(ada, trade)).toHaveLength(3);
});

test.for([
  ["a blank text", { text: " \n " }, "invalid_request"],
  ["no text", { text: undefined }, "invalid_request"],
  ["an overlong text", { text: "a".repeat(MESSAGE_MAX_LENGTH + 1) }, "invalid_request"],
  ["an unknown thread", { threadId: "unknown" }, "not_found"],
])("only the sender learns of a message with %s", async ([, overrides, code], { server }) => {
  const { threadId, adaSocket, benSocket } = await openThread(server);

  await adaSocket.sendMessage({ threadId, text: "Hello", clientId: "1", ...overrides });

  const data = { clientId: "1", code, message: expect.any(String) };
  expect(await adaSocket.listEvents()).toEqual([{ type: "message.rejected", data }]);
  expect(await benSocket.listEvents()).toEqual([]);
});

test("rejects a message from a third user", async ({ server }) => {
  const { trade } = await createProposedTrade(server);
  const connection = await openSocket(server, await createUser(server));

  await connection.sendMessage({ threadId: trade.threadId, text: "Hello" });

  expect(await connection.listEvents("message.rejected")).toMatchObject([{ code: "not_found" }]);
});

test("a closed thread rejects messages", async ({ server }) => {
  const { ben, trade, threadId, adaSocket } = await openThread(server);
  await ben.post(`/trades/${trade.id}/cancel`);

  await adaSocket.sendMessage({ threadId, text: "Hello" });

  expect(await adaSocket.listEvents("message.rejected")).toMatchObject([{ code: "thread_closed" }]);
});

test("a completed trade's thread accepts messages", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  const trade = await completeSwap(ada, bike, ben, guitar);

  expect(await sendText(server, ada, trade, "Thanks")).toMatchObject({ text: "Thanks" });
});

test.for([
  ["{", "message.rejected"],
  ["null", "message.rejected"],
  ['{"type":"unknown"}', "message.rejected"],
  ['{"type":"ping"}', "pong"],
])("answers the frame %s with %s", async ([frameText, type], { server }) => {
  const connection = await openSocket(server, await createUser(server));

  connection.socket.send(frameText);

  expect(await connection.listEvents()).toMatchObject([{ type }]);
});
