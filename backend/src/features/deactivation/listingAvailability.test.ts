import { describe, expect } from "vitest";
import {
  createAcceptedTrade,
  createProposedTrade,
  createTraders,
  createUser,
  openSocket,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import {
  completeSwap,
  createErrorResponse,
  fetchListingStatus,
  fetchTrade,
  hideAsModerator,
  reportAsNewUsers,
} from "../../../../test/server/userActions";

const OWNER_ACTIONS = {
  get: (owner, { id }) => owner.get(`/listings/${id}`),
  edit: (owner, { id }) => owner.patch(`/listings/${id}`, { title: "Road bike" }),
  pause: (owner, { id }) => owner.post(`/listings/${id}/pause`),
  resume: (owner, { id }) => owner.post(`/listings/${id}/resume`),
  delete: (owner, { id }) => owner.delete(`/listings/${id}`),
};

test.for([
  [["pause"], "paused"],
  [["pause", "pause"], "paused"],
  [["pause", "edit"], "paused"],
  [["pause", "resume"], "active"],
  [["delete"], "deleted"],
  [["delete", "delete"], "deleted"],
  [["pause", "delete"], "deleted"],
])("the actions %j result in status %s", async ([actions, status], { server }) => {
  const owner = await createUser(server);
  let listing = await publishTestListing(owner);

  for (const action of actions) listing = await readBody(OWNER_ACTIONS[action](owner, listing));

  expect(listing.status).toBe(status);
});

test.for(["edit", "pause", "resume", "delete"])(
  "a pending listing rejects %s",
  async (action, { server }) => {
    const { ada, bike } = await createAcceptedTrade(server);

    const response = await OWNER_ACTIONS[action](ada, bike);

    expect(response).toMatchObject(createErrorResponse(409, "listing_pending"));
    expect(await fetchListingStatus(ada, bike)).toBe("pending");
  },
);

test.for(["edit", "pause", "resume"])("a traded listing rejects %s", async (action, { server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  await completeSwap(ada, bike, ben, guitar);

  const response = await OWNER_ACTIONS[action](ada, bike);

  expect(response).toMatchObject(createErrorResponse(409, "listing_traded"));
});

test.for(["get", "edit", "pause", "resume"])(
  "a deleted listing is 404 for %s",
  async (action, { server }) => {
    const { ada, bike } = await createTraders(server);
    await OWNER_ACTIONS.delete(ada, bike);

    expect((await OWNER_ACTIONS[action](ada, bike)).statusCode).toBe(404);
  },
);

test("a completed trade keeps the title of a deleted listing", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  const trade = await completeSwap(ada, bike, ben, guitar);

  await readBody(OWNER_ACTIONS.delete(ada, bike));

  expect(await fetchTrade(ben, trade)).toMatchObject({
    state: "completed",
    offer: { listings: [{ title: "Bike", status: "deleted" }, { title: "Guitar" }] },
  });
});

test("pausing updates an open thread without a notification", async ({ server }) => {
  const { ada, ben, bike } = await createProposedTrade(server);
  const benSocket = await openSocket(server, ben);

  await OWNER_ACTIONS.pause(ada, bike);

  const listings = [{ status: "paused" }, { status: "active" }];
  expect(await benSocket.listEvents()).toMatchObject([
    { type: "trade.updated", data: { offer: { listings } } },
  ]);
});

describe("a hidden listing", () => {
  test.for(["edit", "resume"])("stays hidden after %s", async (action, { server }) => {
    const { ada, bike } = await createTraders(server);
    await hideAsModerator(server, bike);

    expect((await OWNER_ACTIONS[action](ada, bike)).body.status).toBe("hidden");
  });

  test("stays hidden when its accepted trade is cancelled", async ({ server }) => {
    const { ada, bike, trade } = await createAcceptedTrade(server);
    await reportAsNewUsers(server, bike, 3);

    await readBody(ada.post(`/trades/${trade.id}/cancel`));

    expect(await fetchListingStatus(ada, bike)).toBe("hidden");
  });

  test("cannot be deleted while its trade is accepted", async ({ server }) => {
    const { ada, bike } = await createAcceptedTrade(server);
    await reportAsNewUsers(server, bike, 3);

    const response = await OWNER_ACTIONS.delete(ada, bike);

    expect(response).toMatchObject(createErrorResponse(409, "listing_pending"));
  });

  test("shows its trading status when the hide is undone", async ({ server }) => {
    const { ada, bike } = await createTraders(server);
    const applyAction = await hideAsModerator(server, bike);
    await OWNER_ACTIONS.pause(ada, bike);

    await applyAction("unhide");

    expect(await fetchListingStatus(ada, bike)).toBe("paused");
  });
});
