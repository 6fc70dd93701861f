import { describe, expect } from "vitest";
import {
  createAcceptedTrade,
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
  createMatch,
  hideAsModerator,
  listIds,
  suspendUser,
} from "../../../../test/server/userActions";
import { MINUTE_MS } from "../../platform/time";

describe("saving", () => {
  test("a one-sided save is no match", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);

    const result = await readBody(ada.put(`/saves/${guitar.id}`));

    expect(result).toEqual({ saved: true, newMatch: null });
    expect(await listItems(ben, "/matches")).toEqual([]);
  });

  test.for([
    [false, []],
    [true, ["match.changed"]],
  ])(
    "with showSaves %s, the owner gets the events %j",
    async ([showSaves, expected], { server }) => {
      const { ada, ben, guitar } = await createTraders(server, { showSaves });
      const benSocket = await openSocket(server, ben);

      await readBody(ada.put(`/saves/${guitar.id}`));

      expect((await benSocket.listEvents()).map(({ type }) => type)).toEqual(expected);
    },
  );

  test("a repeated save stores one", async ({ server }) => {
    const { ada, guitar } = await createMatch(server);

    await readBody(ada.put(`/saves/${guitar.id}`));

    expect(await listIds(ada, "/saves")).toEqual([guitar.id]);
  });

  test("the save of a deleted listing can be removed", async ({ server }) => {
    const { ada, ben, guitar } = await createMatch(server);
    await ben.delete(`/listings/${guitar.id}`);

    await readBody(ada.delete(`/saves/${guitar.id}`));

    expect(await listIds(ada, "/saves")).toEqual([]);
  });

  test("rejects an own listing", async ({ server }) => {
    const { ada, bike } = await createTraders(server);

    const response = await ada.put(`/saves/${bike.id}`);

    expect(response).toMatchObject(createErrorResponse(422, "own_listing"));
  });

  test("rejects a pending listing", async ({ server }) => {
    const { bike } = await createAcceptedTrade(server);
    const user = await createUser(server);

    const response = await user.put(`/saves/${bike.id}`);

    expect(response).toMatchObject(createErrorResponse(409, "listing_unavailable"));
  });

  test.for([
    ["paused", ({ ada, bike }) => ada.post(`/listings/${bike.id}/pause`)],
    ["deleted", ({ ada, bike }) => ada.delete(`/listings/${bike.id}`)],
    ["hidden", ({ bike }, server) => hideAsModerator(server, bike)],
    ["blocker's", ({ ada, ben }) => ada.put(`/blocks/${ben.id}`)],
    ["suspended user's", ({ ada }, server) => suspendUser(server, ada)],
  ])("a %s listing is 404", async ([, withdrawListing], { server }) => {
    const traders = await createTraders(server);
    await withdrawListing(traders, server);

    expect((await traders.ben.put(`/saves/${traders.bike.id}`)).statusCode).toBe(404);
  });
});

describe("a mutual save", () => {
  test("gives both users one match with both listings", async ({ server }) => {
    const { ada, ben, bike, guitar } = await createMatch(server);

    const userIds = [ada.id, ben.id].sort();
    const listingIdsByUser = { [ada.id]: [bike.id], [ben.id]: [guitar.id] };
    const expected = [{ id: userIds.join("_"), userIds, listingIdsByUser }];
    expect(await listItems(ada, "/matches")).toMatchObject(expected);
    expect(await listItems(ben, "/matches")).toMatchObject(expected);
  });

  test("returns the match to the user who completes it", async ({ server }) => {
    const { ada, ben, bike, guitar } = await createTraders(server);
    await ada.put(`/saves/${guitar.id}`);

    const { newMatch } = await readBody(ben.put(`/saves/${bike.id}`));

    expect(newMatch).toMatchObject({
      counterpart: { id: ada.id, displayName: "Ada" },
      ownListings: [{ id: guitar.id, thumbUrl: guitar.thumbUrl }],
      counterpartListings: [{ id: bike.id, thumbUrl: bike.thumbUrl }],
    });
  });

  test("lists the newest match first", async ({ server }) => {
    const { ada, bike } = await createMatch(server);
    const cleo = await createUser(server, { displayName: "Cleo" });
    server.clock.advanceTime(MINUTE_MS);

    await ada.put(`/saves/${(await publishTestListing(cleo)).id}`);
    await cleo.put(`/saves/${bike.id}`);

    const matches = await listItems(ada, "/matches");
    expect(matches.map(({ counterpart }) => counterpart.displayName)).toEqual(["Cleo", "Ben"]);
  });
});

describe.for([
  [
    "an unsave",
    async ({ ada, guitar }) => {
      await ada.delete(`/saves/${guitar.id}`);
      return () => ada.put(`/saves/${guitar.id}`);
    },
  ],
  [
    "a pause",
    async ({ ada, bike }) => {
      await ada.post(`/listings/${bike.id}/pause`);
      return () => ada.post(`/listings/${bike.id}/resume`);
    },
  ],
  [
    "a block",
    async ({ ada, ben }) => {
      await ada.put(`/blocks/${ben.id}`);
      return () => ada.delete(`/blocks/${ben.id}`);
    },
  ],
  [
    "a suspension",
    async ({ ada }, server) => {
      const applyAction = await suspendUser(server, ada);
      return () => applyAction("reinstate");
    },
  ],
  [
    "a hide",
    async ({ bike }, server) => {
      const applyAction = await hideAsModerator(server, bike);
      return () => applyAction("unhide");
    },
  ],
])("%s", ([, applyChange]) => {
  test("ends the match", async ({ server }) => {
    const traders = await createMatch(server);

    await applyChange(traders, server);

    expect(await listItems(traders.ben, "/matches")).toEqual([]);
  });

  test("restores the match silently when undone", async ({ server }) => {
    const traders = await createMatch(server);
    const undoChange = await applyChange(traders, server);
    const benSocket = await openSocket(server, traders.ben);

    await undoChange();

    expect(await listItems(traders.ben, "/matches")).toHaveLength(1);
    const eventTypes = (await benSocket.listEvents()).map(({ type }) => type);
    expect(eventTypes).toEqual(["match.changed", "counts.updated"]);
  });
});
