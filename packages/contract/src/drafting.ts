import { array, object, string, type InferType } from "yup";
import { defineEndpoint } from "./endpoint";
import { createTextSchema } from "./fields";
import { listingFields, TITLE_MAX_LENGTH } from "./listings";

export const DRAFT_TIMEOUT_MS = 15_000;
export const HINT_MAX_LENGTH = 300;
export const MAX_ALTERNATIVE_COUNT = 4;

const draftOptionsSchema = object({
  hint: createTextSchema({ label: "Hint", maxLength: HINT_MAX_LENGTH }),
  type: listingFields.type,
  itemName: createTextSchema({ label: "Item name", maxLength: TITLE_MAX_LENGTH }),
});

export const generatedDraftSchema = object({
  title: listingFields.title.required(),
  description: listingFields.description.defined(),
  category: listingFields.category.required(),
  condition: listingFields.condition.required(),
  /** What the draft is about, as a noun phrase with its article, such as "a pair of boots". */
  subject: string(),
  alternatives: array(string().required()).max(MAX_ALTERNATIVE_COUNT).required(),
});

export type DraftOptions = InferType<typeof draftOptionsSchema>;
export type GeneratedDraft = InferType<typeof generatedDraftSchema>;

export const generateDraftEndpoint = defineEndpoint({
  method: "POST",
  url: "/listings/draft",
  summary: "Draft listing text from a photo; 422 with code unclear or prohibited, or 503",
  access: "authenticated",
  multipartSchema: draftOptionsSchema,
  responseSchema: generatedDraftSchema,
});
