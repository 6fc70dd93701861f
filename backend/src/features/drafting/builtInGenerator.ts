import type { DraftOptions, GeneratedDraft } from "@overfence/contract";
import type { DraftGenerator } from "./draftGenerator";
import type { ImageClassifier } from "./imageClassifier";
import { draftItem } from "./items/draftItem";
import { recognizePhoto, type Recognition } from "./recognition/recognizePhoto";
import { draftSkill, namesSkill } from "./skills/draftSkill";

/** Writes a draft from the catalog and the user's words. Throws a DraftError without a subject. */
export function composeDraft(
  { type, itemName = "", hint = "" }: DraftOptions,
  recognition: Recognition,
): GeneratedDraft {
  const userText = { itemName, hint };
  return type === "skill" || namesSkill(userText)
    ? draftSkill(userText, recognition)
    : draftItem(userText, recognition);
}

export function createBuiltInGenerator(classifier: ImageClassifier): DraftGenerator {
  return {
    async generateDraft({ photo, ...options }) {
      return composeDraft(options, await recognizePhoto(classifier, photo));
    },
    getModelStatus: () => classifier.getModelStatus(),
    close: () => classifier.close(),
  };
}
