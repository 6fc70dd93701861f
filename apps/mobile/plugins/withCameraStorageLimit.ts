import type { ExpoConfig } from "expo/config";
import { withAndroidManifest } from "expo/config-plugins";

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9_API_LEVEL = "28";

/**
 * Up to Android 9, expo-image-picker opens the camera only with the storage permission.
 * This limits the permission to those versions.
 */
export function withCameraStorageLimit(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest["uses-permission"] ?? []).filter(
      (permission) => permission.$["android:name"] !== PERMISSION_NAME,
    );
    const attributes = {
      "android:name": PERMISSION_NAME,
      "android:maxSdkVersion": ANDROID_9_API_LEVEL,
      // The libraries declare another maximum, which the manifest merger would reject.
      "tools:replace": "android:maxSdkVersion",
    };
    manifest["uses-permission"] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });
}
