import type { AppContext } from "../../context";
import type { Transaction } from "../../platform/database";
import { DAY_MS } from "../../platform/time";
import { listUnpurgedUserIds, markUserPurged } from "../accounts/users";
import { deleteUserUploads } from "../media/cleanup";

// One day short of the 30 days that the deletion page promises.
const OPEN_REPORT_RETENTION_MS = 29 * DAY_MS;

/** Returns the number of erased snapshots. An open report keeps its snapshot for review. */
function eraseReportSnapshots(transaction: Transaction): number {
  return transaction.execute(
    `UPDATE reports SET snapshot_title = '', snapshot_text = '', detail = NULL, snapshot_erased = 1
     WHERE NOT snapshot_erased AND EXISTS (
       SELECT 1 FROM users WHERE id = target_user_id
         AND deleted_at <= iif(reports.status = 'open', @cutoff, @now))`,
    { now: transaction.now, cutoff: transaction.now - OPEN_REPORT_RETENTION_MS },
  );
}

/** Removes what `deleteAccount` leaves: photo files, report texts, and old page images in the WAL. */
export async function purgeDeletedAccounts(context: AppContext): Promise<void> {
  const { database } = context;
  const userIds = listUnpurgedUserIds(database);
  for (const userId of userIds) {
    database.execute("UPDATE reports SET detail = NULL WHERE reporter_id = @userId", { userId });
    await deleteUserUploads(context, userId);
  }
  const erasedSnapshotCount = database.runTransaction(eraseReportSnapshots);
  if (userIds.length === 0 && erasedSnapshotCount === 0) return;

  // A running backup prevents the truncation; the accounts then stay unpurged until the next run.
  const isBusy = database.getValue("PRAGMA wal_checkpoint(TRUNCATE)");
  if (isBusy) return;
  database.runTransaction((transaction) => {
    for (const userId of userIds) markUserPurged(transaction, userId);
  });
}
