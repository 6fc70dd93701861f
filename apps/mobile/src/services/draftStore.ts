export interface DraftKey {
  userId: string;
  draftId: string;
}

/** Durable storage for unsent listings: one JSON file and its photo files per draft. */
export interface DraftStore {
  readDrafts(userId: string): Promise<string[]>;
  writeDraft(key: DraftKey, json: string): Promise<void>;
  deleteDraft(key: DraftKey): Promise<void>;
  deleteUserDrafts(userId: string): Promise<void>;
  importPhoto(key: DraftKey, fileName: string, sourceUri: string): Promise<void>;
  /** The URI is valid for this launch only, because the app's directory can move. */
  getPhotoUri(key: DraftKey, fileName: string): Promise<string>;
}
