import { copyFileSync, existsSync, readdirSync, statSync, truncateSync } from "node:fs";
import { copyFile } from "node:fs/promises";
import path from "node:path";
import { afterEach, expect, vi } from "vitest";
import { createBackup } from "../../backend/src/backup";
import { getPhotoDirectory } from "../../backend/src/paths";
import { DAY_MS } from "../../backend/src/platform/time";
import { createUser, publishTestListing, readBody, test, uploadPhoto } from "../server";
import { accessDatabase } from "./support/databaseFile";
import { createTestDirectory } from "./support/fixtures";

// The real copyFile runs, but a test can make the server act just before a call.
vi.mock("node:fs/promises", async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, copyFile: vi.fn(original.copyFile) };
});
afterEach(() => copyFile.mockReset());

/** Runs `action` just before the backup copies each full-size photo. */
function interceptPhotoCopies(action) {
  copyFile.mockImplementation(async (sourcePath, outputPath) => {
    if (sourcePath.endsWith(".jpg")) await action();
    copyFileSync(sourcePath, outputPath);
  });
}

/** Gives `listing` a new photo, and lets the cleanup job delete the previous one. */
async function replacePhoto(server, owner, listing) {
  const upload = await uploadPhoto(owner);
  await readBody(owner.patch(`/listings/${listing.id}`, { photoUrls: [upload.url] }));
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();
  return upload;
}

/** Creates a backup, and returns the photo URLs that its database and its files each have. */
async function listBackedUpPhotos(server) {
  const outputDirectory = createTestDirectory();
  await createBackup(server.dataDirectory, outputDirectory);
  return {
    databaseUrls: accessDatabase(outputDirectory, (connection) =>
      connection.prepare("SELECT url FROM media UNION SELECT thumb_url FROM media").pluck().all(),
    ),
    fileUrls: readdirSync(getPhotoDirectory(outputDirectory)).map((name) => `/media/${name}`),
  };
}

function createExpectedPhotos({ url, thumbUrl }) {
  const urls = [url, thumbUrl].sort();
  return { databaseUrls: urls, fileUrls: urls };
}

test("photos that are deleted just before their copy cause a newer snapshot", async ({
  server,
}) => {
  const owner = await createUser(server);
  const listing = await publishTestListing(owner);
  const replacements = [];
  interceptPhotoCopies(async () => {
    if (replacements.length < 3) replacements.push(await replacePhoto(server, owner, listing));
  });

  const photos = await listBackedUpPhotos(server);

  expect(photos).toEqual(createExpectedPhotos(replacements[2]));
});

test("a copied photo that is deleted before the snapshot is left out", async ({ server }) => {
  const owner = await createUser(server);
  await publishTestListing(owner);
  await publishTestListing(owner);
  let copyCount = 0;
  interceptPhotoCopies(async () => {
    if (++copyCount !== 2) return;
    await owner.delete("/me");
    await server.runJobs();
  });

  expect(await listBackedUpPhotos(server)).toEqual({ databaseUrls: [], fileUrls: [] });
});

test("an upload that no listing uses yet is backed up", async ({ server }) => {
  const upload = await uploadPhoto(await createUser(server));

  expect(await listBackedUpPhotos(server)).toEqual(createExpectedPhotos(upload));
});

test("a half-written upload is left out", async ({ server }) => {
  const { url } = await uploadPhoto(await createUser(server));
  const filePath = path.join(getPhotoDirectory(server.dataDirectory), path.basename(url));
  truncateSync(filePath, statSync(filePath).size - 10);

  expect(await listBackedUpPhotos(server)).toEqual({ databaseUrls: [], fileUrls: [] });
});

test("DIR does not exist while the backup is incomplete", async ({ server }) => {
  await publishTestListing(await createUser(server));
  const outputDirectory = path.join(createTestDirectory(), "backup");
  const existenceChecks = [];
  interceptPhotoCopies(() => existenceChecks.push(existsSync(outputDirectory)));

  await createBackup(server.dataDirectory, outputDirectory);

  expect(existenceChecks).toEqual([false]);
});
