/** A RealtimeService without a socket. A test emits the server's events and reads the client's. */
export function createInMemoryRealtime() {
  const listeners = new Set();
  const sentEvents = [];
  return {
    sentEvents,
    emitEvent(event) {
      for (const listener of listeners) listener.onEvent(event);
    },
    connect(_token, listener) {
      listeners.add(listener);
      // As with a socket, the connection opens after `connect` has returned.
      void Promise.resolve().then(listener.onOpen);
      return {
        sendEvent: (event) => sentEvents.push(event),
        ensureConnected() {},
        resetConnection() {},
        close: () => listeners.delete(listener),
      };
    },
  };
}
