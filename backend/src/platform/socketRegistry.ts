import type { WebSocket } from "@fastify/websocket";
import type { ServerEvent } from "@overfence/contract";
import { MINUTE_MS } from "./time";

interface Connection {
  socket: WebSocket;
  tokenHash: string;
  awaitingPong: boolean;
}

const MAX_BUFFERED_BYTES = 512 * 1024;
const MAX_CONNECTIONS_PER_USER = 20;
// Far above the message limit, which answers each frame and so does not bound a flood's cost.
const MAX_FRAMES_PER_USER_PER_MINUTE = 3000;

/** Terminates a client that has stopped reading. It fetches what it missed when it reconnects. */
export function sendFrame(socket: WebSocket, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(event));
  }
}

export class SocketRegistry {
  private readonly connectionsByUser = new Map<string, Connection[]>();
  private readonly frameCountsByUser = new Map<string, number>();
  private frameWindowStartMs = performance.now();

  addSocket(userId: string, tokenHash: string, socket: WebSocket): void {
    const connection: Connection = { socket, tokenHash, awaitingPong: false };
    const previousConnections = this.getConnections(userId);
    previousConnections.at(-MAX_CONNECTIONS_PER_USER)?.socket.terminate();
    this.connectionsByUser.set(userId, [...previousConnections, connection]);

    for (const frameEvent of ["message", "ping", "pong"]) {
      socket.on(frameEvent, () => {
        if (this.countFrame(userId) > MAX_FRAMES_PER_USER_PER_MINUTE) socket.terminate();
      });
    }
    socket.on("pong", () => {
      connection.awaitingPong = false;
    });
    socket.on("close", () => this.removeConnection(userId, connection));
  }

  sendEvent(userId: string, event: ServerEvent): void {
    for (const { socket } of this.getConnections(userId)) sendFrame(socket, event);
  }

  /** Closes the sockets of `userId`: all of them, or those of the session `tokenHash`. */
  closeSockets(userId: string, closeCode: number, tokenHash?: string): void {
    for (const connection of this.getConnections(userId)) {
      if (tokenHash === undefined || connection.tokenHash === tokenHash)
        connection.socket.close(closeCode);
    }
  }

  /** Terminates each socket that did not answer the previous call's ping, and pings the others. */
  dropDeadSockets(): void {
    for (const connection of [...this.connectionsByUser.values()].flat()) {
      if (connection.awaitingPong) {
        connection.socket.terminate();
      } else {
        connection.awaitingPong = true;
        connection.socket.ping();
      }
    }
  }

  /** Synchronous, unlike the rate limiter, because one TCP read can hold thousands of frames. */
  private countFrame(userId: string): number {
    if (performance.now() - this.frameWindowStartMs > MINUTE_MS) {
      this.frameCountsByUser.clear();
      this.frameWindowStartMs = performance.now();
    }
    const frameCount = (this.frameCountsByUser.get(userId) ?? 0) + 1;
    this.frameCountsByUser.set(userId, frameCount);
    return frameCount;
  }

  private getConnections(userId: string): Connection[] {
    return this.connectionsByUser.get(userId) ?? [];
  }

  private removeConnection(userId: string, closedConnection: Connection): void {
    const connections = this.getConnections(userId).filter(
      (connection) => connection !== closedConnection,
    );
    if (connections.length === 0) {
      this.connectionsByUser.delete(userId);
    } else {
      this.connectionsByUser.set(userId, connections);
    }
  }
}
