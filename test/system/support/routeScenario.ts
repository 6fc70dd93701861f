import { DAY_MS, formatTimestamp } from "../../../backend/src/platform/time";
import {
  createJpeg,
  createUser,
  listItems,
  proposeSwap,
  publishTestListing,
  readBody,
} from "../../server";
import { createVisitor } from "../../server/emailSignIn";
import { createModerator, reportTarget, sendText } from "../../server/userActions";

async function createOwner(server, profile) {
  const user = await createUser(server, { showSaves: true, ...profile });
  return { ...user, listing: await publishTestListing(user) };
}

/**
 * Creates something for every route to act on. Ada and Ben have a match, and Ada has sent Ben an
 * offer, a meetup and a message. Cleo has saved and reported Ada's listing.
 */
export async function createRouteScenario(server) {
  const ada = await createOwner(server, { displayName: "Ada", lat: 51.57, lng: -0.02 });
  const ben = await createOwner(server, { displayName: "Ben", lat: 51.53, lng: -0.09 });
  const cleo = await createOwner(server, { displayName: "Cleo", lat: 51.56, lng: -0.03 });
  const moderator = await createModerator(server);

  await readBody(ada.put(`/saves/${ben.listing.id}`));
  await readBody(ben.put(`/saves/${ada.listing.id}`));
  await readBody(cleo.put(`/saves/${ada.listing.id}`));
  const trade = await proposeSwap(ada, ada.listing, ben.listing);
  const time = formatTimestamp(server.clock.getTime() + DAY_MS);
  const meetup = { placeLabel: "Library", lat: 51.5451, lng: -0.0553, time };
  await readBody(ada.put(`/trades/${trade.id}/meetup`, meetup));
  await sendText(server, ada, trade, "Hello");
  await readBody(reportTarget(cleo, "listing", ada.listing));
  const latestReports = (await readBody(moderator.get("/moderation/reports"))).items;

  return {
    server,
    ada,
    ben,
    cleo,
    moderator,
    visitor: createVisitor(server),
    trade,
    meetup,
    reportId: latestReports.find(({ targetId }) => targetId === ada.listing.id).id,
    notificationId: (await listItems(ada, "/notifications"))[0].id,
    photoBytes: await createJpeg(),
  };
}
