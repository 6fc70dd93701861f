import {
  getCurrentUserEndpoint,
  getTradeEndpoint,
  getUnreadCountsEndpoint,
  listBadgesEndpoint,
  listMatchesEndpoint,
  listMatchSuggestionsEndpoint,
  listMessagesEndpoint,
  listNotificationsEndpoint,
  listTradesEndpoint,
} from "@overfence/contract";
import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useEffect } from "react";
import { useServices } from "../services/services";
import { markOutboxFailed, outboxAtom } from "../state/chat";
import { isOfflineAtom, openConnectionAtom } from "../state/connection";
import { subscribeToAppState } from "../state/useIsAppActive";
import { applyServerEvent } from "./applyServerEvent";
import { getQueryKey, invalidateEndpoints, restartQueries } from "./queryHooks";

/** Socket events keep these current, so a gap in the connection outdates them. */
const LIVE_ENDPOINTS = [
  getTradeEndpoint,
  getUnreadCountsEndpoint,
  listBadgesEndpoint,
  listMatchesEndpoint,
  listMatchSuggestionsEndpoint,
  listMessagesEndpoint,
  listNotificationsEndpoint,
  listTradesEndpoint,
];

/** Keeps the socket open while `token` is set, and drives recovery from being offline. */
export function useRealtimeConnection(token: string | null): void {
  const { realtime, subscribeToNetwork } = useServices();
  const queryClient = useQueryClient();
  const store = useStore();

  useEffect(() => {
    if (!token) return;
    let wasOffline = false;
    const connection = realtime.connect(token, {
      onEvent: (event) => applyServerEvent(queryClient, store, event),
      onOpen() {
        store.set(openConnectionAtom, connection);
        if (wasOffline || store.get(isOfflineAtom)) restartQueries(queryClient);
        else invalidateEndpoints(queryClient, LIVE_ENDPOINTS);
        wasOffline = false;
      },
      onClose() {
        store.set(openConnectionAtom, null);
        store.set(outboxAtom, markOutboxFailed);
        // A failed handshake has no status code. This request tells offline, 401 and suspension apart.
        void queryClient.refetchQueries(
          { queryKey: getQueryKey(getCurrentUserEndpoint) },
          { cancelRefetch: false },
        );
      },
    });

    // Only a reconnection refetches, so the socket's backoff paces the recovery and nothing polls.
    function reconnectIfOffline(): void {
      if (!store.get(isOfflineAtom)) return;
      wasOffline = true;
      connection.resetConnection();
    }

    const unsubscribeFunctions = [
      subscribeToAppState((isActive) => {
        if (isActive) connection.ensureConnected();
      }),
      subscribeToNetwork((isConnected) => {
        if (isConnected) connection.ensureConnected();
        else store.set(isOfflineAtom, true);
      }),
      store.sub(isOfflineAtom, reconnectIfOffline),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === "updated" && event.action.type === "error") reconnectIfOffline();
      }),
    ];
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      connection.close();
      store.set(openConnectionAtom, null);
    };
  }, [token, realtime, subscribeToNetwork, queryClient, store]);
}
