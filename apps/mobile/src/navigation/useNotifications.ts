import {
  listNotificationsEndpoint,
  markNotificationDeliveredEndpoint,
  updateProfileEndpoint,
  type NotificationTarget,
  type UserNotification,
} from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useEffect, useRef } from "react";
import { useApiClient } from "../api/apiClient";
import { getQueryKey } from "../api/queryHooks";
import { useServices } from "../services/services";
import { visibleThreadIdAtom } from "../state/chat";
import type { StackNavigation } from "./routes";

function openNotificationTarget(
  navigation: StackNavigation,
  { kind, targetId }: NotificationTarget,
): void {
  switch (kind) {
    case "match":
      return navigation.navigate(
        "Tabs",
        { screen: "Matches", params: { counterpartId: targetId } },
        { pop: true },
      );
    case "moderation":
      return navigation.push("Listing", { listingId: targetId });
    case "trade":
    case "message":
      return navigation.navigate("TradeThread", { tradeId: targetId }, { pop: true });
  }
}

/** Shows each stored notification once, and opens the target of the ones that the user taps. */
export function useNotifications(): void {
  const navigation = useNavigation<StackNavigation>();
  const store = useStore();
  const { push } = useServices();
  const { sendRequest } = useApiClient();
  const handledIds = useRef(new Set<string>());

  const {
    mutate: registerDevice,
    isSuccess,
    isError,
  } = useMutation({
    async mutationFn() {
      const pushToken = await push.register();
      if (pushToken) await sendRequest(updateProfileEndpoint, { body: { pushToken } });
    },
  });
  const { mutate: deliverNotification } = useMutation({
    async mutationFn(notification: UserNotification) {
      if (notification.targetId !== store.get(visibleThreadIdAtom)) await push.show(notification);
      await sendRequest(markNotificationDeliveredEndpoint, { params: { id: notification.id } });
    },
  });
  useQuery({
    queryKey: getQueryKey(listNotificationsEndpoint),
    // Delivery waits for the answer to the permission prompt.
    enabled: isSuccess || isError,
    notifyOnChangeProps: [],
    // An effect would not run in the background: a query's render waits for a timer, and Android
    // pauses timers there.
    async queryFn() {
      const { items } = await sendRequest(listNotificationsEndpoint);
      for (const notification of items) {
        if (!handledIds.current.has(notification.id)) deliverNotification(notification);
        handledIds.current.add(notification.id);
      }
      return items;
    },
  });

  useEffect(() => registerDevice(), [registerDevice]);
  useEffect(
    () => push.onReceive((target) => openNotificationTarget(navigation, target)),
    [push, navigation],
  );
}
