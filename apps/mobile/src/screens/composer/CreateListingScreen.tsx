import {
  editListingEndpoint,
  publishListingEndpoint,
  type Listing,
  type ListingInput,
} from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { getHomeArea, useCurrentUser } from "../../api/accounts";
import { useApiClient } from "../../api/apiClient";
import type { ScreenProps } from "../../navigation/routes";
import type { PhotoFile } from "../../services/photos";
import { useServices } from "../../services/services";
import { Composer } from "./Composer";
import { createEmptyValues, hasContent, type ListingDraft } from "./composerValues";
import { DraftList } from "./drafts/DraftList";
import { useDraftAutosave } from "./drafts/useDraftAutosave";
import { useComposerForm } from "./useComposerForm";

function DraftComposer({ draft }: { draft: ListingDraft }): ReactNode {
  const navigation = useNavigation<ScreenProps<"CreateListing">["navigation"]>();
  const { draftStore } = useServices();
  const { sendRequest } = useApiClient();
  const draftKey = { userId: useCurrentUser().id, draftId: draft.id };
  const form = useComposerForm(draft.values);
  const { saveNow, deleteDraft } = useDraftAutosave(form, draftKey);
  const isStarted = useWatch({ control: form.control, compute: hasContent });

  async function storePhoto({ fileName, uri }: PhotoFile): Promise<string> {
    await draftStore.importPhoto(draftKey, fileName, uri);
    return draftStore.getPhotoUri(draftKey, fileName);
  }

  async function createListing(input: ListingInput, clientId: string): Promise<Listing> {
    const listing = await sendRequest(publishListingEndpoint, { body: { ...input, clientId } });
    // An earlier attempt's listing was deleted since. Its id is a new key that is stable across retries.
    return listing.status === "deleted" ? createListing(input, listing.id) : listing;
  }

  async function publishDraft(input: ListingInput): Promise<Listing> {
    const isRetry = form.getValues("publishAttempted");
    form.setValue("publishAttempted", true);
    await saveNow();
    let listing = await createListing(input, draft.id);
    // An earlier attempt may have created the listing, without the changes made since then.
    if (isRetry && (listing.status === "active" || listing.status === "paused")) {
      listing = await sendRequest(editListingEndpoint, { params: { id: listing.id }, body: input });
    }
    await deleteDraft();
    return listing;
  }

  return (
    <Composer
      title="New listing"
      submitLabel="Publish"
      form={form}
      persistence={{ saveNow, storePhoto }}
      sendListing={publishDraft}
      onSubmitted={({ id }) =>
        navigation.replace("Listing", { listingId: id, justPublished: true })
      }
    >
      {!isStarted && (
        <DraftList onResume={(resumedDraft) => navigation.setParams({ draft: resumedDraft })} />
      )}
    </Composer>
  );
}

export function CreateListingScreen({ route }: ScreenProps<"CreateListing">): ReactNode {
  const homeArea = getHomeArea(useCurrentUser());
  const [newDraft] = useState<ListingDraft>(() => ({
    id: randomUUID(),
    values: createEmptyValues(homeArea),
  }));
  const draft = route.params?.draft ?? newDraft;
  return <DraftComposer key={draft.id} draft={draft} />;
}
