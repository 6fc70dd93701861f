import type { Endpoint, Page, ResponseBody } from "@overfence/contract";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { showErrorToast } from "../components/toast";
import { useApiClient, type RequestInput } from "./apiClient";

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
export type ApiMutation<E extends Endpoint> = UseMutationResult<
  ResponseBody<E>,
  Error,
  RequestInput<E>
>;

type PageItem<E extends Endpoint> = ResponseBody<E> extends Page<infer Item> ? Item : never;
type QueryOptions<Data> = Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">;

type PagedQueryOptions = Pick<UseQueryOptions, "meta" | "gcTime" | "notifyOnChangeProps">;

interface MutationOptions<E extends Endpoint> {
  /** The GET endpoints whose cached responses the mutation outdates. */
  invalidates?: Endpoint[];
  onSuccess?(response: ResponseBody<E>): unknown;
  /** Replaces the default, which shows the error's message in a toast. */
  onError?(error: Error): void;
}

/** The `onError` of a background request that the user did not ask for and that is repeated later. */
export function ignoreError(): void {}

/** Without `input`, the key matches every cached response of `endpoint`. */
export function getQueryKey(endpoint: Endpoint, input: object = {}): QueryKey {
  return [endpoint.url, input];
}

/** Without `queryKey`, invalidates every query. */
export function restartQueries(queryClient: QueryClient, queryKey?: QueryKey): void {
  // Invalidation alone reuses a first fetch that is in flight, whose response may be outdated.
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

export function invalidateEndpoints(queryClient: QueryClient, endpoints: Endpoint[]): void {
  for (const endpoint of endpoints) restartQueries(queryClient, getQueryKey(endpoint));
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input?: RequestInput<E>,
  options?: QueryOptions<ResponseBody<E>>,
): UseQueryResult<ResponseBody<E>> {
  const { sendRequest } = useApiClient();
  return useQuery({
    ...options,
    queryKey: getQueryKey(endpoint, input),
    queryFn: () => sendRequest(endpoint, input),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E> = {},
  options?: PagedQueryOptions,
): PagedQuery<PageItem<E>> {
  const { sendRequest } = useApiClient();
  return useInfiniteQuery({
    ...options,
    queryKey: getQueryKey(endpoint, input),
    queryFn: ({ pageParam }): Promise<Page<PageItem<E>>> =>
      sendRequest(endpoint, {
        ...input,
        query: { ...input.query, cursor: pageParam },
      } as RequestInput<E>),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options: MutationOptions<E> = {},
): ApiMutation<E> {
  const { sendRequest } = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: RequestInput<E>) => sendRequest(endpoint, input),
    onError: options.onError ?? showErrorToast,
    onSuccess(response) {
      invalidateEndpoints(queryClient, options.invalidates ?? []);
      return options.onSuccess?.(response);
    },
  });
}
