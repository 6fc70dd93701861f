import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createExpoConfig } from "./expoConfig";

/** Returns SERVER_URL in canonical form, without a trailing slash. */
function readServerUrl(): string {
  const value = process.env.SERVER_URL ?? "";
  const url = URL.parse(value);
  if (url?.protocol !== "https:") {
    throw new Error(
      `Invalid SERVER_URL: a release build needs an https:// URL, received "${value}". ` +
        "Set it in the environment or in apps/mobile/.env.",
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, "");
}

export default function createReleaseConfig(): ExpoConfig {
  const config = createExpoConfig(readServerUrl());
  return {
    ...config,
    // Otherwise the released app would also claim the links that open the development build.
    plugins: [...(config.plugins ?? []), ["expo-dev-client", { addGeneratedScheme: false }]],
  };
}
