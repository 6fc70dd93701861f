import { deviceLocation } from "@overfence/mobile/adapters/deviceLocation";
import { devicePasskeys } from "@overfence/mobile/adapters/devicePasskeys";
import { createWebSocketRealtime } from "@overfence/mobile/adapters/webSocketRealtime";
import { SvgAreaMap } from "@overfence/mobile/src/components/location/SvgAreaMap";
import type { Services } from "@overfence/mobile/src/services/services";
import { DEFAULT_API_PORT } from "../devApi";
import { createLocalPush } from "../localPush";
import {
  browserPermissions,
  browserPhotos,
  subscribeToBrowserNetwork,
  tabSessionStore,
} from "./browserServices";
import { indexedDbDraftStore } from "./indexedDbDraftStore";
import { PreviewDateTimeField } from "./PreviewDateTimeField";
import { previewDialogs, PreviewDialogHost } from "./PreviewDialogHost";
import { createToastPush } from "./toastPush";

// End-to-end tests start one API per test, and name its port in the page's URL.
const apiPort =
  new URLSearchParams(location.search).get("apiPort") ??
  process.env.EXPO_PUBLIC_API_PORT ??
  DEFAULT_API_PORT;
const apiBaseUrl = `http://${location.hostname}:${Number(apiPort)}`;

export const services: Services = {
  apiBaseUrl,
  crashReporter: { reportError: console.error, setUserId: () => {} },
  dialogs: previewDialogs,
  draftStore: indexedDbDraftStore,
  location: deviceLocation,
  passkeys: devicePasskeys,
  permissions: browserPermissions,
  photos: browserPhotos,
  push: createLocalPush(createToastPush()),
  realtime: createWebSocketRealtime(apiBaseUrl),
  sessionStore: tabSessionStore,
  setNativeColorScheme(preference) {
    document.documentElement.style.colorScheme =
      preference === "system" ? "light dark" : preference;
  },
  subscribeToNetwork: subscribeToBrowserNetwork,
  AreaMap: SvgAreaMap,
  DateTimeField: PreviewDateTimeField,
};

export const overlay = <PreviewDialogHost />;
