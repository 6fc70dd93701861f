import { TRADE_STATES_BY_TAB, type TradeState } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { NotFoundError } from "../../platform/httpError";
import type { Queries } from "../../platform/queries";
import { canUsersInteract } from "../accounts/blocks";
import { deleteNotification } from "../notifications/notifications";
import { emitUnreadCounts } from "../notifications/unreadCounts";

export interface ThreadMember {
  threadId: string;
  userId: string;
  counterpartId: string;
  unreadCount: number;
  tradeState: TradeState;
}

export function createThread(
  transaction: Transaction,
  threadId: string,
  userId: string,
  counterpartId: string,
): void {
  transaction.execute(
    `INSERT INTO thread_members (thread_id, user_id, counterpart_id, updated_at)
     VALUES (@threadId, @userId, @counterpartId, @now), (@threadId, @counterpartId, @userId, @now)`,
    { threadId, userId, counterpartId, now: transaction.now },
  );
}

/** Throws a 404 unless `userId` is a party to the thread's trade. */
export function getThreadMember(queries: Queries, threadId: string, userId: string): ThreadMember {
  const member = queries.getRow<ThreadMember>(
    `SELECT thread_id AS threadId, user_id AS userId, counterpart_id AS counterpartId,
       unread_count AS unreadCount, state AS tradeState
     FROM thread_members JOIN trades ON trades.id = thread_id
     WHERE thread_id = @threadId AND user_id = @userId`,
    { threadId, userId },
  );
  if (!member) throw new NotFoundError("trade");
  return member;
}

export function listThreadMemberIds(queries: Queries, threadId: string): string[] {
  return queries.getValues("SELECT user_id FROM thread_members WHERE thread_id = @threadId", {
    threadId,
  });
}

export function canSendMessage(
  queries: Queries,
  { userId, counterpartId, tradeState }: ThreadMember,
): boolean {
  return (
    !TRADE_STATES_BY_TAB.closed.includes(tradeState) &&
    canUsersInteract(queries, userId, counterpartId)
  );
}

/** Advances the read position to `seq`, at most to the last message. It never moves back. */
export function markThreadRead(
  transaction: Transaction,
  threadId: string,
  userId: string,
  seq: number,
): void {
  const parameters = { threadId, userId, seq };
  transaction.execute(
    `UPDATE thread_members
     SET read_seq = max(read_seq, min(@seq, (SELECT max(seq) FROM messages WHERE thread_id = @threadId)))
     WHERE thread_id = @threadId AND user_id = @userId`,
    parameters,
  );
  transaction.execute(
    `UPDATE thread_members SET unread_count = (
       SELECT count(*) FROM messages
       WHERE thread_id = @threadId AND seq > read_seq AND actor_id IS NOT @userId)
     WHERE thread_id = @threadId AND user_id = @userId`,
    parameters,
  );
  if (getThreadMember(transaction, threadId, userId).unreadCount === 0) {
    deleteNotification(transaction, userId, { kind: "trade", targetId: threadId });
    deleteNotification(transaction, userId, { kind: "message", targetId: threadId });
  }
  emitUnreadCounts(transaction, userId);
}

/** Marks as read, for `userId`, every thread shared with `counterpartId`. */
export function markSharedThreadsRead(
  transaction: Transaction,
  userId: string,
  counterpartId: string,
): void {
  const threadIds = transaction.getValues<string>(
    `SELECT thread_id FROM thread_members
     WHERE user_id = @userId AND counterpart_id = @counterpartId AND unread_count > 0`,
    { userId, counterpartId },
  );
  for (const threadId of threadIds) {
    markThreadRead(transaction, threadId, userId, Number.MAX_SAFE_INTEGER);
  }
}

export function listCounterpartIds(queries: Queries, userId: string): string[] {
  return queries.getValues(
    "SELECT DISTINCT counterpart_id FROM thread_members WHERE user_id = @userId",
    { userId },
  );
}
