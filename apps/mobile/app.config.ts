import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createExpoConfig } from "./expoConfig";

function readServerUrl(): string {
  const serverUrl = process.env.SERVER_URL ?? "";
  if (URL.parse(serverUrl)?.protocol !== "https:") {
    throw new Error(
      `Invalid SERVER_URL: a release build needs an https:// URL, received "${serverUrl}"`,
    );
  }
  return serverUrl.replace(/\/+$/, "");
}

export default function createReleaseConfig(): ExpoConfig {
  return createExpoConfig(readServerUrl());
}
