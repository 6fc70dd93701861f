import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { PHOTO_LONG_EDGE_PX } from "@overfence/contract";
import type { AppContext } from "../../context";
import { createPipeline, decodePhoto } from "./decodePhoto";
import { insertUpload, type Upload } from "./uploads";

export const MEDIA_URL_PREFIX = "/media/";

const PHOTO_QUALITY = 82;
const THUMBNAIL_LONG_EDGE_PX = 480;
const THUMBNAIL_QUALITY = 70;

export function getPhotoPath(photoDirectory: string, url: string): string {
  return path.join(photoDirectory, path.basename(url));
}

export async function storePhoto(
  context: AppContext,
  ownerId: string,
  encodedPhoto: Buffer,
): Promise<Upload> {
  const photo = await decodePhoto(encodedPhoto, PHOTO_LONG_EDGE_PX);
  const [fullSizeBytes, thumbnailBytes] = await Promise.all([
    createPipeline(photo).jpeg({ quality: PHOTO_QUALITY }).toBuffer(),
    createPipeline(photo)
      .resize(THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .webp({ quality: THUMBNAIL_QUALITY })
      .toBuffer(),
  ]);

  // Photos are served without authentication, so their names must be unguessable.
  const baseUrl = MEDIA_URL_PREFIX + randomBytes(16).toString("hex");
  const upload = { url: `${baseUrl}.jpg`, thumbUrl: `${baseUrl}.webp` };
  // The row precedes the files, so that the cleanup job finds whatever a failed write leaves.
  context.database.runTransaction((transaction) => insertUpload(transaction, ownerId, upload));
  await Promise.all([
    writeFile(getPhotoPath(context.photoDirectory, upload.url), fullSizeBytes, { flush: true }),
    writeFile(getPhotoPath(context.photoDirectory, upload.thumbUrl), thumbnailBytes, {
      flush: true,
    }),
  ]);
  return upload;
}
