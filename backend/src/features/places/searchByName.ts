import type { Coordinates, Place } from "@overfence/contract";
import type { Queries } from "../../platform/queries";
import { listCandidates, listCityCandidates } from "./candidates";
import { rankCandidates } from "./ranking";
import { splitPlaceWords } from "./searchKey";

const MAX_WORD_COUNT = 7;
const MAX_BARE_NAME_COUNT = 3;
// Some postcodes have a separate group of letters: "1012 AB", "CH-8001".
const MAX_POSTCODE_LETTER_COUNT = 2;
const COMPASS_POINTS = new Map([
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"],
]);
const OPTIONAL_WORD_PATTERN =
  /^((north|south)?(east|west)?|central|downtown|greater|inner|near|the)$/;

function parseQuery(query: string): string[] {
  const [firstWord = "", ...otherWords] = splitPlaceWords(query).slice(0, MAX_WORD_COUNT);
  if (otherWords.length === 0) {
    const isPostcode = /\d/.test(query) && firstWord.length <= MAX_POSTCODE_LETTER_COUNT;
    return isPostcode || firstWord === "" ? [] : [firstWord];
  }
  const isInitialism = otherWords.every((word) => word.length === 1);
  const compassPoint = isInitialism ? undefined : COMPASS_POINTS.get(firstWord);
  return [compassPoint ?? firstWord, ...otherWords];
}

export function searchByName(queries: Queries, query: string, origin?: Coordinates): Place[] {
  const words = parseQuery(query);
  const candidates = listCandidates(queries, words, origin);

  const nameIndex = words.findIndex((word) => !OPTIONAL_WORD_PATTERN.test(word));
  if (nameIndex > 0) {
    for (const candidate of listCandidates(queries, words.slice(nameIndex), origin)) {
      candidates.push({ ...candidate, ignoresFirstWord: true });
    }
  }
  const places = rankCandidates(candidates, origin);
  if (candidates.some(({ unmatchedWordCount }) => unmatchedWordCount === 0)) return places;

  // The gazetteer lacks streets and many neighbourhoods, so their city is the closest answer.
  const [city] = rankCandidates(listCityCandidates(queries, words), origin);
  if (!city || places.some(({ label }) => label === city.label)) return places;
  return [...places.slice(0, MAX_BARE_NAME_COUNT), city];
}
