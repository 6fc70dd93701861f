import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  createUser,
  proposeSwap,
  publishTestListing,
  readBody,
  test,
  uploadPhoto,
} from "../../../../test/server";
import { signInByEmail } from "../../../../test/server/emailSignIn";
import {
  hideAsModerator,
  openReview,
  reportTarget,
  sendText,
} from "../../../../test/server/userActions";
import { DAY_MS, HOUR_MS } from "../../platform/time";
import { getDatabasePath, getPhotoDirectory } from "../../paths";
import { openConnection } from "../../platform/connection";

/** Returns each word that starts with "secret" in the raw bytes of any file in DATA_DIR. */
function findSecrets({ dataDirectory }) {
  const matches = readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), "latin1"))
    .flatMap((content) => content.match(/secret\d[a-z]+\d/g) ?? []);
  return [...new Set(matches)].sort();
}

/** Stores a distinct secret in each kind of personal data that Ada has. */
async function createPersonalData(server) {
  const profile = { displayName: "secret0name0", areaLabel: "secret0area0" };
  const ada = await createUser(server, { ...profile, email: "secret0email0@example.com" });
  const ben = await createUser(server);
  await readBody(signInByEmail(server, ada.email));
  await readBody(ada.patch("/me", { pushToken: "secret0token0" }));
  const texts = { description: "secret0description0", lookingFor: "secret0lookingfor0" };
  const bike = await publishTestListing(ada, texts);
  const guitar = await publishTestListing(ben);
  await ada.put(`/saves/${guitar.id}`);
  await ben.put(`/saves/${bike.id}`);

  const trade = await proposeSwap(ada, bike, guitar, { note: "secret0note0" });
  await readBody(ada.patch(`/listings/${bike.id}`, { title: "secret0title0" }));
  await readBody(ada.patch(`/listings/${bike.id}`, { condition: "fair" }));
  const meetup = { placeLabel: "secret0meetup0", lat: 51.5, lng: 0, time: "2999-01-01T10:00:00Z" };
  await readBody(ada.put(`/trades/${trade.id}/meetup`, meetup));
  const message = await sendText(server, ada, trade, "secret0message0");

  await readBody(reportTarget(ada, "user", ben, { detail: "secret0detail0" }));
  const applyAction = await openReview(server, "message", message, ben);
  await applyAction("dismiss");
  await hideAsModerator(server, await publishTestListing(ada, { title: "secret0hidden0" }));
  return ada;
}

/** Ada has deleted her account while a report on her message is open. */
async function deleteReportedUser(server) {
  const { ada, ben, trade } = await createProposedTrade(server);
  const message = await sendText(server, ada, trade, "secret0message0");
  const applyAction = await openReview(server, "message", message, ben);
  await readBody(ada.delete("/me"));
  await server.runJobs();
  return applyAction;
}

test("no file holds the user's address, name or texts after the purge", async ({ server }) => {
  const ada = await createPersonalData(server);
  expect(findSecrets(server)).toHaveLength(12);

  await readBody(ada.delete("/me"));
  await server.runJobs();

  expect(findSecrets(server)).toEqual([]);
});

test("deletes the avatar, listing photo and unused upload of that user only", async ({
  server,
}) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  const avatar = await uploadPhoto(ada);
  const unusedUpload = await uploadPhoto(ada);
  await readBody(ada.patch("/me", { avatarUrl: avatar.url }));
  await readBody(reportTarget(ben, "listing", bike));

  await readBody(ada.delete("/me"));
  await server.runJobs();

  for (const url of [avatar.url, unusedUpload.url, bike.photoUrls[0], bike.thumbUrl]) {
    expect((await ben.get(url)).statusCode).toBe(404);
  }
  const expectedNames = [guitar.photoUrls[0], guitar.thumbUrl].map((url) => path.basename(url));
  expect(readdirSync(getPhotoDirectory(server.dataDirectory)).sort()).toEqual(expectedNames.sort());
});

test.for([
  [28, ["secret0message0"]],
  [30, []],
])("after %i days an open report holds %j", async ([dayCount, expected], { server }) => {
  await deleteReportedUser(server);

  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runJobs();

  expect(findSecrets(server)).toEqual(expected);
});

test("an open report's snapshot is erased after its review", async ({ server }) => {
  const applyAction = await deleteReportedUser(server);

  await applyAction("dismiss");
  await server.runJobs();

  expect(findSecrets(server)).toEqual([]);
});

test("a purge that a reader blocks is completed by the next run", async ({ server }) => {
  const user = await createUser(server, { displayName: "secret0name0" });
  const reader = openConnection(getDatabasePath(server.dataDirectory));
  reader.exec("BEGIN; SELECT * FROM users");
  server.app.context.database.getValue("PRAGMA busy_timeout = 0");
  await readBody(user.delete("/me"));
  await server.runJobs();
  expect(findSecrets(server)).toEqual(["secret0name0"]);

  reader.close();
  await server.runJobs();

  expect(findSecrets(server)).toEqual([]);
});

test("copies in unused page space are gone within a day", async ({ server }) => {
  const { ada, trade } = await createProposedTrade(server);
  await sendText(server, ada, trade, "secret0message0 ".repeat(100));
  // Leaves a stale copy every time, where B-tree rebalancing leaves one only occasionally.
  server.app.context.database.getValue("PRAGMA secure_delete = OFF");
  await readBody(ada.delete("/me"));
  await server.runJobs();
  expect(findSecrets(server)).toEqual(["secret0message0"]);

  server.clock.advanceTime(23 * HOUR_MS);
  await server.runJobs();

  expect(findSecrets(server)).toEqual([]);
});
