import {
  listNearbyPlacesEndpoint,
  roundCoordinates,
  searchPlacesEndpoint,
  UNNAMED_AREA_LABEL,
  type Area,
  type Coordinates,
  type Page,
  type Place,
} from "@overfence/contract";
import { keepPreviousData, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useApiClient } from "./apiClient";
import { getQueryKey, useApiQuery } from "./queryHooks";

// The gazetteer does not change while the server runs.
const GAZETTEER_QUERY = { staleTime: Infinity, gcTime: 10 * 60_000 };

export function usePlaceSearch(
  text: string,
  origin: Coordinates | null,
): UseQueryResult<Page<Place>> {
  const query = { q: text, ...(origin && roundCoordinates(origin)) };
  return useApiQuery(
    searchPlacesEndpoint,
    { query },
    { ...GAZETTEER_QUERY, enabled: text !== "", placeholderData: keepPreviousData },
  );
}

export function useNearbyPlaces(point: Coordinates): Place[] {
  return (
    useApiQuery(listNearbyPlacesEndpoint, { query: roundCoordinates(point) }, GAZETTEER_QUERY).data
      ?.items ?? []
  );
}

/** Returns a function that rounds a point, before it leaves the phone, and labels it. */
export function useResolveArea(): (point: Coordinates) => Promise<Area> {
  const { sendRequest } = useApiClient();
  const queryClient = useQueryClient();
  return async (point) => {
    const input = { query: roundCoordinates(point) };
    const { items } = await queryClient.fetchQuery({
      ...GAZETTEER_QUERY,
      queryKey: getQueryKey(listNearbyPlacesEndpoint, input),
      queryFn: () => sendRequest(listNearbyPlacesEndpoint, input),
    });
    return { ...input.query, areaLabel: items[0]?.label ?? UNNAMED_AREA_LABEL };
  };
}
