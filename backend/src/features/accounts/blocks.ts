import type { BlockedUser, Page } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { mapPage, selectPage } from "../../platform/pagination";
import type { Queries } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { findUserStatus, getPublicUser } from "./users";

/** Selects the users who have blocked `@viewerId` or whom `@viewerId` has blocked. */
export const SELECT_BLOCKED_IDS = `SELECT blocked_id FROM blocks WHERE blocker_id = @viewerId
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = @viewerId`;

// SQL conditions on a joined `users` row, as seen by `@viewerId`.
export const NOT_BLOCKED_CONDITION = `users.id NOT IN (${SELECT_BLOCKED_IDS})`;
export const USER_VISIBLE_CONDITION = `users.status = 'active' AND ${NOT_BLOCKED_CONDITION}`;

/** Returns true when either user has blocked the other. */
export function isBlocked(queries: Queries, viewerId: string, counterpartId: string): boolean {
  return Boolean(
    queries.getValue(`SELECT @counterpartId IN (${SELECT_BLOCKED_IDS})`, {
      viewerId,
      counterpartId,
    }),
  );
}

/** Returns true when both accounts are active and neither has blocked the other. */
export function canUsersInteract(queries: Queries, userId: string, counterpartId: string): boolean {
  const visibleUserId = queries.getValue(
    `SELECT id FROM users WHERE id = @counterpartId AND ${USER_VISIBLE_CONDITION}`,
    { viewerId: userId, counterpartId },
  );
  return visibleUserId !== undefined && findUserStatus(queries, userId) === "active";
}

export function insertBlock(transaction: Transaction, blockerId: string, blockedId: string): void {
  transaction.execute(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (@blockerId, @blockedId, @now)
     ON CONFLICT DO NOTHING`,
    { blockerId, blockedId, now: transaction.now },
  );
}

export function deleteBlock(transaction: Transaction, blockerId: string, blockedId: string): void {
  transaction.execute(
    "DELETE FROM blocks WHERE blocker_id = @blockerId AND blocked_id = @blockedId",
    { blockerId, blockedId },
  );
}

export function listBlockedUsers(
  queries: Queries,
  blockerId: string,
  cursor?: string,
): Page<BlockedUser> {
  const page = selectPage(
    queries,
    `SELECT blocked_id AS id, blocks.created_at AS sortKey
     FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = @blockerId AND users.status <> 'deleting'`,
    { blockerId },
    cursor,
  );
  return mapPage(page, ({ id, sortKey }) => ({
    ...getPublicUser(queries, id),
    blockerId,
    blockedId: id,
    createdAt: formatTimestamp(sortKey),
  }));
}
