import { saveListingEndpoint, unsaveListingEndpoint, type ListingCard } from "@overfence/contract";
import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { atom, useAtomValue, useStore } from "jotai";
import { useMemo } from "react";
import { showErrorToast } from "../components/toast";
import { isSavesPromptOpenAtom, newMatchAtom } from "../state/overlays";
import { saveOverridesAtom, type SaveOverride } from "../state/saveOverrides";
import { useCurrentUser } from "./accounts";
import { useApiClient } from "./apiClient";
import { cacheSavedState, waitForListingFetches } from "./savedStateCache";

interface SaveToggle {
  isSaved: boolean;
  toggleSave(): void;
}

export function useSaveToggle({ id: listingId, saved: serverSaved }: ListingCard): SaveToggle {
  const store = useStore();
  const queryClient = useQueryClient();
  const { sendRequest } = useApiClient();
  const { showSavesAnswered } = useCurrentUser();
  // A derived boolean re-renders only this listing's hearts.
  const isSavedAtom = useMemo(
    () => atom((get) => get(saveOverridesAtom)[listingId]?.saved ?? serverSaved),
    [listingId, serverSaved],
  );

  function setOverride(override: SaveOverride): void {
    store.set(saveOverridesAtom, (overrides) => ({ ...overrides, [listingId]: override }));
  }

  /** Moves the outcome into the cache, so that later responses decide the heart again. */
  async function settleOverride(saved: boolean): Promise<void> {
    const settledOverride = { saved, isSyncing: false };
    const isLatest = (): boolean => store.get(saveOverridesAtom)[listingId] === settledOverride;
    setOverride(settledOverride);
    // A response that is in flight may predate the tap.
    await waitForListingFetches(queryClient);
    if (isLatest()) cacheSavedState(queryClient, listingId, saved);
    // Queued behind the cache's own notifications, so that no render shows the previous value.
    notifyManager.schedule(() => {
      if (isLatest())
        store.set(saveOverridesAtom, ({ [listingId]: _settled, ...others }) => others);
    });
  }

  /** Sends one request at a time until the server agrees with the latest tap. Rolls back on failure. */
  async function syncSavedState(initiallySaved: boolean): Promise<void> {
    let confirmedSaved = initiallySaved;
    try {
      while (store.get(isSavedAtom) !== confirmedSaved) {
        const result = await sendRequest(
          confirmedSaved ? unsaveListingEndpoint : saveListingEndpoint,
          { params: { listingId } },
        );
        confirmedSaved = result.saved;
        if (result.newMatch) store.set(newMatchAtom, result.newMatch);
      }
      if (confirmedSaved && !showSavesAnswered) store.set(isSavesPromptOpenAtom, true);
    } catch (error) {
      showErrorToast(error);
    }
    await settleOverride(confirmedSaved);
  }

  function toggleSave(): void {
    const wasSaved = store.get(isSavedAtom);
    const wasSyncing = store.get(saveOverridesAtom)[listingId]?.isSyncing;
    setOverride({ saved: !wasSaved, isSyncing: true });
    if (!wasSyncing) void syncSavedState(wasSaved);
  }

  return { isSaved: useAtomValue(isSavedAtom), toggleSave };
}
