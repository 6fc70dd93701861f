import { expect } from "vitest";
import {
  createTraders,
  createUser,
  HOME_AREA,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  createErrorResponse,
  createMatch,
  fetchListingStatus,
  hideAsModerator,
} from "../../../../test/server/userActions";

const NOT_FOUND = createErrorResponse(404, "not_found");

test("shows the owner's public profile and badges", async ({ server }) => {
  const { ada, ben, bike } = await createTraders(server);

  const { owner } = await readBody(ben.get(`/listings/${bike.id}`));

  expect(owner).toEqual({
    id: ada.id,
    displayName: "Ada",
    avatarUrl: null,
    completedTrades: 0,
    badges: ["first_listing"],
  });
});

test.for(["lat", "lng", "geohash"])("withholds %s from other users", async (field, { server }) => {
  const { ben, bike } = await createTraders(server);

  expect(await readBody(ben.get(`/listings/${bike.id}`))).not.toHaveProperty(field);
});

test("gives the distance in whole kilometres", async ({ server }) => {
  const listing = await publishTestListing(await createUser(server, { lat: 51.66 }));
  const viewer = await createUser(server, { lat: 51.55 });

  expect((await viewer.get(`/listings/${listing.id}`)).body.distanceKm).toBe(12);
});

test.for(["lat", "lng"])("the pin's %s is offset within the cell", async (axis, { server }) => {
  const { pin } = await publishTestListing(await createUser(server));

  expect(pin[axis]).not.toBe(HOME_AREA[axis]);
  expect(pin[axis]).toBeCloseTo(HOME_AREA[axis], 2);
});

test("every request returns the same pin", async ({ server }) => {
  const { ben, bike } = await createTraders(server);

  expect((await ben.get(`/listings/${bike.id}`)).body.pin).toEqual(bike.pin);
});

test("a paused listing is 404 for a user who has not saved it", async ({ server }) => {
  const { ada, ben, bike } = await createTraders(server);

  await ada.post(`/listings/${bike.id}/pause`);

  expect(await ben.get(`/listings/${bike.id}`)).toMatchObject(NOT_FOUND);
});

test("a paused listing stays visible to a user who saved it", async ({ server }) => {
  const { ada, ben, bike } = await createMatch(server);

  await ada.post(`/listings/${bike.id}/pause`);

  expect(await fetchListingStatus(ben, bike)).toBe("paused");
});

test("a hidden listing is visible to its owner only", async ({ server }) => {
  const { ada, ben, bike } = await createMatch(server);

  await hideAsModerator(server, bike);

  expect(await fetchListingStatus(ada, bike)).toBe("hidden");
  expect(await ben.get(`/listings/${bike.id}`)).toMatchObject(NOT_FOUND);
});

test("a zero-padded id is 404", async ({ server }) => {
  const { ben, bike } = await createTraders(server);

  expect(await ben.get(`/listings/0${bike.id}`)).toMatchObject(NOT_FOUND);
});
