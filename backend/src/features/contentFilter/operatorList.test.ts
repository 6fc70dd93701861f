import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createTemporaryDirectory } from "../../../../test/server";
import { loadContentFilter } from "./contentFilter";

function loadOperatorList(source) {
  const dataDirectory = createTemporaryDirectory();
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  writeFileSync(path.join(dataDirectory, "prohibited-words.txt"), source);
  return loadContentFilter(dataDirectory);
}

test.each([
  ["a word", "ivory", "Ivory figurine", "Ivory"],
  ["a plural", "firework", "Box of fireworks", "fireworks"],
  ["an obfuscated word", "ivory", "Carved iv0ry", "iv0ry"],
  ["a phrase", "ivory, Rhino Horn # protected", "Old rhino-horn cup", "rhino-horn"],
  ["a word in another script", "권총", "권총 팝니다", "권총"],
  ["a word in a Windows file", "\ufeffivory\r\nfur\r\n", "Real ivory", "ivory"],
  ["a bundled allowed phrase", "glue gun", "Hot glue gun", "glue gun"],
  ["a suspect word of a bundled topic", "[suspect: animals]\nemu", "Two baby emus", "emus"],
  [
    "a word in a new topic",
    "[ambiguous: drink]\nport\n[context: drink]\n{n} abv",
    "Port, 20 abv",
    "Port",
  ],
  ["a bundled word", "ivory", "Pistol", "Pistol"],
])("rejects %s", (_description, source, text, expectedTerm) => {
  expect(loadOperatorList(source).findProhibitedTerm(text)).toBe(expectedTerm);
});

test("allows a bundled word that the operator lists as allowed", () => {
  const contentFilter = loadOperatorList("[allowed]\ncrossbow");

  expect(contentFilter.findProhibitedTerm("Two crossbows")).toBeUndefined();
});

test("ignores entries without letters or digits", () => {
  const contentFilter = loadOperatorList("---\n*");

  expect(contentFilter.findProhibitedTerm("Shirt --- size S *")).toBeUndefined();
});

test("throws with the line number of an invalid header", () => {
  expect(() => loadOperatorList("ivory\n[banned]")).toThrow(
    /prohibited-words\.txt:2: .*"\[banned\]"/,
  );
});
