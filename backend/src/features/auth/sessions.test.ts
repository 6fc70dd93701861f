import { SOCKET_CLOSE_UNAUTHORIZED } from "@overfence/contract";
import { expect } from "vitest";
import {
  createClient,
  createUser,
  openSocket,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { createEmailAddress, signInByEmail } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import { captureCloseCode, createErrorResponse } from "../../../../test/server/userActions";
import { DAY_MS } from "../../platform/time";

const UNAUTHORIZED = createErrorResponse(401, "unauthorized");

test("a token has 256 bits", async ({ server }) => {
  const { token } = await readBody(signInByEmail(server, createEmailAddress()));

  expect(Buffer.from(token, "base64url")).toHaveLength(32);
});

test("the database does not hold the token", async ({ server }) => {
  const { id, token } = await createUser(server);
  const { database } = server.app.context;

  const rows = database.getRows("SELECT * FROM sessions WHERE user_id = @id", { id });

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test("a session survives a restart", async ({ server }) => {
  const user = await createUser(server);

  await server.restart();

  expect((await user.get("/me")).statusCode).toBe(200);
});

test("a session expires after 30 days unused", async ({ server }) => {
  const user = await createUser(server);

  server.clock.advanceTime(30 * DAY_MS);

  expect(await user.get("/me")).toMatchObject(UNAUTHORIZED);
});

test("a request extends the session", async ({ server }) => {
  const user = await createUser(server);
  server.clock.advanceTime(29 * DAY_MS);
  await user.get("/me");

  server.clock.advanceTime(29 * DAY_MS);
  await server.runJobs();

  expect((await user.get("/me")).statusCode).toBe(200);
});

test("the expiry of a session closes its socket", async ({ server }) => {
  const user = await createUser(server);

  const closeCode = await captureCloseCode(server, user, () => {
    server.clock.advanceTime(30 * DAY_MS);
    return server.runJobs();
  });

  expect(closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test("sign-out ends the session", async ({ server }) => {
  const user = await createUser(server);

  await readBody(user.post("/auth/sign-out"));

  expect(await user.get("/me")).toMatchObject(UNAUTHORIZED);
  await expect(openSocket(server, user)).rejects.toThrow("401");
});

test("sign-out closes the session's socket", async ({ server }) => {
  const user = await createUser(server);

  const closeCode = await captureCloseCode(server, user, () => user.post("/auth/sign-out"));

  expect(closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test("sign-out leaves the user's other session and its socket open", async ({ server }) => {
  const user = await createUser(server);
  const otherSession = await readBody(signInByEmail(server, user.email));
  const otherSocket = await openSocket(server, otherSession);

  await user.post("/auth/sign-out");
  await publishTestListing(createClient(server, otherSession));

  expect(await otherSocket.listEvents("badge.earned")).toHaveLength(1);
});
