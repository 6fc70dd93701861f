import { randomUUID } from "node:crypto";
import { DELETED_USER_NAME, type PublicUser, type User } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { NotFoundError } from "../../platform/httpError";
import type { Queries } from "../../platform/queries";

export function getPublicUser(queries: Queries, userId: string): PublicUser {
  const user = queries.getRow<PublicUser>(
    `SELECT id, coalesce(display_name, @deletedName) AS displayName, avatar_url AS avatarUrl
     FROM users WHERE id = @userId`,
    { userId, deletedName: DELETED_USER_NAME },
  );
  if (!user) throw new NotFoundError("person");
  return user;
}

export function findUserStatus(queries: Queries, userId: string): User["status"] | undefined {
  return queries.getValue("SELECT status FROM users WHERE id = @userId", { userId });
}

/** Returns the id of the account for `email`, which is created when there is none. */
export function findOrCreateUser(transaction: Transaction, email: string): string {
  const existingUserId = transaction.getValue<string>("SELECT id FROM users WHERE email = @email", {
    email,
  });
  if (existingUserId) return existingUserId;

  const userId = randomUUID();
  transaction.execute("INSERT INTO users (id, email, created_at) VALUES (@userId, @email, @now)", {
    userId,
    email,
    now: transaction.now,
  });
  return userId;
}

export function updateUserStatus(
  transaction: Transaction,
  userId: string,
  status: "active" | "suspended",
): void {
  transaction.execute(
    "UPDATE users SET status = @status WHERE id = @userId AND status <> 'deleting'",
    { userId, status },
  );
}

/** Returns false when no account has `email`. */
export function updateModeratorFlag(
  queries: Queries,
  email: string,
  isModerator: boolean,
): boolean {
  const rowCount = queries.execute(
    "UPDATE users SET is_moderator = @isModerator WHERE email = @email",
    { email, isModerator: Number(isModerator) },
  );
  return rowCount > 0;
}

export function incrementCompletedTrades(transaction: Transaction, userId: string): void {
  transaction.execute(
    "UPDATE users SET completed_trades = completed_trades + 1 WHERE id = @userId",
    { userId },
  );
}

export function getCompletedTradeCount(queries: Queries, userId: string): number {
  return (
    queries.getValue<number>("SELECT completed_trades FROM users WHERE id = @userId", { userId }) ??
    0
  );
}

/** Keeps only the row's id, which trade records reference. */
export function eraseProfile(transaction: Transaction, userId: string): void {
  transaction.execute(
    `UPDATE users SET status = 'deleting', deleted_at = @now, is_moderator = 0, email = NULL,
       display_name = NULL, avatar_url = NULL, area_label = NULL, lat = NULL, lng = NULL,
       push_token = NULL
     WHERE id = @userId`,
    { userId, now: transaction.now },
  );
  transaction.execute("DELETE FROM blocks WHERE blocker_id = @userId", { userId });
}

export function listUnpurgedUserIds(queries: Queries): string[] {
  return queries.getValues("SELECT id FROM users WHERE status = 'deleting' AND purged_at IS NULL");
}

export function markUserPurged(transaction: Transaction, userId: string): void {
  transaction.execute("UPDATE users SET purged_at = @now WHERE id = @userId", {
    userId,
    now: transaction.now,
  });
}
