import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { PHOTO_LONG_EDGE_PX } from "@overfence/contract";
import type { AppContext } from "../../context";
import { convertPhoto, validateHeader } from "./decodePhoto";
import { insertUpload, type Upload } from "./uploads";

export const MEDIA_URL_PREFIX = "/media/";

// Optimised coding buffers the whole image in each thread, to save about 1% on a detailed photo.
export const PHOTO_JPEG_OPTIONS = { quality: 82, optimiseCoding: false };
export const THUMBNAIL_WEBP_OPTIONS = { quality: 70 };
export const THUMBNAIL_LONG_EDGE_PX = 480;

export function getPhotoPath(photoDirectory: string, url: string): string {
  return path.join(photoDirectory, path.basename(url));
}

export async function storePhoto(
  context: AppContext,
  ownerId: string,
  encodedPhoto: Buffer,
): Promise<Upload> {
  await validateHeader(encodedPhoto);
  // Decoding twice streams the pixels. A shared pixel buffer would stay until garbage collection.
  const [fullSize, thumbnail] = await Promise.all([
    convertPhoto(encodedPhoto, PHOTO_LONG_EDGE_PX, (pipeline) => pipeline.jpeg(PHOTO_JPEG_OPTIONS)),
    convertPhoto(encodedPhoto, THUMBNAIL_LONG_EDGE_PX, (pipeline) =>
      pipeline.webp(THUMBNAIL_WEBP_OPTIONS),
    ),
  ]);

  // Photos are served without authentication, so their names must be unguessable.
  const baseUrl = MEDIA_URL_PREFIX + randomBytes(16).toString("hex");
  const upload = { url: `${baseUrl}.jpg`, thumbUrl: `${baseUrl}.webp` };
  // The row precedes the files, so that the cleanup job finds whatever a failed write leaves.
  context.database.runTransaction((transaction) => insertUpload(transaction, ownerId, upload));
  await Promise.all([
    writeFile(getPhotoPath(context.photoDirectory, upload.url), fullSize.data, { flush: true }),
    writeFile(getPhotoPath(context.photoDirectory, upload.thumbUrl), thumbnail.data, {
      flush: true,
    }),
  ]);
  return upload;
}
