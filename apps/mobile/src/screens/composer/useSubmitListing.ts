import type { Listing, ListingInput } from "@overfence/contract";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";
import { ApiRequestError, hasErrorCode } from "../../api/apiRequestError";
import { useCacheOwnListing } from "../../api/listings";
import { showErrorToast, showFirstFieldError } from "../../components/toast";
import { convertToListingInput } from "./composerValues";
import type { PhotoUploads } from "./photos/usePhotoUploads";
import type { ComposerForm } from "./useComposerForm";

export interface SubmitHandlers {
  sendListing(input: ListingInput): Promise<Listing>;
  /** Not called when the user has left the screen meanwhile. */
  onSubmitted(listing: Listing): void;
}

interface ListingSubmission {
  isSubmitting: boolean;
  isWaitingForPhotos: boolean;
  submitListing(): void;
}

const TEXT_FIELD_NAMES = ["title", "description", "lookingFor"] as const;

export function useSubmitListing(
  form: ComposerForm,
  uploads: PhotoUploads,
  { sendListing, onSubmitted }: SubmitHandlers,
): ListingSubmission {
  const cacheOwnListing = useCacheOwnListing();
  const [isWaitingForPhotos, setIsWaitingForPhotos] = useState(false);

  async function uploadAndSend(): Promise<Listing> {
    setIsWaitingForPhotos(true);
    await uploads.finishUploads().finally(() => setIsWaitingForPhotos(false));
    return sendListing(convertToListingInput(form.getValues()));
  }

  const submission = useMutation({
    mutationFn: () =>
      uploadAndSend().catch((error: unknown) => {
        // The server deletes unused uploads after a day, so an old draft uploads again.
        if (!hasErrorCode(error, "upload_missing")) throw error;
        uploads.resetUploads();
        return uploadAndSend();
      }),
    onSuccess: cacheOwnListing,
    onError(error) {
      const fieldName = TEXT_FIELD_NAMES.find(
        (name) => error instanceof ApiRequestError && error.field === name,
      );
      if (fieldName) form.setError(fieldName, { message: error.message }, { shouldFocus: true });
      else showErrorToast(error);
    },
  });

  const submitListing = form.handleSubmit(() => {
    Keyboard.dismiss();
    submission.mutate(undefined, { onSuccess: onSubmitted });
  }, showFirstFieldError);

  return {
    isSubmitting: submission.isPending,
    isWaitingForPhotos,
    submitListing: () => void submitListing(),
  };
}
