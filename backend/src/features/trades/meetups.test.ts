import { expect } from "vitest";
import { createAcceptedTrade, openSocket, readBody } from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { createErrorResponse, fetchTrade } from "../../../../test/server/userActions";
import { DAY_MS } from "../../platform/time";

function createMeetupInput(server, overrides = {}) {
  const time = new Date(server.clock.getTime() + DAY_MS).toISOString();
  return { placeLabel: "Library steps", lat: 51.54512, lng: -0.05531, time, ...overrides };
}

/** Ada has proposed a meetup for the accepted trade. */
async function createProposedMeetup(server) {
  const scenario = await createAcceptedTrade(server);
  const meetupUrl = `/trades/${scenario.trade.id}/meetup`;
  const input = createMeetupInput(server);
  const meetup = await readBody(scenario.ada.put(meetupUrl, input));
  return { ...scenario, meetupUrl, input, meetup };
}

test("the other party sees the proposed meetup at its exact point", async ({ server }) => {
  const { ada, ben, trade, input } = await createProposedMeetup(server);

  const { meetup } = await fetchTrade(ben, trade);

  expect(meetup).toMatchObject({ ...input, tradeId: trade.id, proposedBy: ada.id, agreed: false });
});

test("stores that a point is approximate", async ({ server }) => {
  const { ada, trade } = await createAcceptedTrade(server);

  await ada.put(`/trades/${trade.id}/meetup`, createMeetupInput(server, { approximate: true }));

  expect((await fetchTrade(ada, trade)).meetup.approximate).toBe(true);
});

test("agreeing twice sends one meetup.updated", async ({ server }) => {
  const { ada, ben, meetupUrl, meetup } = await createProposedMeetup(server);
  const adaSocket = await openSocket(server, ada);

  await readBody(ben.post(`${meetupUrl}/agree`));
  await readBody(ben.post(`${meetupUrl}/agree`));

  expect(await adaSocket.listEvents("meetup.updated")).toEqual([{ ...meetup, agreed: true }]);
});

test("the proposer cannot agree", async ({ server }) => {
  const { ada, meetupUrl } = await createProposedMeetup(server);

  expect((await ada.post(`${meetupUrl}/agree`)).statusCode).toBe(409);
});

test("agreeing without a meetup is 404", async ({ server }) => {
  const { ben, trade } = await createAcceptedTrade(server);

  expect((await ben.post(`/trades/${trade.id}/meetup/agree`)).statusCode).toBe(404);
});

test.for([
  [{ placeLabel: "Station" }, false],
  [{ lat: 51.6 }, false],
  [{ time: "2999-01-01T10:00:00Z" }, false],
  [{}, true],
])("after the change %j, agreed is %s", async ([changes, agreed], { server }) => {
  const { ada, ben, meetupUrl, input } = await createProposedMeetup(server);
  await readBody(ben.post(`${meetupUrl}/agree`, input));

  expect(await readBody(ada.put(meetupUrl, { ...input, ...changes }))).toMatchObject({ agreed });
});

test("agreeing to a meetup that has changed gets 409", async ({ server }) => {
  const { ada, ben, meetupUrl, input } = await createProposedMeetup(server);
  await readBody(ada.put(meetupUrl, { ...input, placeLabel: "Station" }));

  const response = await ben.post(`${meetupUrl}/agree`, input);

  expect(response).toMatchObject(createErrorResponse(409, "stale_meetup"));
});

test("agreeing after the meetup's time is rejected", async ({ server }) => {
  const { ben, meetupUrl } = await createProposedMeetup(server);
  server.clock.advanceTime(DAY_MS);

  const response = await ben.post(`${meetupUrl}/agree`);

  expect(response).toMatchObject(createErrorResponse(422, "invalid_time"));
});

test.for([
  ["time", "2001-01-01T10:00:00Z"],
  ["time", "2999-01-01T10:00:00"],
  ["time", "2999-02-30T10:00:00Z"],
  ["time", "2999-01-01T25:00:00Z"],
  ["placeLabel", " "],
])("rejects %s %j", async ([field, value], { server }) => {
  const { ada, meetupUrl, input } = await createProposedMeetup(server);

  const { body } = await ada.put(meetupUrl, { ...input, [field]: value });

  expect(body.field).toBe(field);
});

test("a closed trade's meetup cannot change", async ({ server }) => {
  const { ada, trade, meetupUrl, input } = await createProposedMeetup(server);
  await ada.post(`/trades/${trade.id}/cancel`);

  expect((await ada.put(meetupUrl, { ...input, placeLabel: "Station" })).statusCode).toBe(409);
});

test("stores 10:00 on London's first day of summer time as 09:00 UTC", async ({ server }) => {
  server.clock.advanceTime(Date.parse("2027-03-27T12:00:00Z") - server.clock.getTime());
  const { ada, ben, trade, meetupUrl, input } = await createProposedMeetup(server);

  await readBody(ada.put(meetupUrl, { ...input, time: "2027-03-28T10:00:00+01:00" }));

  expect((await fetchTrade(ben, trade)).meetup.time).toBe("2027-03-28T09:00:00.000Z");
});
