import { UNNAMED_AREA_LABEL } from "@overfence/contract";
import { expect } from "vitest";
import { createUser, listItems, publishTestListing, test } from "../../../../test/server";

test("GET /places returns each place's label and point", async ({ server }) => {
  const user = await createUser(server);

  const [place] = await listItems(user, "/places?q=Hackney");

  expect(place).toEqual({ label: "Hackney, London", lat: 51.55, lng: -0.05 });
});

test("GET /places prefers places near lat and lng", async ({ server }) => {
  const user = await createUser(server);

  const [place] = await listItems(user, "/places?q=London&lat=43&lng=-81.2");

  expect(place.label).toBe("London, ON");
});

test("GET /places returns 400 for lat without lng", async ({ server }) => {
  const user = await createUser(server);

  const response = await user.get("/places?q=London&lat=43");

  expect(response.statusCode).toBe(400);
});

test("GET /places/nearby returns the area's label first", async ({ server }) => {
  const user = await createUser(server);

  const [place] = await listItems(user, "/places/nearby?lat=51.552&lng=-0.053");

  expect(place.label).toBe("Hackney, London");
});

test.for([
  [{ lat: 52.4991, lng: 13.4032 }, "Kreuzberg, Berlin"],
  [{ lat: -45, lng: -130 }, UNNAMED_AREA_LABEL],
])("labels a listing at %j as %j", async ([point, expectedLabel], { server }) => {
  const user = await createUser(server);

  const listing = await publishTestListing(user, point);

  expect(listing.areaLabel).toBe(expectedLabel);
});
