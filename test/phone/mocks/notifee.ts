import { Platform } from "react-native";
import { subscribeToSystemEvent } from "../bridge";
import { device } from "../device";

export const AndroidImportance = { HIGH: 4 };
export const EventType = { DISMISSED: 0, PRESS: 1 };

export default {
  createChannel: async ({ id }) => id,
  async displayNotification(notification) {
    const { channelId, pressAction } = notification.android ?? {};
    if (Platform.OS === "android" && !(channelId && pressAction))
      throw new Error("An Android notification needs android.channelId and android.pressAction");
    device.notifications.set(notification.id, notification);
  },
  cancelAllNotifications: async () => device.notifications.clear(),
  getInitialNotification: async () => device.initialNotification,
  onForegroundEvent: (listener) => subscribeToSystemEvent("notifee.foreground", listener).remove,
  onBackgroundEvent: (listener) => void subscribeToSystemEvent("notifee.background", listener),
};
