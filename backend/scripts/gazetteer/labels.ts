import { findPostalAbbreviation, getCountryName, getSubdivisionName } from "./divisions";
import { groupByKey } from "./groupByKey";
import type { SourcePlace } from "./sourcePlaces";

interface LabelOptions {
  place: SourcePlace;
  /** What may follow the name, in order of preference. */
  suffixes: string[];
}

// A place with this many times the population of its namesakes keeps the preferred suffix.
const DOMINANT_POPULATION_RATIO = 10;

// In these countries, people locate a small town by its county.
const COUNTY_COUNTRY_CODES = ["GB", "IE"];
const MAX_SMALL_TOWN_POPULATION = 50_000;
const MAX_COUNTY_NAME_LENGTH = 16;

function findShortCountyName({
  countryCode,
  districtCode,
  population,
  name,
}: SourcePlace): string | undefined {
  if (!COUNTY_COUNTRY_CODES.includes(countryCode) || population > MAX_SMALL_TOWN_POPULATION)
    return undefined;
  const county = getSubdivisionName(districtCode);
  return county && county !== name && county.length <= MAX_COUNTY_NAME_LENGTH ? county : undefined;
}

function listSuffixes(place: SourcePlace, parentCity?: SourcePlace): string[] {
  const abbreviation = findPostalAbbreviation(place);
  const country = getCountryName(place.countryCode);
  const region = getSubdivisionName(place.regionCode);
  const district = getSubdivisionName(place.districtCode);
  const suffixes = abbreviation
    ? [abbreviation, parentCity?.name, region, district && `${district}, ${abbreviation}`]
    : [parentCity?.name, findShortCountyName(place), country, region, district];
  return suffixes.filter((suffix) => suffix !== undefined);
}

function selectSuffix(
  { place, suffixes }: LabelOptions,
  namesakes: LabelOptions[],
): string | undefined {
  const ambiguousSuffixes = namesakes
    .filter((other) => other.place !== place)
    .filter((other) => other.place.population * DOMINANT_POPULATION_RATIO >= place.population)
    .flatMap((other) => other.suffixes);
  return suffixes.find((suffix) => !ambiguousSuffixes.includes(suffix)) ?? suffixes.at(-1);
}

/** Labels each place with its name and the first suffix that no namesake shares. */
export function createLabels(
  places: SourcePlace[],
  parentCities: Map<SourcePlace, SourcePlace>,
): Map<SourcePlace, string> {
  const labels = new Map<SourcePlace, string>();
  for (const group of groupByKey(places, ({ name }) => name).values()) {
    const namesakes = group.map((place) => ({
      place,
      suffixes: listSuffixes(place, parentCities.get(place)),
    }));
    for (const options of namesakes) {
      const { name } = options.place;
      const suffix = selectSuffix(options, namesakes);
      labels.set(options.place, suffix === name ? name : `${name}, ${suffix}`);
    }
  }
  return labels;
}
