import { once } from "node:events";
import { createServer } from "node:http";
import sharp from "sharp";
import { onTestFinished, vi } from "vitest";
import { composeDraft } from "../../backend/src/features/drafting/builtInGenerator";
import { ITEM_ENTRIES } from "../../backend/src/features/drafting/catalog/catalog";
import { createLogger } from "../../backend/src/platform/logger";
import { createPhotoForm, createUser, startTestServer } from "../server";

export const SOFA_SCORES = {
  labeler: { Furniture: 0.99, Couch: 0.95 },
  imagenet: { "studio couch": 0.9 },
};

/** Returns a JPEG with a sharp edge, which the blur check accepts unless `blurSigma` is large. */
export function createShapePhoto(blurSigma = 0.3) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">
    <rect width="400" height="300" fill="white"/><circle cx="200" cy="150" r="80" fill="teal"/>
  </svg>`;
  return sharp(Buffer.from(svg)).blur(blurSigma).jpeg().toBuffer();
}

export function createStubClassifier(scores) {
  return {
    classifyPhoto: async () => scores,
    getModelStatus: () => "ready",
    close: async () => {},
  };
}

/** Drafts as if the photo had been recognized as the catalog item `photoItemName`. */
export function composeForPhoto(photoItemName, options = {}) {
  const item = ITEM_ENTRIES.find(({ name }) => name === photoItemName);
  if (!item) throw new Error(`Unknown photoItemName "${photoItemName}"`);
  return composeDraft(options, { items: [item] });
}

export function createRecordingLogger() {
  const logRecords = [];
  const logger = createLogger("info", { write: (line) => logRecords.push(JSON.parse(line)) });
  return { logger, logRecords };
}

/** Starts the app with a signed-in user, until the end of the current test. */
export async function startDraftApp(draftGenerator, environment = {}) {
  const server = await startTestServer({ draftGenerator, environment });
  onTestFinished(() => server.dispose());
  const user = await createUser(server);
  const getModelStatus = async () => (await user.get("/health")).body.modelStatus;
  return {
    server,
    user,
    getModelStatus,
    waitForModelStatus: (expectedStatus) =>
      vi.waitUntil(async () => (await getModelStatus()) === expectedStatus, 50_000),
    requestDraft: async (fields = {}, photo = undefined) =>
      user.post("/listings/draft", createPhotoForm(photo ?? (await createShapePhoto()), fields)),
  };
}

/** Serves `handleRequest` on loopback until the end of the current test, and returns its URL. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
