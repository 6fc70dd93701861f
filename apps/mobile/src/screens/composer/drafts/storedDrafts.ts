import type { DraftKey, DraftStore } from "../../../services/draftStore";
import type { ComposerPhoto, ComposerValues, ListingDraft } from "../composerValues";

/** Changing the stored shape requires a new version, and a migration in `parseDraft`. */
const DRAFT_FORMAT_VERSION = 1;

interface StoredDraft {
  version: number;
  id: string;
  updatedAt: number;
  values: Omit<ComposerValues, "photos"> & { photos: Omit<ComposerPhoto, "uri">[] };
}

/** Returns no element for a file that this version cannot read; that file is left untouched. */
function parseDraft(json: string): StoredDraft[] {
  try {
    const draft: StoredDraft = JSON.parse(json);
    return draft.version === DRAFT_FORMAT_VERSION ? [draft] : [];
  } catch {
    return [];
  }
}

export function saveDraft(
  draftStore: DraftStore,
  key: DraftKey,
  values: ComposerValues,
): Promise<void> {
  const photos = values.photos.map(({ fileName, url }) => ({ fileName, url }));
  const draft: StoredDraft = {
    version: DRAFT_FORMAT_VERSION,
    id: key.draftId,
    updatedAt: Date.now(),
    values: { ...values, photos },
  };
  return draftStore.writeDraft(key, JSON.stringify(draft));
}

/** Returns the account's drafts, most recently changed first. */
export async function loadDrafts(draftStore: DraftStore, userId: string): Promise<ListingDraft[]> {
  async function resolvePhotoUris({ id, values }: StoredDraft): Promise<ListingDraft> {
    const photos = values.photos.map(async (photo) => ({
      ...photo,
      uri: await draftStore.getPhotoUri({ userId, draftId: id }, photo.fileName),
    }));
    return { id, values: { ...values, photos: await Promise.all(photos) } };
  }

  const drafts = (await draftStore.readDrafts(userId)).flatMap(parseDraft);
  return Promise.all(
    drafts.sort((first, second) => second.updatedAt - first.updatedAt).map(resolvePhotoUris),
  );
}
