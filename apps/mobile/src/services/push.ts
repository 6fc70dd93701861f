import type { NotificationTarget, UserNotification } from "@overfence/contract";

export interface PushService {
  /** Requests permission. Resolves with the device's push token, or null when it has none. */
  register(): Promise<string | null>;
  /** Calls `listener` once per notification that the user opens. Returns a function that unsubscribes. */
  onReceive(listener: (target: NotificationTarget) => void): () => void;
  /** Shows nothing when permission is denied. */
  show(notification: UserNotification): Promise<void>;
  clearNotifications(): Promise<void>;
}
