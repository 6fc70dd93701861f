import sharp from "sharp";

export { createPhotoForm } from "../../dev/server/photoForm";

export function createJpeg({ width = 64, height = 48, background = "teal" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
