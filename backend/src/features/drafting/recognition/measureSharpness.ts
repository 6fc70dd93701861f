import { createPipeline, type DecodedPhoto } from "../../media/decodePhoto";

// Small enough to average out sensor noise and slight camera shake.
const SAMPLE_SIZE_PX = 128;
const LAPLACIAN_OFFSET = 128;
const LAPLACIAN_KERNEL = {
  width: 3,
  height: 3,
  kernel: [0, 1, 0, 1, -4, 1, 0, 1, 0],
  scale: 1,
  offset: LAPLACIAN_OFFSET,
};
// A high percentile, unlike the variance, stays large for a small item on a plain background.
const EDGE_PERCENTILE = 0.995;

/** Returns the strength of the photo's sharpest edges, from 0 for a blank photo to 128. */
export async function measureSharpness(photo: DecodedPhoto): Promise<number> {
  const laplacian = await createPipeline(photo)
    .resize(SAMPLE_SIZE_PX, SAMPLE_SIZE_PX, { fit: "fill" })
    .greyscale()
    .convolve(LAPLACIAN_KERNEL)
    .raw()
    .toBuffer();
  const magnitudes = laplacian.map((value) => Math.abs(value - LAPLACIAN_OFFSET)).sort();
  return magnitudes[Math.floor(magnitudes.length * EDGE_PERCENTILE)] ?? 0;
}
