import { generatedDraftSchema, type GeneratedDraft } from "@overfence/contract";
import type { FastifyBaseLogger } from "fastify";
import { Ollama } from "ollama";
import { object, string, ValidationError } from "yup";
import type { ContentFilter } from "../../features/contentFilter/contentFilter";
import { composeDraft } from "../../features/drafting/builtInGenerator";
import { DraftError } from "../../features/drafting/draftError";
import type { DraftGenerator, DraftRequest } from "../../features/drafting/draftGenerator";
import { formatAlternatives } from "../../features/drafting/text/formatAlternatives";
import { createPipeline } from "../../features/media/decodePhoto";
import { RESPONSE_FORMAT, SYSTEM_PROMPT, VERDICTS } from "./ollamaPrompt";

interface OllamaOptions {
  url: string;
  model: string;
  timeoutMs: number;
  fallback: DraftGenerator;
  contentFilter: ContentFilter;
  logger: FastifyBaseLogger;
}

/** Leaves time for the upload and the fallback within the app's DRAFT_TIMEOUT_MS. */
export const OLLAMA_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_TOKEN_COUNT = 500;
const KEEP_ALIVE_DURATION = "24h";

const verdictSchema = object({ verdict: string().oneOf(VERDICTS).required() });

async function requestCompletion(
  { url, model, timeoutMs }: OllamaOptions,
  { photo, type = "item", itemName = "", hint = "" }: DraftRequest,
): Promise<unknown> {
  // A non-streaming call accepts no signal, so each request has a client whose fetch adds one.
  const signal = AbortSignal.timeout(timeoutMs);
  const client = new Ollama({
    host: url,
    fetch: (input, init) => fetch(input, { ...init, signal }),
  });
  // The client would read a string as a file path, so the image is passed as bytes.
  const jpeg = await createPipeline(photo).jpeg().toBuffer();
  const response = await client.chat({
    // With this suffix, Ollama refuses a cloud model instead of forwarding the photo to it.
    model: `${model}:local`,
    messages: [
      { role: "system", content: SYSTEM_PROMPT },
      { role: "user", content: JSON.stringify({ type, itemName, hint }), images: [jpeg] },
    ],
    format: RESPONSE_FORMAT,
    think: false,
    keep_alive: KEEP_ALIVE_DURATION,
    options: { temperature: 0, num_predict: MAX_RESPONSE_TOKEN_COUNT },
  });
  if (response.done_reason === "length") {
    throw new Error(`The response was truncated at num_predict (${MAX_RESPONSE_TOKEN_COUNT})`);
  }
  return JSON.parse(response.message.content);
}

async function requestDraft(
  options: OllamaOptions,
  request: DraftRequest,
): Promise<GeneratedDraft> {
  const completion = await requestCompletion(options, request);
  const { verdict } = verdictSchema.validateSync(completion);
  if (verdict !== "allowed") throw new DraftError(verdict === "unclear" ? "noItem" : "prohibited");

  const draft = generatedDraftSchema.validateSync(completion, { stripUnknown: true });
  const texts = [draft.title, draft.description, draft.subject ?? ""];
  if (texts.some((text) => options.contentFilter.findProhibitedTerm(text))) {
    throw new Error("The response contains a prohibited term");
  }
  return {
    ...draft,
    ...(request.type === "skill" && { category: "skills", condition: "n/a" }),
    alternatives: formatAlternatives(draft.alternatives, [draft.title]),
  };
}

/** Parse and validation errors quote the response, which describes the user's photo. */
function redactError(error: unknown): unknown {
  if (error instanceof SyntaxError) return new Error("The response is not valid JSON");
  if (error instanceof ValidationError) {
    return new Error(`The response does not match the schema at path "${error.path}"`);
  }
  return error;
}

/** Drafts with the operator's own vision model, and with `fallback` whenever that fails. */
export function createOllamaGenerator(options: OllamaOptions): DraftGenerator {
  const { fallback, logger, model } = options;
  return {
    async generateDraft(request) {
      try {
        return await requestDraft(options, request);
      } catch (error) {
        // The rejection stands unless the user's own words name an allowed subject.
        if (error instanceof DraftError) return composeDraft(request, { items: [], error });
        logger.warn(
          { err: redactError(error), model },
          "Ollama failed; using the built-in generator",
        );
        return fallback.generateDraft(request);
      }
    },
    getModelStatus: () => fallback.getModelStatus(),
    close: () => fallback.close(),
  };
}
