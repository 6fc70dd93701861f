import { expect } from "vitest";
import {
  createTraders,
  createUser,
  listItems,
  openSocket,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { completeSwap } from "../../../../test/server/userActions";

const SKILL_FIELDS = { type: "skill", category: "skills", title: "Lessons" };

async function listBadgeCodes(user) {
  return (await listItems(user, "/badges")).map(({ code }) => code);
}

test("a new user has no badge", async ({ server }) => {
  expect(await listBadgeCodes(await createUser(server))).toEqual([]);
});

test("only the first publish awards first_listing", async ({ server }) => {
  const user = await createUser(server);
  const connection = await openSocket(server, user);

  await user.delete(`/listings/${(await publishTestListing(user)).id}`);
  await publishTestListing(user);

  const badges = await listItems(user, "/badges");
  expect(badges).toMatchObject([{ userId: user.id, code: "first_listing", celebrated: false }]);
  expect(await connection.listEvents("badge.earned")).toEqual(badges);
});

test("a completed trade of items awards both parties first_trade", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);

  await completeSwap(ada, bike, ben, guitar);

  expect(await listBadgeCodes(ada)).toEqual(["first_listing", "first_trade"]);
  expect(await listBadgeCodes(ben)).toEqual(["first_listing", "first_trade"]);
});

test("a completed trade with a skill awards both parties skill_sharer", async ({ server }) => {
  const { ada, ben, guitar } = await createTraders(server);

  await completeSwap(ada, await publishTestListing(ada, SKILL_FIELDS), ben, guitar);

  expect(await listBadgeCodes(ada)).toContain("skill_sharer");
  expect(await listBadgeCodes(ben)).toContain("skill_sharer");
});

test.for([
  ["five_trades", 5],
  ["twenty_trades", 20],
])("%s is awarded at exactly %i trades", async ([code, threshold], { server }) => {
  const ada = await createUser(server);
  const ben = await createUser(server);
  const adaSkill = await publishTestListing(ada, SKILL_FIELDS);
  const benSkill = await publishTestListing(ben, SKILL_FIELDS);
  for (let count = 1; count < threshold; count++) await completeSwap(ada, adaSkill, ben, benSkill);
  const adaSocket = await openSocket(server, ada);

  await completeSwap(ada, adaSkill, ben, benSkill);

  expect(await adaSocket.listEvents("badge.earned")).toMatchObject([{ code }]);
});

test("a celebration is recorded for its badge and user only", async ({ server }) => {
  const { ada, ben, guitar } = await createTraders(server);
  await completeSwap(ada, await publishTestListing(ada, SKILL_FIELDS), ben, guitar);

  await readBody(ada.post("/badges/first_trade/celebrated"));
  await readBody(ben.post("/badges/skill_sharer/celebrated"));

  expect((await listItems(ada, "/badges")).slice(1)).toMatchObject([
    { code: "first_trade", celebrated: true },
    { code: "skill_sharer", celebrated: false },
  ]);
});

test("celebrating a badge that is not earned is 404", async ({ server }) => {
  const user = await createUser(server);

  expect((await user.post("/badges/first_trade/celebrated")).statusCode).toBe(404);
});
