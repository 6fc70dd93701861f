import { expect } from "vitest";
import {
  createClient,
  createUser,
  publishTestListing,
  readBody,
  uploadPhoto,
} from "../../../../test/server";
import { createEmailAddress, signInByEmail } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import { createErrorResponse } from "../../../../test/server/userActions";
import { DAY_MS } from "../../platform/time";

async function signUpUser(server) {
  return createClient(server, await readBody(signInByEmail(server, createEmailAddress())));
}

test("a new account has the default settings", async ({ server }) => {
  const user = await signUpUser(server);

  expect(await readBody(user.get("/me"))).toMatchObject({
    radiusKm: 10,
    theme: "system",
    completedTrades: 0,
    acceptedRules: false,
    showSaves: false,
    showSavesAnswered: false,
    notifyEmail: true,
    currency: "USD",
  });
});

test.for([
  { displayName: "Jo" },
  { displayName: "🎸".repeat(30) },
  { radiusKm: 1 },
  { radiusKm: 50 },
  { theme: "dark" },
  { showSaves: true },
  { notifyMatches: false, notifyTrades: false, notifyMessages: false, notifyEmail: false },
  { pushToken: "device-1" },
])("stores %j and keeps the other fields", async (changes, { server }) => {
  const user = await createUser(server, { showSaves: false });
  const previousProfile = await readBody(user.get("/me"));

  await readBody(user.patch("/me", changes));

  expect(await readBody(user.get("/me"))).toEqual({ ...previousProfile, ...changes });
});

test.for([
  { displayName: " J " },
  { displayName: "a".repeat(31) },
  { displayName: "\u3164\u3164" },
  { displayName: null },
  { radiusKm: 0 },
  { radiusKm: 51 },
  { radiusKm: 2.5 },
  { lat: 90.1, lng: 0 },
  { lat: 0, lng: -180.1 },
  { lat: 10 },
  { theme: "sepia" },
  { acceptedRules: false },
])("rejects %j and changes nothing", async (changes, { server }) => {
  const user = await createUser(server);
  const previousProfile = await readBody(user.get("/me"));

  const response = await user.patch("/me", { notifyEmail: false, ...changes });

  expect(response).toMatchObject(createErrorResponse(400, "invalid_request"));
  expect(await readBody(user.get("/me"))).toEqual(previousProfile);
});

test("ignores fields that only the server sets", async ({ server }) => {
  const user = await createUser(server);
  const previousProfile = await readBody(user.get("/me"));
  const changes = { isModerator: true, completedTrades: 20, email: "other@example.com", id: "1" };

  expect(await readBody(user.patch("/me", changes))).toEqual(previousProfile);
});

test.for([
  [
    { lat: 51.54321, lng: -0.05678 },
    { lat: 51.54, lng: -0.06 },
  ],
  [
    { lat: -16.801, lng: 179.999 },
    { lat: -16.8, lng: -180 },
  ],
])("stores the point %j as %j", async ([point, expected], { server }) => {
  const { id } = await createUser(server, point);
  const { database } = server.app.context;

  expect(database.getRow("SELECT lat, lng FROM users WHERE id = @id", { id })).toEqual(expected);
});

test("two points in one cell have the same geohash", async ({ server }) => {
  const user = await createUser(server);

  const first = await readBody(user.patch("/me", { lat: 51.5451, lng: -0.0549 }));
  const second = await readBody(user.patch("/me", { lat: 51.5549, lng: -0.0451 }));

  expect(first.geohash).toMatch(/^gcpv/);
  expect(second.geohash).toBe(first.geohash);
});

test("labels a point without a label from the gazetteer", async ({ server }) => {
  const user = await createUser(server);

  const { areaLabel } = await readBody(user.patch("/me", { lat: 57.48, lng: -4.22 }));

  expect(areaLabel).toContain("Inverness");
});

test("declining to show saves counts as an answer", async ({ server }) => {
  const user = await createUser(server);

  const profile = await readBody(user.patch("/me", { showSaves: false }));

  expect(profile).toMatchObject({ showSaves: false, showSavesAnswered: true });
});

test("an avatar outlives the cleanup of unused uploads", async ({ server }) => {
  const user = await createUser(server);
  const { url } = await uploadPhoto(user);
  await readBody(user.patch("/me", { avatarUrl: url }));

  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();

  expect((await user.get(url)).statusCode).toBe(200);
});

test("a removed avatar is deleted", async ({ server }) => {
  const user = await createUser(server);
  const { url } = await uploadPhoto(user);
  await readBody(user.patch("/me", { avatarUrl: url }));
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();

  await readBody(user.patch("/me", { avatarUrl: null }));
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();

  expect((await user.get(url)).statusCode).toBe(404);
});

test("rejects another user's upload as the avatar", async ({ server }) => {
  const user = await createUser(server);
  const { url } = await uploadPhoto(await createUser(server));

  const response = await user.patch("/me", { avatarUrl: url });

  expect(response).toMatchObject(createErrorResponse(422, "upload_missing"));
});

test("publishing requires agreeing to the community rules", async ({ server }) => {
  const user = await createUser(server, { acceptedRules: undefined });

  await expect(publishTestListing(user)).rejects.toThrow("profile_incomplete");
});
