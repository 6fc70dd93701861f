import { expect } from "vitest";
import { createClient, createUser, readBody } from "../../../../test/server";
import {
  createEmailAddress,
  createVisitor,
  requestCode,
  signInByEmail,
} from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import { createErrorResponse } from "../../../../test/server/userActions";
import { MINUTE_MS } from "../../platform/time";

const INVALID_CODE = createErrorResponse(400, "invalid_code");

async function createPendingSignIn(server) {
  const visitor = createVisitor(server);
  const email = createEmailAddress();
  const code = await requestCode(server, visitor, email);
  const wrongCode = code === "000000" ? "111111" : "000000";
  const verifyCode = (typedCode) => visitor.post("/auth/verify", { email, code: typedCode });
  return { visitor, email, code, wrongCode, verifyCode };
}

test("the mailed code returns a token for a new account", async ({ server }) => {
  const email = createEmailAddress();

  const { token, user } = await readBody(signInByEmail(server, email));

  expect(user).toMatchObject({ email, displayName: null, status: "active", isModerator: false });
  expect(await readBody(createClient(server, { token }).get("/me"))).toEqual(user);
});

test("trims and lower-cases the address", async ({ server }) => {
  const { id, email } = await createUser(server);
  const visitor = createVisitor(server);
  const code = await requestCode(server, visitor, email);

  const response = await visitor.post("/auth/verify", { email: ` ${email.toUpperCase()} `, code });

  expect(response.body.user.id).toBe(id);
});

test("known and unknown addresses get the same response", async ({ server }) => {
  const visitor = createVisitor(server);
  const { email } = await createUser(server);

  const knownBody = await readBody(visitor.post("/auth/email-code", { email }));
  const unknownBody = await readBody(visitor.post("/auth/email-code", { email: `x${email}` }));

  expect(knownBody).toEqual(unknownBody);
});

test.for(["", "ada", "ada@example.com, ben@example.com", "ada@example.com\nBcc: ben@example.com"])(
  "rejects the address %j",
  async (email, { server }) => {
    const response = await createVisitor(server).post("/auth/email-code", { email });

    expect(response).toMatchObject({ statusCode: 400, body: { field: "email" } });
  },
);

test("accepts a pasted code with spaces", async ({ server }) => {
  const { code, verifyCode } = await createPendingSignIn(server);

  const response = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(response.statusCode).toBe(200);
});

test("stores neither the code nor the address before the sign-in", async ({ server }) => {
  const { email, code } = await createPendingSignIn(server);

  const rows = server.app.context.database.getRows("SELECT * FROM email_codes");

  const storedValues = rows.flatMap(Object.values);
  expect(storedValues).not.toHaveLength(0);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(email);
});

test("a code works once, also for concurrent requests", async ({ server }) => {
  const { code, verifyCode } = await createPendingSignIn(server);

  const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
});

test("a code does not work for another address", async ({ server }) => {
  const { visitor, code } = await createPendingSignIn(server);

  const response = await visitor.post("/auth/verify", { email: createEmailAddress(), code });

  expect(response).toMatchObject(INVALID_CODE);
});

test("a new code replaces the previous one", async ({ server }) => {
  const { visitor, email, code, verifyCode } = await createPendingSignIn(server);

  await requestCode(server, visitor, email);

  expect(await verifyCode(code)).toMatchObject(INVALID_CODE);
});

test.for([
  [9, 200],
  [10, 400],
])("after %i minutes a code gets status %i", async ([minuteCount, statusCode], { server }) => {
  const { code, verifyCode } = await createPendingSignIn(server);

  server.clock.advanceTime(minuteCount * MINUTE_MS);

  expect(await verifyCode(code)).toMatchObject({ statusCode });
});

test.for([
  [4, 200],
  [5, 400],
])(
  "after %i wrong attempts a code gets status %i",
  async ([attemptCount, statusCode], { server }) => {
    const { code, wrongCode, verifyCode } = await createPendingSignIn(server);

    for (let index = 0; index < attemptCount; index++) await verifyCode(wrongCode);

    expect(await verifyCode(code)).toMatchObject({ statusCode });
  },
);
