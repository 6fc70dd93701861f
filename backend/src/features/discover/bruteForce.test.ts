import fc from "fast-check";
import { expect } from "vitest";
import { createUser, readBody, test } from "../../../../test/server";
import { discoverCards, insertTestListings } from "../../../../test/server/discover";

const SEED = 7;
const TIMEOUT_MS = 60_000;
const WORDS = ["bike", "bin", "guitar", "guide", "lamp", "red"];
const categoryArbitrary = fc.constantFrom("music", "sports", "tools");
const typeArbitrary = fc.constantFrom("item", "skill");

function createPointArbitrary(center, longitudeSpread) {
  const offsetArbitrary = fc.noBias(fc.integer({ min: -1000, max: 1000 }));
  // The small scales give shared and equidistant cells; the largest reaches past 50 km.
  const scaleArbitrary = fc.constantFrom(0.00003, 0.0002, 0.001);
  return fc.tuple(offsetArbitrary, offsetArbitrary, scaleArbitrary).map(([north, east, scale]) => ({
    lat: Math.max(-90, Math.min(90, center.lat + north * scale * 0.6)),
    lng: ((center.lng + east * scale * longitudeSpread + 540) % 360) - 180,
  }));
}

function convertToVector({ lat, lng }) {
  const [latitude, longitude] = [lat, lng].map(
    (degrees) => (Math.round(degrees * 100) / 100) * (Math.PI / 180),
  );
  const axisDistance = Math.cos(latitude);
  return [
    axisDistance * Math.cos(longitude),
    axisDistance * Math.sin(longitude),
    Math.sin(latitude),
  ];
}

/** Derives the distance from the chord, so that the reference shares no code with the product. */
function calculateReferenceDistanceKm(origin, destination) {
  const [start, end] = [origin, destination].map(convertToVector);
  const chordLength = Math.hypot(...start.map((value, axis) => value - end[axis]));
  return Number((2 * 6371 * Math.asin(chordLength / 2)).toFixed(6));
}

function matchesKeyword(title, keyword) {
  const titleWords = title.split(" ");
  const keywordWords = keyword.split(" ");
  const prefix = keywordWords.pop();
  return (
    keywordWords.every((word) => titleWords.includes(word)) &&
    titleWords.some((word) => word.startsWith(prefix))
  );
}

function searchByBruteForce(listings, { center, radiusKm, category, type, q }) {
  return listings
    .filter((listing) => !category || listing.category === category)
    .filter((listing) => !type || listing.type === type)
    .filter((listing) => !q || matchesKeyword(listing.title, q))
    .map((listing) => ({ ...listing, distanceKm: calculateReferenceDistanceKm(center, listing) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm || second.id - first.id);
}

function summarizeCard({ id, distanceKm }) {
  return `${id} at ${Math.round(distanceKm)} km`;
}

function makeOptional(arbitrary) {
  return fc.oneof(fc.constant(undefined), arbitrary);
}

test.for([
  ["Greenwich", { lat: 51.48, lng: 0 }, 1],
  ["the equator", { lat: 0, lng: 0 }, 0.6],
  ["the antimeridian", { lat: -16.8, lng: 180 }, 0.6],
  ["70° north", { lat: 70, lng: 22.5 }, 1.8],
  ["89.5° north", { lat: 89.5, lng: 170 }, 120],
  ["the North Pole", { lat: 89.95, lng: 0 }, 180],
  ["the South Pole", { lat: -90, lng: -180 }, 180],
])(
  "the pages equal a brute-force search around %s",
  { timeout: TIMEOUT_MS },
  async ([, regionCenter, longitudeSpread], { server }) => {
    const pointArbitrary = createPointArbitrary(regionCenter, longitudeSpread);
    const titleArbitrary = fc.subarray(WORDS, { minLength: 1 }).map((words) => words.join(" "));
    const listingArbitrary = fc
      .tuple(pointArbitrary, titleArbitrary, categoryArbitrary, typeArbitrary)
      .map(([point, title, category, type]) => ({ ...point, title, category, type }));
    const fieldSets = fc.sample(listingArbitrary, { seed: SEED, numRuns: 500 });
    const [viewer, owner, blockedUser] = await Promise.all([1, 2, 3].map(() => createUser(server)));
    await readBody(viewer.put(`/blocks/${blockedUser.id}`));
    insertTestListings(server, viewer, fieldSets.slice(0, 50));
    const visibleListings = insertTestListings(server, owner, fieldSets.slice(100));
    insertTestListings(server, blockedUser, fieldSets.slice(50, 100));

    const searchArbitrary = fc.record({
      center: pointArbitrary,
      radiusKm: fc.integer({ min: 1, max: 50 }),
      category: makeOptional(categoryArbitrary),
      type: makeOptional(typeArbitrary),
      q: makeOptional(fc.constantFrom("b", "bike", "gui", "guitar", "red la", "lamp bin guid")),
    });
    const property = fc.asyncProperty(searchArbitrary, async (search) => {
      const { center, ...filters } = search;
      const cards = await discoverCards(viewer, { ...center, ...filters });

      const expectedCards = searchByBruteForce(visibleListings, search);
      expect(cards.map(summarizeCard)).toEqual(expectedCards.map(summarizeCard));
    });
    await fc.assert(property, { seed: SEED, numRuns: 60 });
  },
);
