import type { DraftOptions, GeneratedDraft, ModelStatus } from "@overfence/contract";
import type { DecodedPhoto } from "../media/decodePhoto";

/** What the user typed. An absent field is the empty string. */
export interface UserText {
  itemName: string;
  hint: string;
}

export interface DraftRequest extends DraftOptions {
  photo: DecodedPhoto;
}

export interface DraftGenerator {
  /** Rejects with an HttpError: 422 with code `unclear` or `prohibited`, or 503. */
  generateDraft(request: DraftRequest): Promise<GeneratedDraft>;
  getModelStatus(): ModelStatus;
  close(): Promise<void>;
}
