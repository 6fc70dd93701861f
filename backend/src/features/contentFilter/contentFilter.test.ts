import { rmSync } from "node:fs";
import fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";
import { isVerdictCorrect, readTextSamples } from "../../../../bench/contentFilter/accuracy";
import { createTemporaryDirectory } from "../../../../test/server";
import { loadContentFilter } from "./contentFilter";

const DESCRIPTIONS_PATH = "test/fixtures/listing-descriptions.csv";
const dataDirectory = createTemporaryDirectory();
const contentFilter = loadContentFilter(dataDirectory);
afterAll(() => rmSync(dataDirectory, { recursive: true }));

describe("returns the term as typed", () => {
  test.each([
    ["upper case", "PISTOL"],
    ["a plural", "butterfly knives"],
    ["a hyphen", "hand-gun"],
    ["leetspeak", "p1stol"],
    ["a digit for the letter l", "pisto1"],
    ["a leading symbol", "@mmo"],
    ["asterisks", "c*ca*ne"],
    ["spaces", "p i s t o l"],
    ["dots", "M.D.M.A"],
    ["repeated letters", "cocaaaine"],
    ["a repeated last letter", "pistolll"],
    ["accents", "pístöl"],
    ["a zero-width space", "pis\u200btol"],
    ["Cyrillic homoglyphs", "\u0441\u043e\u0441\u0430ine"],
    ["full-width letters", "ｐｉｓｔｏｌ"],
    ["mathematical letters", "𝐩𝐢𝐬𝐭𝐨𝐥"],
  ])("with %s", (_description, term) => {
    expect(contentFilter.findProhibitedTerm(`🎸 Guitar and ${term}!`)).toBe(term);
  });
});

describe("applies the rule", () => {
  test.each([
    ["an allowed phrase masks its words", "Water pistol", "Water pistol and air pistol"],
    ["terms match whole words", "Heroine outfit", "Heroin outfit"],
    ["a function word joins no neighbour", "Hero in disguise", "Her oin disguise"],
    ["a suspect term must be the head noun", "Large dog bed", "Large dog"],
    ["an unlisted word exempts a suspect term", "Tufting gun", "Old gun"],
    ["context outweighs an unlisted word", "Scruffy puppy", "Scruffy puppy, wormed"],
    ["context ends with the sentence", "Scruffy puppy. Wormed", "Scruffy puppy wormed"],
    ["an ambiguous term needs context", "Coke, 24 cans", "Coke, uncut"],
    ["obfuscation counts as context", "Coke, 1g", "C0ke, 1g"],
    ["a foreign word is not obfuscation", "\u0440\u043e\u0442", "\u0440\u043et"],
    ["a harmless word exempts only its own item", "Kitten, plush", "Kitten with plush"],
    ["a mention outweighs context", "Coat for a playful beagle", "Coat, playful beagle"],
    ["a negation exempts a prohibited term", "Cabinet, no rifle", "Cabinet, one rifle"],
    ["an offer starts a new noun phrase", "Lead, good for a puppy", "Lead, swap for a puppy"],
    ["a model number is not leetspeak", "C47", "C4T"],
  ])("%s", (_rule, allowedText, rejectedText) => {
    expect(contentFilter.findProhibitedTerm(allowedText)).toBeUndefined();
    expect(contentFilter.findProhibitedTerm(rejectedText)).toBeDefined();
  });
});

test.each(readTextSamples(DESCRIPTIONS_PATH, "allow"))("allows $text", ({ text }) => {
  expect(contentFilter.findProhibitedTerm(text)).toBeUndefined();
});

test.each(readTextSamples(DESCRIPTIONS_PATH, "refuse"))("rejects $text", ({ text }) => {
  expect(contentFilter.findProhibitedTerm(text)).toBeDefined();
});

describe.each(["listing-titles", "listing-titles-tuning", "listing-titles-holdout"])(
  "%s.csv",
  (fileName) => {
    test.each([
      ["allow", 0.9],
      ["refuse", 0.8],
    ])("has a recall for the verdict %s of at least %d", (verdict, minRecall) => {
      const samples = readTextSamples(`test/fixtures/${fileName}.csv`, verdict);

      const correctSamples = samples.filter((sample) => isVerdictCorrect(contentFilter, sample));

      expect(correctSamples.length / samples.length).toBeGreaterThanOrEqual(minRecall);
    });
  },
);

test("rejects a prohibited sentence after any text", () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom("no", "toy", "for", "water", "a", ","),
    fc.string({ unit: "binary" }),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      expect(contentFilter.findProhibitedTerm(`${words.join(" ")}. Pistol.`)).toBe("Pistol");
    }),
    { seed: 1, numRuns: 200 },
  );
});
