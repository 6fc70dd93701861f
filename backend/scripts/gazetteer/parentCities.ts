import { calculateDistanceKm } from "@overfence/contract";
import { groupByKey } from "./groupByKey";
import type { SourcePlace } from "./sourcePlaces";

const NEIGHBOURHOOD_FEATURE_CODE = "PPLX";
const MIN_CITY_POPULATION = 50_000;
const MIN_METROPOLIS_POPULATION = 1_000_000;
const MIN_METROPOLIS_RATIO = 10;
const RESIDENTS_PER_SQUARE_KM = 2000;

const DEFAULT_POPULATION = 500;
const SEAT_POPULATIONS: Record<string, number> = { PPLA: 20_000, PPLA2: 5000, PPLA3: 1000 };
const NEIGHBOURHOODS_PER_CITY = 200;
const MAX_NEIGHBOURHOOD_POPULATION = 50_000;

/** GeoNames has no boundaries, so a city is a circle sized by population, within its division. */
function isPartOfCity(place: SourcePlace, city: SourcePlace): boolean {
  if (city.population <= place.population || city.name === place.name) return false;
  const hasDistrict = !city.districtCode.endsWith(".");
  if (hasDistrict && city.districtCode !== place.districtCode) return false;
  // The neighbourhoods of a metropolis are often recorded as towns.
  const minPopulation = Math.max(
    MIN_METROPOLIS_POPULATION,
    place.population * MIN_METROPOLIS_RATIO,
  );
  const isMetropolis = hasDistrict && city.population >= minPopulation;
  if (place.featureCode !== NEIGHBOURHOOD_FEATURE_CODE && !isMetropolis) return false;

  const radiusKm = Math.sqrt(city.population / RESIDENTS_PER_SQUARE_KM / Math.PI);
  return calculateDistanceKm(place, city) <= radiusKm;
}

/** Maps each neighbourhood to the most populous city that contains it. */
export function findParentCities(places: SourcePlace[]): Map<SourcePlace, SourcePlace> {
  const cities = places
    .filter(({ population }) => population >= MIN_CITY_POPULATION)
    .filter(({ featureCode }) => featureCode !== NEIGHBOURHOOD_FEATURE_CODE)
    .sort((first, second) => second.population - first.population);
  const citiesByRegion = groupByKey(cities, ({ regionCode }) => regionCode);

  const parentCities = new Map<SourcePlace, SourcePlace>();
  for (const place of places) {
    const city = citiesByRegion.get(place.regionCode)?.find((other) => isPartOfCity(place, other));
    if (city) parentCities.set(place, city);
  }
  return parentCities;
}

/** Returns the recorded population, or an estimate for ranking when there is none. */
export function estimatePopulation(place: SourcePlace, parentCity?: SourcePlace): number {
  if (place.population > 0) return place.population;
  if (!parentCity) return SEAT_POPULATIONS[place.featureCode] ?? DEFAULT_POPULATION;
  const population = Math.round(parentCity.population / NEIGHBOURHOODS_PER_CITY);
  return Math.min(population, MAX_NEIGHBOURHOOD_POPULATION);
}
