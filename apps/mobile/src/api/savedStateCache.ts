import {
  discoverListingsEndpoint,
  getListingEndpoint,
  listMatchSuggestionsEndpoint,
  listSavesEndpoint,
  type Endpoint,
  type ListingCard,
  type MatchSuggestion,
  type Page,
} from "@overfence/contract";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { LISTING_ENDPOINTS } from "./listings";
import { getQueryKey } from "./queryHooks";

function updateCachedItems<Item>(
  queryClient: QueryClient,
  endpoint: Endpoint,
  updateItem: (item: Item) => Item,
): void {
  const updatePage = (page: Page<Item>): Page<Item> => ({
    ...page,
    items: page.items.map(updateItem),
  });
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey: getQueryKey(endpoint) },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Updates every cached heart without a refetch. A row on Saved stays, so a tap can be undone. */
export function cacheSavedState(queryClient: QueryClient, listingId: string, saved: boolean): void {
  const updateCard = (card: ListingCard): ListingCard =>
    card.id === listingId ? { ...card, saved } : card;

  updateCachedItems(queryClient, discoverListingsEndpoint, updateCard);
  updateCachedItems(queryClient, listSavesEndpoint, updateCard);
  updateCachedItems<MatchSuggestion>(queryClient, listMatchSuggestionsEndpoint, (suggestion) => ({
    ...suggestion,
    listings: suggestion.listings.map(updateCard),
  }));
  queryClient.setQueryData<ListingCard>(
    getQueryKey(getListingEndpoint, { params: { id: listingId } }),
    (listing) => listing && updateCard(listing),
  );
}

/** Resolves when the listing requests that are now in flight have settled. */
export async function waitForListingFetches(queryClient: QueryClient): Promise<void> {
  const queries = LISTING_ENDPOINTS.flatMap((endpoint) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: getQueryKey(endpoint), fetchStatus: "fetching" }),
  );
  await Promise.allSettled(queries.map(({ promise }) => promise));
}
