import { describe, expect, test } from "vitest";
import { composeForPhoto } from "../../../../../test/drafting/harness";

describe("a hint", () => {
  test.for([
    ["guitar case", "Guitar case", "music"],
    ["violin case, zip is broken", "Violin case", "music"],
    ["case for iPhone 12", "Case for iPhone 12", "electronics"],
    ["oak table lamp", "Oak table lamp", "home"],
    ["battery powered drill", "Battery powered drill", "tools"],
    ["2 bar stools", "2 bar stools", "furniture"],
    ["head phones, sony", "Sony headphones", "electronics"],
    ["a t shirt", "T-shirt", "clothing"],
    ["LAWNMOWER", "Lawn mower", "tools"],
    ["iphone 12 128GB unlocked", "iPhone 12 128GB", "electronics"],
    ["Solid Oak Dining Table and 4 chairs", "Solid oak dining table and 4 chairs", "furniture"],
    ["I'm swapping my old tent, sleeps 4", "Old tent", "sports"],
    ["my kids outgrew this scooter", "Scooter", "sports"],
    ["microwave doesn't work", "Microwave", "home"],
    ["barely used, Trek, bike (54cm)", "Trek bike, 54cm", "sports"],
    ["Yamaha keyboard with stand", "Yamaha keyboard with stand", "music"],
    ["diamond ring", "Diamond ring", "clothing"],
    ["hand knitted scarf", "Hand-knitted scarf", "handmade"],
    ["it's a Moog theremin", "Moog theremin", "music"],
    ["guitar lessons for beginners", "Guitar lessons for beginners", "skills"],
  ])("%j names the item, whatever the photo", ([hint, title, category]) => {
    expect(composeForPhoto("vase", { hint })).toMatchObject({ title, category });
  });

  test.for([
    ["switch is broken", "Lamp"],
    ["E27 bulb", "Lamp"],
    ["5 years old, ice maker broken", "Fridge"],
    ["comes with a stool, lamp", "Piano"],
    ["new strings", "Guitar"],
    ["suits beginners", "Guitar"],
    ["amp included", "Guitar"],
    ["flat tyre", "Bike"],
    ["bike chain is rusty", "Bike"],
    ["glass top", "Table"],
    ["one chair is wobbly", "Table"],
    ["3 drawers", "Desk"],
    ["mattress not included", "Bed"],
    ["dishwasher safe", "Mug"],
    ["camera doesn't focus", "Phone"],
    ["pulls out into a bed", "Sofa"],
    ["would swap for a guitar", "Sofa"],
    ["red, blue and green", "Rug"],
  ])("%j only describes the %s", ([hint, title]) => {
    expect(composeForPhoto(title.toLowerCase(), { hint }).title).toBe(title);
  });

  test("takes the meaning of an ambiguous name from the photo", () => {
    expect(composeForPhoto("music keyboard", { hint: "keyboard" }).category).toBe("music");
  });

  test("with an unknown first word offers it as an alternative", () => {
    expect(composeForPhoto("radio", { hint: "theremin" }).alternatives).toEqual(["Theremin"]);
  });

  test.for([
    ["new kettle", "new"],
    ["New Balance trainers", "n/a"],
    ["not new, switch is broken", "fair"],
  ])("%j gives the condition %s", ([hint, expectedCondition]) => {
    expect(composeForPhoto("lamp", { hint }).condition).toBe(expectedCondition);
  });
});

describe("the description", () => {
  test.for([
    ["rocking chair", "", "Rocking chair, as pictured. A classic seat for a reading corner."],
    ["bike", "Trek, 54cm, barely used", "Trek bike, 54cm, as pictured. Barely used."],
    ["lamp", "not new, switch is broken", "Lamp, as pictured. Not new, switch is broken."],
    ["boots", "leather, brown, uk 9", "Pair of brown leather boots, UK 9, as pictured."],
    ["plate", "set of 6", "Plates, set of 6, as pictured."],
    ["sofa", "sofa with a small tear", "Sofa with a small tear, as pictured."],
    ["sofa", "so comfy! i can deliver", "Sofa, as pictured. So comfy! I can deliver."],
    ["desk", "the desk is in good condition", "Desk, as pictured. In good condition."],
    ["rug", "approx. 2m, NEEDS A CLEAN", "Rug, as pictured. Approx. 2m, NEEDS A CLEAN."],
    ["sofa", "почти новый 🙂", "Sofa, as pictured. Почти новый 🙂"],
  ])("of a %s with the hint %j is %j", ([photoItemName, hint, expectedDescription]) => {
    expect(composeForPhoto(photoItemName, { hint }).description).toBe(expectedDescription);
  });

  test("omits the catalog's sentence for a synonym", () => {
    expect(composeForPhoto("rake", { itemName: "Hoe" }).description).toBe("Hoe, as pictured.");
  });
});

describe("itemName", () => {
  test("overrides an item that the hint names", () => {
    expect(composeForPhoto("sofa", { itemName: "Stool", hint: "a chair" }).title).toBe("Stool");
  });

  test("from the catalog takes the hint's attributes", () => {
    const draft = composeForPhoto("sofa", { itemName: "Armchair", hint: "ikea, blue" });

    expect(draft.title).toBe("Blue IKEA armchair");
  });

  test.for(["My lovely old armchair!", "Flux capacitor", "Диван", "iPad & case (2019)"])(
    "%j is the title as typed",
    (itemName) => {
      expect(composeForPhoto("vase", { itemName, hint: "blue" }).title).toBe(itemName);
    },
  );

  test("in free text still decides the category", () => {
    expect(composeForPhoto("vase", { itemName: "Must go: old drill" }).category).toBe("tools");
  });

  test.for([
    ["Armchair", "an armchair"],
    ["Ukulele", "a ukulele"],
    ["MP3 player", "an MP3 player"],
    ["Boots", "a pair of boots"],
    ["Headset", "a headset"],
    ["Dress", "a dress"],
    ["Camera lens", "a camera lens"],
    ["Chest of drawers", "a chest of drawers"],
    ["Books", "books"],
    ["Cutlery", "cutlery"],
    ["Flux capacitor", "“Flux capacitor”"],
  ])("%j has the subject %j", ([itemName, expectedSubject]) => {
    expect(composeForPhoto("vase", { itemName }).subject).toBe(expectedSubject);
  });
});
