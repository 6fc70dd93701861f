import { expect } from "vitest";
import {
  createAcceptedTrade,
  createTraders,
  createUser,
  listItems,
  openSocket,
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

test("a one-sided save is no match", async ({ server }) => {
  const { ada, ben, guitar } = await createTraders(server);

  const result = await readBody(ada.put(`/saves/${guitar.id}`));

  expect(result).toEqual({ saved: true, newMatch: null });
  expect(await listItems(ben, "/matches")).toEqual([]);
});

test.for([
  [false, []],
  [true, ["match.changed"]],
])("with showSaves %s, the owner gets the events %j", async ([showSaves, expected], { server }) => {
  const { ada, ben, guitar } = await createTraders(server, { showSaves });
  const benSocket = await openSocket(server, ben);

  await readBody(ada.put(`/saves/${guitar.id}`));

  expect((await benSocket.listEvents()).map(({ type }) => type)).toEqual(expected);
});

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
