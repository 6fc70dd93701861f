import type { Clause } from "./clauses";
import { ADJECTIVE_PATTERN } from "./itemPhrase";
import type { Token } from "./lexicon";
import { ATTRIBUTE_CLASSES, dropIntroduction, hasClass, isItemToken } from "./tokens";
import { GENERIC_NOUNS } from "./vocabulary";

export interface UnlistedName {
  clause: Clause;
  tokens: Token[];
  /** "It's a theremin" and "candyfloss machine" are names; "Theremin" alone might be a brand. */
  isCertain: boolean;
}

const MAX_NAME_TOKEN_COUNT = 4;
const WORD_PATTERN = /^\p{Letter}[\p{Letter}\p{Mark}-]{2,}$/u;

/** Returns the hint's first clause if it reads as the name of something outside the catalog. */
export function findUnlistedName([clause]: Clause[]): UnlistedName | undefined {
  if (!clause) return undefined;
  const tokens = dropIntroduction(clause.tokens);
  const noun = tokens.at(-1);
  if (!noun || noun.wordClass || noun.isPart || tokens.some(isItemToken)) return undefined;
  const isModelName = hasClass(tokens[0], "brand") && /^\p{Lu}/u.test(noun.text);

  const isName =
    !isModelName &&
    tokens.length <= MAX_NAME_TOKEN_COUNT &&
    tokens.every((token) =>
      token.wordClass ? hasClass(token, ...ATTRIBUTE_CLASSES) : WORD_PATTERN.test(token.text),
    ) &&
    !ADJECTIVE_PATTERN.test(noun.text.toLowerCase());
  const isCompound =
    GENERIC_NOUNS.includes(noun.text.toLowerCase()) &&
    tokens.slice(0, -1).some((token) => !token.wordClass);
  const isCertain = isCompound || clause.tokens.some((token) => hasClass(token, "article"));
  return isName ? { clause, tokens, isCertain } : undefined;
}
