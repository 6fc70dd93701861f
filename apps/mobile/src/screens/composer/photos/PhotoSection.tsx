import { MAX_PHOTO_COUNT } from "@overfence/contract";
import { useState, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { SectionTitle } from "../../../components/Card";
import { Column, Row } from "../../../components/Flex";
import { FieldError } from "../../../components/TextField";
import { useServices } from "../../../services/services";
import { setFormValues, type ComposerForm } from "../useComposerForm";
import { AddPhotoButtons } from "./AddPhotoButtons";
import { PhotoActions } from "./PhotoActions";
import { PhotoTile } from "./PhotoTile";
import { usePhotoImport, type DraftPersistence } from "./usePhotoImport";
import type { PhotoUploads } from "./usePhotoUploads";

export interface PhotoSectionProps {
  form: ComposerForm;
  uploads: PhotoUploads;
  persistence?: DraftPersistence;
}

export function PhotoSection({ form, uploads, persistence }: PhotoSectionProps): ReactNode {
  const { control } = form;
  const { permissions } = useServices();
  const [photos, awaitingPicker] = useWatch({ control, name: ["photos", "awaitingPicker"] });
  const { errors } = useFormState({ control });
  const { isCameraDenied, addPhotos } = usePhotoImport(form, uploads, persistence);
  const [selectedFileName, setSelectedFileName] = useState<string>();
  const selectedPhoto = photos.find(({ fileName }) => fileName === selectedFileName);
  const uploadError = photos
    .map(({ fileName }) => uploads.statesByFileName[fileName]?.errorMessage)
    .find(Boolean);

  return (
    <Column>
      <Row justify="space-between">
        <SectionTitle>Photos</SectionTitle>
        <AppText variant="meta">
          {photos.length > 0 && "Tap one to edit · "}
          {photos.length}/{MAX_PHOTO_COUNT}
        </AppText>
      </Row>
      <Row wrap>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.fileName}
            photo={photo}
            index={index}
            uploadState={uploads.statesByFileName[photo.fileName]}
            selected={photo === selectedPhoto}
            onPress={() =>
              setSelectedFileName(photo === selectedPhoto ? undefined : photo.fileName)
            }
            onRetry={() => uploads.startUpload(photo)}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <AddPhotoButtons
            compact={photos.length > 0}
            disabled={awaitingPicker}
            onPress={addPhotos}
          />
        )}
      </Row>
      {selectedPhoto && (
        <PhotoActions
          photos={photos}
          selectedPhoto={selectedPhoto}
          onChange={(newPhotos) => setFormValues(form, { photos: newPhotos })}
        />
      )}
      <FieldError message={uploadError ?? errors.photos?.message} />
      {isCameraDenied && (
        <>
          <Banner
            tone="warning"
            icon="camera"
            title="The camera is off for Overfence"
            text="Choose from your library, or allow the camera in your phone's settings."
          />
          <Button
            variant="outlined"
            compact
            label="Open phone settings"
            onPress={() => permissions.openSystemSettings()}
          />
        </>
      )}
    </Column>
  );
}
