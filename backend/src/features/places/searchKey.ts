import anyAscii from "any-ascii";

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['`´‘’ʻʼ]/g;
const NON_ASCII_LATIN_PATTERN = /(?![a-z])\p{Script=Latin}/gu;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
// The Chinese, Japanese and Korean suffixes for "city", "ward" and "prefecture" are optional.
const DIVISION_SUFFIX_PATTERN = /[市区區都県府시구](?<=\p{L}{3})(?!\p{L})/gu;

/**
 * Splits `text` into lower-case words without accents, and drops words with a digit (postcodes).
 * Only Latin letters are converted to ASCII: transliterating other scripts would merge homophones.
 */
export function splitPlaceWords(text: string): string[] {
  const normalizedText = text
    .replace(APOSTROPHE_PATTERN, "")
    .replace(DIVISION_SUFFIX_PATTERN, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_PATTERN, "")
    .replace(NON_ASCII_LATIN_PATTERN, (letter) => anyAscii(letter));
  const words = normalizedText.match(WORD_PATTERN) ?? [];
  return words.filter((word) => !/\d/.test(word));
}

/** A key has no separators, so that "La Salle", "LaSalle" and "la-salle" are equal. */
export function createSearchKey(name: string): string {
  return splitPlaceWords(name).join("");
}
