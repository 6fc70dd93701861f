import { describe, expect } from "vitest";
import { createTraders, createUser, listItems, readBody, test } from "../../../../test/server";
import {
  discoverCards,
  insertTestListings,
  moderateListing,
} from "../../../../test/server/discover";

/** Ben has saved Ada's bike. */
async function createOneSidedSave(server, benSettings = { showSaves: true }) {
  const traders = await createTraders(server);
  await readBody(traders.ben.patch("/me", benSettings));
  await readBody(traders.ben.put(`/saves/${traders.bike.id}`));
  return traders;
}

const PRIVATE_SETTINGS = [{}, { showSaves: false }];
const SAVE_WITHDRAWALS = [
  ["the saver unsaves", ({ ben, bike }) => ben.delete(`/saves/${bike.id}`)],
  ["the saver turns showSaves off", ({ ben }) => ben.patch("/me", { showSaves: false })],
  ["the saved listing is paused", ({ ada, bike }) => ada.post(`/listings/${bike.id}/pause`)],
];

describe("ownerSavedTitle", () => {
  test.for([{}, { q: "guitar" }])("names the saved listing for %j", async (query, { server }) => {
    const { ada } = await createOneSidedSave(server);

    expect(await discoverCards(ada, query)).toMatchObject([{ ownerSavedTitle: "Bike" }]);
  });

  test("is on the listing's detail", async ({ server }) => {
    const { ada, guitar } = await createOneSidedSave(server);

    expect((await readBody(ada.get(`/listings/${guitar.id}`))).ownerSavedTitle).toBe("Bike");
  });

  test("does not change the order", async ({ server }) => {
    const { ada } = await createOneSidedSave(server);
    insertTestListings(server, await createUser(server), [{ title: "Lamp" }]);

    expect(await discoverCards(ada)).toMatchObject([
      { title: "Lamp", ownerSavedTitle: null },
      { title: "Guitar", ownerSavedTitle: "Bike" },
    ]);
  });

  test("is null for a third user", async ({ server }) => {
    await createOneSidedSave(server);

    const cards = await discoverCards(await createUser(server));

    expect(cards.map(({ ownerSavedTitle }) => ownerSavedTitle)).toEqual([null, null]);
  });

  test.for(PRIVATE_SETTINGS)("is null when the saver set %j", async (settings, { server }) => {
    const { ada } = await createOneSidedSave(server, settings);

    expect(await discoverCards(ada)).toMatchObject([{ ownerSavedTitle: null }]);
  });

  test.for(SAVE_WITHDRAWALS)("is null after %s", async ([, applyChange], { server }) => {
    const traders = await createOneSidedSave(server);

    await readBody(applyChange(traders));

    expect(await discoverCards(traders.ada)).toMatchObject([{ ownerSavedTitle: null }]);
  });
});

describe("GET /matches/suggestions", () => {
  const listSuggestions = (viewer) => listItems(viewer, "/matches/suggestions");

  test("lists the saver with the saved titles and their active listings", async ({ server }) => {
    const { ada, ben, guitar } = await createOneSidedSave(server);
    const [lamp] = insertTestListings(server, ben, [{ title: "Lamp" }]);
    await readBody(ben.post(`/listings/${lamp.id}/pause`));

    expect(await listSuggestions(ada)).toEqual([
      {
        user: { id: ben.id, displayName: "Ben", avatarUrl: null },
        savedTitles: ["Bike"],
        listings: [expect.objectContaining({ id: guitar.id, saved: false })],
      },
    ]);
  });

  test("does not suggest the owner to the saver", async ({ server }) => {
    const { ada, ben } = await createOneSidedSave(server);
    await readBody(ada.patch("/me", { showSaves: true }));

    expect(await listSuggestions(ben)).toEqual([]);
  });

  test.for(PRIVATE_SETTINGS)("is empty when the saver set %j", async (settings, { server }) => {
    const { ada } = await createOneSidedSave(server, settings);

    expect(await listSuggestions(ada)).toEqual([]);
  });

  test.for([
    ...SAVE_WITHDRAWALS,
    ["the pair matches", ({ ada, guitar }) => ada.put(`/saves/${guitar.id}`)],
    ["the saver's last listing goes", ({ ben, guitar }) => ben.delete(`/listings/${guitar.id}`)],
    ["the viewer blocks the saver", ({ ada, ben }) => ada.put(`/blocks/${ben.id}`)],
    ["the saver blocks the viewer", ({ ada, ben }) => ben.put(`/blocks/${ada.id}`)],
    ["the saver's account is deleted", ({ ben }) => ben.delete("/me")],
  ])("is empty after %s", async ([, applyChange], { server }) => {
    const traders = await createOneSidedSave(server);

    await readBody(applyChange(traders));

    expect(await listSuggestions(traders.ada)).toEqual([]);
  });

  test("omits a suspended saver", async ({ server }) => {
    const { ada, guitar } = await createOneSidedSave(server);

    await moderateListing(server, guitar, "suspend");

    expect(await listSuggestions(ada)).toEqual([]);
  });

  test("pages through the savers, most recent first and each once", async ({ server }) => {
    const viewer = await createUser(server);
    const listings = insertTestListings(server, viewer, [{}, { title: "Lamp" }]);
    const expectedIds = [];
    for (let index = 0; index < 32; index++) {
      const saver = await createUser(server, { showSaves: true });
      insertTestListings(server, saver, [{}]);
      for (const { id } of listings) await readBody(saver.put(`/saves/${id}`));
      server.clock.advanceTime(1000);
      expectedIds.unshift(saver.id);
    }

    expect((await listSuggestions(viewer)).map(({ user }) => user.id)).toEqual(expectedIds);
  });
});
