import { calculateDistanceKm } from "@overfence/contract";
import type { Queries } from "../../platform/queries";
import {
  listCitiesByKey,
  listCitiesByPrefix,
  listDivisionCodesByKey,
  listDivisionCodesByPrefix,
  type NamedPlace,
} from "./placeQueries";

/** What the query's words from `startIndex` up to `endIndex` could mean after a place name. */
export interface Qualifier {
  startIndex: number;
  endIndex: number;
  key: string;
  divisionCodes: Set<string>;
  /** Divisions matched by a prefix or a country code: "CA" is California before it is Canada. */
  weakDivisionCodes: Set<string>;
  cities: NamedPlace[];
}

export interface QualifierMatch {
  unmatchedWordCount: number;
  /** True when a word matched only a nearby city or one of `weakDivisionCodes`. */
  isWeak: boolean;
}

const CITY_RADIUS_KM = 50;
const MAX_QUALIFIER_WORD_COUNT = 4;

function resolveQualifier(
  queries: Queries,
  words: string[],
  startIndex: number,
  endIndex: number,
): Qualifier {
  const key = words.slice(startIndex, endIndex).join("");
  // The user may still be typing the last word.
  const isPrefix = endIndex === words.length;
  const prefixCodes = isPrefix ? listDivisionCodesByPrefix(queries, key) : [];
  const cities = isPrefix ? listCitiesByPrefix(queries, key) : listCitiesByKey(queries, key);
  return {
    startIndex,
    endIndex,
    key,
    divisionCodes: new Set(listDivisionCodesByKey(queries, key)),
    weakDivisionCodes: new Set([key.toUpperCase(), ...prefixCodes]),
    cities,
  };
}

/** Resolves every run of consecutive `words` after the first word. */
export function resolveQualifiers(queries: Queries, words: string[]): Qualifier[] {
  const qualifiers: Qualifier[] = [];
  for (let startIndex = 1; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_QUALIFIER_WORD_COUNT);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      qualifiers.push(resolveQualifier(queries, words, startIndex, endIndex));
    }
  }
  return qualifiers;
}

/** Returns the cities whose primary name is exactly the qualifier. */
export function listNamedCities({ cities, key }: Qualifier): NamedPlace[] {
  return cities.filter((city) => city.key === key && !city.isAlternate);
}

function isInDivision(place: NamedPlace, codes: Set<string>): boolean {
  return (
    codes.has(place.countryCode) || codes.has(place.regionCode) || codes.has(place.districtCode)
  );
}

function isSuburb(place: NamedPlace, city: NamedPlace): boolean {
  return place.population <= city.population && calculateDistanceKm(place, city) <= CITY_RADIUS_KM;
}

function isWeakMatch(place: NamedPlace, { weakDivisionCodes, cities }: Qualifier): boolean {
  return isInDivision(place, weakDivisionCodes) || cities.some((city) => isSuburb(place, city));
}

/** Matches `place` against the `qualifiers` of the `wordCount` words that follow its name. */
export function matchQualifiers(
  place: NamedPlace,
  qualifiers: Qualifier[],
  wordCount: number,
): QualifierMatch {
  const matchedIndexes = new Set<number>();
  const strongIndexes = new Set<number>();
  for (const qualifier of qualifiers) {
    const isStrong = isInDivision(place, qualifier.divisionCodes);
    if (!isStrong && !isWeakMatch(place, qualifier)) continue;
    for (let index = qualifier.startIndex; index < qualifier.endIndex; index++) {
      matchedIndexes.add(index);
      if (isStrong) strongIndexes.add(index);
    }
  }
  return {
    unmatchedWordCount: wordCount - matchedIndexes.size,
    isWeak: strongIndexes.size < matchedIndexes.size,
  };
}
