import { expect, onTestFinished } from "vitest";
import { createClient, createUser, readBody, startTestServer } from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { createSoftwareAuthenticator } from "../../../../test/server/softwareAuthenticator";

const CERTIFICATE_DIGEST = Buffer.alloc(32, 0xab);
const CERTIFICATE_FINGERPRINT = Array(32).fill("AB").join(":");

async function startAssociatedServer() {
  const server = await startTestServer({
    environment: {
      IOS_APP_ID: "TEAM123456.org.example.swap",
      ANDROID_PACKAGE_NAME: "org.example.swap",
      ANDROID_CERT_FINGERPRINTS: CERTIFICATE_FINGERPRINT,
    },
  });
  onTestFinished(() => server.dispose());
  return server;
}

test("the Apple file names the configured app", async () => {
  const client = createClient(await startAssociatedServer());

  const file = await readBody(client.get("/.well-known/apple-app-site-association"));

  expect(file).toEqual({ webcredentials: { apps: ["TEAM123456.org.example.swap"] } });
});

test("the Android file shares credentials with the configured app", async () => {
  const client = createClient(await startAssociatedServer());

  const [statement] = await readBody(client.get("/.well-known/assetlinks.json"));

  expect(statement.relation).toContain("delegate_permission/common.get_login_creds");
  expect(statement.target).toEqual({
    namespace: "android_app",
    package_name: "org.example.swap",
    sha256_cert_fingerprints: [CERTIFICATE_FINGERPRINT],
  });
});

test("the configured Android app can register a passkey", async () => {
  const user = await createUser(await startAssociatedServer());
  const origin = `android:apk-key-hash:${CERTIFICATE_DIGEST.toString("base64url")}`;
  const { challengeId, options } = await readBody(user.post("/auth/passkeys/registration-options"));
  const credential = createSoftwareAuthenticator(origin).createCredential(options);

  const response = await user.post("/auth/passkeys", { challengeId, credential });

  expect(response.statusCode).toBe(200);
});

test.for([
  ["apple-app-site-association", { webcredentials: { apps: [] } }],
  ["assetlinks.json", []],
])("%s names no app by default", async ([fileName, expected], { server }) => {
  expect(await readBody(createClient(server).get(`/.well-known/${fileName}`))).toEqual(expected);
});
