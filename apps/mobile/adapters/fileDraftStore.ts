import { Directory, File, Paths } from "expo-file-system";
import type { DraftKey, DraftStore } from "../src/services/draftStore";

const DRAFT_FILE_NAME = "draft.json";
const TEMPORARY_FILE_NAME = "draft.json.tmp";

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, "drafts", userId);
}

function getDraftDirectory({ userId, draftId }: DraftKey): Directory {
  return new Directory(getUserDirectory(userId), draftId);
}

function createDraftDirectory(key: DraftKey): Directory {
  const directory = getDraftDirectory(key);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

async function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

/** Overwriting deletes and then renames, so after a crash only the temporary file may exist. */
function findDraftFile(directory: Directory): File | undefined {
  return [DRAFT_FILE_NAME, TEMPORARY_FILE_NAME]
    .map((fileName) => new File(directory, fileName))
    .find((file) => file.exists);
}

export const fileDraftStore: DraftStore = {
  async readDrafts(userId) {
    const userDirectory = getUserDirectory(userId);
    if (!userDirectory.exists) return [];
    const draftFiles = userDirectory
      .list()
      .filter((entry) => entry instanceof Directory)
      .flatMap((directory) => findDraftFile(directory) ?? []);
    return Promise.all(draftFiles.map((file) => file.text()));
  },
  async writeDraft(key, json) {
    const directory = createDraftDirectory(key);
    // An interrupted write then leaves the previous version intact.
    const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
    temporaryFile.write(json);
    temporaryFile.moveSync(new File(directory, DRAFT_FILE_NAME), { overwrite: true });
  },
  deleteDraft: (key) => deleteDirectory(getDraftDirectory(key)),
  deleteUserDrafts: (userId) => deleteDirectory(getUserDirectory(userId)),
  importPhoto: async (key, fileName, sourceUri) =>
    new File(sourceUri).copy(new File(createDraftDirectory(key), fileName)),
  getPhotoUri: async (key, fileName) => new File(getDraftDirectory(key), fileName).uri,
};
