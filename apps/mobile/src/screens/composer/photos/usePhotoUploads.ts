import { useRef, useState } from "react";
import { getErrorMessage } from "../../../api/apiRequestError";
import { useUploadPhoto } from "../../../api/media";
import { hasLocalFile, type ComposerPhoto } from "../composerValues";
import { setFormValues, waitForFormChange, type ComposerForm } from "../useComposerForm";

export interface UploadState {
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
}

export interface PhotoUploads {
  statesByFileName: Record<string, UploadState>;
  /** Starts or retries one upload. A failure is reported through its state. */
  startUpload(photo: ComposerPhoto): void;
  /** Resolves when every picked photo has a URL. Retries the uploads that failed earlier. */
  finishUploads(): Promise<void>;
  /** Marks every local photo as not uploaded. */
  resetUploads(): void;
}

export function usePhotoUploads(form: ComposerForm): PhotoUploads {
  const uploadPhoto = useUploadPhoto();
  const [statesByFileName, setStatesByFileName] = useState<Record<string, UploadState>>({});
  const activeUploads = useRef(new Map<string, Promise<void>>());

  async function runUpload(file: ComposerPhoto): Promise<void> {
    const setState = (state: UploadState): void =>
      setStatesByFileName((states) => ({ ...states, [file.fileName]: state }));
    try {
      setState({ progress: 0 });
      const url = await uploadPhoto(file, (progress) => setState({ progress }));
      const photos = form
        .getValues("photos")
        .map((photo) => (photo.fileName === file.fileName ? { ...photo, url } : photo));
      setFormValues(form, { photos });
    } catch (error) {
      setState({ progress: 0, errorMessage: getErrorMessage(error) });
      throw error;
    } finally {
      activeUploads.current.delete(file.fileName);
    }
  }

  function ensureUploading(photo: ComposerPhoto): Promise<void> {
    const upload = activeUploads.current.get(photo.fileName) ?? runUpload(photo);
    activeUploads.current.set(photo.fileName, upload);
    return upload;
  }

  async function finishUploads(): Promise<void> {
    const { photos, awaitingPicker } = form.getValues();
    const pendingPhotos = photos.filter(({ url }) => url === null);
    if (pendingPhotos.length === 0 && !awaitingPicker) return;
    // Photos may be added or removed meanwhile.
    await Promise.race([waitForFormChange(form), ...pendingPhotos.map(ensureUploading)]);
    await finishUploads();
  }

  function resetUploads(): void {
    const photos = form
      .getValues("photos")
      .map((photo) => (hasLocalFile(photo) ? { ...photo, url: null } : photo));
    setFormValues(form, { photos });
  }

  return {
    statesByFileName,
    startUpload: (photo) => void Promise.allSettled([ensureUploading(photo)]),
    finishUploads,
    resetUploads,
  };
}
