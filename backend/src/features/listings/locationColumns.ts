import { randomInt } from "node:crypto";
import type { Coordinates } from "@overfence/contract";
import { encodeCell } from "../places/geohash";

interface LocationColumns {
  cell: number;
  pinLat: number;
  pinLng: number;
}

const PIN_STEPS_PER_DEGREE = 10_000;
// Keeps the pin inside its 0.01° cell.
const MAX_PIN_OFFSET_STEPS = 40;

function addRandomOffset(degrees: number, maxDegrees: number): number {
  const sign = randomInt(2) === 0 ? -1 : 1;
  const offsetSteps = sign * randomInt(1, MAX_PIN_OFFSET_STEPS + 1);
  const pinSteps = Math.round(degrees * PIN_STEPS_PER_DEGREE) + offsetSteps;
  return Math.max(-maxDegrees, Math.min(maxDegrees, pinSteps / PIN_STEPS_PER_DEGREE));
}

/** Returns the cell of the rounded `point`, and a pin with a new random offset. */
export function createLocationColumns(point: Coordinates): LocationColumns {
  return {
    cell: encodeCell(point),
    pinLat: addRandomOffset(point.lat, 90),
    pinLng: addRandomOffset(point.lng, 180),
  };
}
