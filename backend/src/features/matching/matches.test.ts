import { describe, expect } from "vitest";
import {
  createTraders,
  createUser,
  listItems,
  openSocket,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { createMatch, hideAsModerator, suspendUser } from "../../../../test/server/userActions";
import { MINUTE_MS } from "../../platform/time";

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
