import { describe, expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  createUser,
  listItems,
  openSocket,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  createErrorResponse,
  createModerator,
  fetchListingStatus,
  findReportGroup,
  listMessages,
  reportAsNewUsers,
  reportTarget,
  sendText,
} from "../../../../test/server/userActions";
import { DAY_MS } from "../../platform/time";

async function findOpenGroup(server, target) {
  return findReportGroup(await createModerator(server), target);
}

test.for([
  [2, "active"],
  [3, "hidden"],
])("a listing with %i reporters is %s", async ([reporterCount, status], { server }) => {
  const { ada, bike } = await createTraders(server);

  await reportAsNewUsers(server, bike, reporterCount);

  expect(await fetchListingStatus(ada, bike)).toBe(status);
});

test("three reports by one user count once", async ({ server }) => {
  const { ben, bike } = await createTraders(server);

  for (const reason of ["scam", "offensive", "other"]) {
    await readBody(reportTarget(ben, "listing", bike, { reason }));
  }

  const expected = { listingHidden: false, reports: [{ reason: "scam" }] };
  expect(await findOpenGroup(server, bike)).toMatchObject(expected);
});

test("the queue has one entry per target", async ({ server }) => {
  const { ada, bike } = await createTraders(server);
  await reportAsNewUsers(server, bike, 3);

  const groups = await listItems(await createModerator(server), "/moderation/reports");

  expect(groups.filter(({ targetId }) => targetId === bike.id)).toMatchObject([
    { targetType: "listing", targetUser: { id: ada.id }, reports: { length: 3 } },
  ]);
});

test("the owner is told of an automatic hide once, without any reporter", async ({ server }) => {
  const { ada, ben, bike } = await createTraders(server);
  await reportAsNewUsers(server, bike, 2);
  const adaSocket = await openSocket(server, ada);

  await reportTarget(ben, "listing", bike);
  await reportAsNewUsers(server, bike, 1);

  const events = await adaSocket.listEvents();
  expect(events).toMatchObject([{ data: { kind: "moderation", targetId: bike.id } }]);
  expect(JSON.stringify(events)).not.toContain(ben.id);
});

test("a listing's snapshot outlives its edit and deletion", async ({ server }) => {
  const { ada, ben } = await createTraders(server);
  const listing = await publishTestListing(ada, { description: "Pay first", lookingFor: "Cash" });
  await readBody(reportTarget(ben, "listing", listing));

  await ada.patch(`/listings/${listing.id}`, { title: "Lamp", description: "" });
  await ada.delete(`/listings/${listing.id}`);
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();

  const { photoUrls } = listing;
  const { content } = await findOpenGroup(server, listing);
  expect(content).toEqual({ title: "Bike", text: "Pay first\nLooking for: Cash", photoUrls });
  expect((await ben.get(photoUrls[0])).statusCode).toBe(200);
});

test("the queue shows a reported message with the report's details", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  const message = await sendText(server, ada, trade, "Pay first");

  await readBody(reportTarget(ben, "message", message, { detail: "Wants a deposit" }));

  expect(await findOpenGroup(server, message)).toMatchObject({
    content: { text: "Pay first" },
    targetUser: { id: ada.id },
    reports: [{ reason: "scam", detail: "Wants a deposit" }],
  });
});

test("only a participant can report a message", async ({ server }) => {
  const { ada, trade } = await createProposedTrade(server);
  const message = await sendText(server, ada, trade, "Hello");

  const response = await reportTarget(await createUser(server), "message", message);

  expect(response.statusCode).toBe(404);
});

test("a notice cannot be reported", async ({ server }) => {
  const { ben, trade } = await createProposedTrade(server);
  const [notice] = await listMessages(ben, trade);

  expect((await reportTarget(ben, "message", notice)).statusCode).toBe(404);
});

describe.for(["listing", "user", "message"])("targetType %s", (targetType) => {
  test("rejects the reporter's own content", async ({ server }) => {
    const { ada, bike, trade } = await createProposedTrade(server);
    const message = await sendText(server, ada, trade, "Hello");
    const targets = { listing: bike, user: ada, message };

    const response = await reportTarget(ada, targetType, targets[targetType]);

    expect(response).toMatchObject(createErrorResponse(422, "invalid_target"));
  });

  test("an unknown target is 404", async ({ server }) => {
    const response = await reportTarget(await createUser(server), targetType, { id: "unknown" });

    expect(response.statusCode).toBe(404);
  });
});
