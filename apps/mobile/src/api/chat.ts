import {
  listMessageHistoryEndpoint,
  listMessagesEndpoint,
  type Message,
} from "@overfence/contract";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApiClient, type ApiClient } from "./apiClient";
import { PERSISTED_QUERY } from "./queryCache";
import { getQueryKey } from "./queryHooks";

interface ThreadMessages {
  query: UseQueryResult<Message[]>;
  loadOlderMessages(): void;
}

export function getThreadQueryKey(threadId: string): QueryKey {
  return getQueryKey(listMessagesEndpoint, { params: { id: threadId } });
}

/** Returns each message once, ordered by `seq`. */
export function mergeMessages(cachedMessages: Message[], newMessages: Message[]): Message[] {
  const messagesBySeq = new Map(
    [...cachedMessages, ...newMessages].map((message) => [message.seq, message]),
  );
  return [...messagesBySeq.values()].sort((first, second) => first.seq - second.seq);
}

/** A gap in `seq` marks messages that were sent while the socket was disconnected. */
export function findLastContiguousSeq(messages: Message[]): number | undefined {
  return messages.find((message, index) => messages[index + 1]?.seq !== message.seq + 1)?.seq;
}

async function fetchMessagesAfter(
  apiClient: ApiClient,
  threadId: string,
  after: number,
): Promise<Message[]> {
  const { items, nextCursor } = await apiClient.sendRequest(listMessagesEndpoint, {
    params: { id: threadId },
    query: { after },
  });
  return nextCursor
    ? [...items, ...(await fetchMessagesAfter(apiClient, threadId, Number(nextCursor)))]
    : items;
}

async function fetchMessagesBefore(
  apiClient: ApiClient,
  threadId: string,
  cursor?: number,
): Promise<Message[]> {
  const { items } = await apiClient.sendRequest(listMessageHistoryEndpoint, {
    params: { id: threadId },
    query: { cursor },
  });
  return items;
}

export function useThreadMessages(threadId: string): ThreadMessages {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = getThreadQueryKey(threadId);

  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey,
    queryFn() {
      const lastSeq = findLastContiguousSeq(queryClient.getQueryData(queryKey) ?? []);
      return lastSeq
        ? fetchMessagesAfter(apiClient, threadId, lastSeq)
        : fetchMessagesBefore(apiClient, threadId);
    },
    // Every result is merged into the cache, so a response cannot overwrite a newer socket event.
    structuralSharing: (cachedMessages = [], newMessages) =>
      mergeMessages(cachedMessages as Message[], newMessages as Message[]),
  });

  const olderPage = useMutation({
    mutationFn: (firstSeq: number) => fetchMessagesBefore(apiClient, threadId, firstSeq),
    onSuccess: (messages) => queryClient.setQueryData(queryKey, messages),
  });

  function loadOlderMessages(): void {
    const firstSeq = query.data?.[0]?.seq ?? 1;
    if (firstSeq > 1 && !olderPage.isPending) olderPage.mutate(firstSeq);
  }

  return { query, loadOlderMessages };
}
