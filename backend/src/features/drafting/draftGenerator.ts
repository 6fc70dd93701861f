import type { DraftOptions, GeneratedDraft, ModelStatus } from "@overfence/contract";
import type { DecodedPhoto } from "../media/decodePhoto";

export interface DraftRequest extends DraftOptions {
  photo: DecodedPhoto;
}

export interface DraftGenerator {
  /** Rejects with an HttpError: 422 with code `unclear` or `prohibited`, or 503. */
  generateDraft(request: DraftRequest): Promise<GeneratedDraft>;
  getModelStatus(): ModelStatus;
  close(): Promise<void>;
}
