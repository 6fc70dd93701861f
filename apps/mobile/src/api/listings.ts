import {
  discoverListingsEndpoint,
  getListingEndpoint,
  listMatchSuggestionsEndpoint,
  listSavesEndpoint,
  listUserListingsEndpoint,
  type AvailabilityStatus,
  type Listing,
  type ListingCard,
} from "@overfence/contract";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { DiscoverFilters } from "../state/discoverFilters";
import { useCurrentUser } from "./accounts";
import { PERSISTED_QUERY } from "./queryCache";
import {
  getQueryKey,
  invalidateEndpoints,
  useApiQuery,
  usePagedQuery,
  type PagedQuery,
} from "./queryHooks";

const TRANSIENT_QUERY = { gcTime: 5 * 60_000 };

/** Every GET endpoint whose response depends on a listing's status or visibility. */
export const LISTING_ENDPOINTS = [
  discoverListingsEndpoint,
  getListingEndpoint,
  listUserListingsEndpoint,
  listSavesEndpoint,
  listMatchSuggestionsEndpoint,
];

export function useDiscoverListings({
  keyword,
  category,
  type,
}: DiscoverFilters): PagedQuery<ListingCard> {
  const { lat, lng, radiusKm } = useCurrentUser();
  const query = {
    lat: lat ?? undefined,
    lng: lng ?? undefined,
    radiusKm,
    category,
    type,
    q: keyword || undefined,
  };
  return usePagedQuery(
    discoverListingsEndpoint,
    { query },
    keyword ? TRANSIENT_QUERY : PERSISTED_QUERY,
  );
}

export function useUserListings(
  userId: string,
  status?: AvailabilityStatus,
): PagedQuery<ListingCard> {
  const isOwnList = useCurrentUser().id === userId;
  return usePagedQuery(
    listUserListingsEndpoint,
    { params: { id: userId }, query: { status } },
    isOwnList ? PERSISTED_QUERY : TRANSIENT_QUERY,
  );
}

export function useListing(listingId: string): UseQueryResult<Listing> {
  return useApiQuery(getListingEndpoint, { params: { id: listingId } }, TRANSIENT_QUERY);
}

/** Returns a function that caches an own listing from a write's response. */
export function useCacheOwnListing(): (listing: Listing) => void {
  const queryClient = useQueryClient();
  return (listing) => {
    queryClient.setQueryData(
      getQueryKey(getListingEndpoint, { params: { id: listing.id } }),
      listing,
    );
    invalidateEndpoints(queryClient, [listUserListingsEndpoint, listMatchSuggestionsEndpoint]);
  };
}
