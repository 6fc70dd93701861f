import { uploadPhotoEndpoint } from "@overfence/contract";
import type { PhotoFile } from "../services/photos";
import { useServices } from "../services/services";
import { useApiClient } from "./apiClient";

type UploadPhoto = (file: PhotoFile, onProgress?: (fraction: number) => void) => Promise<string>;

/** Returns a function that uploads a file and resolves with its URL. */
export function useUploadPhoto(): UploadPhoto {
  const { sendRequest } = useApiClient();
  const { photos } = useServices();
  return async (file, onProgress) => {
    const { url } = await sendRequest(uploadPhotoEndpoint, {
      formData: await photos.createPhotoForm(file),
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return url;
  };
}
