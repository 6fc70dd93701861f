import type { WebSocket } from "@fastify/websocket";
import type { ServerEvent } from "@overfence/contract";

interface Connection {
  socket: WebSocket;
  tokenHash: string;
  awaitingPong: boolean;
}

const MAX_BUFFERED_BYTES = 512 * 1024;
const MAX_CONNECTIONS_PER_USER = 20;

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

  addSocket(userId: string, tokenHash: string, socket: WebSocket): void {
    const connection: Connection = { socket, tokenHash, awaitingPong: false };
    const previousConnections = this.getConnections(userId);
    previousConnections.at(-MAX_CONNECTIONS_PER_USER)?.socket.terminate();
    this.connectionsByUser.set(userId, [...previousConnections, connection]);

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
