import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { FastifyBaseLogger } from "fastify";

interface ModelFile {
  /** REPOSITORY/COMMIT/PATH. Its last segment is the file's name in the model directory. */
  urlPath: string;
  sha256: string;
}

type ModelFileId = "labeler" | "mobileNet" | "imagenetLabels";
export type ModelManifest = Record<ModelFileId, ModelFile>;
export type ModelContents = Record<ModelFileId, Uint8Array>;

export interface ModelSource {
  manifest: ModelManifest;
  modelDirectory: string;
  modelBaseUrl: string;
  logger: FastifyBaseLogger;
}

const ML_KIT_PATH =
  "googlesamples/mlkit/4441f8c75a55fc4ce80df189b153564653283302/android/vision-quickstart/app/src/main/assets/custom_models";
const CORAL_PATH = "google-coral/test_data/104342d2d3480b3e66203073dac24f4e2dbb4c41";

export const MODEL_MANIFEST: ModelManifest = {
  labeler: {
    urlPath: `${ML_KIT_PATH}/object_labeler.tflite`,
    sha256: "9400671e04685f5277edd3052a311cc51533de9da94255c52ebde1e18484c77c",
  },
  mobileNet: {
    urlPath: `${CORAL_PATH}/mobilenet_v2_1.0_224_quant.tflite`,
    sha256: "7aad0c74c5e3c06e5eb3c827e13304fdd68a83da6087d92ee169c24ff9fd4776",
  },
  imagenetLabels: {
    urlPath: `${CORAL_PATH}/imagenet_labels.txt`,
    sha256: "b8aaeb5630c62626a7d124a05c0e14230a7ffdd2136a31d0190a4fb71c1d82f1",
  },
};

function computeSha256(contents: Uint8Array): string {
  return createHash("sha256").update(contents).digest("hex");
}

async function downloadFile(url: string, sha256: string, signal: AbortSignal): Promise<Uint8Array> {
  const response = await fetch(url, { signal });
  const contents = new Uint8Array(await response.arrayBuffer());
  if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
  const actualSha256 = computeSha256(contents);
  if (actualSha256 !== sha256) {
    throw new Error(`GET ${url}: expected SHA-256 ${sha256}, received ${actualSha256}`);
  }
  return contents;
}

async function writeFileAtomically(filePath: string, contents: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, contents);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Returns the verified contents of each file, after downloading any that is missing or corrupt. */
export async function loadModelFiles(
  { manifest, modelDirectory, modelBaseUrl, logger }: ModelSource,
  signal: AbortSignal,
): Promise<ModelContents> {
  async function loadFile({ urlPath, sha256 }: ModelFile): Promise<Uint8Array> {
    const filePath = path.join(modelDirectory, path.basename(urlPath));
    if (existsSync(filePath)) {
      // Corrupt weights load without an error and give wrong scores, so every start verifies them.
      const storedContents = await readFile(filePath);
      if (computeSha256(storedContents) === sha256) return storedContents;
      logger.warn({ filePath, expectedSha256: sha256 }, "Model file failed its checksum");
    }
    const url = `${modelBaseUrl}/${urlPath}`;
    logger.info({ url, filePath }, "Downloading model file");
    const contents = await downloadFile(url, sha256, signal);
    await writeFileAtomically(filePath, contents);
    return contents;
  }

  return {
    labeler: await loadFile(manifest.labeler),
    mobileNet: await loadFile(manifest.mobileNet),
    imagenetLabels: await loadFile(manifest.imagenetLabels),
  };
}
