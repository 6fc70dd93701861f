import type { AppContext } from "../../context";
import type { Transaction } from "../../platform/database";
import type { Queries } from "../../platform/queries";
import { DAY_MS, HOUR_MS } from "../../platform/time";

// VACUUM blocks the server while it rewrites the file, so a day's purges share one, at night.
const VACUUM_LOCAL_HOUR = 4;
const VACUUM_RETRY_DELAY_MS = HOUR_MS;

/** Removes old page images from the WAL. Returns false when a reader, such as a backup, prevents it. */
export function truncateWal(queries: Queries): boolean {
  // TRUNCATE blocks the server while it waits for a reader; PASSIVE detects one without waiting.
  const frameCounts = queries.getRow<{ log: number; checkpointed: number }>(
    "PRAGMA wal_checkpoint(PASSIVE)",
  );
  if (frameCounts?.checkpointed !== frameCounts?.log) return false;

  const isBusy = queries.getValue("PRAGMA wal_checkpoint(TRUNCATE)");
  return !isBusy;
}

function getNextVacuumTime(now: number): number {
  const vacuumTime = new Date(now).setHours(VACUUM_LOCAL_HOUR, 0, 0, 0);
  return vacuumTime > now ? vacuumTime : vacuumTime + DAY_MS;
}

/**
 * secure_delete zeroes an erased row, but not the copy that B-tree rebalancing occasionally leaves
 * in the unused space of another page. Only VACUUM removes those copies.
 */
export function scheduleVacuum(transaction: Transaction): void {
  transaction.execute("INSERT INTO pending_vacuum VALUES (1, @dueAt) ON CONFLICT DO NOTHING", {
    dueAt: getNextVacuumTime(transaction.now),
  });
}

export function runDueVacuum({ database, clock }: AppContext): void {
  // The retry is scheduled first, so that a failing VACUUM does not repeat on every job run.
  const dueRowCount = database.execute(
    `UPDATE pending_vacuum SET due_at = @now + ${VACUUM_RETRY_DELAY_MS} WHERE due_at <= @now`,
    { now: clock.getTime() },
  );
  if (dueRowCount === 0) return;

  database.execute("VACUUM");
  if (truncateWal(database)) database.execute("DELETE FROM pending_vacuum");
}
