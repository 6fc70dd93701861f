import { calculateDistanceKm, type Coordinates, type Place } from "@overfence/contract";
import type { Queries } from "../../platform/queries";
import { listPlacesInBoundingBox, type PopulatedPlace } from "./placeQueries";

interface NearbyPlace {
  place: PopulatedPlace;
  distanceKm: number;
}

const MAP_RADIUS_KM = 55;
const SPARSE_REGION_RADIUS_KM = 300;
const NEAREST_PLACE_COUNT = 8;
// A city of a million names points four times as far from its centre as a village of a thousand.
const POPULATION_EXPONENT = 0.2;

/** Returns the places within `radiusKm` of `origin`, nearest first. */
function listPlacesInRadius(
  queries: Queries,
  origin: Coordinates,
  radiusKm: number,
): NearbyPlace[] {
  return listPlacesInBoundingBox(queries, origin, radiusKm)
    .map((place) => ({ place, distanceKm: calculateDistanceKm(origin, place) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

function calculateWeightedDistance({ place, distanceKm }: NearbyPlace): number {
  return distanceKm / place.population ** POPULATION_EXPONENT;
}

function selectAreaPlace(places: NearbyPlace[]): NearbyPlace {
  return places.reduce((best, other) =>
    calculateWeightedDistance(other) < calculateWeightedDistance(best) ? other : best,
  );
}

/**
 * Returns the most populous place of each quadrant of each ring around `origin`. The rings double
 * in radius, so the result is spread over the map at every zoom level.
 */
function selectLargestPlaces(places: NearbyPlace[], origin: Coordinates): NearbyPlace[] {
  const placesBySector = new Map<string, NearbyPlace>();
  for (const nearbyPlace of places) {
    const { lat, lng, population } = nearbyPlace.place;
    const ringIndex = Math.floor(Math.log2(MAP_RADIUS_KM / nearbyPlace.distanceKm));
    const sector = `${ringIndex} ${lat > origin.lat} ${lng > origin.lng}`;
    const maxPopulation = placesBySector.get(sector)?.place.population ?? 0;
    if (population > maxPopulation) placesBySector.set(sector, nearbyPlace);
  }
  return [...placesBySector.values()];
}

export function listNearbyPlaces(queries: Queries, origin: Coordinates): Place[] {
  let places = listPlacesInRadius(queries, origin, MAP_RADIUS_KM);
  if (places.length === 0) places = listPlacesInRadius(queries, origin, SPARSE_REGION_RADIUS_KM);
  if (places.length === 0) return [];

  const mapPlaces = [
    ...places.slice(0, NEAREST_PLACE_COUNT),
    ...selectLargestPlaces(places, origin),
  ];
  // The map omits a name that overlaps an earlier one.
  mapPlaces.sort((first, second) => second.place.population - first.place.population);
  const distinctPlaces = new Set([selectAreaPlace(places), ...mapPlaces]);
  return [...distinctPlaces].map(({ place: { label, lat, lng } }) => ({ label, lat, lng }));
}
