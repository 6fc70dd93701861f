import { tokenizeText, type Token } from "./lexicon";
import { joinTypedText } from "./tokens";

/** The words between two commas or similar separators. */
export interface Clause {
  tokens: Token[];
  sentenceIndex: number;
  /** The punctuation that ends the clause's sentence, if any. */
  terminator: string;
}

const SENTENCE_BREAK_PATTERN = /(?<=[.!?])(?<!\b(?:approx|incl|e\.g|dr|st|vol|no)\.) /i;
const TERMINATOR_PATTERN = /[.!?]*$/;
// A comma between digits belongs to a number.
const CLAUSE_BREAK_PATTERN = /(?<!\d),|,(?!\d)|;| [-–—|] /;
const PARENTHESES_PATTERN = / \(([^()]*)\)/g;

/** Converts text typed with caps lock to lower case, and leaves "TV" or "DVD, PS4" as it is. */
function normalizeCase(text: string): string {
  const isUpperCase = !/\p{Ll}/u.test(text) && /\p{Lu}{4}/u.test(text);
  return isUpperCase ? text.toLowerCase() : text;
}

export function parseClauses(hint: string): Clause[] {
  const sentences = normalizeCase(hint).split(SENTENCE_BREAK_PATTERN);
  return sentences.flatMap((sentence, sentenceIndex) => {
    const terminatorIndex = sentence.search(TERMINATOR_PATTERN);
    const terminator = sentence.slice(terminatorIndex);
    return sentence
      .slice(0, terminatorIndex)
      .replace(PARENTHESES_PATTERN, ";$1;")
      .split(CLAUSE_BREAK_PATTERN)
      .map((text) => ({ tokens: tokenizeText(text), sentenceIndex, terminator }))
      .filter(({ tokens }) => tokens.length > 0);
  });
}

/** Reassembles `clauses` into their sentences, in the user's own words. */
export function joinClauses(clauses: Clause[]): string[] {
  const terminators = new Map(clauses.map((clause) => [clause.sentenceIndex, clause.terminator]));
  return Array.from(terminators, ([sentenceIndex, terminator]) => {
    const sentenceClauses = clauses.filter((clause) => clause.sentenceIndex === sentenceIndex);
    return sentenceClauses.map(({ tokens }) => joinTypedText(tokens)).join(", ") + terminator;
  });
}
