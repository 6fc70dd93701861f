import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { darkPalette, lightPalette } from "./src/theme/palettes";

const APP_ID = "app.overfence";

const USAGE_TEXTS = {
  camera: "Overfence uses the camera to photograph what you list.",
  library: "Overfence uses the photos you choose for your listings and profile.",
  location:
    "Overfence uses your location to find your area. It is rounded to about 1 km before it leaves your phone.",
};

/** Expo's template and our dependencies declare these; the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "ACCESS_FINE_LOCATION",
  "ACCESS_NOTIFICATION_POLICY",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "FOREGROUND_SERVICE",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

function getAssetPath(fileName: string): string {
  return path.join(__dirname, "assets", fileName);
}

function createPlugins(googleMapsKey: string | undefined): ExpoConfig["plugins"] {
  // Gradle finds Notifee's core library only through an absolute path.
  const notifeeRepository = path.join(
    path.dirname(require.resolve("@notifee/react-native/package.json")),
    "android/libs",
  );
  return [
    [
      "expo-build-properties",
      { ios: { enableSceneSupport: true }, android: { extraMavenRepos: [notifeeRepository] } },
    ],
    [
      "expo-splash-screen",
      {
        image: getAssetPath("splash.png"),
        imageWidth: 120,
        backgroundColor: lightPalette.canvas,
        dark: { image: getAssetPath("splash.png"), backgroundColor: darkPalette.canvas },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: USAGE_TEXTS.camera,
        photosPermission: USAGE_TEXTS.library,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: USAGE_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-permissions", { iosPermissions: ["Camera", "Notifications"] }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
  ];
}

/** The native configuration. A development build has no `serverUrl`. */
export function createExpoConfig(serverUrl?: string): ExpoConfig {
  const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
  return {
    name: "Overfence",
    slug: "overfence",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: getAssetPath("icon.png"),
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptive-icon.png"),
        monochromeImage: getAssetPath("adaptive-icon.png"),
        backgroundColor: lightPalette.primary,
      },
      permissions: ["android.permission.CAMERA", "android.permission.POST_NOTIFICATIONS"],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins(googleMapsKey),
    extra: {
      serverUrl,
      bugsnagApiKey: process.env.BUGSNAG_API_KEY,
      hasGoogleMapsKey: googleMapsKey !== undefined,
    },
  };
}
