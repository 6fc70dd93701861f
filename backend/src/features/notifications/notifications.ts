import { randomUUID } from "node:crypto";
import type { UserNotification } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";

export interface NotificationInput extends Omit<UserNotification, "id" | "createdAt"> {
  /** The user whose name or text the notification may contain. */
  actorId: string | null;
}

const MAX_UNDELIVERED_COUNT = 20;

/** Stores the notification even when its kind is switched off, because unread counts depend on it. */
export function createNotification(
  transaction: Transaction,
  userId: string,
  { actorId, ...content }: NotificationInput,
): void {
  const id = randomUUID();
  transaction.execute(
    `INSERT INTO notifications (id, user_id, actor_id, kind, target_id, title, body, created_at)
     VALUES (@id, @userId, @actorId, @kind, @targetId, @title, @body, @now)`,
    { ...content, id, userId, actorId, now: transaction.now },
  );
  if (transaction.getValue("SELECT enabled FROM current_notifications WHERE id = @id", { id })) {
    const data = { ...content, id, createdAt: formatTimestamp(transaction.now) };
    transaction.emitEvent(userId, { type: "notification.created", data });
  }
}

/** Returns the latest notification of each target, unless a device has shown it. */
export function listUndeliveredNotifications(queries: Queries, userId: string): UserNotification[] {
  const rows = queries.getRows<StoredRow<UserNotification>>(
    `SELECT id, kind, target_id AS targetId, title, body, created_at AS createdAt FROM notifications
     WHERE delivered_at IS NULL AND rowid IN (
       SELECT max(seq) FROM current_notifications WHERE user_id = @userId AND enabled
       GROUP BY kind, target_id)
     ORDER BY rowid DESC LIMIT ${MAX_UNDELIVERED_COUNT}`,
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
    "UPDATE notifications SET delivered_at = @now WHERE id = @notificationId AND user_id = @userId",
    {
      userId,
      notificationId,
      now: transaction.now,
    },
  );
}

export function deleteMatchNotifications(transaction: Transaction, userId: string): void {
  transaction.execute("DELETE FROM notifications WHERE user_id = @userId AND kind = 'match'", {
    userId,
  });
}

export function deleteThreadNotifications(
  transaction: Transaction,
  userId: string,
  threadId: string,
): void {
  transaction.execute(
    `DELETE FROM notifications
     WHERE user_id = @userId AND kind IN ('trade', 'message') AND target_id = @threadId`,
    { userId, threadId },
  );
}

export function deleteNotificationsFromActor(
  transaction: Transaction,
  userId: string,
  actorId: string,
): void {
  transaction.execute("DELETE FROM notifications WHERE user_id = @userId AND actor_id = @actorId", {
    userId,
    actorId,
  });
}

export function eraseUserNotifications(transaction: Transaction, userId: string): void {
  transaction.execute("DELETE FROM notifications WHERE user_id = @userId OR actor_id = @userId", {
    userId,
  });
}
