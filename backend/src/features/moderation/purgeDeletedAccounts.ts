import type { AppContext } from "../../context";
import type { Transaction } from "../../platform/database";
import { DAY_MS } from "../../platform/time";
import { listUnpurgedUserIds, markUserPurged } from "../accounts/users";
import { deleteUserUploads } from "../media/cleanup";
import { runDueVacuum, scheduleVacuum, truncateWal } from "./databaseCompaction";

// One day short of the 30 days that the deletion page promises.
const OPEN_REPORT_RETENTION_MS = 29 * DAY_MS;

/** Erases the details that `userId` wrote, and sets the deadline of the reports about `userId`. */
function scheduleReportErasure(transaction: Transaction, userId: string): void {
  transaction.execute("UPDATE reports SET detail = NULL WHERE reporter_id = @userId", { userId });
  transaction.execute(
    `UPDATE reports SET erase_at = users.deleted_at + ${OPEN_REPORT_RETENTION_MS}
     FROM users WHERE users.id = @userId AND target_user_id = @userId`,
    { userId },
  );
}

/** Returns the ids of the erased reports. An open report keeps its snapshot until the deadline. */
function eraseDueSnapshots(transaction: Transaction): string[] {
  return transaction.getValues(
    `UPDATE reports SET snapshot_title = '', snapshot_text = '', detail = NULL
     WHERE erase_at IS NOT NULL AND (status <> 'open' OR erase_at <= @now) RETURNING id`,
    { now: transaction.now },
  );
}

function recordPurge(transaction: Transaction, userIds: string[], reportIds: string[]): void {
  for (const userId of userIds) markUserPurged(transaction, userId);
  for (const reportId of reportIds) {
    transaction.execute("UPDATE reports SET erase_at = NULL WHERE id = @reportId", { reportId });
  }
  scheduleVacuum(transaction);
}

/** Removes what `deleteAccount` leaves: photo files, report texts, and stale database pages. */
export async function purgeDeletedAccounts(context: AppContext): Promise<void> {
  const { database } = context;
  const userIds = listUnpurgedUserIds(database);
  for (const userId of userIds) {
    database.runTransaction((transaction) => scheduleReportErasure(transaction, userId));
    await deleteUserUploads(context, userId);
  }
  const reportIds = database.runTransaction(eraseDueSnapshots);

  // When the WAL cannot be truncated, the purge stays pending and the next run repeats it.
  const hasErasedData = userIds.length > 0 || reportIds.length > 0;
  if (hasErasedData && truncateWal(database)) {
    database.runTransaction((transaction) => recordPurge(transaction, userIds, reportIds));
  }
  runDueVacuum(context);
}
