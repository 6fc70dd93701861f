import { Platform } from "react-native";
import { launchApp, runInApp, setAppState } from "./app";
import { enqueueCallback, systemEvents } from "./bridge";
import { device } from "./device";
import { EventType } from "./mocks/notifee";

function emitPress(eventName) {
  const [notification] = device.notifications.values();
  systemEvents.emit(eventName, { type: EventType.PRESS, detail: { notification } });
  device.notifications.delete(notification.id);
}

export function listNotificationTitles() {
  return [...device.notifications.values()].map(({ title }) => title);
}

/** Taps the oldest notification while the app is running. */
export async function pressNotification() {
  if (device.appState === "active") return runInApp(() => emitPress("notifee.foreground"));
  await runInApp(() => emitPress("notifee.background"));
  await setAppState("active");
}

/** Taps the oldest notification of a killed app. Notifee reports that tap through two channels. */
export function launchAppFromNotification() {
  const [notification] = device.notifications.values();
  device.initialNotification = { notification };
  enqueueCallback(() =>
    emitPress(Platform.OS === "ios" ? "notifee.foreground" : "notifee.background"),
  );
  return launchApp();
}
