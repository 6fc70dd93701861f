import { calculateDistanceKm } from "@overfence/contract";
import { afterAll, expect, test } from "vitest";
import { openGazetteer } from "./gazetteer";

const HACKNEY = { lat: 51.55, lng: -0.05 };
const gazetteer = openGazetteer();
afterAll(() => gazetteer.close());

test.each([
  ["a neighbourhood", { lat: 52.49, lng: 13.41 }, "Kreuzberg, Berlin"],
  ["a neighbourhood with no recorded population", { lat: 51.55, lng: -0.06 }, "Hackney, London"],
  ["a city centre", { lat: 51.51, lng: -0.13 }, "London, UK"],
  ["a desert", { lat: -25, lng: 128 }, "Warburton, WA"],
  ["an island across the antimeridian", { lat: -16.5, lng: -179.9 }, "Labasa, Fiji"],
])("labels a point in %s", (_description, point, expectedLabel) => {
  expect(gazetteer.listNearbyPlaces(point)[0].label).toBe(expectedLabel);
});

test.each([
  ["the open ocean", { lat: -45, lng: -130 }],
  ["the North Pole", { lat: 90, lng: 0 }],
])("returns nothing for %s", (_description, point) => {
  expect(gazetteer.listNearbyPlaces(point)).toEqual([]);
});

test.each([
  [0, 5],
  [5, 15],
  [15, 30],
  [30, 55],
])("includes at least three map names from %i to %i km away", (minKm, maxKm) => {
  const distances = gazetteer
    .listNearbyPlaces(HACKNEY)
    .map((place) => calculateDistanceKm(HACKNEY, place));

  const ringDistances = distances.filter((distanceKm) => distanceKm >= minKm && distanceKm < maxKm);

  expect(ringDistances.length).toBeGreaterThanOrEqual(3);
});

test("lists the most populous place directly after the area's label", () => {
  expect(gazetteer.listNearbyPlaces(HACKNEY)[1].label).toBe("London, UK");
});
