import { describe, expect, test } from "vitest";
import { createTextSchema, normalizeDigits } from "./fields";

describe("createTextSchema", () => {
  const titleSchema = createTextSchema({ label: "Title", minLength: 3, maxLength: 10 });

  test.each([
    ["surrounding spaces", "  Red bike\u00A0", "Red bike"],
    ["inner whitespace", "Red \t\n bike", "Red bike"],
    ["a decomposed accent", "Cafe\u0301", "Café"],
    ["control characters", "Bi\u0000k\u001Be", "Bike"],
    ["a zero-width space", "Bi\u200Bke", "Bike"],
    ["bidirectional controls", "\u202EBi\u2067ke", "Bike"],
    ["a lone surrogate", "Bike\uD83C", "Bike"],
  ])("normalizes %s", (_description, text, expected) => {
    expect(titleSchema.validateSync(text)).toBe(expected);
  });

  test.each(["🎸🎸🎸", "자전거", "👩\u200D🔧❤\uFE0F", "می\u200Cخواهم", "½ m²"])(
    "keeps %j as typed",
    (text) => {
      expect(titleSchema.validateSync(text)).toBe(text);
    },
  );

  test.each(["🎸🎸", " ab ", "\u200D\u200D\u200D", "\u3164 \u2060"])("%j is too short", (text) => {
    expect(() => titleSchema.validateSync(text)).toThrow("Title needs at least 3 characters.");
  });

  test("names the maximum length", () => {
    expect(() => titleSchema.validateSync("a".repeat(11))).toThrow("at most 10 characters");
  });

  test("keeps the line breaks of multiline text", () => {
    const noteSchema = createTextSchema({ label: "Note", maxLength: 20, multiline: true });

    expect(noteSchema.validateSync("One\r\n\r\nTwo\n")).toBe("One\n\nTwo");
  });
});

test.each(["０１２３４５６７８９", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])(
  "normalizeDigits converts %s",
  (digits) => {
    expect(normalizeDigits(digits)).toBe("0123456789");
  },
);
