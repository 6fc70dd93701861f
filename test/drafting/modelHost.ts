import { createHash } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished, vi } from "vitest";
import {
  createWorkerClassifier,
  DEFAULT_CLASSIFIER_OPTIONS,
} from "../../backend/src/adapters/classifier/workerClassifier";
import { createBuiltInGenerator } from "../../backend/src/features/drafting/builtInGenerator";
import { HOUR_MS } from "../../backend/src/platform/time";
import { createTemporaryDirectory } from "../server";
import { createRecordingLogger, SOFA_SCORES, startDraftApp, startLoopbackServer } from "./harness";

const FAKE_WORKER_PATH = fileURLToPath(new URL("fakeWorker.js", import.meta.url));

/** Starts a loopback host of three stand-in model files. Tests reprogram its mock functions. */
export async function startModelHost() {
  const workerTasks = { load: vi.fn(() => ({})), classify: vi.fn(() => SOFA_SCORES) };
  const controlUrl = await startLoopbackServer(async (request, response) => {
    response.end(JSON.stringify(await workerTasks[path.basename(request.url)]()));
  });

  const contentsById = { labeler: controlUrl, mobileNet: "weights", imagenetLabels: "labels" };
  const sendFile = vi.fn((response, contents) => response.end(contents));
  const modelBaseUrl = await startLoopbackServer((request, response) => {
    sendFile(response, contentsById[path.basename(request.url)]);
  });
  const manifestEntries = Object.entries(contentsById).map(([id, contents]) => [
    id,
    {
      urlPath: `owner/repository/commit/${id}`,
      sha256: createHash("sha256").update(contents).digest("hex"),
    },
  ]);

  const modelDirectory = createTemporaryDirectory();
  onTestFinished(() => rmSync(modelDirectory, { recursive: true, force: true }));
  const { logger, logRecords } = createRecordingLogger();
  return {
    contentsById,
    logRecords,
    modelDirectory,
    sendFile,
    workerTasks,
    storeFiles(overrides = {}) {
      for (const [id, contents] of Object.entries({ ...contentsById, ...overrides })) {
        writeFileSync(path.join(modelDirectory, id), contents);
      }
    },
    /** Starts the app with the real classifier adapter and the fake worker. */
    startApp(options = {}) {
      const classifier = createWorkerClassifier({
        ...DEFAULT_CLASSIFIER_OPTIONS,
        manifest: Object.fromEntries(manifestEntries),
        workerPath: FAKE_WORKER_PATH,
        initialRetryDelayMs: HOUR_MS,
        taskTimeoutMs: HOUR_MS,
        modelDirectory,
        modelBaseUrl,
        logger,
        ...options,
      });
      return startDraftApp(createBuiltInGenerator(classifier));
    },
  };
}
