import { rmSync } from "node:fs";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { AppContext } from "../../context";
import { getPhotoPath } from "./storePhoto";
import type { Upload } from "./uploads";

const CLEANUP_BATCH_SIZE = 1000;
const REFERENCE_QUERY = `SELECT 1 FROM listing_photos WHERE url = @url
  UNION ALL SELECT 1 FROM users WHERE avatar_url = @url
  UNION ALL SELECT 1 FROM report_photos WHERE url = @url`;

/**
 * Synchronous, so that no request can reference the upload in between. The files go first, so
 * that after a crash the remaining row causes another attempt.
 */
function deleteUpload({ database, photoDirectory }: AppContext, { url, thumbUrl }: Upload): void {
  rmSync(getPhotoPath(photoDirectory, url), { force: true });
  rmSync(getPhotoPath(photoDirectory, thumbUrl), { force: true });
  database.execute("DELETE FROM media WHERE url = @url", { url });
}

export async function deleteOrphanedUploads(context: AppContext): Promise<void> {
  const { database, clock } = context;
  const uploads = database.getRows<Upload>(
    `SELECT url, thumb_url AS thumbUrl FROM media
     WHERE cleanup_at <= @now LIMIT ${CLEANUP_BATCH_SIZE}`,
    { now: clock.getTime() },
  );
  for (const upload of uploads) {
    if (database.getValue(REFERENCE_QUERY, upload)) {
      database.execute("UPDATE media SET cleanup_at = NULL WHERE url = @url", upload);
    } else {
      deleteUpload(context, upload);
    }
    await yieldToEventLoop();
  }
}

export async function deleteUserUploads(context: AppContext, ownerId: string): Promise<void> {
  const uploads = context.database.getRows<Upload>(
    "SELECT url, thumb_url AS thumbUrl FROM media WHERE owner_id = @ownerId",
    { ownerId },
  );
  for (const upload of uploads) {
    deleteUpload(context, upload);
    await yieldToEventLoop();
  }
}
