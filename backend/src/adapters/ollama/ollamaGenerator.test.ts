import { json as readJson } from "node:stream/consumers";
import sharp from "sharp";
import { beforeEach, describe, expect, test, vi } from "vitest";
import {
  createRecordingLogger,
  createStubClassifier,
  SOFA_SCORES,
  startDraftApp,
  startLoopbackServer,
} from "../../../../test/drafting/harness";
import { createServerEnvironment, createTemporaryDirectory } from "../../../../test/server";
import { findFreePort } from "../../../../test/server/serverProcess";
import { loadConfig } from "../../config";
import { loadContentFilter } from "../../features/contentFilter/contentFilter";
import { createBuiltInGenerator } from "../../features/drafting/builtInGenerator";
import { createDraftGenerator } from "../createDraftGenerator";
import { createOllamaGenerator } from "./ollamaGenerator";

const MODEL_DRAFT = {
  title: "Green velvet sofa",
  description: "A green velvet sofa with wooden legs.",
  category: "furniture",
  condition: "good",
  subject: "a sofa",
  alternatives: ["Loveseat"],
};

let ollamaUrl;
let handleChat;

function createReply(content, doneReason = "stop") {
  const body = { message: { role: "assistant", content }, done: true, done_reason: doneReason };
  return (response) => response.end(JSON.stringify(body));
}

function createDraftReply(overrides = {}) {
  return createReply(JSON.stringify({ verdict: "allowed", ...MODEL_DRAFT, ...overrides }));
}

function createErrorReply(statusCode, error) {
  const headers = { "content-type": "application/json" };
  return (response) => response.writeHead(statusCode, headers).end(JSON.stringify({ error }));
}

async function startApp(options = {}) {
  const dataDirectory = createTemporaryDirectory();
  const { logger, logRecords } = createRecordingLogger();
  const generator = createOllamaGenerator({
    url: ollamaUrl,
    model: "gemma4:e2b",
    timeoutMs: 50_000,
    fallback: createBuiltInGenerator(createStubClassifier(SOFA_SCORES)),
    contentFilter: loadContentFilter(dataDirectory),
    logger,
    ...options,
  });
  return { ...(await startDraftApp(generator, { DATA_DIR: dataDirectory })), logRecords };
}

async function requestDraft(fields = {}, options = {}) {
  const app = await startApp(options);
  return { ...(await app.requestDraft(fields)), logRecords: app.logRecords };
}

async function captureChatRequest(fields = {}) {
  await requestDraft(fields);
  return handleChat.mock.lastCall[1];
}

beforeEach(async () => {
  handleChat = vi.fn(createDraftReply());
  ollamaUrl = await startLoopbackServer((request, response) => {
    readJson(request).then(
      (body) => handleChat(response, body),
      () => response.destroy(),
    );
  });
});

describe("the request", () => {
  test("asks for a local model, structured output and no thinking", async () => {
    expect(await captureChatRequest()).toMatchObject({
      model: "gemma4:e2b:local",
      stream: false,
      think: false,
      format: { required: ["verdict", ...Object.keys(MODEL_DRAFT)] },
    });
  });

  test("carries the photo as a JPEG", async () => {
    const { messages } = await captureChatRequest();
    const image = sharp(Buffer.from(messages[1].images[0], "base64"));

    expect((await image.metadata()).format).toBe("jpeg");
  });

  test("carries the user's words", async () => {
    const fields = { type: "item", itemName: "Sofa", hint: 'one "small" stain' };
    const { messages } = await captureChatRequest(fields);

    expect(JSON.parse(messages[1].content)).toEqual(fields);
  });
});

describe("the response", () => {
  test("is the draft when OLLAMA_MODEL is set", async () => {
    const environment = createServerEnvironment({
      DATA_DIR: createTemporaryDirectory(),
      MODEL_BASE_URL: await startLoopbackServer((_, response) => response.writeHead(404).end()),
      OLLAMA_URL: ollamaUrl,
      OLLAMA_MODEL: "gemma4:e2b",
    });
    const config = loadConfig({ ...environment, SMTP_URL: "smtp://127.0.0.1" });
    const generator = createDraftGenerator(config, createRecordingLogger().logger);
    const app = await startDraftApp(generator, environment);

    expect((await app.requestDraft()).body).toEqual(MODEL_DRAFT);
  });

  test("gets the category and condition of a skill", async () => {
    const { body } = await requestDraft({ type: "skill" });

    expect(body).toMatchObject({ category: "skills", condition: "n/a" });
  });

  test.for(["unclear", "prohibited"])("is a 422 for the verdict %s", async (verdict) => {
    handleChat.mockImplementation(createDraftReply({ verdict, title: "" }));

    expect(await requestDraft()).toMatchObject({ statusCode: 422, body: { code: verdict } });
  });

  test("is overridden by itemName when it rejects the photo", async () => {
    handleChat.mockImplementation(createDraftReply({ verdict: "prohibited" }));

    expect((await requestDraft({ itemName: "Rocking horse" })).body.title).toBe("Rocking horse");
  });
});

test.for([
  ["an unknown model", createErrorReply(404, "model not found"), "model not found"],
  ["a text-only model", createErrorReply(500, "missing image input"), "missing image input"],
  ["a dropped connection", (response) => response.destroy(), "fetch failed"],
  ["truncated JSON", createReply('{"title": "Green velvet', "length"), "truncated"],
  ["text that ignores the format", createReply("Green velvet sofa"), "not valid JSON"],
  ["JSON that is not an object", createReply("null"), "schema"],
  ["an unknown category", createDraftReply({ category: "velvet" }), "category"],
  ["an overlong title", createDraftReply({ title: "velvet ".repeat(20) }), "title"],
  ["a prohibited term", createDraftReply({ description: "Includes cocaine." }), "prohibited"],
])("falls back after %s, with the cause in the log", async ([, sendReply, expectedCause]) => {
  handleChat.mockImplementation(sendReply);

  expect(await requestDraft()).toMatchObject({
    body: { title: "Sofa" },
    logRecords: [{ err: { message: expect.stringContaining(expectedCause) } }],
  });
});

test("falls back when nothing listens at the URL", async () => {
  const url = `http://127.0.0.1:${await findFreePort()}`;

  expect((await requestDraft({}, { url })).body.title).toBe("Sofa");
});

test("falls back when the model exceeds timeoutMs", async () => {
  handleChat.mockImplementation((response) => response.flushHeaders());

  expect((await requestDraft({}, { timeoutMs: 200 })).body.title).toBe("Sofa");
});

test("logs nothing that the model said about the photo", async () => {
  handleChat.mockImplementation(createDraftReply({ category: "seating" }));
  const { logRecords } = await requestDraft();

  expect(JSON.stringify(logRecords)).not.toContain("velvet");
});
