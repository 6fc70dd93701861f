import { describe, expect } from "vitest";
import {
  createUser,
  HOME_AREA,
  publishTestListing,
  readBody,
  uploadPhoto,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { listIds } from "../../../../test/server/userActions";
import { DAY_MS } from "../../platform/time";

test("returns an active listing in the owner's home area", async ({ server }) => {
  const user = await createUser(server);
  const photoUrls = [(await uploadPhoto(user)).url];
  const input = { type: "item", title: "Oak chair", category: "furniture", photoUrls };

  const listing = await readBody(user.post("/listings", input));

  expect(listing).toMatchObject({
    ...input,
    ...HOME_AREA,
    id: expect.any(String),
    ownerId: user.id,
    status: "active",
    description: "",
    condition: "n/a",
    lookingFor: null,
    aiDrafted: false,
    geohash: expect.stringMatching(/^gcpv/),
    createdAt: new Date(listing.updatedAt).toISOString(),
  });
});

test.for([
  { title: "🎸🎸🎸" },
  { title: "자전거" },
  { title: '👩‍🔧 <b>Repairs</b> & "advice"' },
  { description: "First line\n\nSecond line" },
  { lookingFor: "Plants" },
  { aiDrafted: true },
])("publishes %j as typed", async (fields, { server }) => {
  const { id } = await publishTestListing(await createUser(server), fields);
  const viewer = await createUser(server);

  expect(await readBody(viewer.get(`/listings/${id}`))).toMatchObject(fields);
});

describe.for([
  ["title", 80],
  ["description", 1000],
  ["lookingFor", 200],
])("%s", ([field, maxLength]) => {
  test(`accepts ${maxLength} characters`, async ({ server }) => {
    const fields = { [field]: "🎸".repeat(maxLength) };

    expect(await publishTestListing(await createUser(server), fields)).toMatchObject(fields);
  });

  test("rejects one more character", async ({ server }) => {
    const fields = { [field]: "a".repeat(maxLength + 1) };

    await expect(publishTestListing(await createUser(server), fields)).rejects.toThrow("at most");
  });
});

test.for([
  ["title", " ab "],
  ["title", undefined],
  ["type", "service"],
  ["category", "vehicles"],
  ["condition", "broken"],
  ["photoUrls", []],
  ["photoUrls", ["1", "2", "3", "4", "5", "6", "7"]],
])("rejects %s %j and names the field", async ([field, value], { server }) => {
  const user = await createUser(server);
  const input = { type: "item", title: "Bike", category: "sports", photoUrls: ["1"] };

  const response = await user.post("/listings", { ...input, [field]: value });

  expect(response).toMatchObject({ statusCode: 400, body: { field } });
});

test.for([{ type: "skill", condition: "good" }, { condition: "" }, { condition: null }])(
  "the condition of %j is n/a",
  async (fields, { server }) => {
    const { condition } = await publishTestListing(await createUser(server), fields);

    expect(condition).toBe("n/a");
  },
);

test("rounds a chosen location", async ({ server }) => {
  const area = { lat: 48.85837, lng: 2.29448, areaLabel: "Paris" };

  const listing = await publishTestListing(await createUser(server), area);

  expect(listing).toMatchObject({ lat: 48.86, lng: 2.29, areaLabel: "Paris" });
});

test("concurrent requests with one clientId create one listing", async ({ server }) => {
  const user = await createUser(server);
  const publishDraft = () => publishTestListing(user, { clientId: "draft-1" });

  const [first, second] = await Promise.all([publishDraft(), publishDraft()]);

  expect(second).toEqual(first);
  expect(await listIds(user, `/users/${user.id}/listings`)).toEqual([first.id]);
});

test("two users can use the same clientId", async ({ server }) => {
  const first = await publishTestListing(await createUser(server), { clientId: "draft-1" });
  const second = await publishTestListing(await createUser(server), { clientId: "draft-1" });

  expect(second.id).not.toBe(first.id);
});

test("rejects another user's upload and creates no listing", async ({ server }) => {
  const user = await createUser(server);
  const photoUrls = [(await uploadPhoto(await createUser(server))).url];

  await expect(publishTestListing(user, { photoUrls })).rejects.toThrow("upload_missing");

  expect(await listIds(user, `/users/${user.id}/listings`)).toEqual([]);
});

test("a shared upload outlives the deletion of one of its listings", async ({ server }) => {
  const user = await createUser(server);
  const { id, photoUrls } = await publishTestListing(user);
  await publishTestListing(user, { photoUrls });

  await readBody(user.delete(`/listings/${id}`));
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();

  expect((await user.get(photoUrls[0])).statusCode).toBe(200);
});
