import { describe, expect } from "vitest";
import {
  createAcceptedTrade,
  createTraders,
  createUser,
  listItems,
  readBody,
  test,
} from "../../../../test/server";
import { insertTestListings, moderateListing } from "../../../../test/server/discover";

async function listIds(viewer, url) {
  return (await listItems(viewer, url)).map(({ id }) => id);
}

describe("GET /users/:id/listings", () => {
  test("pages through the listings newest first", async ({ server }) => {
    const owner = await createUser(server);
    const listings = insertTestListings(server, owner, Array(105).fill({}));

    const ids = await listIds(await createUser(server), `/users/${owner.id}/listings`);

    expect(ids).toEqual(listings.map(({ id }) => id).reverse());
  });

  test("shows a paused listing to its owner only", async ({ server }) => {
    const { ada, ben, bike } = await createTraders(server);
    await readBody(ada.post(`/listings/${bike.id}/pause`));

    expect(await listItems(ada, `/users/${ada.id}/listings`)).toMatchObject([{ status: "paused" }]);
    expect(await listItems(ben, `/users/${ada.id}/listings`)).toEqual([]);
  });

  test("shows a hidden listing to its owner only", async ({ server }) => {
    const { ada, ben, bike } = await createTraders(server);
    await moderateListing(server, bike, "hide");

    expect(await listItems(ada, `/users/${ada.id}/listings`)).toMatchObject([{ status: "hidden" }]);
    expect(await listItems(ben, `/users/${ada.id}/listings?status=hidden`)).toEqual([]);
  });

  test("omits a deleted listing even for its owner", async ({ server }) => {
    const { ada, bike } = await createTraders(server);
    await readBody(ada.delete(`/listings/${bike.id}`));

    expect(await listItems(ada, `/users/${ada.id}/listings`)).toEqual([]);
  });

  test("filters by status", async ({ server }) => {
    const { ada, bike } = await createAcceptedTrade(server);
    insertTestListings(server, ada, [{ title: "Lamp" }]);

    expect(await listIds(ada, `/users/${ada.id}/listings?status=pending`)).toEqual([bike.id]);
  });

  test.for([
    ["the viewer blocked the owner", ({ ada, ben }) => readBody(ada.put(`/blocks/${ben.id}`))],
    ["the owner blocked the viewer", ({ ada, ben }) => readBody(ben.put(`/blocks/${ada.id}`))],
    ["the owner is suspended", ({ guitar }, server) => moderateListing(server, guitar, "suspend")],
    ["the owner is deleted", ({ ben }) => readBody(ben.delete("/me"))],
  ])("returns 404 when %s", async ([, applyChange], { server }) => {
    const traders = await createTraders(server);
    await applyChange(traders, server);

    expect((await traders.ada.get(`/users/${traders.ben.id}/listings`)).statusCode).toBe(404);
  });

  test("returns 404 for an unknown user", async ({ server }) => {
    const viewer = await createUser(server);

    expect((await viewer.get("/users/unknown/listings")).statusCode).toBe(404);
  });
});

describe("GET /saves", () => {
  async function createSavedGuitar(server) {
    const traders = await createTraders(server);
    await readBody(traders.ada.put(`/saves/${traders.guitar.id}`));
    return traders;
  }

  test("returns the same card as Discover", async ({ server }) => {
    const { ada } = await createSavedGuitar(server);

    const cards = await listItems(ada, "/saves");

    expect(cards).toMatchObject([{ title: "Guitar", saved: true }]);
    expect(cards).toEqual(await listItems(ada, "/listings"));
  });

  test("lists the most recent save first", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);
    const [lamp] = insertTestListings(server, ben, [{ title: "Lamp" }]);
    await readBody(ada.put(`/saves/${lamp.id}`));
    server.clock.advanceTime(1000);
    await readBody(ada.put(`/saves/${guitar.id}`));

    expect(await listIds(ada, "/saves")).toEqual([guitar.id, lamp.id]);
  });

  test("pages through saves with equal timestamps, each once", async ({ server }) => {
    const viewer = await createUser(server);
    const listings = insertTestListings(server, await createUser(server), Array(35).fill({}));
    for (const { id } of listings) await readBody(viewer.put(`/saves/${id}`));

    const ids = await listIds(viewer, "/saves");

    expect(ids.sort()).toEqual(listings.map(({ id }) => id).sort());
  });

  test.for([
    ["paused", ({ ben, guitar }) => ben.post(`/listings/${guitar.id}/pause`)],
    ["deleted", ({ ben, guitar }) => ben.delete(`/listings/${guitar.id}`)],
  ])("keeps a %s listing with its status", async ([status, changeStatus], { server }) => {
    const traders = await createSavedGuitar(server);
    await readBody(changeStatus(traders));

    expect(await listItems(traders.ada, "/saves")).toMatchObject([{ title: "Guitar", status }]);
  });

  test.for(["hide", "suspend"])("withholds the photo after %s", async (action, { server }) => {
    const { ada, guitar } = await createSavedGuitar(server);
    await moderateListing(server, guitar, action);

    expect(await listItems(ada, "/saves")).toMatchObject([{ status: "hidden", thumbUrl: null }]);
  });

  test.for([
    ["it is unsaved", ({ ada, guitar }) => ada.delete(`/saves/${guitar.id}`)],
    ["its owner blocks the viewer", ({ ada, ben }) => ben.put(`/blocks/${ada.id}`)],
    ["its owner's account is deleted", ({ ben }) => ben.delete("/me")],
  ])("omits a listing after %s", async ([, applyChange], { server }) => {
    const traders = await createSavedGuitar(server);
    await readBody(applyChange(traders));

    expect(await listItems(traders.ada, "/saves")).toEqual([]);
  });
});

test.for(["/saves", "/matches/suggestions", "/users/:id/listings"])(
  "GET %s returns 400 for a malformed cursor",
  async (url, { server }) => {
    const viewer = await createUser(server);

    const response = await viewer.get(`${url.replace(":id", viewer.id)}?cursor=malformed`);

    expect(response).toMatchObject({ statusCode: 400, body: { code: "invalid_cursor" } });
  },
);
