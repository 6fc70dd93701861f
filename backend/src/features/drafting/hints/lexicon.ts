import type { Category } from "@overfence/contract";
import pluralize from "pluralize";
import { ITEM_ENTRIES, SKILL_ENTRIES, type ItemEntry, type SkillEntry } from "../catalog/catalog";
import { BRANDS_BY_CATEGORY } from "./brands";
import { AMBIGUOUS_NOUNS, PART_NOUNS, WORDS_BY_CLASS, type WordClass } from "./vocabulary";

/** Everything known about one word or fixed phrase. */
interface Term {
  /** The standard spelling. */
  text: string;
  /** The items that it can name. */
  items: ItemEntry[];
  /** The skill that it names. */
  skill?: SkillEntry;
  wordClass?: WordClass;
  brandCategory?: Category;
  isPart?: boolean;
  isAmbiguous?: boolean;
}

export interface Token extends Term {
  typedText: string;
}

const MAX_TERM_WORD_COUNT = 4;
const IGNORED_CHARACTERS_PATTERN = /[\s./:'’\p{Pd}\p{Mark}\p{Extended_Pictographic}]/gu;

/** Gives "T-shirt", "t shirt" and "TSHIRT" the same key. */
export function createTermKey(text: string): string {
  const decomposedText = text.normalize("NFKD").toLowerCase();
  return decomposedText.replaceAll("&", "and").replace(IGNORED_CHARACTERS_PATTERN, "");
}

function addPlurals(nouns: string[]): string[] {
  // pluralize copies the case of an abbreviation to its suffix, as in "TVS".
  const plurals = nouns.map((noun) => (/[A-Z\d]$/.test(noun) ? `${noun}s` : pluralize(noun)));
  return [...new Set([...nouns, ...plurals])];
}

function buildLexicon(): Map<string, Term> {
  const termsByKey = new Map<string, Term>();
  function getTerm(text: string): Term {
    const term = termsByKey.get(createTermKey(text)) ?? { text, items: [] };
    termsByKey.set(createTermKey(text), term);
    return term;
  }
  function addTerms(texts: string[], properties: Partial<Term> = {}): void {
    for (const text of texts) Object.assign(getTerm(text), properties);
  }

  for (const item of ITEM_ENTRIES) {
    const names = addPlurals([item.name, ...(item.synonyms ?? [])]);
    for (const name of names) getTerm(name).items.push(item);
  }
  for (const skill of SKILL_ENTRIES) {
    addTerms([skill.name, ...(skill.synonyms ?? [])], { skill });
    addTerms(addPlurals(skill.topics ?? []));
  }
  for (const [wordClass, words] of Object.entries(WORDS_BY_CLASS)) {
    addTerms(words, { wordClass: wordClass as WordClass });
  }
  for (const [category, brands] of Object.entries(BRANDS_BY_CATEGORY)) {
    addTerms(brands, { brandCategory: category as Category });
  }
  addTerms(addPlurals(PART_NOUNS), { isPart: true });
  addTerms(addPlurals(AMBIGUOUS_NOUNS), { isAmbiguous: true });
  return termsByKey;
}

const TERMS_BY_KEY = buildLexicon();

/** Words merge only into a name: "head phones" is one term, but "a T" and "shirt S" are not. */
function findTerm(words: string[]): Term | undefined {
  const term = TERMS_BY_KEY.get(createTermKey(words.join(" ")));
  if (!term || words.length === 1 || /[ &-]/.test(term.text)) return term;
  const isName = term.items.length > 0 || ["brand", "craft", undefined].includes(term.wordClass);
  return isName && words.at(-1)?.toLowerCase() !== "s" ? term : undefined;
}

/** Removes the longest known term, or else one word, from the start of `words`. */
function takeToken(words: string[]): Token {
  for (let wordCount = MAX_TERM_WORD_COUNT; wordCount > 0; wordCount--) {
    const term = findTerm(words.slice(0, wordCount));
    if (term) return { ...term, typedText: words.splice(0, wordCount).join(" ") };
  }
  const word = words.shift() ?? "";
  return { text: word, typedText: word, items: [] };
}

export function tokenizeText(text: string): Token[] {
  const words = text.split(" ").filter(Boolean);
  const tokens: Token[] = [];
  while (words.length > 0) tokens.push(takeToken(words));
  return tokens;
}
