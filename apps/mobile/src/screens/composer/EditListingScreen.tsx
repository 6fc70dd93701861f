import { editListingEndpoint, type Listing, type ListingInput } from "@overfence/contract";
import type { ReactNode } from "react";
import { useApiClient } from "../../api/apiClient";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import type { ScreenProps } from "../../navigation/routes";
import { Composer } from "./Composer";
import { convertToValues } from "./composerValues";
import { useComposerForm } from "./useComposerForm";

export function EditListingScreen({ route, navigation }: ScreenProps<"EditListing">): ReactNode {
  const { listing } = route.params;
  const { sendRequest } = useApiClient();
  const form = useComposerForm(convertToValues(listing));
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  function sendChanges(input: ListingInput): Promise<Listing> {
    const body = { ...input, aiDrafted: listing.aiDrafted || input.aiDrafted };
    return sendRequest(editListingEndpoint, { params: { id: listing.id }, body });
  }

  function leaveScreen(): void {
    markSaved();
    navigation.goBack();
  }

  return (
    <Composer
      title="Edit listing"
      submitLabel="Save changes"
      form={form}
      sendListing={sendChanges}
      onSubmitted={leaveScreen}
    />
  );
}
