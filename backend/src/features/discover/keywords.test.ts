import { readFileSync } from "node:fs";
import { describe, expect } from "vitest";
import { createTraders, createUser, readBody, test } from "../../../../test/server";
import {
  discoverCards,
  discoverTitles,
  insertTestListings,
} from "../../../../test/server/discover";
import { getDatabasePath } from "../../paths";

async function searchListing(server, q, fields) {
  insertTestListings(server, await createUser(server), [fields, { title: "Unrelated" }]);
  return discoverTitles(await createUser(server), { q });
}

test.for([
  ["g", "Acoustic guitar"],
  ["gui", "Acoustic guitar"],
  ["  GUITAR ", "Acoustic guitar"],
  ["guitar acoustic", "Acoustic guitar"],
  ["acoustic gui", "Acoustic guitar"],
  ["donaudampfschifffahrt", "Donaudampfschifffahrtsmodell"],
  ["bikes", "Road bike"],
  ["bike rack", "Rack for bikes"],
  ["knives block", "Knife block"],
  ["battery", "Rechargeable batteries"],
  ["cafe", "Café table"],
  ["café", "Cafe table"],
  ["cafe\u0301 table", "Café table"],
  ["strasse", "Straße map"],
  ["lodz", "Łódź poster"],
  ["child’s", "Child's chair"],
  ["childs chair", "Child’s chair"],
  ["child chair", "Child´s chair"],
  ["enfant", "Vélo d'enfant"],
  ["t-shirt", "Plain T shirt"],
  ["wifi router", "Wi-Fi router"],
  ["lego bricks", "LEGO™ bricks"],
  ["26", "Bike with 26 inch wheels"],
  ["ps4", "PS4 controller"],
  ["ps 4", "PS4 controller"],
  ["ＰＳ４", "PS4 controller"],
  ["3.5mm", "Cable, 3.5mm"],
  ["自転車", "子供用自転車です"],
  ["車", "子供用自転車です"],
  ["ｷﾞﾀｰ", "エレキギター"],
  ["yamaha ギター", "Yamahaエレキギター"],
  ["자전거", "산악자전거 팝니다"],
  ["จักรยาน", "ขายจักรยานเด็ก"],
  ["ВЕЛО", "Детский велосипед"],
  ["دراجة", "دراجة هوائية"],
  ["साइकिल", "बच्चों की साइकिल"],
  ['"guitar"', "Acoustic guitar"],
  ['27" monitor', 'Monitor, 27"'],
  ["100%", "100% cotton sheet"],
  ["salt AND pepper", "Salt and pepper mills"],
  ["NOT working", "Radio, not working"],
  ["NEAR(new", "Near new kettle"],
  ["🚲", "🚲 for a child"],
  ["bike 🚲", "Road bike"],
  ["bike", "❤️Bike❤️"],
])("%j finds %j", async ([q, title], { server }) => {
  expect(await searchListing(server, q, { title })).toEqual([title]);
});

test.for([
  ["tar", "Acoustic guitar"],
  ["electric guitar", "Acoustic guitar"],
  ["car seat", "Carved seat"],
  ["guitar OR bike", "Acoustic guitar"],
  ["g%r", "Acoustic guitar"],
  ["gu_tar", "Acoustic guitar"],
  ["100%", "1000 piece jigsaw"],
  ["ps4", "PS5 with 4 games"],
  ["自転車", "自動車の運転"],
  ["sports", "Road bike"],
  ["🎸", "🚲 for a child"],
  ["%", "Acoustic guitar"],
  ["*", "Acoustic guitar"],
  ['"', "Acoustic guitar"],
  ["'", "Child's chair"],
  ["?!…-", "Acoustic guitar"],
])("%j does not find %j", async ([q, title], { server }) => {
  expect(await searchListing(server, q, { title })).toEqual([]);
});

test("the words may be spread over title and description", async ({ server }) => {
  const fields = { title: "Guitar", description: "Comes with\na hard case." };

  expect(await searchListing(server, "guitar case", fields)).toEqual(["Guitar"]);
});

test("what the owner is looking for is not searched", async ({ server }) => {
  expect(await searchListing(server, "guitar", { lookingFor: "A guitar" })).toEqual([]);
});

describe("after an edit", () => {
  test("only the new title matches", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);

    await readBody(ben.patch(`/listings/${guitar.id}`, { title: "Banjo" }));

    expect(await discoverTitles(ada, { q: "banjo" })).toEqual(["Banjo"]);
    expect(await discoverTitles(ada, { q: "guitar" })).toEqual([]);
  });

  test("a title that changed during a pause matches", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);

    await readBody(ben.post(`/listings/${guitar.id}/pause`));
    await readBody(ben.patch(`/listings/${guitar.id}`, { title: "Banjo" }));
    await readBody(ben.post(`/listings/${guitar.id}/resume`));

    expect(await discoverTitles(ada, { q: "banjo" })).toEqual(["Banjo"]);
  });

  test("only the new category matches", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);

    await readBody(ben.patch(`/listings/${guitar.id}`, { category: "other" }));

    expect(await discoverTitles(ada, { q: "guitar", category: "other" })).toEqual(["Guitar"]);
    expect(await discoverTitles(ada, { q: "guitar", category: "music" })).toEqual([]);
  });

  test("a moved listing matches once, at its new distance", async ({ server }) => {
    const { ada, ben, guitar } = await createTraders(server);

    await readBody(ben.patch(`/listings/${guitar.id}`, { lat: 51.6, lng: -0.05 }));

    expect(await discoverCards(ada, { q: "guitar" })).toMatchObject([{ distanceKm: 6 }]);
  });
});

test("a deleted account's words leave the database file", async ({ server }) => {
  const owner = await createUser(server);
  const [listing] = insertTestListings(server, owner, [{ title: "Xylophone" }]);
  insertTestListings(server, await createUser(server), Array(50).fill({}));
  await readBody(owner.post(`/listings/${listing.id}/pause`));
  const readDatabaseFile = () => readFileSync(getDatabasePath(server.dataDirectory), "latin1");
  await server.restart();
  expect(readDatabaseFile().includes("xylophone")).toBe(true);

  await readBody(owner.delete("/me"));
  await server.runJobs();

  expect(readDatabaseFile().includes("xylo")).toBe(false);
});
