import anyAscii from "any-ascii";
import pluralize from "pluralize";

const wordSegmenter = new Intl.Segmenter("en", { granularity: "word" });

// Word boundaries in these scripts depend on context, so they are indexed by character instead.
const UNSPACED_RUN_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー]+/gu;

function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|['’‘`ʼ]/g, "")
    .normalize("NFC")
    .replace(/\p{sc=Latin}+/gu, (letters) => anyAscii(letters))
    .toLowerCase();
}

function splitWords(normalizedText: string): string[] {
  const spacedText = normalizedText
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

/** Returns the space-separated tokens under which `text` is indexed. */
export function createIndexTokens(text: string): string {
  const normalizedText = normalizeText(text);
  const words = splitWords(normalizedText).flatMap((word) => [word, pluralize.singular(word)]);
  return [...new Set([...words, ...splitNgrams(normalizedText)])].join(" ");
}

/**
 * Returns an FTS5 expression that requires every token of `keyword`, the last word as a prefix.
 * Tokens hold only letters, marks and digits, so quoting them is safe. Empty without any token.
 */
export function createMatchExpression(keyword: string): string {
  const normalizedText = normalizeText(keyword);
  const wordTerms = splitWords(normalizedText).map((word, index, words) => {
    const prefixOperator = index === words.length - 1 ? "*" : "";
    return `("${word}"${prefixOperator} OR "${pluralize.singular(word) || word}")`;
  });
  const ngramTerms = splitNgrams(normalizedText).map((ngram) => `"${ngram}"`);
  return [...wordTerms, ...ngramTerms].join(" AND ");
}
