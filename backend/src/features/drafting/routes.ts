import { generateDraftEndpoint } from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute } from "../../platform/registerRoute";
import { validateInput } from "../../platform/validation";
import { assertContentAllowed } from "../contentFilter/contentFilter";
import { decodePhoto } from "../media/decodePhoto";
import { readPhotoForm } from "../media/readPhotoForm";

// The classifier's smallest crop still fills its input, and a 1600 px JPEG decodes at half scale.
const DRAFT_PHOTO_LONG_EDGE_PX = 512;

export function registerDraftingRoutes(app: FastifyInstance): void {
  const { contentFilter, draftGenerator } = app.context;

  registerRoute(
    app,
    generateDraftEndpoint,
    async ({ request }) => {
      const form = await readPhotoForm(request);
      const options = validateInput(generateDraftEndpoint.multipartSchema, form.fields);
      assertContentAllowed(contentFilter, { itemName: options.itemName, hint: options.hint });
      const photo = await decodePhoto(form.photo, DRAFT_PHOTO_LONG_EDGE_PX);
      const draft = await draftGenerator.generateDraft({ ...options, photo });

      // The operator can prohibit a word that the generator uses.
      const isAllowed = (text: string): boolean => !contentFilter.findProhibitedTerm(text);
      assertContentAllowed(contentFilter, { title: draft.title, description: draft.description });
      return { ...draft, alternatives: draft.alternatives.filter(isAllowed) };
    },
    { rateLimit: "drafts" },
  );
}
