import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { createDraftGenerator } from "../../backend/src/adapters/createDraftGenerator";
import { loadConfig } from "../../backend/src/config";
import { createLogger } from "../../backend/src/platform/logger";
import { renderPicture } from "../../dev/server/seed/pictures";
import { startDraftApp, startLoopbackServer } from "../drafting/harness";
import { createJpeg, createServerEnvironment, createTemporaryDirectory } from "../server";

let app;

beforeEach(async () => {
  const environment = createServerEnvironment({
    DATA_DIR: createTemporaryDirectory(),
    MODEL_DIR: process.env.MODEL_DIR,
    MODEL_BASE_URL: await startLoopbackServer((_, response) => response.writeHead(404).end()),
  });
  const config = loadConfig({ ...environment, SMTP_URL: "smtp://127.0.0.1" });
  app = await startDraftApp(createDraftGenerator(config, createLogger("warn")), environment);
  await app.waitForModelStatus("ready");
});

async function draftPicture(emojiName, fields = {}) {
  return (await app.requestDraft(fields, await renderPicture(emojiName))).body;
}

test.for([
  ["guitar", /guitar/i, "music"],
  ["laptop", /laptop/i, "electronics"],
  ["teapot", /teapot/i, "home"],
  ["chair", /chair/i, "furniture"],
])("names a picture of a %s", async ([emojiName, titlePattern, category]) => {
  expect(await draftPicture(emojiName)).toMatchObject({
    title: expect.stringMatching(titlePattern),
    category,
  });
});

test("names a picture that EXIF metadata rotates", async () => {
  const photo = sharp(await renderPicture("chair"))
    .rotate(180)
    .withMetadata({ orientation: 3 });

  expect((await app.requestDraft({}, await photo.toBuffer())).body.title).toMatch(/chair/i);
});

test("keeps a flaw that the hint describes", async () => {
  expect(await draftPicture("teapot", { hint: "not new, lid is broken" })).toMatchObject({
    title: "Teapot",
    description: "Teapot, as pictured. Not new, lid is broken.",
    condition: "fair",
  });
});

test("takes the subject of a skill from the picture", async () => {
  const fields = { type: "skill", hint: "lessons for kids on Saturdays" };

  expect((await draftPicture("guitar", fields)).title).toBe("Guitar lessons for kids");
});

test("redrafts as an alternative", async () => {
  const [itemName] = (await draftPicture("laptop")).alternatives;

  expect((await draftPicture("laptop", { itemName })).title).toBe(itemName);
});

test("rejects an animal as prohibited", async () => {
  expect((await draftPicture("rooster")).code).toBe("prohibited");
});

test("rejects a blank photo as unclear", async () => {
  expect((await app.requestDraft({}, await createJpeg())).body.code).toBe("unclear");
});

test("answers each concurrent request about its own picture", async () => {
  const drafts = await Promise.all(
    ["teapot", "laptop", "camera"].map((name) => draftPicture(name)),
  );

  expect(drafts.map(({ title }) => title)).toEqual(["Teapot", "Laptop", "Camera"]);
});
