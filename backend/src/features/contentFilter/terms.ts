import type { Token } from "./tokens";
import { generalizeNumbers, getKeyPart, type RolesByTopic, type Vocabulary } from "./vocabulary";

/** A listed word or phrase, or one unlisted word. */
export interface Term extends Omit<Token, "key"> {
  roles: RolesByTopic;
}

function readLongestTerm(vocabulary: Vocabulary, firstToken: Token, tokens: Token[]): Term {
  const { startIndex, endIndex, boundary, isObfuscated } = firstToken;
  const term: Term = { startIndex, endIndex, boundary, isObfuscated, roles: new Map() };
  let key = "";
  for (const token of tokens) {
    if (token !== firstToken && token.boundary !== "none") break;
    key += getKeyPart(token);
    const generalKey = generalizeNumbers(key);
    if (!vocabulary.keyPrefixes.has(key) && !vocabulary.keyPrefixes.has(generalKey)) break;

    const roles = vocabulary.rolesByKey.get(key) ?? vocabulary.rolesByKey.get(generalKey);
    if (roles) {
      term.roles = roles;
      term.endIndex = token.endIndex;
    }
  }
  return term;
}

/** Groups `tokens` into the longest listed terms, so that "water pistol" contains no "pistol". */
export function segmentTerms(vocabulary: Vocabulary, tokens: Token[]): Term[] {
  const terms: Term[] = [];
  for (const [index, token] of tokens.entries()) {
    const isConsumed = token.startIndex < (terms.at(-1)?.endIndex ?? 0);
    if (!isConsumed) terms.push(readLongestTerm(vocabulary, token, tokens.slice(index)));
  }
  return terms;
}
