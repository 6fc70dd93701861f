import type { ModelStatus } from "@overfence/contract";
import type { DecodedPhoto } from "../media/decodePhoto";

/** Each model's scores from 0 to 1, by label. An absent label scored 0. */
export interface LabelScores {
  /** Independent scores: "Furniture" and "Couch" can both be near 1. */
  labeler: Record<string, number>;
  /** A softmax, so the scores sum to at most 1. */
  imagenet: Record<string, number>;
}

export interface ImageClassifier {
  /** Rejects with a 503 HttpError when the models are absent, the queue is full or inference fails. */
  classifyPhoto(photo: DecodedPhoto): Promise<LabelScores>;
  getModelStatus(): ModelStatus;
  close(): Promise<void>;
}
