import {
  getTradeEndpoint,
  listTradesEndpoint,
  type Endpoint,
  type Page,
  type Trade,
  type TradeTab,
} from "@overfence/contract";
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { showErrorToast } from "../components/toast";
import { PERSISTED_QUERY } from "./queryCache";
import {
  getQueryKey,
  invalidateEndpoints,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type PagedQuery,
} from "./queryHooks";

type TradeEndpoint = Omit<Endpoint, "responseSchema"> &
  Pick<typeof getTradeEndpoint, "responseSchema">;

export function useTrades(tab: TradeTab): PagedQuery<Trade> {
  return usePagedQuery(listTradesEndpoint, { query: { tab } }, PERSISTED_QUERY);
}

/** Makes the active trades available offline, even if their tab has never been opened. */
export function useKeepActiveTradesCached(): void {
  const options = { ...PERSISTED_QUERY, notifyOnChangeProps: [] };
  usePagedQuery(listTradesEndpoint, { query: { tab: "active" } }, options);
}

function findListedTrade(queryClient: QueryClient, tradeId: string): Trade | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Trade>>>({ queryKey: getQueryKey(listTradesEndpoint) })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === tradeId);
}

export function useTrade(tradeId: string): UseQueryResult<Trade> {
  const queryClient = useQueryClient();
  const options = { ...PERSISTED_QUERY, initialData: () => findListedTrade(queryClient, tradeId) };
  return useApiQuery(getTradeEndpoint, { params: { id: tradeId } }, options);
}

export function cacheTrade(queryClient: QueryClient, trade: Trade): void {
  const queryKey = getQueryKey(getTradeEndpoint, { params: { id: trade.id } });
  // An HTTP response can arrive after a socket event that superseded it.
  queryClient.setQueryData<Trade>(queryKey, (cachedTrade) =>
    cachedTrade && cachedTrade.updatedAt > trade.updatedAt ? cachedTrade : trade,
  );
  if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
  invalidateEndpoints(queryClient, [listTradesEndpoint]);
}

/** A rejection, such as a stale offer, refetches the trade so that its current terms appear. */
export function useTradeMutation<E extends TradeEndpoint>(
  endpoint: E,
  showError: (error: Error) => void = showErrorToast,
): ApiMutation<E> {
  const queryClient = useQueryClient();
  return useApiMutation(endpoint, {
    onSuccess: (trade) => cacheTrade(queryClient, trade),
    onError(error) {
      showError(error);
      invalidateEndpoints(queryClient, [getTradeEndpoint]);
    },
  });
}
