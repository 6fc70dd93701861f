import { describe, expect } from "vitest";
import { createClient, createUser, listItems, readBody } from "../../../../test/server";
import { createVisitor } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import { createSoftwareAuthenticator } from "../../../../test/server/softwareAuthenticator";
import { createErrorResponse } from "../../../../test/server/userActions";
import { MINUTE_MS } from "../../platform/time";

const INVALID_PASSKEY = createErrorResponse(400, "invalid_passkey");

async function createRegistration(user, authenticator) {
  const { challengeId, options } = await readBody(user.post("/auth/passkeys/registration-options"));
  return { challengeId, credential: authenticator.createCredential(options), name: "Ada's phone" };
}

async function createPasskeyUser(server) {
  const user = await createUser(server);
  const authenticator = createSoftwareAuthenticator();
  const registration = await createRegistration(user, authenticator);
  const passkey = await readBody(user.post("/auth/passkeys", registration));
  return { user, authenticator, passkey };
}

async function createAssertion(server, authenticator, overrides = {}) {
  const visitor = createVisitor(server);
  const { challengeId, options } = await readBody(visitor.post("/auth/passkeys/sign-in-options"));
  return { challengeId, credential: authenticator.signChallenge({ ...options, ...overrides }) };
}

function submitAssertion(server, assertion) {
  return createVisitor(server).post("/auth/passkeys/sign-in", assertion);
}

async function signInWithPasskey(server, authenticator, overrides) {
  return submitAssertion(server, await createAssertion(server, authenticator, overrides));
}

describe("registration", () => {
  test("lists the new passkey", async ({ server }) => {
    const { user, passkey } = await createPasskeyUser(server);

    expect(await listItems(user, "/auth/passkeys")).toEqual([{ ...passkey, name: "Ada's phone" }]);
  });

  test("asks for a discoverable passkey that is not registered yet", async ({ server }) => {
    const { user, authenticator } = await createPasskeyUser(server);

    const { options } = await readBody(user.post("/auth/passkeys/registration-options"));

    expect(options).toMatchObject({
      authenticatorSelection: { residentKey: "required" },
      excludeCredentials: [{ id: authenticator.credentialId }],
    });
  });

  test("rejects the credential of another account", async ({ server }) => {
    const { authenticator } = await createPasskeyUser(server);
    const otherUser = await createUser(server);
    const registration = await createRegistration(otherUser, authenticator);

    expect(await otherUser.post("/auth/passkeys", registration)).toMatchObject(INVALID_PASSKEY);
  });

  test("rejects the challenge of another account", async ({ server }) => {
    const user = await createUser(server);
    const otherUser = await createUser(server);
    const registration = await createRegistration(user, createSoftwareAuthenticator());

    expect(await otherUser.post("/auth/passkeys", registration)).toMatchObject(INVALID_PASSKEY);
  });
});

describe("sign-in", () => {
  test("returns a token without an e-mail address", async ({ server }) => {
    const { user, authenticator } = await createPasskeyUser(server);

    const { token } = await readBody(signInWithPasskey(server, authenticator));

    expect((await createClient(server, { token }).get("/me")).body.id).toBe(user.id);
  });

  test.for([
    { origin: "https://other.example" },
    { rpId: "other.example" },
    { challenge: "b3RoZXI" },
    { userVerified: false },
  ])("rejects an assertion with %j", async (overrides, { server }) => {
    const { authenticator } = await createPasskeyUser(server);

    const response = await signInWithPasskey(server, authenticator, overrides);

    expect(response).toMatchObject(INVALID_PASSKEY);
  });

  test("rejects a signature by another key", async ({ server }) => {
    const { credentialId } = (await createPasskeyUser(server)).authenticator;
    const assertion = await createAssertion(server, createSoftwareAuthenticator());
    Object.assign(assertion.credential, { id: credentialId, rawId: credentialId });

    expect(await submitAssertion(server, assertion)).toMatchObject(INVALID_PASSKEY);
  });

  test("rejects a replayed assertion", async ({ server }) => {
    const { authenticator } = await createPasskeyUser(server);
    const assertion = await createAssertion(server, authenticator);
    await readBody(submitAssertion(server, assertion));

    expect(await submitAssertion(server, assertion)).toMatchObject(INVALID_PASSKEY);
  });

  test("rejects a challenge after 5 minutes", async ({ server }) => {
    const { authenticator } = await createPasskeyUser(server);
    const assertion = await createAssertion(server, authenticator);

    server.clock.advanceTime(5 * MINUTE_MS);

    expect(await submitAssertion(server, assertion)).toMatchObject(INVALID_PASSKEY);
  });

  test("rejects a signature counter that has decreased", async ({ server }) => {
    const { authenticator } = await createPasskeyUser(server);
    await readBody(signInWithPasskey(server, authenticator, { counter: 5 }));

    const response = await signInWithPasskey(server, authenticator, { counter: 4 });

    expect(response).toMatchObject(INVALID_PASSKEY);
  });

  test("rejects a removed passkey", async ({ server }) => {
    const { user, authenticator, passkey } = await createPasskeyUser(server);

    await readBody(user.delete(`/auth/passkeys/${passkey.id}`));

    expect(await signInWithPasskey(server, authenticator)).toMatchObject(INVALID_PASSKEY);
  });

  test("rejects the passkey of a deleted account", async ({ server }) => {
    const { user, authenticator } = await createPasskeyUser(server);

    await readBody(user.delete("/me"));

    expect(await signInWithPasskey(server, authenticator)).toMatchObject(INVALID_PASSKEY);
  });
});
