import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type InfiniteData } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";

const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Change this when a cached response's shape changes; older caches are then discarded.
const CACHE_VERSION = "1";
// Android cannot read an AsyncStorage value larger than 2 MB.
const MAX_PERSISTED_QUERY_COUNT = 60;
const MAX_PERSISTED_PAGE_COUNT = 2;
const MAX_PERSISTED_MESSAGE_COUNT = 60;

/** Options that keep a query available offline and across restarts. */
export const PERSISTED_QUERY = { meta: { persist: true } };

function getStorageKey(userId: string): string {
  return `queryCache.${userId}`;
}

export function deleteQueryCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always" fails at once while offline. The default would send a mutation later by itself.
      mutations: { networkMode: "always", gcTime: 0 },
      queries: { networkMode: "always", retry: false, gcTime: Infinity },
    },
  });
}

/** Paged lists keep their first pages; a thread, the only plain array, keeps its last messages. */
function truncateQueryData(data: unknown[] | Partial<InfiniteData<unknown>>): unknown {
  if (Array.isArray(data)) return data.slice(-MAX_PERSISTED_MESSAGE_COUNT);
  if (!data.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams?.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_VERSION,
    persister: createAsyncStoragePersister({
      key: getStorageKey(userId),
      serialize: serializeRecentQueries,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one can be due after sign-out has deleted the cache.
        setItem: (key, json) => isSignedIn() && AsyncStorage.setItem(key, json),
      },
    }),
    dehydrateOptions: {
      // The default would drop a cached list as soon as one refetch fails.
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined,
      serializeData: truncateQueryData,
    },
  };
}
