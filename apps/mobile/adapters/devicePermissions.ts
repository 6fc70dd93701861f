import { Platform } from "react-native";
import {
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from "react-native-permissions";
import type { PermissionService } from "../src/services/permissions";

export const devicePermissions: PermissionService = {
  // request, unlike check, reports the true status on Android, and shows no prompt once answered.
  async requestCameraPermission() {
    const status = await request(
      Platform.OS === "ios" ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    return status === RESULTS.GRANTED;
  },
  async hasNotificationPermission() {
    return (await checkNotifications()).status === RESULTS.GRANTED;
  },
  openSystemSettings: () => openSettings(),
};
