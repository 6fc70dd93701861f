import type { ClientEvent } from "@overfence/contract";
import type {
  RealtimeConnection,
  RealtimeListener,
  RealtimeService,
} from "../src/services/realtime";

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

class ReconnectingSocket implements RealtimeConnection {
  private socket: WebSocket | null = null;
  /** The one pending timer: the next heartbeat, the response deadline or the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly url: string,
    private readonly listener: RealtimeListener,
  ) {
    this.openSocket();
  }

  sendEvent(event: ClientEvent): void {
    if (!this.isOpen()) return;
    this.socket?.send(JSON.stringify(event));
    // The server answers every frame, so silence means that the connection is dead.
    this.replaceTimer(() => this.handleDisconnect(), RESPONSE_TIMEOUT_MS);
  }

  ensureConnected(): void {
    if (this.socket) this.sendEvent({ type: "ping", data: null });
    else this.openSocket();
  }

  resetConnection(): void {
    if (this.isOpen()) this.handleDisconnect();
  }

  close(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (!socket) return;
    // Android ignores close() during the handshake, so the socket may still open.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    this.socket = null;
  }

  private isOpen(): boolean {
    return this.socket?.readyState === WebSocket.OPEN;
  }

  private replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private openSocket(): void {
    const scheduleHeartbeat = (): void =>
      this.replaceTimer(() => this.ensureConnected(), HEARTBEAT_INTERVAL_MS);
    this.socket = new WebSocket(this.url);
    this.replaceTimer(() => this.handleDisconnect(), RESPONSE_TIMEOUT_MS);
    this.socket.onclose = () => this.handleDisconnect();
    this.socket.onopen = () => {
      scheduleHeartbeat();
      this.listener.onOpen();
    };
    this.socket.onmessage = ({ data }) => {
      // Only a received frame resets the backoff, so a socket that opens and drops keeps backing off.
      this.failureCount = 0;
      scheduleHeartbeat();
      this.listener.onEvent(JSON.parse(data));
    };
  }

  private handleDisconnect(): void {
    this.close();
    const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    // The jitter spreads out the clients that a server restart disconnected together.
    this.replaceTimer(() => this.openSocket(), backoffMs * (0.5 + Math.random() / 2));
    this.listener.onClose();
  }
}

export function createWebSocketRealtime(apiBaseUrl: string): RealtimeService {
  const socketUrl = `${apiBaseUrl.replace(/^http/, "ws")}/ws`;
  return {
    connect: (token, listener) => new ReconnectingSocket(`${socketUrl}?token=${token}`, listener),
  };
}
