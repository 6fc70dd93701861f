import { randomUUID } from "node:crypto";
import type { NotificationTarget, UserNotification } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";

export interface NotificationInput extends Omit<UserNotification, "id" | "createdAt"> {
  /** The other user of the match or trade, whose name or text the notification may contain. */
  counterpartId: string | null;
}

const MAX_UNDELIVERED_COUNT = 20;

/**
 * Replaces any earlier notification of the same kind and target. Stores the notification even when
 * its kind is switched off, because unread counts depend on it.
 */
export function createNotification(
  transaction: Transaction,
  userId: string,
  { counterpartId, ...content }: NotificationInput,
): void {
  const notification = { ...content, id: randomUUID() };
  const row = { ...notification, userId, counterpartId, now: transaction.now };
  // digest_queued_at keeps its value, so that a stream of messages cannot postpone the digest.
  transaction.execute(
    `INSERT INTO notifications
       (id, user_id, kind, target_id, counterpart_id, title, body, created_at, digest_queued_at)
     VALUES (@id, @userId, @kind, @targetId, @counterpartId, @title, @body, @now, @now)
     ON CONFLICT DO UPDATE SET id = @id, title = @title, body = @body, created_at = @now,
       delivered_at = NULL, digest_queued_at = coalesce(digest_queued_at, @now)`,
    row,
  );
  const isEnabled = transaction.getValue(
    `SELECT enabled FROM current_notifications
     WHERE user_id = @userId AND kind = @kind AND target_id = @targetId`,
    row,
  );
  if (isEnabled) {
    const data = { ...notification, createdAt: formatTimestamp(transaction.now) };
    transaction.emitEvent(userId, { type: "notification.created", data });
  }
}

/** Returns the notifications that no device has shown, newest first. */
export function listUndeliveredNotifications(queries: Queries, userId: string): UserNotification[] {
  const rows = queries.getRows<StoredRow<UserNotification>>(
    `SELECT id, kind, target_id AS targetId, title, body, created_at AS createdAt
     FROM current_notifications WHERE user_id = @userId AND enabled AND delivered_at IS NULL
     ORDER BY created_at DESC LIMIT ${MAX_UNDELIVERED_COUNT}`,
    { userId },
  );
  return rows.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt) }));
}

export function markNotificationDelivered(
  transaction: Transaction,
  userId: string,
  notificationId: string,
): void {
  transaction.execute(
    "UPDATE notifications SET delivered_at = @now WHERE user_id = @userId AND id = @notificationId",
    { userId, notificationId, now: transaction.now },
  );
}

export function deleteNotification(
  transaction: Transaction,
  userId: string,
  target: NotificationTarget,
): void {
  transaction.execute(
    "DELETE FROM notifications WHERE user_id = @userId AND kind = @kind AND target_id = @targetId",
    { ...target, userId },
  );
}

export function deleteMatchNotifications(transaction: Transaction, userId: string): void {
  transaction.execute("DELETE FROM notifications WHERE user_id = @userId AND kind = 'match'", {
    userId,
  });
}

/** Deletes the notifications that concern `counterpartId`: everyone's, or those of `userId`. */
export function deleteCounterpartNotifications(
  transaction: Transaction,
  counterpartId: string,
  userId: string | null = null,
): void {
  transaction.execute(
    `DELETE FROM notifications
     WHERE counterpart_id = @counterpartId AND (@userId IS NULL OR user_id = @userId)`,
    { counterpartId, userId },
  );
}

export function eraseUserNotifications(transaction: Transaction, userId: string): void {
  transaction.execute("DELETE FROM notifications WHERE user_id = @userId", { userId });
  deleteCounterpartNotifications(transaction, userId);
}
