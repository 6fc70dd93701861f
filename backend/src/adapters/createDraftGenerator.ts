import type { FastifyBaseLogger } from "fastify";
import type { Config } from "../config";
import { loadContentFilter } from "../features/contentFilter/contentFilter";
import { createBuiltInGenerator } from "../features/drafting/builtInGenerator";
import type { DraftGenerator } from "../features/drafting/draftGenerator";
import { createWorkerClassifier, DEFAULT_CLASSIFIER_OPTIONS } from "./classifier/workerClassifier";
import { createOllamaGenerator, OLLAMA_TIMEOUT_MS } from "./ollama/ollamaGenerator";

export function createDraftGenerator(config: Config, logger: FastifyBaseLogger): DraftGenerator {
  const { modelDirectory, modelBaseUrl } = config;
  const builtInGenerator = createBuiltInGenerator(
    createWorkerClassifier({ ...DEFAULT_CLASSIFIER_OPTIONS, modelDirectory, modelBaseUrl, logger }),
  );
  if (!config.ollama) return builtInGenerator;

  return createOllamaGenerator({
    ...config.ollama,
    timeoutMs: OLLAMA_TIMEOUT_MS,
    fallback: builtInGenerator,
    contentFilter: loadContentFilter(config.dataDirectory),
    logger,
  });
}
