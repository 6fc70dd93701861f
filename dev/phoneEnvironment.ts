import { createPhoneServices } from "@overfence/mobile/adapters/phoneServices";
import type { Services } from "@overfence/mobile/src/services/services";
import Constants from "expo-constants";
import { isDevice } from "expo-device";
import { Platform } from "react-native";
import { DEFAULT_API_PORT } from "./devApi";
import { createLocalPush } from "./localPush";

function getApiHost(): string {
  // Expo forwards only Metro's port to an Android emulator, whose alias for this computer is 10.0.2.2.
  if (Platform.OS === "android" && !isDevice) return "10.0.2.2";
  return Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
}

const phoneServices = createPhoneServices(
  `http://${getApiHost()}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`,
);

export const services: Services = { ...phoneServices, push: createLocalPush(phoneServices.push) };
