import type { NotificationTarget } from "@overfence/contract";
import type { PushService } from "@overfence/mobile/src/services/push";
import { hideMessage, showMessage } from "react-native-flash-message";

/** Shows each notification as a toast that opens its target when clicked. */
export function createToastPush(): PushService {
  const listeners = new Set<(target: NotificationTarget) => void>();
  return {
    register: async () => null,
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async show(notification) {
      console.info(`Push: ${notification.title}`);
      showMessage({
        message: notification.title,
        description: notification.body,
        duration: 3000,
        onPress: () => listeners.forEach((listener) => listener(notification)),
      });
    },
    clearNotifications: async () => hideMessage(),
  };
}
