import { DeviceEventEmitter } from "react-native";
import { enqueueCallback, trackNativeTask } from "../bridge";
import { device } from "../device";
import { host } from "../server";

const socketsById = new Map();

function emitEvent(eventName, event) {
  enqueueCallback(() => DeviceEventEmitter.emit(eventName, event));
}

function waitForEventOrClose(socket, eventName) {
  return new Promise((resolve) => {
    function finish() {
      socket.off(eventName, finish).off("close", finish);
      resolve();
    }
    socket.on(eventName, finish).on("close", finish);
  });
}

function connect(url, _protocols, _options, id) {
  if (device.network === "offline") emitEvent("websocketFailed", { id, message: "Unreachable" });
  if (device.network !== "online") return;

  const socket = new host.WebSocket(url);
  socketsById.set(id, socket);
  socket.on("open", () => emitEvent("websocketOpen", { id }));
  socket.on("error", ({ message }) => emitEvent("websocketFailed", { id, message }));
  socket.on("message", (data) => {
    if (device.network === "online")
      emitEvent("websocketMessage", { id, type: "text", data: String(data) });
  });
  socket.on("close", (code) => {
    socketsById.delete(id);
    emitEvent("websocketClosed", { id, code });
  });
  void trackNativeTask(waitForEventOrClose(socket, "open"));
}

/** Resolves when the server has handled every sent frame, and its own frames have arrived. */
export async function flushSockets() {
  // A ping in the same TCP segment as a frame is answered first, so the second pong is the barrier.
  for (let roundTrip = 0; roundTrip < 2; roundTrip++) {
    for (const socket of socketsById.values()) {
      if (socket.readyState === socket.CONNECTING) continue;
      socket.ping();
      await waitForEventOrClose(socket, "pong");
    }
  }
}

export function terminateSockets() {
  for (const socket of socketsById.values()) socket.terminate();
}

/** The native module beneath React Native's own WebSocket. */
export default {
  connect: jest.fn(connect),
  send: jest.fn((text, id) => {
    if (device.network === "online") socketsById.get(id)?.send(text);
  }),
  close: (code, reason, id) => socketsById.get(id)?.close(code, reason),
  addListener() {},
  removeListeners() {},
};
