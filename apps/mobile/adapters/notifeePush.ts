import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { notificationTargetSchema, type NotificationTarget } from "@overfence/contract";
import escapeHtml from "escape-html";
import { Platform } from "react-native";
import { requestNotifications } from "react-native-permissions";
import type { PushService } from "../src/services/push";
import { lightPalette } from "../src/theme/palettes";
import { devicePermissions } from "./devicePermissions";

const CHANNEL = {
  id: "activity",
  name: "Matches, trades and messages",
  importance: AndroidImportance.HIGH,
  sound: "default",
};

/** On Android, Notifee parses the title and body as HTML, and both contain users' text. */
function escapeNotificationText(text: string): string {
  return Platform.OS === "android" ? escapeHtml(text) : text;
}

/** The only module that imports Notifee. */
export function createNotifeePush(): PushService {
  let listener: ((target: NotificationTarget) => void) | undefined;
  // A press can arrive before navigation is ready, and on a cold start through two channels.
  let pendingTarget: NotificationTarget | undefined;
  const pressedIds = new Set<unknown>();

  function deliverPendingTarget(): void {
    if (!listener || !pendingTarget) return;
    listener(pendingTarget);
    pendingTarget = undefined;
  }

  function handlePress({ data = {} }: Notification): void {
    const { notificationId, ...target } = data;
    if (pressedIds.has(notificationId) || !notificationTargetSchema.isValidSync(target)) return;
    pressedIds.add(notificationId);
    pendingTarget = target;
    deliverPendingTarget();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      await requestNotifications(["alert", "sound"]);
      // A token comes from a push vendor, and the app uses none.
      return null;
    },
    onReceive(newListener) {
      listener = newListener;
      void notifee.getInitialNotification().then((initial) => {
        if (initial) handlePress(initial.notification);
        deliverPendingTarget();
      });
      return () => {
        listener = undefined;
      };
    },
    async show({ id, kind, targetId, title, body }) {
      if (!(await devicePermissions.hasNotificationPermission())) return;
      await notifee.displayNotification({
        // A later notification about the same target replaces the earlier one.
        id: `${kind}.${targetId}`,
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        data: { notificationId: id, kind, targetId },
        android: {
          channelId: await notifee.createChannel(CHANNEL),
          pressAction: { id: "default" },
          // plugins/withNotificationIcon.ts generates this drawable.
          smallIcon: "notification_icon",
          color: lightPalette.primary,
          showTimestamp: true,
        },
        ios: { sound: "default" },
      });
    },
    clearNotifications: () => notifee.cancelAllNotifications(),
  };
}
