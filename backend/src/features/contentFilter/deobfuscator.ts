import {
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  remapCharactersTransformer,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from "obscenity";
import type { Token } from "./tokens";
import type { Vocabulary } from "./vocabulary";
import { isRejectableRole } from "./wordList";

/** Replaces each obfuscated spelling of a listed term ("p1stol", "weeed") with the term. */
export type Deobfuscator = (tokens: Token[]) => Token[];

const PLAIN_WORD_PATTERN = /^[a-z]+$/;
const REPEATED_LETTER_PATTERN = /([a-z])\1\1/;
// Sizes and model numbers are not leetspeak: "C47" is not a cat, nor "P16" a pig.
const MODEL_NUMBER_PATTERN = /^[\d.$]*[a-z]?[\d.$]*$/;

function mayBeObfuscated(vocabulary: Vocabulary, { key }: Token): boolean {
  if (vocabulary.rolesByKey.has(key) || MODEL_NUMBER_PATTERN.test(key)) return false;
  // A word wholly in another script is only foreign: Russian "рот" is not "pot".
  if (!/[a-z]/.test(key)) return false;
  return !PLAIN_WORD_PATTERN.test(key) || REPEATED_LETTER_PATTERN.test(key);
}

function createMatcher(keys: string[]): RegExpMatcher {
  return new RegExpMatcher({
    blacklistedTerms: keys.map((key, id) => {
      // Transformers apply only to the input, so the last two are applied to the pattern here.
      const transformedKey = key.replaceAll("l", "i").replace(/(.)\1+/g, "$1");
      return { id, pattern: parseRawPattern(`|${transformedKey}|`) };
    }),
    blacklistMatcherTransformers: [
      resolveConfusablesTransformer(),
      resolveLeetSpeakTransformer(),
      toAsciiLowerCaseTransformer(),
      // "1" replaces both "i" and "l".
      remapCharactersTransformer({ i: "l" }),
      collapseDuplicatesTransformer(),
    ],
  });
}

/** Returns the first of `keys` that `word` matches when each asterisk hides one letter. */
function findCensoredKey(keys: string[], word: string): string | undefined {
  return keys
    .filter((key) => key.length === word.length)
    .find((key) => [...word].every((letter, index) => letter === "*" || letter === key[index]));
}

export function createDeobfuscator(vocabulary: Vocabulary): Deobfuscator {
  const keys = [...vocabulary.rolesByKey]
    .filter(
      ([key, roles]) => PLAIN_WORD_PATTERN.test(key) && [...roles.values()].some(isRejectableRole),
    )
    .map(([key]) => key);
  const matcher = createMatcher(keys);

  return (tokens) => {
    // The matcher runs one regular expression per term, so it gets one input of only these words.
    const words = new Set(
      tokens.filter((token) => mayBeObfuscated(vocabulary, token)).map(({ key }) => key),
    );
    if (words.size === 0) return tokens;

    const input = [...words].join(" ");
    const keysByWord = new Map<string, string | undefined>();
    for (const { startIndex, termId } of matcher.getAllMatches(input)) {
      // A match ends before repetitions of its last letter, so the word is read up to its space.
      const [word = ""] = input.slice(startIndex).split(" ", 1);
      keysByWord.set(word, keys[termId]);
    }
    return tokens.map((token) => {
      const key = token.key.includes("*")
        ? findCensoredKey(keys, token.key)
        : keysByWord.get(token.key);
      return key ? { ...token, key, isObfuscated: true } : token;
    });
  };
}
