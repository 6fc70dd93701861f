import { MAX_UPLOAD_MEGAPIXELS } from "@overfence/contract";
import pLimit from "p-limit";
import sharp, { type Metadata, type OutputInfo, type Sharp } from "sharp";
import { HttpError } from "../../platform/httpError";

/** Upright, opaque sRGB pixels with three 8-bit channels and no metadata. */
export interface DecodedPhoto {
  pixels: Buffer;
  width: number;
  height: number;
}

const SUPPORTED_FORMATS = ["jpeg", "png", "webp"];
const FORMAT_ADVICE = "Use a JPEG, PNG or WebP photo.";

// Decoded pixels dominate the server's memory, so further photos wait in their compressed form.
const limitConcurrency = pLimit(2);

// No photo is processed twice, so the operation cache would only retain memory.
sharp.cache(false);

function throwUnreadableError(): never {
  throw new HttpError(
    422,
    "invalid_photo",
    `That file is damaged or isn't a photo. ${FORMAT_ADVICE}`,
  );
}

function getFormatName({ format, compression }: Metadata): string {
  if (format !== "heif") return format.toUpperCase();
  return compression === "av1" ? "AVIF" : "HEIC";
}

/** Rejects with a 4xx unless `encodedPhoto` has a supported format and pixel count. */
export async function validateHeader(encodedPhoto: Buffer): Promise<void> {
  const metadata = await sharp(encodedPhoto, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (!SUPPORTED_FORMATS.includes(metadata.format)) {
    throw new HttpError(
      415,
      "unsupported_format",
      `${getFormatName(metadata)} files aren't supported. ${FORMAT_ADVICE}`,
    );
  }
  if (metadata.width * metadata.height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw new HttpError(
      413,
      "too_large",
      `That photo is over ${MAX_UPLOAD_MEGAPIXELS} megapixels. Use a smaller one.`,
    );
  }
}

/**
 * Converts a photo that passed `validateHeader` to the format that `selectFormat` sets: upright,
 * opaque, sRGB, without metadata and at most `longEdgePx`. Rejects with a 422 if it is damaged.
 */
export function convertPhoto(
  encodedPhoto: Buffer,
  longEdgePx: number,
  selectFormat: (pipeline: Sharp) => Sharp,
): Promise<{ data: Buffer; info: OutputInfo }> {
  // Many phones write JPEGs that decode with warnings, so only errors and truncation fail.
  const pipeline = sharp(encodedPhoto, { failOn: "error", autoOrient: true })
    .resize(longEdgePx, longEdgePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb");
  return limitConcurrency(() => selectFormat(pipeline).toBuffer({ resolveWithObject: true })).catch(
    throwUnreadableError,
  );
}

/** Validates and fully decodes `encodedPhoto`, reduced to at most `longEdgePx`. Rejects with a 4xx. */
export async function decodePhoto(encodedPhoto: Buffer, longEdgePx: number): Promise<DecodedPhoto> {
  await validateHeader(encodedPhoto);
  const { data, info } = await convertPhoto(encodedPhoto, longEdgePx, (pipeline) => pipeline.raw());
  return { pixels: data, width: info.width, height: info.height };
}

export function createPipeline({ pixels, width, height }: DecodedPhoto): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
