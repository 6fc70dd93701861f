import { readdirSync, writeFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import {
  createShapePhoto,
  createStubClassifier,
  SOFA_SCORES,
  startDraftApp,
} from "../../../../test/drafting/harness";
import {
  createClient,
  createJpeg,
  createPhotoForm,
  createTemporaryDirectory,
  publishTestListing,
} from "../../../../test/server";
import { getPhotoDirectory, getWordListPath } from "../../paths";
import { createBuiltInGenerator } from "./builtInGenerator";

// The labeler has no dog label, and answers with the nearest animals.
const DOG_SCORES = { labeler: { Goat: 0.05 }, imagenet: { dog: 0.95 } };
const HANDGUN_SCORES = { labeler: { Weapon: 0.8, Handgun: 0.4 }, imagenet: { revolver: 0.8 } };
const STREET_SCORES = { labeler: { Building: 0.9, Bench: 0.2 }, imagenet: { church: 0.5 } };
const WEAK_SCORES = { labeler: { Toy: 0.02 }, imagenet: { vase: 0.03 } };

function startApp(scores = SOFA_SCORES, environment = {}) {
  return startDraftApp(createBuiltInGenerator(createStubClassifier(scores)), environment);
}

function startAppWithOperatorWord(word) {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(getWordListPath(dataDirectory), word);
  return startApp(SOFA_SCORES, { DATA_DIR: dataDirectory });
}

describe("drafts", () => {
  test.for([{}, { type: "item", hint: "", itemName: "" }])(
    "names the photo for %o",
    async (fields) => {
      const app = await startApp();

      expect((await app.requestDraft(fields)).body).toEqual({
        title: "Sofa",
        description: "Sofa, as pictured. Somewhere to put your feet up at the end of the day.",
        category: "furniture",
        condition: "n/a",
        subject: "a sofa",
        alternatives: expect.arrayContaining(["Armchair", "Sofa bed"]),
      });
    },
  );

  test("offers the first guess as an alternative after itemName replaced it", async () => {
    const app = await startApp();
    const { body } = await app.requestDraft({ itemName: "Armchair" });

    expect([body.title, body.alternatives[0]]).toEqual(["Armchair", "Sofa"]);
  });

  test("prefers the guess that the hint's brand makes", async () => {
    const app = await startApp({ labeler: { "Hair dryer": 0.5, Drill: 0.2 }, imagenet: {} });

    expect((await app.requestDraft({ hint: "makita" })).body.title).toBe("Makita drill");
  });

  test("returns text that publishes unchanged", async () => {
    const app = await startApp();
    const { body } = await app.requestDraft({ hint: "IKEA, grey, one leg is loose" });
    const { subject, alternatives, ...fields } = body;

    expect(await publishTestListing(app.user, fields)).toMatchObject(fields);
  });

  test("accepts an animal as the subject of a skill", async () => {
    const app = await startApp(DOG_SCORES);

    expect((await app.requestDraft({ type: "skill" })).body.title).toBe("Dog walking");
  });
});

describe("rejections", () => {
  test.for([
    ["a dog", "prohibited", DOG_SCORES, {}],
    ["a dog with a describing hint", "prohibited", DOG_SCORES, { hint: "Rex, comes with a bed" }],
    ["a handgun", "prohibited", HANDGUN_SCORES, {}],
    ["a handgun as a skill", "prohibited", HANDGUN_SCORES, { type: "skill", hint: "lessons" }],
    ["a street", "unclear", STREET_SCORES, {}],
    ["a photo with only weak scores", "unclear", WEAK_SCORES, {}],
    ["a sofa as a skill", "unclear", { labeler: { Couch: 0.9 }, imagenet: {} }, { type: "skill" }],
  ])("rejects %s as %s", async ([, code, scores, fields]) => {
    const app = await startApp(scores);

    expect(await app.requestDraft(fields)).toMatchObject({ statusCode: 422, body: { code } });
  });

  test.for([
    ["blank", () => createJpeg()],
    ["heavily blurred", () => createShapePhoto(20)],
  ])("rejects a %s photo as unclear, whatever its scores", async ([, createPhoto]) => {
    const app = await startApp();

    expect((await app.requestDraft({}, await createPhoto())).body.code).toBe("unclear");
  });

  test.for(["itemName", "hint"])("lets %s override a rejection", async (field) => {
    const app = await startApp(DOG_SCORES);

    expect((await app.requestDraft({ [field]: "rocking horse" })).body.title).toBe("Rocking horse");
  });

  test.for(["itemName", "hint"])("rejects a prohibited word in %s", async (field) => {
    const app = await startApp();

    expect(await app.requestDraft({ [field]: "hunting rifle" })).toMatchObject({
      statusCode: 422,
      body: { code: "prohibited", field },
    });
  });

  test("rejects an item that the operator prohibits", async () => {
    const app = await startAppWithOperatorWord("sofa");

    expect((await app.requestDraft()).body.code).toBe("prohibited");
  });

  test("omits an alternative that the operator prohibits", async () => {
    const app = await startAppWithOperatorWord("armchair");

    expect((await app.requestDraft()).body.alternatives).not.toContain("Armchair");
  });
});

describe("the request", () => {
  test("needs a session", async () => {
    const { server } = await startApp();
    const form = createPhotoForm(await createShapePhoto());

    expect((await createClient(server).post("/listings/draft", form)).statusCode).toBe(401);
  });

  test("is rejected when the file is not a photo, even with itemName", async () => {
    const app = await startApp();
    const { body } = await app.requestDraft({ itemName: "Sofa" }, Buffer.from("not a photo"));

    expect(body.code).toBe("invalid_photo");
  });

  test.for([
    ["hint", "a".repeat(301)],
    ["itemName", "a".repeat(81)],
    ["type", "service"],
  ])("is rejected for an invalid %s", async ([field, value]) => {
    const app = await startApp();

    expect((await app.requestDraft({ [field]: value })).body.field).toBe(field);
  });

  test("stores no photo", async () => {
    const app = await startApp();
    await app.requestDraft();

    expect(readdirSync(getPhotoDirectory(app.server.dataDirectory))).toEqual([]);
  });

  test("logs neither the form nor the draft", async () => {
    const app = await startApp();
    await app.requestDraft({ hint: "heirloom" });

    expect(app.server.logLines.join("")).not.toMatch(/heirloom|sofa|photo\.jpg|pixels/i);
  });
});
