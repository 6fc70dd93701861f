import { DAY_MS, formatTimestamp } from "../../../backend/src/platform/time";
import {
  createClient,
  createJpeg,
  createUser,
  listItems,
  openSocket,
  proposeSwap,
  publishTestListing,
  readBody,
} from "../../server";

async function createOwner(server, profile) {
  const user = await createUser(server, { showSaves: true, ...profile });
  return { ...user, listing: await publishTestListing(user) };
}

/** Reports `target`, and returns the report's id. */
export async function createReport(reporter, moderator, target) {
  await readBody(reporter.post("/reports", { ...target, reason: "scam" }));
  const { items } = await readBody(moderator.get("/moderation/reports"));
  return items.find(({ targetId }) => targetId === target.targetId).id;
}

let scenarioCount = 0;

/**
 * Creates something for every route to act on. Ada and Ben have a match, and Ada has sent Ben an
 * offer, a meetup and a message. Cleo has saved and reported Ada's listing.
 */
export async function createRouteScenario(server) {
  const ada = await createOwner(server, { displayName: "Ada", lat: 51.57, lng: -0.02 });
  const ben = await createOwner(server, { displayName: "Ben", lat: 51.53, lng: -0.09 });
  const cleo = await createOwner(server, { displayName: "Cleo", lat: 51.56, lng: -0.03 });
  const moderator = await createUser(server, { isModerator: true });
  // Public routes are limited per IP address, so each scenario has its own.
  const visitor = createClient(server, { ipAddress: `2001:db8:${scenarioCount++}::1` });

  await readBody(ada.put(`/saves/${ben.listing.id}`));
  await readBody(ben.put(`/saves/${ada.listing.id}`));
  await readBody(cleo.put(`/saves/${ada.listing.id}`));
  const trade = await proposeSwap(ada, ada.listing, ben.listing);
  const time = formatTimestamp(server.clock.getTime() + DAY_MS);
  const meetup = { placeLabel: "Library", lat: 51.5451, lng: -0.0553, time };
  await readBody(ada.put(`/trades/${trade.id}/meetup`, meetup));
  const { socket, sendMessage } = await openSocket(server, ada);
  await sendMessage({ threadId: trade.threadId, text: "Hello" });
  socket.close();

  const reportTarget = { targetType: "listing", targetId: ada.listing.id };
  return {
    server,
    ada,
    ben,
    cleo,
    moderator,
    visitor,
    trade,
    meetup,
    reportId: await createReport(cleo, moderator, reportTarget),
    notificationId: (await listItems(ada, "/notifications"))[0].id,
    photoBytes: await createJpeg(),
  };
}
