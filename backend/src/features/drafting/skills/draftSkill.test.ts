import { expect, test } from "vitest";
import { composeForPhoto } from "../../../../../test/drafting/harness";

function composeSkill(photoItemName, hint, itemName = "") {
  return composeForPhoto(photoItemName, { type: "skill", hint, itemName });
}

test("the photo supplies the subject of the hint's service", () => {
  expect(composeSkill("acoustic guitar", "lessons for kids on Saturdays")).toMatchObject({
    title: "Guitar lessons for kids",
    description: "I offer guitar lessons for kids on Saturdays.",
    category: "skills",
    subject: "guitar lessons",
  });
});

test.for([
  ["guitar", "", "Guitar lessons"],
  ["guitar", "10 years teaching experience", "Guitar lessons"],
  ["guitar", "I speak Spanish", "Guitar lessons"],
  ["guitar", "30 minute lessons", "30 minute guitar lessons"],
  ["camera", "repairs", "Camera repairs"],
  ["sewing machine", "classes for adults", "Sewing classes for adults"],
  ["bike", "I can fix anything", "Bike repairs"],
])("a %s with the hint %j is titled %j", ([photoItemName, hint, expectedTitle]) => {
  expect(composeSkill(photoItemName, hint).title).toBe(expectedTitle);
});

test.for([
  ["dog walking on weekdays", "Dog walking"],
  ["Baby sitting", "Babysitting"],
  ["Tarot readings", "Tarot readings"],
  ["Thai cooking", "Thai cooking lessons"],
  ["Yoga for beginners in the park", "Yoga classes for beginners"],
  ["tutoring in chemistry", "Tutoring in chemistry"],
  ["Qualified plumber", "Plumbing"],
  ["I can teach Spanish to beginners", "Spanish lessons"],
  ["I fix bikes", "Bike repairs"],
  ["I can mow your lawn", "Lawn mowing"],
  ["happy to help with maths homework", "Help with maths homework"],
])("the hint %j overrides the photo", ([hint, expectedTitle]) => {
  expect(composeSkill("guitar", hint).title).toBe(expectedTitle);
});

test.for([
  ["", "I offer guitar lessons."],
  ["weekends only, beginners welcome", "I offer guitar lessons. Weekends only, beginners welcome."],
  ["Polish lessons online", "I offer Polish lessons online."],
  ["I can teach guitar to anyone", "I can teach guitar to anyone."],
])("the hint %j gives the description %j", ([hint, expectedDescription]) => {
  expect(composeSkill("guitar", hint).description).toBe(expectedDescription);
});

test("an alternative replaces the photo as the subject of the hint's service", () => {
  expect(composeSkill("guitar", "lessons for kids", "Piano lessons").title).toBe(
    "Piano lessons for kids",
  );
});

test("a typed title that is not a service opens the description unchanged", () => {
  expect(composeSkill("guitar", "weekends", "Need a hand?").description).toBe(
    "Need a hand? Weekends.",
  );
});

test("a flaw in the hint gives a skill no condition", () => {
  expect(composeSkill("bike", "repairs for broken bikes").condition).toBe("n/a");
});
