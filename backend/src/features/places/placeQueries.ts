import {
  convertToRadians,
  EARTH_RADIUS_KM,
  type Coordinates,
  type Place,
} from "@overfence/contract";
import type { Queries } from "../../platform/queries";
import { TIER_POPULATIONS } from "./gazetteerFormat";

export interface PopulatedPlace extends Place {
  population: number;
}

/** A place with the one of its names that a query matched. */
export interface NamedPlace extends PopulatedPlace {
  key: string;
  isAlternate: number;
  isCapital: number;
  countryCode: string;
  regionCode: string;
  districtCode: string;
}

const KM_PER_DEGREE = EARTH_RADIUS_KM * convertToRadians(1);
// Less than half a degree, so that a local search spans at most two one-degree latitude bands.
const LOCAL_SEARCH_RADIUS_KM = 50;
const MAX_CITY_TIER = TIER_POPULATIONS.indexOf(100_000);
const MAX_PREFIX_MATCH_COUNT = 30;
const MAX_DIVISION_COUNT = 800;

const PLACE_COLUMNS = `label, lat, lng, population, is_capital AS isCapital,
  country_code AS countryCode, region_code AS regionCode, district_code AS districtCode`;
const SELECT_BY_NAME = `SELECT ${PLACE_COLUMNS}, names.key, is_alternate AS isAlternate
  FROM place_names AS names JOIN places ON id = place_id`;
// A list of tiers, unlike a range, lets SQLite seek to the key within each one.
const TIERS = [...TIER_POPULATIONS.keys()];
const SELECT_PLACES = `${SELECT_BY_NAME} WHERE tier IN (${TIERS.join()})`;
const SELECT_CITIES = `${SELECT_BY_NAME}
  WHERE is_alternate IN (0, 1) AND tier IN (${TIERS.slice(0, MAX_CITY_TIER + 1).join()})`;
const SELECT_DIVISIONS = "SELECT code FROM division_names WHERE level IN (0, 1, 2)";
const PREFIX_RANGE = "BETWEEN @key AND @key || char(0x10FFFF)";
// The longitude difference is near 360 for a neighbour across the antimeridian.
const BOUNDING_BOX_CONDITION = `lat BETWEEN @lat - @latExtent AND @lat + @latExtent
  AND abs(lng - @lng) NOT BETWEEN @lngExtent AND 360 - @lngExtent`;

function createBoundingBox({ lat, lng }: Coordinates, radiusKm: number): object {
  const latExtent = radiusKm / KM_PER_DEGREE;
  return { lat, lng, latExtent, lngExtent: latExtent / Math.cos(convertToRadians(lat)) };
}

export function listPlacesByKey(queries: Queries, key: string): NamedPlace[] {
  return queries.getRows(`${SELECT_PLACES} AND is_alternate IN (0, 1) AND names.key = @key`, {
    key,
  });
}

/** Limits primary and alternate names separately, because one city has dozens of the latter. */
export function listPlacesByPrefix(queries: Queries, key: string): NamedPlace[] {
  return [0, 1].flatMap((isAlternate) =>
    queries.getRows<NamedPlace>(
      `${SELECT_PLACES} AND is_alternate = @isAlternate AND names.key ${PREFIX_RANGE}
       ORDER BY tier LIMIT ${MAX_PREFIX_MATCH_COUNT}`,
      { key, isAlternate },
    ),
  );
}

export function listLocalPlacesByPrefix(
  queries: Queries,
  key: string,
  center: Coordinates,
): NamedPlace[] {
  return queries.getRows(
    `SELECT ${PLACE_COLUMNS}, key, 0 AS isAlternate FROM places
     WHERE round(lat) IN (round(@lat - 0.5), round(@lat + 0.5))
       AND key ${PREFIX_RANGE} AND ${BOUNDING_BOX_CONDITION}
     ORDER BY population DESC LIMIT ${MAX_PREFIX_MATCH_COUNT}`,
    { key, ...createBoundingBox(center, LOCAL_SEARCH_RADIUS_KM) },
  );
}

export function listPlacesInBoundingBox(
  queries: Queries,
  center: Coordinates,
  radiusKm: number,
): PopulatedPlace[] {
  return queries.getRows(
    `SELECT label, lat, lng, population FROM places WHERE ${BOUNDING_BOX_CONDITION}`,
    createBoundingBox(center, radiusKm),
  );
}

export function listDivisionCodesByKey(queries: Queries, key: string): string[] {
  return queries.getValues(`${SELECT_DIVISIONS} AND key = @key`, { key });
}

export function listDivisionCodesByPrefix(queries: Queries, key: string): string[] {
  return queries.getValues(
    `${SELECT_DIVISIONS} AND key ${PREFIX_RANGE} ORDER BY level LIMIT ${MAX_DIVISION_COUNT}`,
    { key },
  );
}

export function listCitiesByKey(queries: Queries, key: string): NamedPlace[] {
  return queries.getRows(`${SELECT_CITIES} AND names.key = @key`, { key });
}

export function listCitiesByPrefix(queries: Queries, key: string): NamedPlace[] {
  return queries.getRows(
    `${SELECT_CITIES} AND names.key ${PREFIX_RANGE}
     ORDER BY is_alternate, tier LIMIT ${MAX_PREFIX_MATCH_COUNT}`,
    { key },
  );
}
