export interface Token {
  /** The word in lower case, without accents, apostrophes or invisible characters. */
  key: string;
  /** The word's range in the original text. */
  startIndex: number;
  endIndex: number;
  /** The strongest punctuation between the previous word and this one. */
  boundary: "none" | "phrase" | "sentence";
  /** True when `key` was recovered from a disguised spelling. */
  isObfuscated?: boolean;
}

// Symbols that can replace a letter ("@mmo", "g*n") and decimal points (".22") are part of a word.
const WORD_PATTERN =
  /(?:[@$]|(?<![^\s(])\.(?=\d))?[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}\p{Cf}$]|['’@!|](?=[\p{L}\p{N}])|(?<=\p{L})\*+(?=\p{L})|(?<=\d)\.(?=\d))*/gu;
const IGNORED_CHARACTER_PATTERN = /['’\p{M}\p{Cf}]/gu;
const SENTENCE_BOUNDARY_PATTERN = /[.!?]\s|\n/;
const PHRASE_BOUNDARY_PATTERN = /[,;:()[\]|–—]|\s-|-\s/;

function classifyBoundary(separator: string): Token["boundary"] {
  if (SENTENCE_BOUNDARY_PATTERN.test(separator)) return "sentence";
  return PHRASE_BOUNDARY_PATTERN.test(separator) ? "phrase" : "none";
}

export function tokenizeWords(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: word, index: startIndex } of text.matchAll(WORD_PATTERN)) {
    const previousToken = tokens.at(-1);
    const key = word.normalize("NFKD").toLowerCase().replace(IGNORED_CHARACTER_PATTERN, "");
    const separator = text.slice(previousToken?.endIndex ?? startIndex, startIndex);
    const isSpelledOut = key.length === 1 && previousToken?.key.length === 1;
    const boundary = isSpelledOut ? "none" : classifyBoundary(separator);
    tokens.push({ key, startIndex, endIndex: startIndex + word.length, boundary });
  }
  return tokens;
}
