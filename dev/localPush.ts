import type { PushService } from "@overfence/mobile/src/services/push";
import { randomUUID } from "expo-crypto";

/** Adds a locally generated, logged token to a service that shows on-device notifications. */
export function createLocalPush(onDevicePush: PushService): PushService {
  return {
    ...onDevicePush,
    async register() {
      await onDevicePush.register();
      const token = `local-${randomUUID()}`;
      console.info(`Push token: ${token}`);
      return token;
    },
  };
}
