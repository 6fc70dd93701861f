import { setTimeout as sleep } from "node:timers/promises";
import type { ModelStatus } from "@overfence/contract";
import { DraftError } from "../../features/drafting/draftError";
import type { ImageClassifier } from "../../features/drafting/imageClassifier";
import { MINUTE_MS } from "../../platform/time";
import { loadModelFiles, MODEL_MANIFEST, type ModelSource } from "./modelFiles";
import {
  CLASSIFIER_WORKER_PATH,
  startWorkerPool,
  type WorkerPool,
  type WorkerPoolOptions,
} from "./workerPool";

interface ClassifierOptions extends ModelSource, WorkerPoolOptions {
  /** Limits one attempt to download the files and start the worker. */
  loadTimeoutMs: number;
  /** Doubles after each failed attempt, up to MAX_RETRY_DELAY_MS. */
  initialRetryDelayMs: number;
}

export const DEFAULT_CLASSIFIER_OPTIONS = {
  manifest: MODEL_MANIFEST,
  workerPath: CLASSIFIER_WORKER_PATH,
  maxPendingCount: 24,
  taskTimeoutMs: 10_000,
  loadTimeoutMs: 5 * MINUTE_MS,
  initialRetryDelayMs: 15_000,
};

const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const STARTUP_WAIT_MS = 3_000;

/** Returns at once, and loads the models in the background until an attempt succeeds. */
export function createWorkerClassifier(options: ClassifierOptions): ImageClassifier {
  const { logger, manifest, modelBaseUrl, modelDirectory } = options;
  let modelStatus: ModelStatus = "loading";
  let pool: WorkerPool | undefined;
  let isClosed = false;
  let loadController: AbortController;
  let retryTimer: NodeJS.Timeout | undefined;
  let loadPromise = loadModels(options.initialRetryDelayMs);

  function scheduleRetry(error: unknown, retryDelayMs: number): void {
    const urls = Object.values(manifest).map(({ urlPath }) => `${modelBaseUrl}/${urlPath}`);
    logger.warn(
      { err: error, modelDirectory, urls, retryDelayMs },
      "Draft models failed to load, so drafts use only itemName and hint until a retry succeeds. " +
        "To install them manually, save each of urls in modelDirectory (MODEL_DIR)",
    );
    retryTimer = setTimeout(() => {
      loadPromise = loadModels(Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS));
    }, retryDelayMs).unref();
  }

  async function loadModels(retryDelayMs: number): Promise<void> {
    // One controller serves the timeout and close(): AbortSignal.any loses timeouts on Node 20.
    loadController = new AbortController();
    const timeoutError = new Error(`Loading exceeded loadTimeoutMs (${options.loadTimeoutMs})`);
    const timer = setTimeout(() => loadController.abort(timeoutError), options.loadTimeoutMs);
    try {
      const contents = await loadModelFiles(options, loadController.signal);
      pool = await startWorkerPool(contents, options, loadController.signal);
      modelStatus = "ready";
      logger.info({ modelDirectory }, "Draft models are ready");
    } catch (error) {
      modelStatus = "unavailable";
      if (!isClosed) scheduleRetry(error, retryDelayMs);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async classifyPhoto(photo) {
      if (modelStatus === "loading") {
        await Promise.race([loadPromise, sleep(STARTUP_WAIT_MS, undefined, { ref: false })]);
      }
      if (!pool) throw new DraftError("noModels");
      return pool.classifyPhoto(photo);
    },
    getModelStatus: () => modelStatus,
    async close() {
      isClosed = true;
      clearTimeout(retryTimer);
      loadController.abort();
      await loadPromise;
      await pool?.close();
    },
  };
}
