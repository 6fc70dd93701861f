import { generatedDraftSchema } from "@overfence/contract";
import { expect, test } from "vitest";
import { loadContentFilter } from "../../contentFilter/contentFilter";
import { composeDraft } from "../builtInGenerator";
import { tokenizeText } from "../hints/lexicon";
import { capitalizeText } from "../text/grammar";
import { getRootItem, ITEM_ENTRIES, SKILL_ENTRIES } from "./catalog";

// This directory has no operator's list, so only the bundled lists apply.
const contentFilter = loadContentFilter(import.meta.dirname);

const ENTRIES = [
  ...ITEM_ENTRIES.map((item) => ({ ...item, type: "item" })),
  ...SKILL_ENTRIES.map((skill) => ({ ...skill, type: "skill", category: "skills" })),
];

/** Drafts as the app does when the user taps the entry's chip. */
function composeFromChip({ name, type }) {
  return composeDraft({ type, itemName: capitalizeText(name) }, { items: [] });
}

function listNames(entries) {
  return entries.map(({ name }) => name);
}

test("has at least 600 items and skills", () => {
  expect(ENTRIES.length).toBeGreaterThanOrEqual(600);
});

test("has no duplicate name", () => {
  const names = listNames(ENTRIES);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test("every parent exists and has no parent", () => {
  expect(listNames(ITEM_ENTRIES.filter((item) => getRootItem(item).parent))).toEqual([]);
});

test("every part is a catalog word", () => {
  const parts = ITEM_ENTRIES.flatMap((item) => item.parts ?? []);

  expect(parts.filter((part) => tokenizeText(part)[0].items.length === 0)).toEqual([]);
});

test("every chip redrafts as its own entry", () => {
  const mismatchedEntries = ENTRIES.filter((entry) => {
    const { title, category } = composeFromChip(entry);
    return title !== capitalizeText(entry.name) || category !== entry.category;
  });

  expect(listNames(mismatchedEntries)).toEqual([]);
});

test("every synonym names its entry in a hint", () => {
  const unrecognizedSynonyms = ITEM_ENTRIES.flatMap((item) =>
    (item.synonyms ?? []).filter((synonym) => !tokenizeText(synonym)[0].items.includes(item)),
  );

  expect(unrecognizedSynonyms).toEqual([]);
});

test("every entry's draft satisfies the contract", () => {
  const drafts = ENTRIES.map(composeFromChip);

  expect(drafts.filter((draft) => !generatedDraftSchema.isValidSync(draft))).toEqual([]);
});

test("every entry's draft passes the content filter", () => {
  const texts = ENTRIES.map(composeFromChip).flatMap((draft) => [draft.title, draft.description]);

  expect(texts.filter((text) => contentFilter.findProhibitedTerm(text))).toEqual([]);
});

test("no entry's name implies a condition", () => {
  const entries = ENTRIES.filter((entry) => composeFromChip(entry).condition !== "n/a");

  expect(listNames(entries)).toEqual([]);
});
