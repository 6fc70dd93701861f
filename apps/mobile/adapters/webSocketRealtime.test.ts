import {
  advanceTime,
  createUser,
  device,
  dropSocket,
  runInApp,
  server,
  waitForReconnection,
  waitUntilIdle,
} from "../../../test/phone";
import webSocketModule from "../../../test/phone/mocks/webSocketModule";
import { createWebSocketRealtime } from "./webSocketRealtime";

const listener = { onOpen: jest.fn(), onClose: jest.fn(), onEvent: jest.fn() };

async function openConnection() {
  const { token } = await createUser(server);
  const connection = createWebSocketRealtime(server.url).connect(token, listener);
  await waitUntilIdle();
  return connection;
}

/** Runs the adapter's one pending timer, and returns its remaining delay. */
async function runNextTimer() {
  const startTime = Date.now();
  jest.advanceTimersToNextTimer();
  const delayMs = Date.now() - startTime;
  await waitUntilIdle();
  return delayMs;
}

test("the backoff doubles up to 30 s, with jitter of up to half", async () => {
  // waitUntilIdle has already advanced the clock by a few milliseconds.
  const toleranceMs = 20;
  device.network = "offline";
  await openConnection();
  for (const backoffMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const delayMs = await runNextTimer();
    expect(delayMs).toBeGreaterThan(backoffMs / 2 - toleranceMs);
    expect(delayMs).toBeLessThanOrEqual(backoffMs);
  }
});

test("a received frame resets the backoff", async () => {
  device.network = "offline";
  const connection = await openConnection();
  await advanceTime(8000);
  device.network = "online";
  await runNextTimer();
  await runInApp(() => connection.sendEvent({ type: "ping", data: null }));
  await dropSocket();
  expect(await runNextTimer()).toBeLessThanOrEqual(1000);
});

test("ensureConnected skips the backoff delay", async () => {
  const connection = await openConnection();
  await dropSocket();
  await runInApp(() => connection.ensureConnected());
  expect(listener.onOpen).toHaveBeenCalledTimes(2);
});

test("an answered heartbeat keeps the connection open", async () => {
  await openConnection();
  await advanceTime(60_000);
  expect(listener.onEvent.mock.calls.map(([{ type }]) => type)).toEqual(["pong", "pong"]);
  expect(listener.onClose).not.toHaveBeenCalled();
});

test("an unanswered heartbeat closes the connection after 10 s", async () => {
  await openConnection();
  device.network = "unresponsive";
  await advanceTime(34_000);
  expect(listener.onClose).not.toHaveBeenCalled();
  await advanceTime(1000);
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test("a handshake that hangs fails after 10 s", async () => {
  device.network = "unresponsive";
  await openConnection();
  await advanceTime(10_000);
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test("an event sent while disconnected is not queued", async () => {
  const connection = await openConnection();
  await dropSocket();
  connection.sendEvent({ type: "ping", data: null });
  await waitForReconnection();
  expect(webSocketModule.send).not.toHaveBeenCalled();
});

test("close stops reconnecting", async () => {
  const connection = await openConnection();
  await dropSocket();
  connection.close();
  await waitForReconnection();
  expect(webSocketModule.connect).toHaveBeenCalledTimes(1);
});
