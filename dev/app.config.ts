import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createExpoConfig } from "../apps/mobile/expoConfig";

const releaseConfig = createExpoConfig();
// A separate app id lets the development build be installed beside the released app.
const appId = `${releaseConfig.android?.package}.dev`;

const developmentConfig: ExpoConfig = {
  ...releaseConfig,
  name: "Overfence Dev",
  scheme: "overfence-dev",
  platforms: ["ios", "android", "web"],
  ios: { ...releaseConfig.ios, bundleIdentifier: appId },
  android: { ...releaseConfig.android, package: appId },
  web: { bundler: "metro", output: "single", favicon: releaseConfig.icon },
};

export default developmentConfig;
