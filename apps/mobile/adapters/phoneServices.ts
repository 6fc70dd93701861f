import Constants from "expo-constants";
import { Appearance, Platform } from "react-native";
import { SvgAreaMap } from "../src/components/location/SvgAreaMap";
import type { Services } from "../src/services/services";
import { alertDialogs } from "./alertDialogs";
import { startBugsnag } from "./bugsnag";
import { deviceLocation } from "./deviceLocation";
import { devicePasskeys } from "./devicePasskeys";
import { devicePermissions } from "./devicePermissions";
import { devicePhotos } from "./devicePhotos";
import { fileDraftStore } from "./fileDraftStore";
import { NativeAreaMap } from "./NativeAreaMap";
import { NativeDateTimeField } from "./NativeDateTimeField";
import { createNetworkSubscriber } from "./networkStatus";
import { createNotifeePush } from "./notifeePush";
import { secureSessionStore } from "./secureSessionStore";
import { createWebSocketRealtime } from "./webSocketRealtime";

/** Call this once at module scope: Bugsnag and Notifee must start before the first render. */
export function createPhoneServices(apiBaseUrl: string): Services {
  const { bugsnagApiKey, hasGoogleMapsKey } = Constants.expoConfig?.extra ?? {};
  // On Android, react-native-maps crashes when it is mounted without a Google key.
  const hasMapProvider = Platform.OS === "ios" || hasGoogleMapsKey;
  // Bugsnag subscribes to NetInfo, and configuring NetInfo afterwards would remove its listeners.
  const subscribeToNetwork = createNetworkSubscriber(apiBaseUrl);
  const crashReporter = startBugsnag(bugsnagApiKey);

  return {
    apiBaseUrl,
    crashReporter,
    dialogs: alertDialogs,
    draftStore: fileDraftStore,
    location: deviceLocation,
    passkeys: devicePasskeys,
    permissions: devicePermissions,
    photos: devicePhotos,
    push: createNotifeePush(),
    realtime: createWebSocketRealtime(apiBaseUrl),
    sessionStore: secureSessionStore,
    setNativeColorScheme: (preference) =>
      Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),
    subscribeToNetwork,
    AreaMap: hasMapProvider ? NativeAreaMap : SvgAreaMap,
    DateTimeField: NativeDateTimeField,
  };
}
