import { act, cleanup, render } from "@testing-library/react-native/pure";
import { Profiler } from "react";
import { secureSessionStore } from "../../apps/mobile/adapters/secureSessionStore";
import { systemEvents, takeQueuedCallbacks, waitForNativeTasks } from "./bridge";
import { device } from "./device";
import { runEntryPoint } from "./entryPoint";
import { flushSockets, terminateSockets } from "./mocks/webSocketModule";

const MAX_ROUND_COUNT = 200;
// One quiet round is not enough: a timer that fired in it may have started a request.
const QUIET_ROUND_COUNT = 2;
const TIME_STEP_MS = 500;

let commitCount = 0;

/** Delivers the native results and advances the app's clock by 1 ms. Returns true if anything ran. */
async function runRound() {
  const initialCommitCount = commitCount;
  let callbacks;
  await act(async () => {
    await waitForNativeTasks();
    await flushSockets();
    callbacks = takeQueuedCallbacks();
    for (const callback of callbacks) {
      callback();
      // Each result is a task of its own, as on a phone.
      await new Promise(setImmediate);
    }
    // A phone pauses timers in the background, where Android still delivers network events.
    if (device.appState !== "background") await jest.advanceTimersByTimeAsync(1);
  });
  return callbacks.length > 0 || commitCount > initialCommitCount;
}

/**
 * Resolves when no request, socket frame or render is outstanding. The app's clock is fake, so
 * a slow machine triggers no timeout, and a test can assert that something did not happen.
 */
export async function waitUntilIdle() {
  let quietRoundCount = 0;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    quietRoundCount = (await runRound()) ? 0 : quietRoundCount + 1;
    if (quietRoundCount === QUIET_ROUND_COUNT) return;
  }
  throw new Error(`The app is still rendering or sending requests after ${MAX_ROUND_COUNT} rounds`);
}

/** Runs `callback` as the system would, and waits for its effects. */
export async function runInApp(callback) {
  await act(async () => void callback());
  await waitUntilIdle();
}

/** `release` resolves `released`, and waits for the effects on the app. */
export function createLatch() {
  let resolveLatch;
  const released = new Promise((resolve) => (resolveLatch = resolve));
  return { released, release: () => runInApp(resolveLatch) };
}

/** Advances the app's clock in steps, so that a response can arrive before its timeout. */
export async function advanceTime(durationMs) {
  const endTime = Date.now() + durationMs;
  while (Date.now() < endTime)
    await runInApp(() => jest.advanceTimersByTime(Math.min(TIME_STEP_MS, endTime - Date.now())));
}

export async function launchApp() {
  device.appState = "active";
  const RootComponent = runEntryPoint();
  render(
    <Profiler id="app" onRender={() => commitCount++}>
      <RootComponent />
    </Profiler>,
  );
  await waitUntilIdle();
}

export async function launchAppAs({ token, id }) {
  await secureSessionStore.writeSession({ token, userId: id });
  await launchApp();
}

/** Ends the process. A killed app runs no cleanup, so whatever unmounting writes is discarded. */
export async function killApp() {
  const storageEntries = Object.entries(device.storage).map(([name, map]) => [name, new Map(map)]);
  await act(async () => cleanup());
  systemEvents.removeAllListeners();
  await waitForNativeTasks();
  terminateSockets();
  await flushSockets();
  takeQueuedCallbacks();
  const killTime = Date.now();
  // clearAllTimers also rewinds the clock.
  jest.clearAllTimers();
  jest.setSystemTime(killTime + 1);
  device.storage = Object.fromEntries(storageEntries);
  device.alert = undefined;
  device.picker = undefined;
}

export async function relaunchApp() {
  await killApp();
  await launchApp();
}

export function setAppState(appState) {
  device.appState = appState;
  return runInApp(() => systemEvents.emit("appState.change", appState));
}
