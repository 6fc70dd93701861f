import { readdirSync, rmSync } from "node:fs";
import path from "node:path";
import { expect } from "vitest";
import {
  createUser,
  publishTestListing,
  readBody,
  test,
  uploadPhoto,
} from "../../../../test/server";
import { DAY_MS, HOUR_MS } from "../../platform/time";

async function runCleanup(server, delayMs = DAY_MS) {
  server.clock.advanceTime(delayMs);
  await server.runJobs();
}

function expectStoredUploads(server, uploads) {
  const expectedNames = uploads.flatMap(({ url, thumbUrl }) => [
    path.basename(url),
    path.basename(thumbUrl),
  ]);
  expect(readdirSync(server.app.context.photoDirectory).sort()).toEqual(expectedNames.sort());
}

test("keeps an unused upload for a day", async ({ server }) => {
  const upload = await uploadPhoto(await createUser(server));

  await runCleanup(server, DAY_MS - HOUR_MS);

  expectStoredUploads(server, [upload]);
});

test("deletes an unused upload after a day", async ({ server }) => {
  await uploadPhoto(await createUser(server));

  await runCleanup(server);

  expectStoredUploads(server, []);
});

test("deletes the thumbnail of an upload whose photo file is missing", async ({ server }) => {
  const { url } = await uploadPhoto(await createUser(server));
  rmSync(path.join(server.app.context.photoDirectory, path.basename(url)));

  await runCleanup(server);

  expectStoredUploads(server, []);
});

test("rejects a listing with a deleted upload as upload_missing", async ({ server }) => {
  const user = await createUser(server);
  const { url } = await uploadPhoto(user);

  await runCleanup(server);

  await expect(publishTestListing(user, { photoUrls: [url] })).rejects.toThrow(
    /422.*upload_missing/,
  );
});

test("deletes a replaced avatar and keeps the new one", async ({ server }) => {
  const user = await createUser(server);
  await readBody(user.patch("/me", { avatarUrl: (await uploadPhoto(user)).url }));
  await runCleanup(server);
  const newAvatar = await uploadPhoto(user);

  await readBody(user.patch("/me", { avatarUrl: newAvatar.url }));
  await runCleanup(server);

  expectStoredUploads(server, [newAvatar]);
});

test("deletes only the photo that an edit removed from a listing", async ({ server }) => {
  const user = await createUser(server);
  const [removedUpload, keptUpload] = [await uploadPhoto(user), await uploadPhoto(user)];
  const listing = await publishTestListing(user, {
    photoUrls: [removedUpload.url, keptUpload.url],
  });
  await runCleanup(server);

  await readBody(user.patch(`/listings/${listing.id}`, { photoUrls: [keptUpload.url] }));
  await server.runJobs();

  expectStoredUploads(server, [keptUpload]);
});

test("deletes the photos of a deleted listing", async ({ server }) => {
  const user = await createUser(server);
  const listing = await publishTestListing(user);
  await runCleanup(server);

  await readBody(user.delete(`/listings/${listing.id}`));
  await server.runJobs();

  expectStoredUploads(server, []);
});

test("keeps a deleted listing's photo that another listing uses", async ({ server }) => {
  const user = await createUser(server);
  const upload = await uploadPhoto(user);
  const listing = await publishTestListing(user, { photoUrls: [upload.url] });
  await publishTestListing(user, { photoUrls: [upload.url] });

  await readBody(user.delete(`/listings/${listing.id}`));
  await runCleanup(server);

  expectStoredUploads(server, [upload]);
});

test("keeps a deleted listing's photo that an open report shows", async ({ server }) => {
  const [owner, reporter] = [await createUser(server), await createUser(server)];
  const upload = await uploadPhoto(owner);
  const listing = await publishTestListing(owner, { photoUrls: [upload.url] });
  await readBody(
    reporter.post("/reports", { targetType: "listing", targetId: listing.id, reason: "scam" }),
  );

  await readBody(owner.delete(`/listings/${listing.id}`));
  await runCleanup(server);

  expectStoredUploads(server, [upload]);
});
