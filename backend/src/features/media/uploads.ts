import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import type { Queries } from "../../platform/queries";
import { DAY_MS } from "../../platform/time";

export interface Upload {
  url: string;
  thumbUrl: string;
}

const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS;

export function insertUpload(transaction: Transaction, ownerId: string, upload: Upload): void {
  transaction.execute(
    `INSERT INTO media (url, thumb_url, owner_id, created_at, cleanup_at)
     VALUES (@url, @thumbUrl, @ownerId, @now, @now + ${UNUSED_UPLOAD_LIFETIME_MS})`,
    { ...upload, ownerId, now: transaction.now },
  );
}

/** Throws a 422 with code `upload_missing`, on which the app uploads its local copy again. */
export function getOwnUpload(queries: Queries, ownerId: string, url: string): Upload {
  const upload = queries.getRow<Upload>(
    "SELECT url, thumb_url AS thumbUrl FROM media WHERE url = @url AND owner_id = @ownerId",
    { url, ownerId },
  );
  if (!upload)
    throw new HttpError(
      422,
      "upload_missing",
      "We couldn't find one of your photos. Add it again.",
    );
  return upload;
}

/** Queues uploads that lost a reference, so that the cleanup job checks whether any remains. */
export function releaseUploads(transaction: Transaction, urls: string[]): void {
  for (const url of urls) {
    transaction.execute(
      `UPDATE media SET cleanup_at = created_at + ${UNUSED_UPLOAD_LIFETIME_MS} WHERE url = @url`,
      { url },
    );
  }
}
