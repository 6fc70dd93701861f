import "react-native-gesture-handler/jestSetup";

function mockDefaultExport(moduleName, getValue) {
  jest.doMock(moduleName, () => ({ __esModule: true, default: getValue() }));
}

const LIBRARIES = "react-native/Libraries";
mockDefaultExport(`${LIBRARIES}/Alert/Alert`, () => require("./system").alert);
mockDefaultExport(`${LIBRARIES}/AppState/AppState`, () => require("./system").appState);
jest.doMock(`${LIBRARIES}/Network/RCTNetworking`, () => require("./networking"));
jest.doMock(`${LIBRARIES}/WebSocket/NativeWebSocketModule`, () => require("./webSocketModule"));
jest.doMock(`${LIBRARIES}/Utilities/Appearance`, () => require("./system").appearance);
jest.dontMock(`${LIBRARIES}/Utilities/useColorScheme`);

mockDefaultExport("expo-constants", () => require("./system").constants);
jest.doMock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.doMock("expo-device", () => ({ modelName: "Test phone" }));
jest.doMock("expo-file-system", () => require("./fileSystem"));
jest.doMock("expo-font", () => ({ isLoaded: () => true }));
jest.doMock("expo-haptics", () => ({
  NotificationFeedbackType: {},
  notificationAsync: async () => {},
  selectionAsync: async () => {},
}));
jest.doMock("expo-image", () => ({ Image: "ExpoImage" }));
jest.doMock("expo-image-manipulator", () => require("./photos").imageManipulator);
jest.doMock("expo-image-picker", () => require("./photos").imagePicker);
jest.doMock("expo-linear-gradient", () => ({ LinearGradient: "LinearGradient" }));
jest.doMock("expo-location", () => require("./system").location);
jest.doMock("expo-secure-store", () => require("./system").secureStore);
jest.doMock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.doMock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));

mockDefaultExport("@bugsnag/expo", () => ({
  start: jest.fn(),
  notify: jest.fn(),
  setUser: jest.fn(),
}));
jest.doMock("@notifee/react-native", () => require("./notifee"));
mockDefaultExport(
  "@react-native-async-storage/async-storage",
  () => require("./system").asyncStorage,
);
jest.doMock("@react-native-community/datetimepicker", () => require("./views").dateTimePicker);
jest.doMock("@react-native-community/netinfo", () => require("./system").netInfo);
jest.doMock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.doMock("react-native-maps", () => require("./views").maps);
jest.doMock("react-native-passkeys", () => require("./passkeys"));
jest.doMock("react-native-permissions", () => require("./system").permissions);
jest.doMock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const LIST_MEASUREMENTS = "@shopify/flash-list/dist/recyclerview/utils/measureLayout";
jest.doMock(LIST_MEASUREMENTS, () => ({
  ...jest.requireActual(LIST_MEASUREMENTS),
  ...require("./views").listMeasurements,
}));
