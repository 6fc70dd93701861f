import { device } from "../device";
import { host } from "../server";

function assertNotCancelled() {
  if (device.passkeySupport === "cancelled") throw new Error("UserCancelled");
}

export function isSupported() {
  return device.passkeySupport !== "unsupported";
}

export async function create(options) {
  assertNotCancelled();
  device.authenticator = host.createSoftwareAuthenticator();
  return device.authenticator.createCredential(options);
}

export async function get(options) {
  assertNotCancelled();
  return device.authenticator.signChallenge(options);
}
