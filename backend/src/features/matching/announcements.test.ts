import { expect } from "vitest";
import {
  acceptTrade,
  createProposedTrade,
  createTraders,
  openSocket,
  publishTestListing,
  readBody,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { createMatch } from "../../../../test/server/userActions";

async function countAnnouncements(connection) {
  const matchEvents = await connection.listEvents("match.created");
  const notifications = await connection.listEvents("notification.created");
  return { eventCount: matchEvents.length, notificationCount: notifications.length };
}

const ONE_ANNOUNCEMENT = { eventCount: 1, notificationCount: 1 };

test("concurrent saves notify each user once", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  const adaSocket = await openSocket(server, ada);
  const benSocket = await openSocket(server, ben);

  await Promise.all([ada.put(`/saves/${guitar.id}`), ben.put(`/saves/${bike.id}`)]);

  expect(await countAnnouncements(adaSocket)).toEqual(ONE_ANNOUNCEMENT);
  expect(await countAnnouncements(benSocket)).toEqual(ONE_ANNOUNCEMENT);
});

test("unsaving and saving five times notifies each user once", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  const adaSocket = await openSocket(server, ada);
  const benSocket = await openSocket(server, ben);
  await ada.put(`/saves/${guitar.id}`);

  for (let index = 0; index < 5; index++) {
    await readBody(ben.delete(`/saves/${bike.id}`));
    await readBody(ben.put(`/saves/${bike.id}`));
  }

  expect(await countAnnouncements(adaSocket)).toEqual(ONE_ANNOUNCEMENT);
  expect(await countAnnouncements(benSocket)).toEqual(ONE_ANNOUNCEMENT);
});

test("a restart does not make a toggled save new again", async ({ server }) => {
  const { ben, bike } = await createMatch(server);
  await ben.delete(`/saves/${bike.id}`);

  await server.restart();

  expect(await readBody(ben.put(`/saves/${bike.id}`))).toEqual({ saved: true, newMatch: null });
});

test("a match that gains a new listing notifies again", async ({ server }) => {
  const { ada, ben } = await createMatch(server);
  const lamp = await publishTestListing(ben, { title: "Lamp" });
  const benSocket = await openSocket(server, ben);

  await ada.put(`/saves/${lamp.id}`);

  expect(await countAnnouncements(benSocket)).toEqual(ONE_ANNOUNCEMENT);
});

test("resuming a listing announces a match that never existed before", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  await ben.put(`/saves/${bike.id}`);
  await ada.post(`/listings/${bike.id}/pause`);
  await ada.put(`/saves/${guitar.id}`);
  const benSocket = await openSocket(server, ben);

  await ada.post(`/listings/${bike.id}/resume`);

  expect(await countAnnouncements(benSocket)).toEqual(ONE_ANNOUNCEMENT);
});

test("a block that releases a pending listing announces no match", async ({ server }) => {
  const { ada, ben, bike, trade } = await createProposedTrade(server);
  await ben.put(`/saves/${bike.id}`);
  await readBody(acceptTrade(ben, trade));
  await ada.put(`/saves/${(await publishTestListing(ben, { title: "Lamp" })).id}`);
  const benSocket = await openSocket(server, ben);

  await readBody(ada.put(`/blocks/${ben.id}`));

  expect(await countAnnouncements(benSocket)).toEqual({ eventCount: 0, notificationCount: 0 });
});
