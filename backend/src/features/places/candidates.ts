import type { Coordinates } from "@overfence/contract";
import type { Queries } from "../../platform/queries";
import { listLocalPlacesByPrefix, listPlacesByKey, listPlacesByPrefix } from "./placeQueries";
import { listNamedCities, matchQualifiers, resolveQualifiers, type Qualifier } from "./qualifiers";
import type { Candidate } from "./ranking";

/** Reads the whole query as a name, or as the start of one. */
function listNameCandidates(queries: Queries, key: string, origin?: Coordinates): Candidate[] {
  const places = [
    ...listPlacesByKey(queries, key),
    ...listPlacesByPrefix(queries, key),
    ...(origin ? listLocalPlacesByPrefix(queries, key, origin) : []),
  ];
  return places.map((place) => ({
    place,
    isExact: place.key === key,
    unmatchedWordCount: 0,
    isWeak: false,
  }));
}

/** Reads the first `nameWordCount` of `words` as a name, and the remainder as its qualifiers. */
function listQualifiedCandidates(
  queries: Queries,
  words: string[],
  nameWordCount: number,
  allQualifiers: Qualifier[],
): Candidate[] {
  const key = words.slice(0, nameWordCount).join("");
  const qualifiers = allQualifiers.filter(({ startIndex }) => startIndex >= nameWordCount);
  // In a named city, part of a name is enough: "Clapham, London" finds Clapham Junction.
  const [city] = qualifiers
    .filter(({ startIndex }) => startIndex === nameWordCount)
    .flatMap(listNamedCities);
  const localPlaces = city ? listLocalPlacesByPrefix(queries, key, city) : [];
  return [...listPlacesByKey(queries, key), ...localPlaces].map((place) => ({
    place,
    isExact: place.key === key,
    ...matchQualifiers(place, qualifiers, words.length - nameWordCount),
  }));
}

/** Reads each city among the qualifiers as the name. */
export function listCityCandidates(queries: Queries, words: string[]): Candidate[] {
  const qualifiers = resolveQualifiers(queries, words);
  return qualifiers.flatMap((cityQualifier) => {
    const { startIndex, endIndex } = cityQualifier;
    const laterQualifiers = qualifiers.filter((qualifier) => qualifier.startIndex >= endIndex);
    const otherWordCount = words.length - (endIndex - startIndex);
    return listNamedCities(cityQualifier).map((place) => {
      const { unmatchedWordCount, isWeak } = matchQualifiers(
        place,
        laterQualifiers,
        otherWordCount,
      );
      return { place, isExact: true, isWeak, unmatchedWordCount };
    });
  });
}

export function listCandidates(
  queries: Queries,
  words: string[],
  origin?: Coordinates,
): Candidate[] {
  if (words.length === 0) return [];
  const qualifiers = resolveQualifiers(queries, words);
  const candidates = listNameCandidates(queries, words.join(""), origin);
  for (let nameWordCount = 1; nameWordCount < words.length; nameWordCount++) {
    candidates.push(...listQualifiedCandidates(queries, words, nameWordCount, qualifiers));
  }
  return candidates;
}
