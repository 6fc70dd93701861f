import { randomUUID } from "node:crypto";
import type { Message, MessageInput } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { formatTimestamp } from "../../platform/time";
import { getPublicUser } from "../accounts/users";
import { createNotification } from "../notifications/notifications";
import { emitUnreadCounts } from "../notifications/unreadCounts";
import { findMessageByClientId } from "./messageQueries";
import {
  canSendMessage,
  getThreadMember,
  listCounterpartIds,
  markSharedThreadsRead,
} from "./threads";

type MessageContent = Pick<Message, "threadId" | "senderId" | "clientId" | "text">;

const PREVIEW_LENGTH = 140;

function appendMessage(
  transaction: Transaction,
  content: MessageContent,
  actorId: string | null,
): void {
  const { now } = transaction;
  const lastSeq =
    transaction.getValue<number>(
      "SELECT max(seq) FROM messages WHERE thread_id = @threadId",
      content,
    ) ?? 0;
  const message: Message = {
    ...content,
    id: randomUUID(),
    seq: lastSeq + 1,
    createdAt: formatTimestamp(now),
  };
  transaction.execute(
    `INSERT INTO messages (id, thread_id, seq, sender_id, actor_id, client_id, text, created_at)
     VALUES (@id, @threadId, @seq, @senderId, @actorId, @clientId, @text, @now)`,
    { ...message, actorId, now },
  );
  const memberIds = transaction.getValues<string>(
    `UPDATE thread_members SET updated_at = @now, unread_count = unread_count + (user_id IS NOT @actorId)
     WHERE thread_id = @threadId RETURNING user_id`,
    { threadId: content.threadId, actorId, now },
  );
  for (const memberId of memberIds) {
    transaction.emitEvent(memberId, { type: "message.new", data: message });
    if (memberId !== actorId) emitUnreadCounts(transaction, memberId);
  }
}

/**
 * Posts a message with no sender, unread for every party except `actorId`. Notices outlive account
 * deletion, so the only user content allowed in `text` is a listing title that an offer keeps.
 */
export function postNotice(
  transaction: Transaction,
  threadId: string,
  text: string,
  actorId: string | null,
): void {
  appendMessage(transaction, { threadId, text, senderId: null, clientId: null }, actorId);
}

export function sendMessage(transaction: Transaction, senderId: string, input: MessageInput): void {
  const member = getThreadMember(transaction, input.threadId, senderId);
  const content = { ...input, senderId, clientId: input.clientId ?? null };

  const storedMessage = findMessageByClientId(transaction, content);
  if (storedMessage) {
    transaction.emitEvent(senderId, { type: "message.new", data: storedMessage });
    return;
  }
  if (!canSendMessage(transaction, member)) {
    throw new HttpError(409, "thread_closed", "This conversation is closed.");
  }

  appendMessage(transaction, content, senderId);
  createNotification(transaction, member.counterpartId, {
    kind: "message",
    counterpartId: senderId,
    targetId: input.threadId,
    title: `New message from ${getPublicUser(transaction, senderId).displayName}`,
    body: Array.from(input.text).slice(0, PREVIEW_LENGTH).join(""),
  });
}

/** Keeps the rows, so that each thread's `seq` stays contiguous. */
export function eraseUserMessages(transaction: Transaction, userId: string): void {
  transaction.execute("UPDATE messages SET text = '', client_id = NULL WHERE sender_id = @userId", {
    userId,
  });
  for (const counterpartId of listCounterpartIds(transaction, userId)) {
    markSharedThreadsRead(transaction, counterpartId, userId);
  }
}
