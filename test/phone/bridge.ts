import { EventEmitter } from "node:events";

// Native results reach the app only through this queue, which `waitUntilIdle` drains inside act().
const callbackQueue = [];
const runningTasks = new Set();

/** Events that the system sends to the running app. */
export const systemEvents = new EventEmitter().setMaxListeners(0);

export function subscribeToSystemEvent(eventName, listener) {
  systemEvents.on(eventName, listener);
  return { remove: () => void systemEvents.off(eventName, listener) };
}

export function enqueueCallback(callback) {
  callbackQueue.push(callback);
}

/** Makes `waitUntilIdle` wait for `promise`, which must settle without the app's help. */
export function trackNativeTask(promise) {
  return new Promise((resolve, reject) => {
    const task = promise
      .then(
        (result) => enqueueCallback(() => resolve(result)),
        (error) => enqueueCallback(() => reject(error)),
      )
      .finally(() => runningTasks.delete(task));
    runningTasks.add(task);
  });
}

export async function waitForNativeTasks() {
  await Promise.all(runningTasks);
}

export function takeQueuedCallbacks() {
  return callbackQueue.splice(0);
}
