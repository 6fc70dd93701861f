import { describe, expect, test } from "vitest";
import { detectCondition } from "./detectCondition";

const TEXTS_BY_CONDITION = {
  new: [
    "new",
    "Brand new!",
    "IKEA, brand-new in box",
    "never worn",
    "unwanted gift, BNIB",
    "unused, works great",
    "it's new",
  ],
  like_new: [
    "barely used",
    "Like new",
    "good as new",
    "only worn once",
    "hardly ever used",
    "mint condition, no scratches",
    "new, used twice",
  ],
  good: [
    "good condition",
    "works fine",
    "a few scratches",
    "small stain on one arm",
    "like new apart from a scuff",
    "not broken, works well",
    "excellent condition, tiny chip",
  ],
  fair: [
    "not new, switch is broken",
    "CRACKED SCREEN",
    "doesn’t work",
    "wont turn on",
    "needs new tyres",
    "heavily scratched",
    "like new but one leg is bent",
    "no scratches, broken hinge",
    "one piece missing",
    "not in good condition",
    "for spares",
  ],
  "n/a": [
    "",
    "not new",
    "new strings",
    "brand new battery",
    "isn't like new",
    "bought new in 2019",
    "no rips, stains or tears",
    "no missing pieces",
    "nothing is broken",
    "rust-free",
    "mint green",
    "box is damaged",
    "Canon 5D Mark II",
    "never used outdoors",
    "from Marks and Spencer",
  ],
};

describe.for(Object.entries(TEXTS_BY_CONDITION))("%s", ([expectedCondition, texts]) => {
  test.for(texts)("is the condition of %j", (text) => {
    expect(detectCondition(text)).toBe(expectedCondition);
  });
});
