import type { Badge } from "./badges";
import type { Message, MessageInput } from "./chat";
import type { Match } from "./matching";
import type { Meetup } from "./meetups";
import type { UnreadCounts, UserNotification } from "./notifications";
import type { Trade } from "./trades";

/** The size limit of a JSON request body and of a socket frame. */
export const MAX_JSON_BYTES = 16 * 1024;

export const SOCKET_CLOSE_UNAUTHORIZED = 4401;
export const SOCKET_CLOSE_SUSPENDED = 4403;

export type ServerEvent =
  | { type: "message.new"; data: Message }
  | { type: "message.rejected"; data: { clientId: string | null; code: string; message: string } }
  | { type: "trade.updated"; data: Trade }
  | { type: "meetup.updated"; data: Meetup }
  | { type: "badge.earned"; data: Badge }
  | { type: "match.created"; data: Match }
  /** The match or suggestion for `userId` changed in a way that notifies nobody. */
  | { type: "match.changed"; data: { userId: string } }
  | { type: "notification.created"; data: UserNotification }
  | { type: "counts.updated"; data: UnreadCounts }
  | { type: "pong"; data: null };

export type ClientEvent =
  { type: "message.send"; data: MessageInput } | { type: "ping"; data: null };
