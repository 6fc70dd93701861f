import { calculateDistanceKm, roundCoordinates } from "@overfence/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { coverCircle, decodeCell, encodeCell, encodeGeohash } from "./geohash";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 2000 };

/** Half of the values lie on or next to a multiple of 22.5°, where the largest tiles meet. */
function createDegreesArbitrary(limit) {
  const uniformArbitrary = fc.integer({ min: -limit * 100, max: limit * 100 });
  const boundaryArbitrary = fc
    .tuple(fc.integer({ min: -limit / 22.5, max: limit / 22.5 }), fc.integer({ min: -2, max: 2 }))
    .map(([multiple, offset]) => multiple * 2250 + offset);
  return fc
    .oneof(uniformArbitrary, boundaryArbitrary)
    .map((hundredths) => Math.max(-limit, Math.min(limit, hundredths / 100)));
}

const pointArbitrary = fc
  .record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) })
  .map(roundCoordinates);

test("encodeGeohash returns the standard six-character geohash", () => {
  expect(encodeGeohash({ lat: 57.64911, lng: 10.40744 })).toBe("u4pruy");
});

test("decodeCell inverts encodeCell for a rounded point", () => {
  const property = fc.property(pointArbitrary, (point) => {
    expect(decodeCell(encodeCell(point))).toEqual(point);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("coverCircle covers a point that lies exactly on the circle", () => {
  const offsetArbitrary = fc.integer({ min: -40, max: 40 }).map((hundredths) => hundredths / 100);
  const offsetsArbitrary = fc.tuple(offsetArbitrary, offsetArbitrary);
  const property = fc.property(pointArbitrary, offsetsArbitrary, (center, [north, east]) => {
    const point = roundCoordinates({
      lat: Math.max(-90, Math.min(90, center.lat + north)),
      lng: ((center.lng + east + 540) % 360) - 180,
    });
    const cell = encodeCell(point);

    const ranges = coverCircle(center, calculateDistanceKm(center, point));

    expect(ranges.some(({ firstCell, lastCell }) => cell >= firstCell && cell <= lastCell)).toBe(
      true,
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("coverCircle returns disjoint ranges in ascending order", () => {
  const property = fc.property(pointArbitrary, fc.nat(50), (center, radiusKm) => {
    const ranges = coverCircle(center, radiusKm);

    const gaps = ranges.slice(1).map(({ firstCell }, index) => firstCell - ranges[index].lastCell);
    expect(Math.min(...gaps)).toBeGreaterThan(0);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
