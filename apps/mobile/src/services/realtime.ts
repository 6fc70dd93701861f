import type { ClientEvent, ServerEvent } from "@overfence/contract";

export interface RealtimeListener {
  onOpen(): void;
  /** Called when the connection drops, and after each failed attempt to open it. */
  onClose(): void;
  onEvent(event: ServerEvent): void;
}

/** Reconnects with backoff until it is closed. */
export interface RealtimeConnection {
  /** Discards `event` while disconnected; nothing is queued. */
  sendEvent(event: ClientEvent): void;
  /** Skips the backoff delay when disconnected; otherwise checks that the connection is alive. */
  ensureConnected(): void;
  /** Drops an open connection, which then reconnects after the backoff delay. */
  resetConnection(): void;
  close(): void;
}

export interface RealtimeService {
  connect(token: string, listener: RealtimeListener): RealtimeConnection;
}
