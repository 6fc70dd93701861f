import Bugsnag from "@bugsnag/expo";
import type { CrashReporter } from "../src/services/crashReporter";

export function startBugsnag(apiKey: string | undefined): CrashReporter {
  // Bugsnag.start throws without a key.
  if (apiKey) {
    // Request and log breadcrumbs are omitted, because they carry URLs with lat and lng.
    Bugsnag.start({
      apiKey,
      enabledBreadcrumbTypes: ["error", "navigation", "state"],
      redactedKeys: ["lat", "lng", "token"],
    });
  }
  return {
    reportError(error) {
      if (apiKey) Bugsnag.notify(error);
    },
    setUserId(userId) {
      if (apiKey) Bugsnag.setUser(userId);
    },
  };
}
