import { cpSync, readFileSync } from "node:fs";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { getPhotoDirectory } from "../../backend/src/paths";
import {
  createClient,
  createTemporaryDirectory,
  listItems,
  readBody,
  startTestServer,
} from "../server";
import { signInByEmail } from "../server/emailSignIn";
import { accessDatabase } from "./support/databaseFile";

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "../fixtures/firstFormat");

function restoreFixture() {
  const dataDirectory = createTemporaryDirectory();
  const sql = readFileSync(path.join(FIXTURE_DIRECTORY, "database.sql"), "utf8");
  accessDatabase(dataDirectory, (connection) => connection.unsafeMode().exec(sql));
  cpSync(getPhotoDirectory(FIXTURE_DIRECTORY), getPhotoDirectory(dataDirectory), {
    recursive: true,
  });
  return dataDirectory;
}

const server = await startTestServer({ environment: { DATA_DIR: restoreFixture() } });
afterAll(() => server.dispose());
const ada = createClient(server, await readBody(signInByEmail(server, "ada@example.com")));

test("the account keeps its profile", async () => {
  expect(await readBody(ada.get("/me"))).toMatchObject({
    displayName: "Ada",
    areaLabel: "Hackney",
  });
});

test.each(["/listings", "/listings?q=skateboard", "/saves"])("%s has the listing", async (url) => {
  expect(await listItems(ada, url)).toMatchObject([{ title: "Skateboard", saved: true }]);
});

test("the listing keeps its photo", async () => {
  const [card] = await listItems(ada, "/listings");
  const [photoUrl] = (await readBody(ada.get(`/listings/${card.id}`))).photoUrls;
  const fixturePath = path.join(getPhotoDirectory(FIXTURE_DIRECTORY), path.basename(photoUrl));

  expect(await readBody(ada.get(photoUrl))).toEqual(readFileSync(fixturePath));
});

test("the match keeps both listings", async () => {
  expect(await listItems(ada, "/matches")).toMatchObject([
    { ownListings: [{ title: "Bike" }], counterpartListings: [{ title: "Skateboard" }] },
  ]);
});

test("the trade keeps its state and terms", async () => {
  expect(await listItems(ada, "/trades")).toMatchObject([
    {
      state: "accepted",
      counterpart: { displayName: "Ben" },
      offer: { cashAmount: 20, listings: [{ title: "Tent" }, { title: "Kayak" }] },
    },
  ]);
});

test("the thread keeps its message", async () => {
  const [{ threadId }] = await listItems(ada, "/trades");

  const messages = await listItems(ada, `/threads/${threadId}/messages`);

  expect(messages.at(-1).text).toBe("See you on Saturday");
});
