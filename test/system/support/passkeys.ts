import { readBody } from "../../server";
import { createSoftwareAuthenticator } from "../../server/softwareAuthenticator";

/** Returns a valid body for POST /auth/passkeys. */
export async function createPasskeyRegistration(
  user,
  authenticator = createSoftwareAuthenticator(),
) {
  const { challengeId, options } = await readBody(user.post("/auth/passkeys/registration-options"));
  return { challengeId, credential: authenticator.createCredential(options) };
}

export async function registerPasskey(user, authenticator = undefined) {
  return readBody(
    user.post("/auth/passkeys", await createPasskeyRegistration(user, authenticator)),
  );
}

/** Returns a body for POST /auth/passkeys/sign-in that signs `visitor` in as `user`. */
export async function createPasskeyAssertion(user, visitor) {
  const authenticator = createSoftwareAuthenticator();
  await registerPasskey(user, authenticator);
  const { challengeId, options } = await readBody(visitor.post("/auth/passkeys/sign-in-options"));
  return { challengeId, credential: authenticator.signChallenge(options) };
}
