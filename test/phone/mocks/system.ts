import { subscribeToSystemEvent, systemEvents } from "../bridge";
import { device } from "../device";
import { server } from "../server";

function getPermissionStatus(name) {
  return device.permissions[name] ? "granted" : "blocked";
}

export const alert = {
  alert(title, message, buttons) {
    device.alert = { title, message, buttons };
  },
};

export const appState = {
  get currentState() {
    return device.appState;
  },
  addEventListener: (type, listener) => subscribeToSystemEvent(`appState.${type}`, listener),
};

export const appearance = {
  getColorScheme: () =>
    device.colorSchemeOverride === "unspecified"
      ? device.systemColorScheme
      : device.colorSchemeOverride,
  setColorScheme(colorScheme) {
    device.colorSchemeOverride = colorScheme;
    systemEvents.emit("appearance");
  },
  addChangeListener: (listener) => subscribeToSystemEvent("appearance", listener),
};

export const asyncStorage = {
  getItem: async (key) => device.storage.asyncStorage.get(key) ?? null,
  setItem: async (key, value) => void device.storage.asyncStorage.set(key, value),
  removeItem: async (key) => void device.storage.asyncStorage.delete(key),
};

export const secureStore = {
  getItemAsync: async (key) => device.storage.secureStore.get(key) ?? null,
  setItemAsync: async (key, value) => void device.storage.secureStore.set(key, value),
  deleteItemAsync: async (key) => void device.storage.secureStore.delete(key),
};

export const constants = {
  get expoConfig() {
    return { extra: { ...device.buildSettings, serverUrl: server.url } };
  },
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    const reportState = () => listener({ isConnected: device.network !== "offline" });
    // NetInfo also reports the current state to each new listener.
    void Promise.resolve().then(reportState);
    return subscribeToSystemEvent("network", reportState).remove;
  },
};

export const permissions = {
  PERMISSIONS: { IOS: { CAMERA: "camera" }, ANDROID: { CAMERA: "camera" } },
  RESULTS: { GRANTED: "granted", BLOCKED: "blocked" },
  request: async (name) => getPermissionStatus(name),
  checkNotifications: async () => ({ status: getPermissionStatus("notifications") }),
  requestNotifications: async () => ({ status: getPermissionStatus("notifications") }),
  openSettings: jest.fn(async () => {}),
};

export const location = {
  Accuracy: { Low: 2, Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({ granted: device.permissions.location }),
  getCurrentPositionAsync: () =>
    new Promise((resolve) => {
      if (device.position) resolve({ coords: device.position });
    }),
};
