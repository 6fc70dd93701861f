import { generatedDraftSchema, generateDraftEndpoint } from "@overfence/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { composeForPhoto } from "../../../../test/drafting/harness";
import { ITEM_ENTRIES, SKILL_ENTRIES } from "./catalog/catalog";
import { WORDS_BY_CLASS } from "./hints/vocabulary";

const PROPERTY_OPTIONS = { seed: 6, numRuns: 1000 };
const { multipartSchema } = generateDraftEndpoint;

const wordArbitrary = fc.oneof(
  fc.constantFrom(...[...ITEM_ENTRIES, ...SKILL_ENTRIES].map(({ name }) => name)),
  fc.constantFrom(...Object.values(WORDS_BY_CLASS)).chain((words) => fc.constantFrom(...words)),
  fc.constantFrom(",", ".", "!", "(", ")", "-", "and", "for", "54cm", "🎸", "ß", "椅子"),
  fc.string({ unit: "grapheme", maxLength: 6 }),
);

function createTextArbitrary(maxWordCount) {
  return fc
    .array(wordArbitrary, { maxLength: maxWordCount, size: "max" })
    .map((words) => words.join(" "));
}

function expectDraftWithinContract(fields) {
  const draft = composeForPhoto("guitar", multipartSchema.validateSync(fields));

  expect(generatedDraftSchema.isValidSync(draft), JSON.stringify(draft)).toBe(true);
}

test.for([
  { hint: "tv" },
  { hint: "x" },
  { hint: "🙂".repeat(300) },
  { hint: `${"very ".repeat(59)}sofa` },
  { hint: `it's a ${"z".repeat(290)}` },
  { hint: `lessons for ${"z".repeat(280)}`, type: "skill" },
  { hint: "a. ".repeat(100) },
  { itemName: "x" },
  { itemName: "?" },
  { itemName: "ß".repeat(80), hint: "ß,".repeat(150) },
])("extreme input %# gives a draft within the contract", (fields) => {
  expectDraftWithinContract(fields);
});

test("any valid input gives a draft within the contract", () => {
  const fieldsArbitrary = fc
    .record({
      type: fc.constantFrom("item", "skill"),
      itemName: fc.oneof(fc.constant(""), createTextArbitrary(6)),
      hint: createTextArbitrary(25),
    })
    .filter((fields) => multipartSchema.isValidSync(fields));

  fc.assert(fc.property(fieldsArbitrary, expectDraftWithinContract), PROPERTY_OPTIONS);
});

test("a flaw anywhere in a hint stays in the description", () => {
  const property = fc.property(createTextArbitrary(6), createTextArbitrary(6), (prefix, suffix) => {
    const fields = multipartSchema.validateSync({ hint: `${prefix} broken ${suffix}` });

    expect(composeForPhoto("guitar", fields).description).toMatch(/broken/i);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
