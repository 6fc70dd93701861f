import { modelName } from "expo-device";
import { create, get, isSupported } from "react-native-passkeys";
import type { PasskeyService } from "../src/services/passkeys";

/** Both native modules reject on cancellation, with "UserCancelled" in the code or the message. */
function convertCancellationToNull(error: Error & { code?: string }): null {
  if (/cancel/i.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

export const devicePasskeys: PasskeyService = {
  isSupported,
  getDeviceName: () => modelName ?? "This device",
  createCredential: (options) =>
    create(options as Parameters<typeof create>[0]).catch(convertCancellationToNull),
  getCredential: (options) =>
    get(options as Parameters<typeof get>[0]).catch(convertCancellationToNull),
};
