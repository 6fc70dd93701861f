import { SOCKET_CLOSE_UNAUTHORIZED } from "@overfence/contract";
import { expect } from "vitest";
import {
  createAcceptedTrade,
  createClient,
  createProposedTrade,
  createTraders,
  createUser,
  listItems,
  openSocket,
  readBody,
} from "../../../../test/server";
import { signInByEmail } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import {
  captureCloseCode,
  completeSwap,
  createMatch,
  createModerator,
  fetchCounts,
  fetchTrade,
  listIds,
  listMessages,
  readThread,
  sendText,
} from "../../../../test/server/userActions";

test("every token of the account gets 401", async ({ server }) => {
  const user = await createUser(server);
  const otherDevice = createClient(server, await readBody(signInByEmail(server, user.email)));

  await readBody(user.delete("/me"));

  expect((await user.get("/me")).statusCode).toBe(401);
  expect((await otherDevice.get("/me")).statusCode).toBe(401);
});

test("closes the user's socket", async ({ server }) => {
  const user = await createUser(server);

  const closeCode = await captureCloseCode(server, user, () => user.delete("/me"));

  expect(closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test("the user's listings disappear at once", async ({ server }) => {
  const { ada, ben, bike } = await createTraders(server);

  await readBody(ada.delete("/me"));

  expect((await ben.get(`/listings/${bike.id}`)).statusCode).toBe(404);
  expect(await listIds(ben, "/listings")).not.toContain(bike.id);
});

test.for(["/matches", "/saves", "/notifications"])(
  "the user disappears from a counterpart's %s",
  async (url, { server }) => {
    const { ada, ben } = await createMatch(server);

    await readBody(ada.delete("/me"));

    expect(await listItems(ben, url)).toEqual([]);
  },
);

test("the user disappears from block lists", async ({ server }) => {
  const { ada, ben } = await createTraders(server);
  await ben.put(`/blocks/${ada.id}`);

  await readBody(ada.delete("/me"));

  expect(await listItems(ben, "/blocks")).toEqual([]);
});

test("the partner keeps a bare trade record", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server, { note: "Call me" });
  const meetup = { placeLabel: "Library", lat: 51.5, lng: 0, time: "2999-01-01T10:00:00Z" };
  await readBody(ben.put(`/trades/${trade.id}/meetup`, meetup));

  await readBody(ada.delete("/me"));

  expect(await fetchTrade(ben, trade)).toMatchObject({
    counterpart: { displayName: "Deleted user", avatarUrl: null },
    counterpartDeleted: true,
    offer: { note: null, listings: [{ title: "Bike", status: "deleted" }, { title: "Guitar" }] },
    meetup: null,
    canMessage: false,
  });
});

test("the partner's socket receives the trade as it is after the deletion", async ({ server }) => {
  const { ada, ben, trade } = await createAcceptedTrade(server);
  const benSocket = await openSocket(server, ben);

  await readBody(ada.delete("/me"));

  expect(await benSocket.listEvents("trade.updated")).toEqual([await fetchTrade(ben, trade)]);
});

test("the thread keeps only the partner's texts", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  await sendText(server, ada, trade, "From Ada");
  await sendText(server, ben, trade, "From Ben");

  await readBody(ada.delete("/me"));

  const texts = (await listMessages(ben, trade)).map(({ text }) => text);
  expect(texts).toEqual(["Offer made", "", "From Ben", "Trade cancelled"]);
});

test("erased messages do not count as unread", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  await sendText(server, ada, await completeSwap(ada, bike, ben, guitar), "Thanks");

  await readBody(ada.delete("/me"));

  expect((await fetchCounts(ben)).trades).toBe(0);
});

test("reading the cancelled trade clears the partner's count", async ({ server }) => {
  const { ada, ben, trade } = await createAcceptedTrade(server);
  await sendText(server, ada, trade, "Goodbye");
  await readBody(ada.delete("/me"));

  await readThread(ben, trade);

  expect((await fetchCounts(ben)).trades).toBe(0);
});

test("the address signs up as a new account", async ({ server }) => {
  const moderator = await createModerator(server);
  await readBody(moderator.delete("/me"));

  const { user } = await readBody(signInByEmail(server, moderator.email));

  expect(user.id).not.toBe(moderator.id);
  expect(user).toMatchObject({ displayName: null, isModerator: false, status: "active" });
});
