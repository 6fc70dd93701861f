import {
  discoverListingsEndpoint,
  listSavesEndpoint,
  saveListingEndpoint,
  unsaveListingEndpoint,
  type ListingCard,
  type Page,
} from "@overfence/contract";
import { useQueryClient, type InfiniteData, type QueryClient } from "@tanstack/react-query";
import { atom, useAtomValue, useStore } from "jotai";
import { useMemo } from "react";
import { showErrorToast } from "../components/toast";
import { isSavesPromptOpenAtom, newMatchAtom } from "../state/overlays";
import { saveOverridesAtom, type SaveOverride } from "../state/saveOverrides";
import { useCurrentUser } from "./accounts";
import { useApiClient } from "./apiClient";
import { getQueryKey } from "./queryHooks";

interface SaveToggle {
  isSaved: boolean;
  toggleSave(): void;
}

/** Updates Discover without a refetch, so that its offline copy has the right hearts. */
function cacheSavedState(queryClient: QueryClient, listingId: string, saved: boolean): void {
  const updatePage = (page: Page<ListingCard>): Page<ListingCard> => ({
    ...page,
    items: page.items.map((card) => (card.id === listingId ? { ...card, saved } : card)),
  });
  queryClient.setQueriesData<InfiniteData<Page<ListingCard>>>(
    { queryKey: getQueryKey(discoverListingsEndpoint) },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
  // The open Saved screen is not refetched: its row stays, so that a mistaken tap can be undone.
  void queryClient.invalidateQueries({
    queryKey: getQueryKey(listSavesEndpoint),
    refetchType: "none",
  });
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
        cacheSavedState(queryClient, listingId, result.saved);
        if (result.newMatch) store.set(newMatchAtom, result.newMatch);
      }
      if (confirmedSaved && !showSavesAnswered) store.set(isSavesPromptOpenAtom, true);
    } catch (error) {
      showErrorToast(error);
    }
    setOverride({ saved: confirmedSaved, isSyncing: false });
  }

  function toggleSave(): void {
    const wasSaved = store.get(isSavedAtom);
    const wasSyncing = store.get(saveOverridesAtom)[listingId]?.isSyncing;
    setOverride({ saved: !wasSaved, isSyncing: true });
    if (!wasSyncing) void syncSavedState(wasSaved);
  }

  return { isSaved: useAtomValue(isSavedAtom), toggleSave };
}
