import type { FastifyBaseLogger } from "fastify";
import type { Config } from "../config";
import type { DraftGenerator } from "../features/drafting/draftGenerator";
import { HttpError } from "../platform/httpError";

export function createDraftGenerator(config: Config, logger: FastifyBaseLogger): DraftGenerator {
  logger.warn(
    { modelDirectory: config.modelDirectory },
    "No classifier is implemented; drafts return 503",
  );
  return {
    generateDraft: () =>
      Promise.reject(new HttpError(503, "draft_unavailable", "Drafting isn't available.")),
    getModelStatus: () => "unavailable",
    close: () => Promise.resolve(),
  };
}
