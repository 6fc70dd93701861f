import { expect } from "vitest";
import { WebSocket } from "ws";
import { createProposedTrade, createUser, openSocket, test } from "../server";
import { POLL_OPTIONS, waitForClose } from "./support/network";

const ABNORMAL_CLOSE_CODE = 1006;
const FLOOD_FRAME_COUNT = 10_000;

function countServerSockets(server) {
  return server.app.websocketServer.clients.size;
}

test("a client that stops reading is dropped, and another device misses nothing", async ({
  server,
}) => {
  const user = await createUser(server);
  const stalledClient = await openSocket(server, user);
  const readingClient = await openSocket(server, user);
  stalledClient.socket.pause();

  // The kernel buffers megabytes first, which is more than a user may send as messages.
  let eventCount = 0;
  while (countServerSockets(server) === 2 && eventCount < 1000) {
    server.app.context.sockets.sendEvent(user.id, { type: "pong", data: "x".repeat(100_000) });
    eventCount++;
    await readingClient.listEvents();
  }

  expect(countServerSockets(server)).toBe(1);
  expect(await readingClient.listEvents()).toHaveLength(eventCount);
  stalledClient.socket.terminate();
});

test("a socket that answers no ping is dropped at the next check", async ({ server }) => {
  const { socket } = await openSocket(server, await createUser(server));
  socket.pause();

  server.app.context.sockets.dropDeadSockets();
  server.app.context.sockets.dropDeadSockets();

  await expect.poll(() => countServerSockets(server), POLL_OPTIONS).toBe(0);
  socket.terminate();
});

test("a socket that answers each ping stays open", async ({ server }) => {
  const { socket, listEvents } = await openSocket(server, await createUser(server));

  for (let checkCount = 0; checkCount < 3; checkCount++) {
    server.app.context.sockets.dropDeadSockets();
    await listEvents();
  }

  expect(socket.readyState).toBe(WebSocket.OPEN);
});

function floodSocket(socket, sendFrame) {
  for (let frameCount = 0; frameCount < FLOOD_FRAME_COUNT; frameCount++) sendFrame(socket);
  return waitForClose(socket);
}

test.for([
  ["invalid frames", (socket) => socket.send("x")],
  ["ping events", (socket) => socket.send('{"type":"ping"}')],
  ["protocol pings", (socket) => socket.ping()],
])("a client that floods %s is dropped", async ([, sendFrame], { server }) => {
  const { socket } = await openSocket(server, await createUser(server));

  expect(await floodSocket(socket, sendFrame)).toBe(ABNORMAL_CLOSE_CODE);
});

test("reconnecting does not reset the frame limit", async ({ server }) => {
  const user = await createUser(server);
  await floodSocket((await openSocket(server, user)).socket, (socket) => socket.ping());
  const { socket } = await openSocket(server, user);

  socket.ping();

  expect(await waitForClose(socket)).toBe(ABNORMAL_CLOSE_CODE);
});

test("one user's flood does not affect another user's messages", async ({ server }) => {
  const { ada, trade } = await createProposedTrade(server);
  const senderSocket = await openSocket(server, ada);
  const floodingClient = await openSocket(server, await createUser(server));
  await floodSocket(floodingClient.socket, (socket) => socket.send("x"));

  await senderSocket.sendMessage({ threadId: trade.threadId, text: "Hello" });

  expect(await senderSocket.listEvents("message.new")).toMatchObject([{ text: "Hello" }]);
});

test("a user's 21st socket replaces the oldest", async ({ server }) => {
  const user = await createUser(server);
  const oldestSocketClosed = waitForClose((await openSocket(server, user)).socket);

  for (let socketCount = 0; socketCount < 20; socketCount++) await openSocket(server, user);

  await oldestSocketClosed;
  await expect.poll(() => countServerSockets(server), POLL_OPTIONS).toBe(20);
});
