import { describe, expect } from "vitest";
import { createUser, listItems, publishTestListing, readBody, test } from "../../../../test/server";
import {
  createDiscoverUrl,
  discoverCards,
  discoverTitles,
  insertTestListings,
} from "../../../../test/server/discover";
import { encodeCursor } from "../../platform/pagination";

function getIds(listings) {
  return listings.map(({ id }) => id);
}

/** Inserts `listingCount` listings in the viewer's cell. `ids` is newest first. */
async function createCrowdedCell(server, listingCount) {
  const owner = await createUser(server);
  const ids = getIds(insertTestListings(server, owner, Array(listingCount).fill({}))).reverse();
  return { owner, ids, viewer: await createUser(server) };
}

describe.for([
  ["browsing", {}],
  ["searching", { q: "bike" }],
])("%s", ([, query]) => {
  const url = createDiscoverUrl(query);

  test("orders by exact distance", async ({ server }) => {
    insertTestListings(server, await createUser(server), [
      { title: "Bike at 0.7 km", lng: -0.04 },
      { title: "Bike at 5.6 km", lat: 51.5 },
      { title: "Bike at 1.1 km", lat: 51.56 },
    ]);

    const titles = await discoverTitles(await createUser(server), query);

    expect(titles).toEqual(["Bike at 0.7 km", "Bike at 1.1 km", "Bike at 5.6 km"]);
  });

  test("orders the listings of one cell newest first, across pages", async ({ server }) => {
    const { viewer, ids } = await createCrowdedCell(server, 250);

    expect(getIds(await discoverCards(viewer, query))).toEqual(ids);
  });

  // 600 matches are more than a search sorts at once.
  test.for([100, 600])(
    "orders %d listings of equidistant cells newest first",
    async (length, { server }) => {
      const fieldSets = Array.from({ length }, (_, index) => ({
        lng: index % 3 === 0 ? -0.04 : -0.06,
      }));
      const listings = insertTestListings(server, await createUser(server), fieldSets);

      const cards = await discoverCards(await createUser(server), query);

      expect(getIds(cards)).toEqual(getIds(listings).reverse());
    },
  );

  test("a full last page has no cursor", async ({ server }) => {
    const { viewer } = await createCrowdedCell(server, 30);

    const page = await readBody(viewer.get(url));

    expect(page.items).toHaveLength(30);
    expect(page.nextCursor).toBeNull();
  });

  test("excluded listings do not shorten a page", async ({ server }) => {
    const { viewer, ids } = await createCrowdedCell(server, 35);
    insertTestListings(server, viewer, Array(150).fill({}));

    const page = await readBody(viewer.get(url));

    expect(getIds(page.items)).toEqual(ids.slice(0, 30));
  });

  test("a listing published between pages causes no repeat", async ({ server }) => {
    const { viewer, owner, ids } = await createCrowdedCell(server, 35);
    const { nextCursor } = await readBody(viewer.get(url));

    await publishTestListing(owner);

    expect(getIds(await listItems(viewer, url, nextCursor))).toEqual(ids.slice(30));
  });

  test("a cursor works after its listing is deleted", async ({ server }) => {
    const { viewer, owner, ids } = await createCrowdedCell(server, 35);
    const { nextCursor } = await readBody(viewer.get(url));

    await readBody(owner.delete(`/listings/${ids[29]}`));

    expect(getIds(await listItems(viewer, url, nextCursor))).toEqual(ids.slice(30));
  });

  test("a cursor does not reach past a smaller radius", async ({ server }) => {
    insertTestListings(server, await createUser(server), Array(35).fill({ lat: 51.6 }));
    const viewer = await createUser(server);
    const { nextCursor } = await readBody(viewer.get(url));

    expect(await listItems(viewer, `${url}&radiusKm=2`, nextCursor)).toEqual([]);
  });
});

test("a search with thousands of matches skips the other listings", async ({ server }) => {
  const fieldSets = [...Array(2000).fill({}), { title: "Lamp" }, { category: "other" }];
  const listings = insertTestListings(server, await createUser(server), fieldSets);
  const viewer = await createUser(server);

  const page = await readBody(viewer.get(createDiscoverUrl({ q: "bike", category: "sports" })));

  expect(getIds(page.items)).toEqual(getIds(listings.slice(-32, -2)).reverse());
});

describe("location privacy", () => {
  const southWestPoint = { lat: 51.6351, lng: -0.0549 };
  const northEastPoint = { lat: 51.6449, lng: -0.0451 };

  async function publishAtOppositeCorners(server) {
    await publishTestListing(await createUser(server, southWestPoint), { title: "Older" });
    await publishTestListing(await createUser(server), { title: "Newer", ...northEastPoint });
    return createUser(server);
  }

  test.for([51.56, 51.72])(
    "two listings in one cell have one distance and order from latitude %d",
    async (lat, { server }) => {
      const viewer = await publishAtOppositeCorners(server);

      expect(await discoverCards(viewer, { lat, lng: -0.05 })).toMatchObject([
        { title: "Newer", distanceKm: 9 },
        { title: "Older", distanceKm: 9 },
      ]);
    },
  );

  test("a radius between two points of one cell does not separate them", async ({ server }) => {
    const viewer = await publishAtOppositeCorners(server);

    expect(await discoverCards(viewer, { radiusKm: 10 })).toHaveLength(0);
    expect(await discoverCards(viewer, { radiusKm: 11 })).toHaveLength(2);
  });

  test("two search points in one cell give the same page and cursor", async ({ server }) => {
    const { viewer } = await createCrowdedCell(server, 35);
    const getPage = (point) => readBody(viewer.get(createDiscoverUrl({ ...point, radiusKm: 20 })));

    const page = await getPage(southWestPoint);

    expect(page.nextCursor).toEqual(expect.any(String));
    expect(await getPage(northEastPoint)).toEqual(page);
  });
});

test.for([
  ["text that is not JSON", "not-a-cursor"],
  ["null", encodeCursor(null)],
  ["an array", encodeCursor([0, 1])],
  ["another list's cursor", encodeCursor({ sortKey: 1, id: "1" })],
  ["a negative distance", encodeCursor({ distanceMm: -1, id: 1 })],
  ["a fractional id", encodeCursor({ distanceMm: 0, id: 1.5 })],
])("returns 400 when the cursor is %s", async ([, cursor], { server }) => {
  const viewer = await createUser(server);

  const response = await viewer.get(createDiscoverUrl({ cursor }));

  expect(response).toMatchObject({ statusCode: 400, body: { code: "invalid_cursor" } });
});
