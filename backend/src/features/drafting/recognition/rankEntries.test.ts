import { expect, test } from "vitest";
import { rankItems } from "./rankEntries";

function rankNames(labeler, imagenet = {}) {
  return rankItems({ labeler, imagenet }).map(({ entry }) => entry.name);
}

test("ranks an item that both models support above one that a single model favours", () => {
  expect(rankNames({ Lamp: 0.5, Teapot: 0.3 }, { teapot: 0.3 })[0]).toBe("teapot");
});

test("names the child when it explains most of its parent's score", () => {
  expect(rankNames({ Furniture: 1, Chair: 0.7 }, { "rocking chair": 0.95 })[0]).toBe(
    "rocking chair",
  );
});

test("names the parent when the evidence is split between its children", () => {
  const imagenet = { "acoustic guitar": 0.45, "electric guitar": 0.5 };

  expect(rankNames({ Guitar: 0.8 }, imagenet)[0]).toBe("guitar");
});

test("names the item rather than the table that it lies on", () => {
  expect(rankNames({ Furniture: 0.5, Table: 0.45 }, { toaster: 0.5 })[0]).toBe("toaster");
});

test("offers a lookalike that no model has a label for", () => {
  expect(rankNames({ Guitar: 0.8 }, { "acoustic guitar": 0.9 }).slice(0, 5)).toContain("ukulele");
});

test("ranks nothing without scores", () => {
  expect(rankNames({})).toEqual([]);
});

test("prefers the category that several labels support", () => {
  expect(rankNames({ Chainsaw: 0.3, Projector: 0.33, Printer: 0.3, Laptop: 0.2 })[0]).toBe(
    "projector",
  );
});
