export interface PermissionService {
  requestCameraPermission(): Promise<boolean>;
  hasNotificationPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
