import { once } from "node:events";
import { createUser, listItems, openSocket, readBody } from "./clients";
import { acceptTrade, createTraders, proposeSwap } from "./scenarios";

/** Matches a response with `toMatchObject`. */
export function createErrorResponse(statusCode, code) {
  return { statusCode, body: { code } };
}

export async function listIds(user, url) {
  return (await listItems(user, url)).map(({ id }) => id);
}

export function fetchTrade(user, trade) {
  return readBody(user.get(`/trades/${trade.id}`));
}

export async function fetchListingStatus(user, listing) {
  return (await readBody(user.get(`/listings/${listing.id}`))).status;
}

export function fetchCounts(user) {
  return readBody(user.get("/notifications/counts"));
}

export function listMessages(user, trade) {
  return listItems(user, `/threads/${trade.threadId}/messages`);
}

export async function listNotificationTitles(user) {
  return (await listItems(user, "/notifications")).map(({ title }) => title);
}

/** Sends `text` over a socket of its own, and returns the stored message. */
export async function sendText(server, user, trade, text) {
  const connection = await openSocket(server, user);
  await connection.sendMessage({ threadId: trade.threadId, text });
  const [message] = await connection.listEvents("message.new");
  connection.socket.close();
  if (!message) throw new Error(`The server rejected the message "${text}"`);
  return message;
}

export async function readThread(user, trade) {
  const { seq } = (await listMessages(user, trade)).at(-1);
  await readBody(user.post(`/threads/${trade.threadId}/read`, { seq }));
}

/** Runs `action` while `user` has a socket open, and returns the code with which it closes. */
export async function captureCloseCode(server, user, action) {
  const { socket } = await openSocket(server, user);
  const [[closeCode]] = await Promise.all([once(socket, "close"), action()]);
  return closeCode;
}

/** Ada and Ben have saved each other's listing. */
export async function createMatch(server) {
  const traders = await createTraders(server);
  await readBody(traders.ada.put(`/saves/${traders.guitar.id}`));
  await readBody(traders.ben.put(`/saves/${traders.bike.id}`));
  return traders;
}

export async function completeSwap(proposer, ownListing, responder, otherListing) {
  const trade = await proposeSwap(proposer, ownListing, otherListing);
  await readBody(acceptTrade(responder, trade));
  await readBody(proposer.post(`/trades/${trade.id}/complete`));
  return readBody(responder.post(`/trades/${trade.id}/complete`));
}

export function createModerator(server) {
  return createUser(server, { displayName: "Moderator", isModerator: true });
}

export function reportTarget(user, targetType, target, fields = {}) {
  return user.post("/reports", { targetType, targetId: target.id, reason: "scam", ...fields });
}

export async function findReportGroup(moderator, target, status = "open") {
  const groups = await listItems(moderator, `/moderation/reports?status=${status}`);
  return groups.find(({ targetId }) => targetId === target.id);
}

/** Reports `target`, by default as a new moderator. Returns a function that acts on the report. */
export async function openReview(server, targetType, target, reporter = undefined) {
  const moderator = await createModerator(server);
  await readBody(reportTarget(reporter ?? moderator, targetType, target));
  const { id } = await findReportGroup(moderator, target);
  return (action) => readBody(moderator.post(`/moderation/reports/${id}/${action}`));
}

/** Returns the function of `openReview`. */
export async function suspendUser(server, user) {
  const applyAction = await openReview(server, "user", user);
  await applyAction("suspend");
  return applyAction;
}

/** Returns the function of `openReview`. */
export async function hideAsModerator(server, listing) {
  const applyAction = await openReview(server, "listing", listing);
  await applyAction("hide");
  return applyAction;
}

export async function reportAsNewUsers(server, listing, reporterCount) {
  for (let index = 0; index < reporterCount; index++) {
    await readBody(reportTarget(await createUser(server), "listing", listing));
  }
}
