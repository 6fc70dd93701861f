import type { DraftStore } from "@overfence/mobile/src/services/draftStore";
import { delMany, get, getMany, keys, set } from "idb-keyval";
import { readBlob } from "./browserServices";

const DRAFT_FILE_NAME = "draft.json";

async function listPaths(prefix: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(prefix));
}

/** Keeps the photos' bytes, because a picked photo's blob: URL ends with the page. */
export const indexedDbDraftStore: DraftStore = {
  async readDrafts(userId) {
    const draftPaths = (await listPaths(`${userId}/`)).filter((path) =>
      path.endsWith(DRAFT_FILE_NAME),
    );
    return (await getMany<string>(draftPaths)).filter((json) => json !== undefined);
  },
  writeDraft: ({ userId, draftId }, json) => set(`${userId}/${draftId}/${DRAFT_FILE_NAME}`, json),
  deleteDraft: async ({ userId, draftId }) => delMany(await listPaths(`${userId}/${draftId}/`)),
  deleteUserDrafts: async (userId) => delMany(await listPaths(`${userId}/`)),
  importPhoto: async ({ userId, draftId }, fileName, sourceUri) =>
    set(`${userId}/${draftId}/${fileName}`, await readBlob(sourceUri)),
  getPhotoUri: async ({ userId, draftId }, fileName) =>
    URL.createObjectURL((await get(`${userId}/${draftId}/${fileName}`)) ?? new Blob()),
};
