import { describe, expect } from "vitest";
import {
  createClient,
  createTraders,
  createUser,
  HOME_AREA,
  publishTestListing,
  readBody,
  test,
  uploadPhoto,
} from "../../../../test/server";
import {
  discoverCards,
  discoverTitles,
  insertTestListings,
} from "../../../../test/server/discover";

async function createViewerWithListings(server, fieldSets, profile = {}) {
  insertTestListings(server, await createUser(server), fieldSets);
  return createUser(server, profile);
}

describe("cards", () => {
  test("an empty area gives an empty page", async ({ server }) => {
    const viewer = await createUser(server);

    expect(await readBody(viewer.get("/listings"))).toEqual({ items: [], nextCursor: null });
  });

  test("a card has a pin and whole kilometres, and no point or owner", async ({ server }) => {
    const { ada, guitar } = await createTraders(server);

    expect(await discoverCards(ada, { lat: 51.58, lng: -0.05 })).toEqual([
      {
        id: guitar.id,
        title: "Guitar",
        type: "item",
        category: "music",
        status: "active",
        thumbUrl: guitar.thumbUrl,
        distanceKm: 3,
        pin: guitar.pin,
        saved: false,
        ownerSavedTitle: null,
      },
    ]);
  });

  test("a pin lies inside the listing's cell, off its centre", async ({ server }) => {
    const viewer = await createViewerWithListings(server, Array(20).fill({}));

    const offsets = (await discoverCards(viewer)).map(({ pin }) =>
      Math.max(Math.abs(pin.lat - HOME_AREA.lat), Math.abs(pin.lng - HOME_AREA.lng)),
    );

    expect(offsets).toHaveLength(20);
    expect(Math.min(...offsets)).toBeGreaterThan(0);
    expect(Math.max(...offsets)).toBeLessThan(0.005);
  });

  test("every viewer gets the same pin", async ({ server }) => {
    const firstViewer = await createViewerWithListings(server, [{}]);
    const secondViewer = await createUser(server, { lat: 51.5, lng: -0.1 });

    const [firstCard] = await discoverCards(firstViewer);
    const [secondCard] = await discoverCards(secondViewer);

    expect(secondCard.pin).toEqual(firstCard.pin);
  });

  test.for([{ category: "music" }, { q: "guitar" }])(
    "only the saver sees saved for %j",
    async (query, { server }) => {
      const { ada, guitar } = await createTraders(server);
      await readBody(ada.put(`/saves/${guitar.id}`));

      expect(await discoverCards(ada, query)).toMatchObject([{ saved: true }]);
      expect(await discoverCards(await createUser(server), query)).toMatchObject([
        { saved: false },
      ]);
    },
  );

  test("a title keeps its quotes, backslashes and emoji", async ({ server }) => {
    const title = String.raw`27" monitor \ 'as new' 🖥️ 自転車`;
    const viewer = await createViewerWithListings(server, [{ title }]);

    expect(await discoverTitles(viewer)).toEqual([title]);
  });

  test("a page of 30 cards with the longest titles is under 12 KB", async ({ server }) => {
    const owner = await createUser(server);
    const photoUrls = [(await uploadPhoto(owner)).url];
    const fields = { photoUrls, title: "Headphones".repeat(8), category: "electronics" };
    for (let index = 0; index < 31; index++) await publishTestListing(owner, fields);

    const { body, headers } = await (await createUser(server)).get("/listings");

    expect(body.items).toHaveLength(30);
    expect(Number(headers["content-length"])).toBeLessThan(12_000);
  });
});

describe("filters", () => {
  const listings = [
    { title: "Bike", category: "sports", type: "item" },
    { title: "Guitar", category: "music", type: "item" },
    { title: "Guitar lessons", category: "music", type: "skill" },
    { title: "Guitar stool", category: "furniture", type: "item" },
  ];

  test.for([
    [{ category: "music" }, ["Guitar lessons", "Guitar"]],
    [{ type: "skill" }, ["Guitar lessons"]],
    [{ category: "music", type: "item" }, ["Guitar"]],
    [{ category: "tools" }, []],
    [{ q: "guitar", category: "furniture" }, ["Guitar stool"]],
    [{ q: "guitar", type: "item" }, ["Guitar stool", "Guitar"]],
    [{ q: "guitar", category: "music", type: "skill" }, ["Guitar lessons"]],
    [{ q: "?", category: "music" }, []],
    [{ q: " ", category: "", type: "" }, ["Guitar stool", "Guitar lessons", "Guitar", "Bike"]],
  ])("%j gives %j", async ([query, expectedTitles], { server }) => {
    const viewer = await createViewerWithListings(server, listings);

    expect(await discoverTitles(viewer, query)).toEqual(expectedTitles);
  });
});

describe("radius", () => {
  const listingAt12Km = { lat: 51.66, lng: -0.05 };

  test("defaults to the viewer's setting", async ({ server }) => {
    const viewer = await createViewerWithListings(server, [listingAt12Km], { radiusKm: 10 });
    expect(await discoverCards(viewer)).toEqual([]);

    await readBody(viewer.patch("/me", { radiusKm: 15 }));

    expect(await discoverCards(viewer)).toMatchObject([{ distanceKm: 12 }]);
  });

  test("radiusKm overrides the viewer's setting", async ({ server }) => {
    const viewer = await createViewerWithListings(server, [listingAt12Km], { radiusKm: 10 });

    expect(await discoverCards(viewer, { radiusKm: 13 })).toHaveLength(1);
  });

  test("applies to the exact distance, not the rounded one", async ({ server }) => {
    const viewer = await createViewerWithListings(server, [listingAt12Km]);

    expect(await discoverCards(viewer, { radiusKm: 12 })).toEqual([]);
  });

  test.for([
    ["Greenwich", { lat: 51.48, lng: -0.01 }, { lat: 51.48, lng: 0.02 }, 2],
    ["the equator", { lat: -0.01, lng: 32.58 }, { lat: 0.02, lng: 32.58 }, 3],
    ["the antimeridian", { lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.98 }, 3],
    ["the North Pole", { lat: 89.98, lng: 10 }, { lat: 89.98, lng: -170 }, 4],
  ])("reaches across %s", async ([, center, listingPoint, distanceKm], { server }) => {
    const viewer = await createViewerWithListings(server, [listingPoint]);

    expect(await discoverCards(viewer, { ...center, radiusKm: 5 })).toMatchObject([{ distanceKm }]);
  });
});

describe("invalid requests", () => {
  test.for([
    "lat=91&lng=0",
    "lat=0&lng=-181",
    "lat=51.5",
    "lat=north&lng=0",
    "radiusKm=0",
    "radiusKm=51",
    "radiusKm=2.5",
    "category=cars",
    "type=service",
    `q=${"a".repeat(101)}`,
    "q=bike&q=guitar",
  ])("returns 400 for %s", async (queryString, { server }) => {
    const viewer = await createUser(server);

    const response = await viewer.get(`/listings?${queryString}`);

    expect(response).toMatchObject({ statusCode: 400, body: { code: "invalid_request" } });
  });

  test("returns 401 without a token", async ({ server }) => {
    expect((await createClient(server).get("/listings")).statusCode).toBe(401);
  });
});
