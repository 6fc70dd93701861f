import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Card } from "../../components/Card";
import { AreaPicker } from "../../components/location/AreaPicker";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SubmitButton } from "../../components/SubmitButton";
import { DraftBanner } from "./assistant/DraftBanner";
import { hasLocalFile } from "./composerValues";
import { DetailFields } from "./DetailFields";
import { PhotoSection } from "./photos/PhotoSection";
import type { DraftPersistence } from "./photos/usePhotoImport";
import { usePhotoUploads } from "./photos/usePhotoUploads";
import { TypeField } from "./TypeField";
import { setFormValues, type ComposerForm } from "./useComposerForm";
import { useSubmitListing, type SubmitHandlers } from "./useSubmitListing";

interface ComposerProps extends SubmitHandlers {
  title: string;
  submitLabel: string;
  form: ComposerForm;
  persistence?: DraftPersistence;
  /** Shown above the form. */
  children?: ReactNode;
}

/** The form that Create Listing and Edit Listing share. */
export function Composer({
  title,
  submitLabel,
  form,
  persistence,
  children,
  ...submitHandlers
}: ComposerProps): ReactNode {
  const uploads = usePhotoUploads(form);
  const { isSubmitting, isWaitingForPhotos, submitListing } = useSubmitListing(
    form,
    uploads,
    submitHandlers,
  );
  const [area, [cover]] = useWatch({ control: form.control, name: ["area", "photos"] });

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <SubmitButton
          label={isWaitingForPhotos ? "Waiting for photos…" : submitLabel}
          busy={isSubmitting}
          onPress={submitListing}
        />
      }
    >
      {children}
      <PhotoSection form={form} uploads={uploads} persistence={persistence} />
      <TypeField form={form} />
      {/* Remounting at submit cancels a pending draft, so that no unseen text is published. */}
      {(!cover || hasLocalFile(cover)) && <DraftBanner key={String(isSubmitting)} form={form} />}
      <DetailFields form={form} />
      <Card title="Location">
        <AreaPicker area={area} onChange={(newArea) => setFormValues(form, { area: newArea })} />
      </Card>
    </ScrollScreen>
  );
}
