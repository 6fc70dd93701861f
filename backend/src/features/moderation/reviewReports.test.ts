import { expect } from "vitest";
import { createTraders, createUser } from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  createModerator,
  fetchListingStatus,
  findReportGroup,
  hideAsModerator,
  listNotificationTitles,
  openReview,
  reportAsNewUsers,
  reportTarget,
} from "../../../../test/server/userActions";

/** Three reports have hidden Ada's bike. */
async function createHiddenListing(server) {
  const traders = await createTraders(server);
  await reportAsNewUsers(server, traders.bike, 2);
  const applyAction = await openReview(server, "listing", traders.bike);
  return { ...traders, applyAction, moderator: await createModerator(server) };
}

test.for(["dismiss", "hide", "suspend"])(
  "%s closes every report on the target",
  async (action, { server }) => {
    const { bike, moderator, applyAction } = await createHiddenListing(server);

    await applyAction(action);

    expect(await findReportGroup(moderator, bike)).toBeUndefined();
  },
);

test.for([
  [["dismiss"], "active"],
  [["hide"], "hidden"],
  [["hide", "unhide"], "active"],
  [["hide", "dismiss"], "hidden"],
])("the actions %j leave the listing %s", async ([actions, status], { server }) => {
  const { ada, bike, applyAction } = await createHiddenListing(server);

  for (const action of actions) await applyAction(action);

  expect(await fetchListingStatus(ada, bike)).toBe(status);
});

test.for([
  ["hide", "A moderator hid your listing"],
  ["dismiss", "Your listing is no longer hidden"],
])("after %s the owner is told %j", async ([action, title], { server }) => {
  const { ada, applyAction } = await createHiddenListing(server);

  await applyAction(action);

  expect(await listNotificationTitles(ada)).toEqual([title]);
});

test("dismissed reports do not count towards the threshold", async ({ server }) => {
  const { ada, bike, applyAction } = await createHiddenListing(server);
  await applyAction("dismiss");

  await reportAsNewUsers(server, bike, 2);

  expect(await fetchListingStatus(ada, bike)).toBe("active");
});

test("a repeated dismiss leaves newer reports open", async ({ server }) => {
  const { bike, moderator, applyAction } = await createHiddenListing(server);
  await applyAction("dismiss");
  await reportAsNewUsers(server, bike, 1);

  await applyAction("dismiss");

  expect((await findReportGroup(moderator, bike)).reports).toHaveLength(1);
});

test("dismissing later reports does not clear a moderator's hide", async ({ server }) => {
  const { ada, bike } = await createTraders(server);
  await hideAsModerator(server, bike);
  await reportAsNewUsers(server, bike, 2);
  const applyAction = await openReview(server, "listing", bike);

  await applyAction("dismiss");

  expect(await fetchListingStatus(ada, bike)).toBe("hidden");
});

test.for([
  [["hide"], { listingHidden: true, userSuspended: false }],
  [["suspend"], { userSuspended: true }],
  [["dismiss", "hide"], { listingHidden: true }],
])("after %j the actioned queue shows %j", async ([actions, expected], { server }) => {
  const { bike, moderator, applyAction } = await createHiddenListing(server);

  for (const action of actions) await applyAction(action);

  expect(await findReportGroup(moderator, bike, "actioned")).toMatchObject(expected);
});

test("hide rejects a report about a user", async ({ server }) => {
  const applyAction = await openReview(server, "user", await createUser(server));

  await expect(applyAction("hide")).rejects.toThrow("invalid_target");
});

test("a moderator can neither see nor dismiss a report about themselves", async ({ server }) => {
  const reportedModerator = await createModerator(server);
  await reportTarget(await createUser(server), "user", reportedModerator);
  const { id } = await findReportGroup(await createModerator(server), reportedModerator);

  const response = await reportedModerator.post(`/moderation/reports/${id}/dismiss`);

  expect(response.statusCode).toBe(404);
  expect(await findReportGroup(reportedModerator, reportedModerator)).toBeUndefined();
});
