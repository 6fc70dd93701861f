import {
  roundCoordinates,
  UNNAMED_AREA_LABEL,
  type Area,
  type Coordinates,
} from "@overfence/contract";
import { HttpError } from "../../platform/httpError";
import type { Gazetteer } from "./gazetteer";

/** Returns the request's rounded point. Throws a 400 when it has only one of `lat` and `lng`. */
export function readOptionalPoint({ lat, lng }: Partial<Coordinates>): Coordinates | undefined {
  if (lat === undefined && lng === undefined) return undefined;
  if (lat === undefined || lng === undefined) {
    throw new HttpError(
      400,
      "invalid_request",
      "A location needs both a latitude and a longitude.",
    );
  }
  return roundCoordinates({ lat, lng });
}

/** Rounds the point in `input`, if any, and labels it from the gazetteer unless it has a label. */
export function normalizeArea<Input extends Partial<Area>>(
  gazetteer: Gazetteer,
  input: Input,
): Input {
  const point = readOptionalPoint(input);
  if (!point) return input;
  const areaLabel =
    input.areaLabel ?? gazetteer.listNearbyPlaces(point)[0]?.label ?? UNNAMED_AREA_LABEL;
  return { ...input, ...point, areaLabel };
}
