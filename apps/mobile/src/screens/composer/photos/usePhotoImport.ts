import { MAX_PHOTO_COUNT, PHOTO_LONG_EDGE_PX, TOO_MANY_PHOTOS_MESSAGE } from "@overfence/contract";
import { useEffect, useEffectEvent } from "react";
import { showToast } from "../../../components/toast";
import { usePhotoPicker } from "../../../hooks/usePhotoPicker";
import type { PhotoFile, PhotoSource, PickedPhoto } from "../../../services/photos";
import { useServices } from "../../../services/services";
import { setFormValues, type ComposerForm } from "../useComposerForm";
import type { PhotoUploads } from "./usePhotoUploads";

/** How a new listing keeps its photos and text. Editing a published listing has none. */
export interface DraftPersistence {
  saveNow(): Promise<void>;
  /** Copies `file` out of the cache, which the system may empty, and returns the copy's URI. */
  storePhoto(file: PhotoFile): Promise<string>;
}

interface PhotoImport {
  isCameraDenied: boolean;
  addPhotos(source: PhotoSource): Promise<void>;
}

export function usePhotoImport(
  form: ComposerForm,
  uploads: PhotoUploads,
  persistence?: DraftPersistence,
): PhotoImport {
  const services = useServices();
  const { isCameraDenied, pickPhotos } = usePhotoPicker();
  const countFreeSlots = (): number => MAX_PHOTO_COUNT - form.getValues("photos").length;

  async function importPhoto(pickedPhoto: PickedPhoto): Promise<void> {
    const file = await services.photos.resizePhoto(pickedPhoto, PHOTO_LONG_EDGE_PX);
    const photo = { ...file, uri: (await persistence?.storePhoto(file)) ?? file.uri, url: null };
    setFormValues(form, { photos: [...form.getValues("photos"), photo] });
    uploads.startUpload(photo);
  }

  async function importPhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
    // Some Android pickers ignore the selection limit.
    if (pickedPhotos.length > countFreeSlots()) showToast(TOO_MANY_PHOTOS_MESSAGE, "danger");
    for (const pickedPhoto of pickedPhotos.slice(0, countFreeSlots())) {
      await importPhoto(pickedPhoto).catch(() =>
        showToast("We couldn't read one of those photos. Try another.", "danger"),
      );
    }
    form.setValue("awaitingPicker", false);
    await persistence?.saveNow();
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    // Android may kill the app while the camera is open.
    form.setValue("awaitingPicker", true);
    await persistence?.saveNow();
    await importPhotos(await pickPhotos(source, countFreeSlots()));
  }

  const resumeInterruptedWork = useEffectEvent(async () => {
    const { photos, awaitingPicker } = form.getValues();
    photos.filter(({ url }) => url === null).forEach(uploads.startUpload);
    if (awaitingPicker)
      await importPhotos(await services.photos.recoverPickedPhotos().catch(() => []));
  });
  useEffect(() => {
    void resumeInterruptedWork();
  }, []);

  return { isCameraDenied, addPhotos };
}
