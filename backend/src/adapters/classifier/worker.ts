import { loadAndCompile, type CompiledModel } from "@litertjs/core";
import { workerData } from "piscina";
import type { LabelScores } from "../../features/drafting/imageClassifier";
import { loadRuntime, runModel } from "./liteRtRuntime";
import type { ModelContents } from "./modelFiles";
import { readImagenetLabels, readLabelerLabels } from "./modelLabels";

interface LabelledModel {
  model: CompiledModel;
  labels: string[];
}

type Models = Record<keyof LabelScores, LabelledModel>;

const QUANTIZATION_SCALE = 1 / 256;

let modelsPromise: Promise<Models> | undefined;

async function loadModels(contents: ModelContents): Promise<Models> {
  await loadRuntime();
  return {
    labeler: {
      model: await loadAndCompile(contents.labeler, { accelerator: "wasm" }),
      labels: readLabelerLabels(contents.labeler),
    },
    imagenet: {
      model: await loadAndCompile(contents.mobileNet, { accelerator: "wasm" }),
      labels: readImagenetLabels(contents.imagenetLabels),
    },
  };
}

async function computeMeanScores(
  { model, labels }: LabelledModel,
  crops: Uint8Array[],
): Promise<Record<string, number>> {
  const meanScores: Record<string, number> = {};
  for (const crop of crops) {
    const quantizedScores = await runModel(model, crop);
    labels.forEach((label, index) => {
      const score = (quantizedScores[index] ?? 0) * QUANTIZATION_SCALE;
      if (score > 0) meanScores[label] = (meanScores[label] ?? 0) + score / crops.length;
    });
  }
  return meanScores;
}

/** The worker's task. An empty `crops` only loads the models. */
export default async function classifyCrops(crops: Uint8Array[]): Promise<LabelScores> {
  // A failure during module evaluation would hang Piscina's later tasks, so the first task loads.
  modelsPromise ??= loadModels(workerData);
  const { labeler, imagenet } = await modelsPromise;
  return {
    labeler: await computeMeanScores(labeler, crops),
    imagenet: await computeMeanScores(imagenet, crops),
  };
}
