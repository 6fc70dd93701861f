import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import { tsImport } from "tsx/esm/api";

// Jest's sandbox resolves modules and replaces globals as a phone does, so the server runs outside it.
const hostPromise = tsImport("./host.ts", import.meta.url);

export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.host = await hostPromise;
  }
}
