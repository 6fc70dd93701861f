import type { Token } from "./lexicon";
import {
  ATTRIBUTE_CLASSES,
  dropIntroduction,
  FLAW_CLASSES,
  hasClass,
  isItemToken,
  takeNounPhrase,
  takeUntil,
} from "./tokens";

/** A clause that starts with an item: "my old guitar case with a broken zip". */
export interface ItemPhrase {
  /** "old guitar case" */
  nameTokens: Token[];
  /** The word that decides the category: "guitar case", or "lamp" in "oak table lamp". */
  head: Token;
  /** "with a broken zip" */
  restTokens: Token[];
}

const AND_PATTERN = /^(?:and|&|\+)$/i;
const UNIT_PATTERN = /^(?:months|years|inches|litres|liters|metres|meters|lbs|pieces)$/;
// An unknown lower-case word with such an ending is seldom a noun.
export const ADJECTIVE_PATTERN = /^\p{Ll}+(?:ed|ly|ble|ful|less)$/u;
const VERB_OR_NOUN_PATTERN = /^\p{Ll}+(?:s|ing)$/u;

/** Whether `token` extends a name beyond its head, as in "iPhone 12 Pro" or "guitar strap". */
function continuesName(token: Token, isLastToken: boolean): boolean {
  if (token.isPart || UNIT_PATTERN.test(token.text)) return true;
  if (token.wordClass) return hasClass(token, ...ATTRIBUTE_CLASSES);
  if (VERB_OR_NOUN_PATTERN.test(token.text)) return isLastToken;
  return !AND_PATTERN.test(token.text) && !ADJECTIVE_PATTERN.test(token.text);
}

/** Returns the index of the last noun of the first compound: "bike", not "tyres", in "bike new tyres". */
function findHeadIndex(tokens: Token[]): number {
  const isNoun = (token: Token, index: number): boolean =>
    isItemToken(token) && !hasClass(tokens[index + 1], "suffix") && !/['’]s$/.test(token.typedText);
  const firstIndex = tokens.findIndex(isNoun);
  const compound = takeUntil(tokens, (token, index) => {
    const isRemark = hasClass(token, "state", "quantifier", ...FLAW_CLASSES);
    return index > firstIndex && (isRemark || AND_PATTERN.test(token.text));
  });
  return compound.findLastIndex(isNoun);
}

/** Parses "case for a violin", whose category is that of the violin. */
function parseAccessoryPhrase(nameTokens: Token[], restTokens: Token[]): ItemPhrase | undefined {
  const isAccessory = nameTokens.at(-1)?.isPart && restTokens[0]?.text === "for";
  const head = restTokens.find(isItemToken);
  return isAccessory && head ? { nameTokens, head, restTokens } : undefined;
}

export function parseItemPhrase(clauseTokens: Token[]): ItemPhrase | undefined {
  const tokens = dropIntroduction(clauseTokens);
  const nounPhrase = takeNounPhrase(tokens);
  const headIndex = findHeadIndex(nounPhrase);
  const head = nounPhrase[headIndex];
  if (!head) return parseAccessoryPhrase(nounPhrase, tokens.slice(nounPhrase.length));

  const followingTokens = nounPhrase.slice(headIndex + 1);
  const isList = AND_PATTERN.test(followingTokens[0]?.text ?? "");
  const extensionLength = isList
    ? followingTokens.findLastIndex((token) => isItemToken(token) || token.isPart) + 1
    : takeUntil(followingTokens, (token) => !continuesName(token, token === tokens.at(-1))).length;
  const nameLength = headIndex + 1 + extensionLength;
  return { nameTokens: tokens.slice(0, nameLength), head, restTokens: tokens.slice(nameLength) };
}
