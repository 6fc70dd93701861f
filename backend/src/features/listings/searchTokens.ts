import type { Category, ListingType } from "@overfence/contract";
import anyAscii from "any-ascii";
import pluralize from "pluralize";

export interface ListingFilter {
  category?: Category;
  type?: ListingType;
}

const wordSegmenter = new Intl.Segmenter("en", { granularity: "word" });

// Word boundaries in these scripts depend on context, so they are indexed by character instead.
const UNSPACED_RUN_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー]+/gu;
const EMOJI_PATTERN = /\p{Extended_Pictographic}/gu;
const LETTER_DIGIT_BOUNDARY_PATTERN = /(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L})/gu;
// Keeps a typed "as" or "ps" from matching the words "a" and "p".
const MIN_PLURAL_LENGTH = 3;

function normalizeText(text: string): string {
  return (
    text
      .replace(/[’‘`´ʼ]/g, "'")
      // Decomposition would otherwise append a symbol's letters to the word, as in "Lego™".
      .replace(/\p{So}/gu, " $& ")
      .normalize("NFKD")
      .replace(/[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu, "")
      .normalize("NFC")
      .replace(/\p{sc=Latin}+/gu, (letters) => anyAscii(letters))
      .toLowerCase()
  );
}

/** An apostrophe does not end a word: "child's" gives "childs". */
function splitWords(normalizedText: string): string[] {
  const spacedText = normalizedText
    .replaceAll("'", "")
    .replace(UNSPACED_RUN_PATTERN, " ")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ");
  return Array.from(wordSegmenter.segment(spacedText))
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment);
}

/** Returns each character of the unspaced scripts, and each pair of adjacent ones. */
function splitNgrams(normalizedText: string): string[] {
  return (normalizedText.match(UNSPACED_RUN_PATTERN) ?? []).flatMap((run) => {
    const characters = Array.from(run);
    const bigrams = characters
      .slice(1)
      .map((character, index) => `${characters[index]}${character}`);
    return [...characters, ...bigrams];
  });
}

function splitEmoji(normalizedText: string): string[] {
  return normalizedText.match(EMOJI_PATTERN) ?? [];
}

function getSingular(word: string): string {
  return word.length < MIN_PLURAL_LENGTH ? word : pluralize.singular(word);
}

/** Adds other spellings of compounds: "wi-fi" as "wifi", "ps4" as "ps 4", "d'art" as "d art". */
function addCompoundSpellings(normalizedText: string): string {
  const spellings = normalizedText.split(/\s+/).flatMap((compound) => {
    const joinedSpelling = compound.replaceAll("-", "");
    const splitSpelling = compound.replaceAll("'", " ").replace(LETTER_DIGIT_BOUNDARY_PATTERN, " ");
    return [compound, joinedSpelling, splitSpelling];
  });
  return [...new Set(spellings)].join(" ");
}

/** Returns the distinct tokens under which `text` is indexed. */
export function createIndexTokens(text: string): string[] {
  const normalizedText = normalizeText(text);
  const words = splitWords(addCompoundSpellings(normalizedText));
  const singulars = words.map(getSingular);
  return [
    ...new Set([
      ...words,
      ...singulars,
      ...splitNgrams(normalizedText),
      ...splitEmoji(normalizedText),
    ]),
  ];
}

/** The underscore keeps these tokens apart from the words that a keyword can hold. */
export function createFilterTokens({ category, type }: ListingFilter): string[] {
  return [category, type].filter(Boolean).map((value) => `_${value}`);
}

/** No token holds a quotation mark, so none needs escaping. */
function quoteToken(token: string): string {
  return `"${token}"`;
}

function createWordTerm(word: string, isPrefix: boolean): string {
  const term = isPrefix ? `${quoteToken(word)}*` : quoteToken(word);
  const singular = getSingular(word);
  return singular === word ? term : `(${term} OR ${quoteToken(singular)})`;
}

/**
 * Returns an FTS5 expression that requires every word of `keyword`; a word at its very end may be
 * a prefix. Emoji count only in a keyword without words. Empty when there is nothing to search for.
 */
export function createMatchExpression(keyword: string, filter: ListingFilter = {}): string {
  const normalizedText = normalizeText(keyword).replaceAll("'", "");
  const wordTerms = splitWords(normalizedText).map((word, index, words) =>
    createWordTerm(word, index === words.length - 1 && normalizedText.endsWith(word)),
  );
  const textTerms = [...wordTerms, ...splitNgrams(normalizedText).map(quoteToken)];
  const terms = textTerms.length > 0 ? textTerms : splitEmoji(normalizedText).map(quoteToken);
  if (terms.length === 0) return "";
  return [...new Set(terms), ...createFilterTokens(filter).map(quoteToken)].join(" AND ");
}
