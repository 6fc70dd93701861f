import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { withAccentColor } from "./plugins/withAccentColor";
import { withCameraStorageLimit } from "./plugins/withCameraStorageLimit";
import { withNotificationIcon } from "./plugins/withNotificationIcon";
import { darkPalette, lightPalette } from "./src/theme/palettes";

const DEFAULT_APP_ID = "app.overfence";
// iOS rejects underscores in an app id, and Android rejects hyphens.
const APP_ID_PATTERN = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;
const BUILD_NUMBER_PATTERN = /^[1-9]\d*$/;

const USAGE_TEXTS = {
  camera: "Overfence uses the camera to photograph what you list.",
  library: "Overfence uses the photos you choose for your listings and profile.",
  location:
    "Overfence uses your location to find your area. It is rounded to about 1 km before it leaves your phone.",
  // expo-location links Core Motion, and App Store Connect rejects such a binary without this text.
  motion: "Overfence never reads your motion or fitness activity.",
};

/** Expo's template and our dependencies declare these; the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NOTIFICATION_POLICY",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.RECORD_AUDIO",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

function readAppId(): string {
  const appId = process.env.APP_ID || DEFAULT_APP_ID;
  if (APP_ID_PATTERN.test(appId)) return appId;
  throw new Error(
    `Invalid APP_ID: expected dot-separated letters and digits such as org.example.swap, received "${appId}"`,
  );
}

function readBuildNumber(): number {
  const buildNumber = process.env.BUILD_NUMBER || "1";
  if (BUILD_NUMBER_PATTERN.test(buildNumber)) return Number(buildNumber);
  throw new Error(`Invalid BUILD_NUMBER: expected a positive integer, received "${buildNumber}"`);
}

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
        motionUsagePermission: USAGE_TEXTS.motion,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-permissions", { iosPermissions: ["Camera", "Notifications"] }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
  ];
}

/** The native configuration. A development build has no `serverUrl`. */
export function createExpoConfig(serverUrl?: string): ExpoConfig {
  const appId = readAppId();
  const buildNumber = readBuildNumber();
  const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
  const config: ExpoConfig = {
    name: "Overfence",
    slug: "overfence",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: lightPalette.primary,
    icon: getAssetPath("icon.png"),
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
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
  return withAccentColor(withCameraStorageLimit(withNotificationIcon(config)));
}
