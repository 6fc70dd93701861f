import type { UnreadCounts } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import type { Queries } from "../../platform/queries";

export function getUnreadCounts(queries: Queries, userId: string): UnreadCounts {
  const matches = queries.getValue<number>(
    `SELECT count(DISTINCT target_id) FROM current_notifications
     WHERE user_id = @userId AND kind = 'match'`,
    { userId },
  );
  const trades = queries.getValue<number>(
    "SELECT sum(unread_count) FROM thread_members WHERE user_id = @userId AND unread_count > 0",
    { userId },
  );
  return { matches: matches ?? 0, trades: trades ?? 0 };
}

export function emitUnreadCounts(transaction: Transaction, userId: string): void {
  // Counting after the commit keeps a cascade's intermediate values from reaching the client.
  transaction.emitEvent(userId, () => ({
    type: "counts.updated",
    data: getUnreadCounts(transaction, userId),
  }));
}
