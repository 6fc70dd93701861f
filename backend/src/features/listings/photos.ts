import type { Transaction } from "../../platform/database";
import type { Queries } from "../../platform/queries";
import { getOwnUpload, releaseUploads } from "../media/uploads";

export function listPhotoUrls(queries: Queries, listingId: string): string[] {
  return queries.getValues(
    "SELECT url FROM listing_photos WHERE listing_id = @listingId ORDER BY photo_index",
    { listingId },
  );
}

/** The first of `photoUrls` becomes the cover. Each must be an upload of `ownerId`. */
export function replaceListingPhotos(
  transaction: Transaction,
  ownerId: string,
  listingId: string,
  photoUrls: string[],
): void {
  const uploads = photoUrls.map((url) => getOwnUpload(transaction, ownerId, url));
  const previousUrls = transaction.getValues<string>(
    "DELETE FROM listing_photos WHERE listing_id = @listingId RETURNING url",
    { listingId },
  );
  releaseUploads(transaction, previousUrls);

  for (const [photoIndex, { url }] of uploads.entries()) {
    transaction.execute("INSERT INTO listing_photos VALUES (@listingId, @photoIndex, @url)", {
      listingId,
      photoIndex,
      url,
    });
  }
  transaction.execute("UPDATE listings SET thumb_url = @thumbUrl WHERE id = @listingId", {
    listingId,
    thumbUrl: uploads[0]?.thumbUrl ?? null,
  });
}
