import {
  getCurrentUserEndpoint,
  getListingEndpoint,
  getUnreadCountsEndpoint,
  listBadgesEndpoint,
  listMatchesEndpoint,
  listMatchSuggestionsEndpoint,
  listNotificationsEndpoint,
  listTradesEndpoint,
  listUserListingsEndpoint,
  type Message,
  type ServerEvent,
  type Trade,
  type TradeState,
} from "@overfence/contract";
import type { QueryClient } from "@tanstack/react-query";
import { outboxAtom } from "../state/chat";
import type { AtomStore } from "../state/useSessionActions";
import { getThreadQueryKey, mergeMessages } from "./chat";
import { LISTING_ENDPOINTS } from "./listings";
import { getQueryKey, invalidateEndpoints } from "./queryHooks";
import { cacheTrade } from "./trades";

const STATES_THAT_CHANGE_LISTINGS: TradeState[] = ["accepted", "completed", "cancelled"];

function applyNewMessage(queryClient: QueryClient, message: Message): void {
  // Only a thread that has been opened is cached; another one loads its history when it opens.
  queryClient.setQueriesData<Message[]>(
    { queryKey: getThreadQueryKey(message.threadId) },
    (messages = []) => mergeMessages(messages, [message]),
  );
  if (message.senderId) invalidateEndpoints(queryClient, [listTradesEndpoint]);
}

function applyUpdatedTrade(queryClient: QueryClient, trade: Trade): void {
  cacheTrade(queryClient, trade);
  if (STATES_THAT_CHANGE_LISTINGS.includes(trade.state))
    invalidateEndpoints(queryClient, LISTING_ENDPOINTS);
  if (trade.state === "completed") invalidateEndpoints(queryClient, [getCurrentUserEndpoint]);
}

/** Maps each socket event to its cache update. `trade.updated` also carries each meetup change. */
export function applyServerEvent(
  queryClient: QueryClient,
  store: AtomStore,
  { type, data }: ServerEvent,
): void {
  switch (type) {
    case "message.new":
      applyNewMessage(queryClient, data);
      break;
    case "message.rejected":
      store.set(outboxAtom, (outbox) =>
        outbox.map((message) =>
          message.clientId === data.clientId ? { ...message, errorMessage: data.message } : message,
        ),
      );
      break;
    case "trade.updated":
      applyUpdatedTrade(queryClient, data);
      break;
    case "match.created":
    case "match.changed":
      invalidateEndpoints(queryClient, [listMatchesEndpoint, listMatchSuggestionsEndpoint]);
      break;
    case "badge.earned":
      invalidateEndpoints(queryClient, [listBadgesEndpoint]);
      break;
    case "notification.created":
      invalidateEndpoints(queryClient, [listNotificationsEndpoint]);
      if (data.kind === "moderation")
        invalidateEndpoints(queryClient, [getListingEndpoint, listUserListingsEndpoint]);
      break;
    case "counts.updated":
      // A response in flight may hold older counts.
      void queryClient.cancelQueries({ queryKey: getQueryKey(getUnreadCountsEndpoint) });
      queryClient.setQueryData(getQueryKey(getUnreadCountsEndpoint), data);
      break;
  }
}
