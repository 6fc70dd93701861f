import type { Region } from "sharp";
import { createPipeline, type DecodedPhoto } from "../../features/media/decodePhoto";

const MODEL_INPUT_SIZE_PX = 224;

function getCentralRegion(photo: DecodedPhoto, width: number, height: number): Region {
  return {
    left: Math.floor((photo.width - width) / 2),
    top: Math.floor((photo.height - height) / 2),
    width: Math.ceil(width),
    height: Math.ceil(height),
  };
}

/** Returns RGB model inputs: the whole photo, its central 60%, centre square and central 80%. */
export function createCrops(photo: DecodedPhoto): Promise<Uint8Array[]> {
  const { width, height } = photo;
  const shortEdge = Math.min(width, height);
  const regions = [
    getCentralRegion(photo, width, height),
    getCentralRegion(photo, width * 0.6, height * 0.6),
    getCentralRegion(photo, shortEdge, shortEdge),
    getCentralRegion(photo, width * 0.8, height * 0.8),
  ];
  return Promise.all(
    regions.map((region) =>
      createPipeline(photo)
        .extract(region)
        .resize(MODEL_INPUT_SIZE_PX, MODEL_INPUT_SIZE_PX, { fit: "fill" })
        .raw()
        .toBuffer(),
    ),
  );
}
