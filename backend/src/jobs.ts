import type { AppContext } from "./context";
import { deleteExpiredCredentials } from "./features/auth/credentials";
import { deleteOrphanedUploads } from "./features/media/cleanup";
import { purgeDeletedAccounts } from "./features/moderation/purgeDeletedAccounts";
import { sendDigests } from "./features/notifications/sendDigests";
import { expireInactiveTrades } from "./features/trades/closeTrades";
import type { Job } from "./platform/scheduler";

/** Each job reads its pending work from the database, so a restart loses none. */
export function createJobs(context: AppContext): Record<string, Job> {
  const { database, sockets } = context;
  return {
    expireInactiveTrades: () => database.runTransaction(expireInactiveTrades),
    deleteExpiredCredentials: () => database.runTransaction(deleteExpiredCredentials),
    deleteOrphanedUploads: () => deleteOrphanedUploads(context),
    purgeDeletedAccounts: () => purgeDeletedAccounts(context),
    sendDigests: () => sendDigests(context),
    dropDeadSockets: () => sockets.dropDeadSockets(),
  };
}
