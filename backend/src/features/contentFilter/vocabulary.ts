import pluralize from "pluralize";
import { tokenizeWords, type Token } from "./tokens";
import type { Role, WordListEntry } from "./wordList";

/** A term's role in each topic. It is empty for an allowed phrase and for an unlisted word. */
export type RolesByTopic = Map<string, Role>;

/** Keys have no separators, so that "hand gun", "hand-gun" and "h a n d g u n" are one term. */
export interface Vocabulary {
  rolesByKey: Map<string, RolesByTopic>;
  keyPrefixes: Set<string>;
}

const NUMBER_PLACEHOLDER = "{n}";
const NUMBER_KEY = "0";
const NUMBER_PATTERN = /[\d.]+/g;
const FUNCTION_WORD_PATTERN = /^(an|as|at|by|if|in|is|it|of|on|or|to|up)$/;
// Only nouns have plurals: the modifier "a" must not match "as".
const NOUN_ROLES: Role[] = ["prohibited", "suspect", "ambiguous", "harmless", "allowed"];

/** Keeps a short function word apart from its neighbours, so that "hero in" is not "heroin". */
export function getKeyPart({ key }: Token): string {
  return FUNCTION_WORD_PATTERN.test(key) ? ` ${key} ` : key;
}

/** Converts "12weeksold" to the key of "{n} weeks old". */
export function generalizeNumbers(key: string): string {
  return key.replace(NUMBER_PATTERN, NUMBER_KEY);
}

function listKeys({ term, role }: WordListEntry): string[] {
  const forms = NOUN_ROLES.includes(role) ? [term, pluralize(term)] : [term];
  return forms.map((form) => {
    const tokens = tokenizeWords(form.replaceAll(NUMBER_PLACEHOLDER, NUMBER_KEY));
    return tokens.map(getKeyPart).join("");
  });
}

/** A later entry overrides an earlier one, so that an operator's list has precedence. */
export function createVocabulary(entries: WordListEntry[]): Vocabulary {
  const rolesByKey = new Map<string, RolesByTopic>();
  const keyPrefixes = new Set<string>();
  for (const entry of entries) {
    for (const key of listKeys(entry)) {
      const roles: RolesByTopic = rolesByKey.get(key) ?? new Map();
      for (const topic of entry.topics) roles.set(topic, entry.role);
      if (entry.role === "allowed") roles.clear();
      rolesByKey.set(key, roles);
      for (let length = 1; length <= key.length; length++) keyPrefixes.add(key.slice(0, length));
    }
  }
  return { rolesByKey, keyPrefixes };
}
