export type PhotoSource = "camera" | "library";

export interface PickedPhoto {
  uri: string;
  mimeType?: string;
}

export interface PhotoFile {
  uri: string;
  /** Unique, and ends in `.jpeg` or `.png`. */
  fileName: string;
}

export interface PhotoService {
  /** Resolves with no photos when the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>;
  /** Returns the picker's result when the system killed the app while the picker was open. */
  recoverPickedPhotos(): Promise<PickedPhoto[]>;
  /** Re-encodes `photo` upright, reduced to at most `longEdgePx`. */
  resizePhoto(photo: PickedPhoto, longEdgePx: number): Promise<PhotoFile>;
  /** Returns multipart form data with `file` in its `photo` field. */
  createPhotoForm(file: PhotoFile): Promise<FormData>;
}
