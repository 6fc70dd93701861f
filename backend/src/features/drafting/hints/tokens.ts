import type { Token } from "./lexicon";
import type { WordClass } from "./vocabulary";

/** In the order in which they precede a noun. */
export const ATTRIBUTE_CLASSES: WordClass[] = [
  "audience",
  "size",
  "style",
  "craft",
  "colour",
  "brand",
  "material",
];

export const PREDICATE_CLASSES: WordClass[] = ["copula", "verb", "negation", "inclusion"];
export const FLAW_CLASSES: WordClass[] = ["majorFlaw", "minorFlaw"];

const BOUNDARY_CLASSES: WordClass[] = [
  ...PREDICATE_CLASSES,
  "availability",
  "preposition",
  "conjunction",
  "introduction",
];

export function hasClass(token: Token | undefined, ...wordClasses: WordClass[]): boolean {
  return token?.wordClass !== undefined && wordClasses.includes(token.wordClass);
}

export function isItemToken(token: Token): boolean {
  return token.items.length > 0;
}

/** Returns the tokens before the first one that satisfies `isEnd`. */
export function takeUntil(
  tokens: Token[],
  isEnd: (token: Token, index: number) => boolean,
): Token[] {
  const endIndex = tokens.findIndex(isEnd);
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}

/** Drops leading words such as "I'm swapping my" and "it's a". */
export function dropIntroduction(tokens: Token[]): Token[] {
  const introduction = takeUntil(tokens, (token) => !hasClass(token, "introduction", "article"));
  return tokens.slice(introduction.length);
}

/** Returns the leading tokens, up to the first verb, preposition or conjunction. */
export function takeNounPhrase(tokens: Token[]): Token[] {
  return takeUntil(tokens, (token) => hasClass(token, ...BOUNDARY_CLASSES));
}

export function joinTypedText(tokens: Token[]): string {
  return tokens.map(({ typedText }) => typedText).join(" ");
}

/** Joins `tokens` in their standard spelling, except that "for kids" gains no apostrophe. */
export function joinStandardText(tokens: Token[]): string {
  const words = tokens.map((token, index) => {
    const isObject = hasClass(token, "audience") && hasClass(tokens[index - 1], "preposition");
    return isObject ? token.typedText.toLowerCase() : token.text;
  });
  return words.join(" ");
}
