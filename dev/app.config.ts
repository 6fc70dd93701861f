import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createExpoConfig } from "../apps/mobile/expoConfig";

const releaseConfig = createExpoConfig();

/** A separate app id lets the development build be installed beside the released app. */
const developmentConfig: ExpoConfig = {
  ...releaseConfig,
  name: "Overfence Dev",
  scheme: "overfence-dev",
  platforms: ["ios", "android", "web"],
  ios: { ...releaseConfig.ios, bundleIdentifier: "app.overfence.dev" },
  android: { ...releaseConfig.android, package: "app.overfence.dev" },
  web: { bundler: "metro", output: "single", favicon: releaseConfig.icon },
};

export default developmentConfig;
