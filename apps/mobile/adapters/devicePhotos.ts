import { randomUUID } from "expo-crypto";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import type { PhotoService } from "../src/services/photos";

const JPEG_QUALITY = 0.85;
// JPEG would turn transparent pixels black, so these stay PNG; the server flattens them on white.
const MIME_TYPES_WITH_ALPHA = ["image/png", "image/webp", "image/gif"];

async function renderWithinLongEdge(
  context: ImageManipulatorContext,
  longEdgePx: number,
): Promise<ImageRef> {
  // The decoded image is upright; the picker's own dimensions may ignore the EXIF orientation.
  const fullSizeImage = await context.renderAsync();
  const { width, height } = fullSizeImage;
  if (Math.max(width, height) <= longEdgePx) return fullSizeImage;
  fullSizeImage.release();
  context.resize(width >= height ? { width: longEdgePx } : { height: longEdgePx });
  return context.renderAsync();
}

export const devicePhotos: PhotoService = {
  async pickPhotos(source, maxCount) {
    const result =
      source === "camera"
        ? await launchCameraAsync({ mediaTypes: "images" })
        : await launchImageLibraryAsync({
            mediaTypes: "images",
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          });
    return result.assets ?? [];
  },

  async recoverPickedPhotos() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? (result.assets ?? []) : [];
  },

  async resizePhoto({ uri, mimeType = "" }, longEdgePx) {
    const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      image = await renderWithinLongEdge(context, longEdgePx);
      const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
      return { uri: result.uri, fileName: `${randomUUID()}.${format}` };
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      image?.release();
      context.release();
    }
  },

  async createPhotoForm({ uri, fileName }) {
    const formData = new FormData();
    const filePart = {
      uri,
      name: fileName,
      type: fileName.endsWith(".png") ? "image/png" : "image/jpeg",
    };
    // React Native's FormData streams the file at `uri`; the DOM typings know only Blob.
    formData.append("photo", filePart as unknown as Blob);
    return formData;
  },
};
