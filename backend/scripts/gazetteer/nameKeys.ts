import { createSearchKey, splitPlaceWords } from "../../src/features/places/searchKey";
import placeAliases from "./placeAliases.json";
import type { SourcePlace } from "./sourcePlaces";

/** Common nicknames that GeoNames lacks. */
const ALIASES_BY_LABEL = new Map(Object.entries(placeAliases));
const ABBREVIATIONS = new Map(
  Object.entries({
    saint: "st",
    sankt: "st",
    sint: "st",
    sainte: "ste",
    santa: "sta",
    santo: "sto",
    mount: "mt",
    mont: "mt",
    mountain: "mtn",
    fort: "ft",
    port: "pt",
    point: "pt",
    heights: "hts",
    ciudad: "cd",
    upon: "on",
  }),
);
const EXPANSIONS = new Map(
  Object.entries({ st: "saint", sankt: "saint", ste: "sainte", mt: "mount", ft: "fort" }),
);

const OPTIONAL_PREFIX_PATTERN = /^(the|city of|royal) /i;
const OPTIONAL_SUFFIX_PATTERN =
  /[ -]((am|an|aan|bei|im|ob|in|on|upon|under|by|sur|en|de|del|di|do|dos|nad|na)[ -].*|city|town|spa)$/i;
const MIN_SHORT_NAME_LENGTH = 3;

/** Returns "Frankfurt" for "Frankfurt am Main", and "Bronx" for "The Bronx". */
function shortenName(name: string): string {
  const shortName = name.replace(OPTIONAL_PREFIX_PATTERN, "").replace(OPTIONAL_SUFFIX_PATTERN, "");
  return shortName.length >= MIN_SHORT_NAME_LENGTH ? shortName : name;
}

/** Returns the keys of the usual spellings of the place's own name. */
export function listPrimaryKeys({ name, key }: SourcePlace): Set<string> {
  const words = splitPlaceWords(name);
  if (words.length === 1) return new Set([key]);
  return new Set([
    key,
    words.map((word) => ABBREVIATIONS.get(word) ?? word).join(""),
    words.map((word) => EXPANSIONS.get(word) ?? word).join(""),
    createSearchKey(shortenName(name)),
  ]);
}

/** Returns the keys of local names, former names, abbreviations and nicknames. */
export function listAlternateKeys(
  { name, alternateNames }: SourcePlace,
  label: string,
): Set<string> {
  const names = new Set([...alternateNames, ...(ALIASES_BY_LABEL.get(label) ?? [])]);
  names.delete(name);
  return new Set([...names].map(createSearchKey));
}
