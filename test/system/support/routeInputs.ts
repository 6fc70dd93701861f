import { acceptTrade, createPhotoForm, readBody } from "../../server";
import { createEmailAddress, requestCode } from "../../server/emailSignIn";
import { createPasskeyAssertion, createPasskeyRegistration, registerPasskey } from "./passkeys";

const selectListing = ({ ada }) => ({ id: ada.listing.id });
const selectOwner = ({ ada }) => ({ id: ada.id });
const selectTrade = ({ trade }) => ({ id: trade.id });
const selectThread = ({ trade }) => ({ id: trade.threadId });
const selectReport = ({ reportId }) => ({ id: reportId });
const selectOffer = ({ trade }) => ({ id: trade.id, body: { offerId: trade.currentOfferId } });
const selectMeetup = ({ trade, meetup }) => ({ id: trade.id, body: meetup });
const selectPhoto = ({ photoBytes }) => ({ body: createPhotoForm(photoBytes) });

/** A route that is absent takes no input. */
const INPUT_FACTORIES = {
  "POST /auth/email-code": () => ({ body: { email: createEmailAddress() } }),
  "POST /auth/verify": async ({ server, visitor }) => {
    const email = createEmailAddress();
    return { body: { email, code: await requestCode(server, visitor, email) } };
  },
  "POST /auth/passkeys": async ({ ada }) => ({ body: await createPasskeyRegistration(ada) }),
  "POST /auth/passkeys/sign-in": async ({ ada, visitor }) => ({
    body: await createPasskeyAssertion(ada, visitor),
  }),
  "DELETE /auth/passkeys/:id": async ({ ada }) => ({ id: (await registerPasskey(ada)).id }),
  "PATCH /me": () => ({ body: { radiusKm: 20 } }),
  "GET /places": () => ({ query: { q: "Hackney" } }),
  "GET /places/nearby": () => ({ query: { lat: 48.85, lng: 2.35 } }),
  "POST /media": selectPhoto,
  "POST /listings/draft": selectPhoto,
  "POST /listings": ({ ada }) => ({
    body: { type: "item", title: "Lamp", category: "home", photoUrls: ada.listing.photoUrls },
  }),
  "GET /listings/:id": selectListing,
  "PATCH /listings/:id": ({ ada }) => ({ id: ada.listing.id, body: { title: "Red bike" } }),
  "DELETE /listings/:id": selectListing,
  "POST /listings/:id/pause": selectListing,
  "POST /listings/:id/resume": selectListing,
  "GET /users/:id/listings": selectOwner,
  "PUT /saves/:listingId": selectListing,
  "DELETE /saves/:listingId": selectListing,
  "POST /trades": ({ ada }) => ({
    body: {
      responderId: ada.id,
      getListingIds: [ada.listing.id],
      cashAmount: 10,
      cashPayer: "proposer",
    },
  }),
  "GET /trades/:id": selectTrade,
  "POST /trades/:id/accept": selectOffer,
  "POST /trades/:id/decline": selectOffer,
  "POST /trades/:id/counter": ({ trade, ada, ben }) => ({
    id: trade.id,
    body: {
      offerId: trade.currentOfferId,
      giveListingIds: [ben.listing.id],
      getListingIds: [ada.listing.id],
      cashAmount: 10,
      cashPayer: "proposer",
    },
  }),
  "POST /trades/:id/cancel": selectTrade,
  "POST /trades/:id/complete": async ({ trade, ben }) => {
    await readBody(acceptTrade(ben, trade));
    return { id: trade.id };
  },
  "PUT /trades/:id/meetup": selectMeetup,
  "POST /trades/:id/meetup/agree": selectMeetup,
  "GET /threads/:id/messages": selectThread,
  "GET /threads/:id/history": selectThread,
  "POST /threads/:id/read": ({ trade }) => ({ id: trade.threadId, body: { seq: 1 } }),
  "POST /notifications/:id/delivered": ({ notificationId }) => ({ id: notificationId }),
  "POST /badges/:code/celebrated": () => ({ id: "first_listing" }),
  "PUT /blocks/:userId": selectOwner,
  "DELETE /blocks/:userId": selectOwner,
  "POST /reports": ({ ada }) => ({
    body: { targetType: "user", targetId: ada.id, reason: "scam" },
  }),
  "POST /moderation/reports/:id/dismiss": selectReport,
  "POST /moderation/reports/:id/hide": selectReport,
  "POST /moderation/reports/:id/unhide": selectReport,
  "POST /moderation/reports/:id/suspend": selectReport,
  "POST /moderation/reports/:id/reinstate": selectReport,
};

const COUNTERPART_ROUTE_PATTERN = /^GET \/listings| \/(users|saves|trades|threads|blocks|reports)/;

/** Returns the user of `scenario` who is entitled to send the route's input. */
export function getAuthorizedUser(routeName, { ada, ben, moderator }) {
  if (routeName.includes("/moderation/")) return moderator;
  return COUNTERPART_ROUTE_PATTERN.test(routeName) ? ben : ada;
}

/** Returns `{id, query, body}` with which the route succeeds for its authorized user. */
export async function createRouteInput(routeName, scenario) {
  return (await INPUT_FACTORIES[routeName]?.(scenario)) ?? {};
}
