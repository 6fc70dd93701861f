import { devicePhotos } from "@overfence/mobile/adapters/devicePhotos";
import { showToast } from "@overfence/mobile/src/components/toast";
import type { PermissionService } from "@overfence/mobile/src/services/permissions";
import type { PhotoService } from "@overfence/mobile/src/services/photos";
import type { SessionStore } from "@overfence/mobile/src/services/sessionStore";

const SESSION_KEY = "session";

/** sessionStorage gives each browser tab its own sign-in. */
export const tabSessionStore: SessionStore = {
  readSession: async () => JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? "null"),
  writeSession: async (session) => sessionStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  deleteSession: async () => sessionStorage.removeItem(SESSION_KEY),
};

export const browserPermissions: PermissionService = {
  requestCameraPermission: async () => true,
  hasNotificationPermission: async () => true,
  openSystemSettings: async () => showToast("On a phone, this opens the system settings."),
};

export const browserPhotos: PhotoService = {
  ...devicePhotos,
  async createPhotoForm({ uri, fileName }) {
    const formData = new FormData();
    formData.append("photo", await readBlob(uri), fileName);
    return formData;
  },
};

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function subscribeToBrowserNetwork(listener: (isConnected: boolean) => void): () => void {
  const subscription = new AbortController();
  addEventListener("online", () => listener(true), subscription);
  addEventListener("offline", () => listener(false), subscription);
  return () => subscription.abort();
}
