import { useSetAtom } from "jotai";
import { useState } from "react";
import { showToast } from "../components/toast";
import type { PhotoSource, PickedPhoto } from "../services/photos";
import { useServices } from "../services/services";
import { isPickerOpenAtom } from "../state/overlays";

interface PhotoPicker {
  isCameraDenied: boolean;
  /** Opens the library instead of the camera when camera permission is denied. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>;
}

export function usePhotoPicker(): PhotoPicker {
  const { photos, permissions } = useServices();
  const setIsPickerOpen = useSetAtom(isPickerOpenAtom);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function resolveSource(source: PhotoSource): Promise<PhotoSource> {
    if (source === "library") return source;
    const isGranted = await permissions.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? "camera" : "library";
  }

  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]> {
    setIsPickerOpen(true);
    try {
      return await photos.pickPhotos(await resolveSource(source), maxCount);
    } catch {
      showToast("We couldn't get that photo. Try again, or choose another.", "danger");
      return [];
    } finally {
      setIsPickerOpen(false);
    }
  }

  return { isCameraDenied, pickPhotos };
}
