import { existsSync, renameSync } from "node:fs";
import { expect } from "vitest";
import { convertToHttpError } from "../../backend/src/platform/errorHandler";
import { listInvariantViolations } from "../../bench/durability/invariants";
import {
  createJpeg,
  createPhotoForm,
  createProposedTrade,
  createTraders,
  listItems,
  openSocket,
  test,
} from "../server";
import { startServerProcess } from "../server/serverProcess";
import { createTestDirectory } from "./support/fixtures";

/** SQLite raises a limit below the current size to that size, so 1 stops all growth. */
function setMaxPageCount(server, pageCount) {
  server.app.context.database.getValue(`PRAGMA max_page_count = ${pageCount}`);
}

// Four-byte characters make a text longer than a database page.
const LONG_TEXT = "🚲".repeat(1000);

async function createFullDatabase(server) {
  const scenario = await createProposedTrade(server);
  server.app.context.database.execute("VACUUM");
  setMaxPageCount(server, 1);
  const { type, title, category, photoUrls } = scenario.bike;
  const body = { type, title, category, photoUrls, description: LONG_TEXT };
  return { ...scenario, publishListing: () => scenario.ada.post("/listings", body) };
}

test("a write to a full database gets 507 with a clear message", async ({ server }) => {
  const { publishListing } = await createFullDatabase(server);

  expect(await publishListing()).toMatchObject({
    statusCode: 507,
    body: { code: "storage_full", message: expect.stringContaining("nothing was saved") },
  });
});

test("a write to a full database stores no part of itself", async ({ server }) => {
  const { ada, publishListing } = await createFullDatabase(server);

  await publishListing();

  expect(await listItems(ada, `/users/${ada.id}/listings`)).toHaveLength(1);
  expect(listInvariantViolations(server.dataDirectory)).toEqual([]);
});

test("a message to a full database is rejected and not delivered", async ({ server }) => {
  const { ada, ben, trade } = await createFullDatabase(server);
  const senderSocket = await openSocket(server, ada);
  const recipientSocket = await openSocket(server, ben);

  await senderSocket.sendMessage({ threadId: trade.threadId, text: LONG_TEXT.repeat(2) });

  expect(await senderSocket.listEvents("message.rejected")).toMatchObject([
    { code: "storage_full" },
  ]);
  expect(await recipientSocket.listEvents()).toEqual([]);
});

test("writes succeed without a restart when the database has space again", async ({ server }) => {
  const { publishListing } = await createFullDatabase(server);
  await publishListing();

  setMaxPageCount(server, 1_000_000);

  expect((await publishListing()).statusCode).toBe(200);
});

test("a failing photo directory fails only the uploads of that time", async ({ server }) => {
  const { ada, ben } = await createTraders(server);
  const sendUpload = async () => ada.post("/media", createPhotoForm(await createJpeg()));
  const { photoDirectory } = server.app.context;

  renameSync(photoDirectory, `${photoDirectory}.moved`);
  const responses = [await sendUpload(), await ben.get("/listings")];
  renameSync(`${photoDirectory}.moved`, photoDirectory);
  responses.push(await sendUpload());

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([500, 200, 200]);
});

test.for(["ENOSPC", "EDQUOT"])("the file system's %s becomes a 507", (code, { server }) => {
  const error = Object.assign(new Error("write failed"), { code });

  expect(convertToHttpError(error, server.app.log)).toMatchObject({ statusCode: 507 });
});

// Each write to Linux's /dev/full fails with ENOSPC.
test.runIf(existsSync("/dev/full"))("a log on a full disk does not stop the server", async () => {
  const redirectPrefix = ["sh", "-c", 'exec "$@" > /dev/full', "sh"];
  const { stop } = await startServerProcess({ DATA_DIR: createTestDirectory() }, redirectPrefix);

  expect(await stop()).toBe(0);
});
