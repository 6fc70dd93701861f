import type { WebSocket } from "@fastify/websocket";
import { messageInputSchema } from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context";
import { convertToHttpError } from "../../platform/errorHandler";
import { HttpError } from "../../platform/httpError";
import { sendFrame } from "../../platform/socketRegistry";
import { validateInput } from "../../platform/validation";
import { sendMessage } from "./messages";

interface UnvalidatedFrame {
  type?: unknown;
  data?: { clientId?: unknown } | null;
}

function parseFrame(frameText: string): UnvalidatedFrame {
  try {
    return JSON.parse(frameText) ?? {};
  } catch {
    return {};
  }
}

async function handleFrame(
  context: AppContext,
  socket: WebSocket,
  userId: string,
  frame: UnvalidatedFrame,
): Promise<void> {
  if (frame.type === "ping") return sendFrame(socket, { type: "pong", data: null });

  try {
    if (frame.type !== "message.send") {
      throw new HttpError(400, "invalid_request", "We couldn't read that message.");
    }
    const input = validateInput(messageInputSchema, frame.data);
    await context.rateLimiter.consumeQuota("messages", userId);
    context.database.runTransaction((transaction) => sendMessage(transaction, userId, input));
  } catch (error) {
    const { code, message } = convertToHttpError(error, context.logger);
    const clientId = typeof frame.data?.clientId === "string" ? frame.data.clientId : null;
    sendFrame(socket, { type: "message.rejected", data: { clientId, code, message } });
  }
}

export function registerSocketRoute(app: FastifyInstance): void {
  app.get(
    "/ws",
    { websocket: true, config: { access: "authenticated" }, schema: { hide: true } },
    (socket, { userId, tokenHash }) => {
      app.context.sockets.addSocket(userId, tokenHash, socket);
      socket.on("message", (data) => {
        // A client can ignore the close frame that ended its session, and keep sending.
        if (socket.readyState !== socket.OPEN) return;
        void handleFrame(app.context, socket, userId, parseFrame(String(data)));
      });
    },
  );
}
