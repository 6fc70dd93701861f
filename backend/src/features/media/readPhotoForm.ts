import { MAX_JSON_BYTES, MAX_UPLOAD_MEGABYTES } from "@overfence/contract";
import type { FastifyError, FastifyRequest } from "fastify";
import { HttpError } from "../../platform/httpError";

export interface PhotoForm {
  photo: Buffer;
  fields: Record<string, unknown>;
}

const MULTIPART_LIMITS = {
  fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024,
  files: 1,
  fields: 8,
  fieldSize: MAX_JSON_BYTES,
};
const MAX_REQUEST_BYTES = MULTIPART_LIMITS.fileSize + MAX_JSON_BYTES;

function createTooLargeError(): HttpError {
  return new HttpError(413, "too_large", `Send one photo of up to ${MAX_UPLOAD_MEGABYTES} MB.`);
}

async function readParts(request: FastifyRequest): Promise<PhotoForm> {
  const form: PhotoForm = { photo: Buffer.alloc(0), fields: {} };
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === "field") {
      form.fields[part.fieldname] = part.value;
    } else if (part.fieldname === "photo") {
      form.photo = await part.toBuffer();
    } else {
      part.file.resume();
    }
  }
  return form;
}

/** Reads a multipart request into memory: its `photo` file and its unvalidated text fields. */
export async function readPhotoForm(request: FastifyRequest): Promise<PhotoForm> {
  if (Number(request.headers["content-length"]) > MAX_REQUEST_BYTES) throw createTooLargeError();

  const form = await readParts(request).catch((error: FastifyError) => {
    if (error.statusCode === 413) throw createTooLargeError();
    throw new HttpError(400, "invalid_photo", "The photo didn't arrive in one piece. Try again.");
  });
  if (form.photo.length === 0) {
    throw new HttpError(
      400,
      "invalid_photo",
      "That photo is missing or empty. Choose another one.",
    );
  }
  return form;
}
