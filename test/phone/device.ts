function createDevice() {
  return {
    /** Survives a relaunch. `files` maps a URI to its bytes, or to null for a directory. */
    storage: { asyncStorage: new Map(), secureStore: new Map(), files: new Map() },
    containerUri: "file:///containers/first",
    /** The build's `extra` settings, other than the server's URL. */
    buildSettings: { hasGoogleMapsKey: true, bugsnagApiKey: undefined },
    permissions: { camera: true, location: true, notifications: true },
    appState: "active",
    systemColorScheme: "light",
    colorSchemeOverride: "unspecified",
    /** "online", "offline" (requests fail at once) or "unresponsive" (requests time out). */
    network: "online",
    blockedRoute: undefined,
    /** Null means that there is never a fix. */
    position: { latitude: 53.47961, longitude: -2.24512 },
    /** "available", "unsupported" or "cancelled" (the user closes the sheet). */
    passkeySupport: "available",
    authenticator: undefined,
    /** The system's controls that are open, each with a callback that closes it. */
    alert: undefined,
    picker: undefined,
    dateDialog: undefined,
    /** What Android keeps when the picker finishes after the app was killed. */
    pendingPickerResult: null,
    /** Maps a photo's URI to a promise that delays its decoding. */
    decodingDelays: new Map(),
    /** The notification tray, by notification id. */
    notifications: new Map(),
    initialNotification: null,
  };
}

/** The state of the phone beneath the app. The native-module mocks read and write it. */
export const device = createDevice();

export function resetDevice() {
  Object.assign(device, createDevice());
}
