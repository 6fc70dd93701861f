import { describe, expect } from "vitest";
import {
  createAcceptedTrade,
  createTraders,
  createUser,
  readBody,
  test,
} from "../../../../test/server";
import { discoverTitles, moderateListing } from "../../../../test/server/discover";

describe.for([
  ["browsing", { category: "music" }],
  ["searching", { q: "guitar" }],
])("%s", ([, query]) => {
  test("excludes the viewer's own listing", async ({ server }) => {
    const { ada, ben } = await createTraders(server);

    expect(await discoverTitles(ben, query)).toEqual([]);
    expect(await discoverTitles(ada, query)).toEqual(["Guitar"]);
  });

  test("excludes a listing while it is paused", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);

    await readBody(ben.post(`/listings/${guitar.id}/pause`));
    expect(await discoverTitles(ada, query)).toEqual([]);

    await readBody(ben.post(`/listings/${guitar.id}/resume`));
    expect(await discoverTitles(ada, query)).toEqual(["Guitar"]);
  });

  test("excludes a listing while its trade is accepted", async ({ server }) => {
    const { ada, trade } = await createAcceptedTrade(server);
    expect(await discoverTitles(ada, query)).toEqual([]);

    await readBody(ada.post(`/trades/${trade.id}/cancel`));
    expect(await discoverTitles(ada, query)).toEqual(["Guitar"]);
  });

  test.for([
    ["hide", "unhide"],
    ["suspend", "reinstate"],
  ])("excludes a listing from %s until %s", async ([action, undoAction], { server }) => {
    const { ada, guitar } = await createTraders(server);

    const applyAction = await moderateListing(server, guitar, action);
    expect(await discoverTitles(ada, query)).toEqual([]);

    await applyAction(undoAction);
    expect(await discoverTitles(ada, query)).toEqual(["Guitar"]);
  });

  test.for([
    ["ada", "ben"],
    ["ben", "ada"],
  ])("excludes Ben's listing for Ada while %s blocks %s", async (names, { server }) => {
    const traders = await createTraders(server);
    const [blocker, blockedUser] = names.map((name) => traders[name]);

    await readBody(blocker.put(`/blocks/${blockedUser.id}`));
    expect(await discoverTitles(traders.ada, query)).toEqual([]);

    await readBody(blocker.delete(`/blocks/${blockedUser.id}`));
    expect(await discoverTitles(traders.ada, query)).toEqual(["Guitar"]);
  });

  test("a block does not affect a third user", async ({ server }) => {
    const { ada, ben } = await createTraders(server);

    await readBody(ada.put(`/blocks/${ben.id}`));

    expect(await discoverTitles(await createUser(server), query)).toEqual(["Guitar"]);
  });

  test("excludes a deleted listing", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);

    await readBody(ben.delete(`/listings/${guitar.id}`));

    expect(await discoverTitles(ada, query)).toEqual([]);
  });

  test("excludes a deleted account's listing", async ({ server }) => {
    const { ada, ben } = await createTraders(server);

    await readBody(ben.delete("/me"));

    expect(await discoverTitles(ada, query)).toEqual([]);
  });
});
