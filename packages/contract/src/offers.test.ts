import { expect, test } from "vitest";
import { offerTermsSchema, parseCashAmount } from "./offers";

test.each([
  ["", 0],
  ["0", 0],
  [" 50 ", 50],
  ["1200", 1200],
  ["1,200", 1200],
  ["1 200", 1200],
  ["1\u202F200 €", 1200],
  ["$1,200", 1200],
  ["１，２００", 1200],
  ["١٢٠٠", 1200],
])("parseCashAmount reads %j as %i", (text, expected) => {
  expect(parseCashAmount(text)).toBe(expected);
});

test.each(["12.50", "12,50", "1.200", "0,500", "1,2000", ",200", "-5", "1e3", "0x10", "ten"])(
  "parseCashAmount returns NaN for %j",
  (text) => {
    expect(parseCashAmount(text)).toBeNaN();
  },
);

test.each([0, 1, 5000, "5,000"])("offerTermsSchema accepts cashAmount %j", (cashAmount) => {
  expect(offerTermsSchema.isValidSync({ cashAmount })).toBe(true);
});

test.each([-1, 12.5, 5001, "5,001", "12.50"])(
  "offerTermsSchema explains why cashAmount %j is invalid",
  (cashAmount) => {
    expect(() => offerTermsSchema.validateSync({ cashAmount })).toThrow(
      "Cash must be a whole amount up to 5,000.",
    );
  },
);
