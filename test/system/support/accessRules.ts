// The expected status for each route and role. The rules are stated here, not read from the
// contract's `access`, so that a wrong declaration there fails a test.

const SIGNED_IN = {
  authorized: 200,
  unauthenticated: 401,
  unrelated: 200,
  blocked: 200,
  suspended: 403,
};
const EVEN_SUSPENDED = { ...SIGNED_IN, suspended: 200 };
const PUBLIC = { ...EVEN_SUSPENDED, unauthenticated: 200 };
const NOT_BLOCKED = { ...SIGNED_IN, blocked: 404 };
const OWNER = { ...SIGNED_IN, unrelated: 404, blocked: 404 };
const PHOTO_OWNER = { ...SIGNED_IN, unrelated: 422, blocked: 422 };
const MODERATOR = { ...SIGNED_IN, unrelated: 403, blocked: 403 };
// A block cancels the trade, which stays readable and accepts no further action.
const TRADE_PARTY = { ...SIGNED_IN, unrelated: 404 };
const ACTIVE_TRADE_PARTY = { ...TRADE_PARTY, blocked: 409 };

export const ACCESS_RULES = {
  "GET /health": PUBLIC,
  "POST /auth/email-code": PUBLIC,
  "POST /auth/verify": PUBLIC,
  "POST /auth/sign-out": EVEN_SUSPENDED,
  "POST /auth/passkeys/sign-in-options": PUBLIC,
  "POST /auth/passkeys/sign-in": PUBLIC,
  "POST /auth/passkeys/registration-options": SIGNED_IN,
  "POST /auth/passkeys": { ...SIGNED_IN, unrelated: 400, blocked: 400 },
  "GET /auth/passkeys": SIGNED_IN,
  "DELETE /auth/passkeys/:id": OWNER,
  "GET /me": EVEN_SUSPENDED,
  "PATCH /me": SIGNED_IN,
  "DELETE /me": EVEN_SUSPENDED,
  "GET /places": SIGNED_IN,
  "GET /places/nearby": SIGNED_IN,
  "POST /media": SIGNED_IN,
  "POST /listings/draft": SIGNED_IN,
  "POST /listings": PHOTO_OWNER,
  "GET /listings": SIGNED_IN,
  "GET /listings/:id": NOT_BLOCKED,
  "PATCH /listings/:id": OWNER,
  "DELETE /listings/:id": OWNER,
  "POST /listings/:id/pause": OWNER,
  "POST /listings/:id/resume": OWNER,
  "GET /users/:id/listings": NOT_BLOCKED,
  "GET /saves": SIGNED_IN,
  "PUT /saves/:listingId": NOT_BLOCKED,
  "DELETE /saves/:listingId": SIGNED_IN,
  "GET /matches": SIGNED_IN,
  "GET /matches/suggestions": SIGNED_IN,
  "POST /matches/seen": SIGNED_IN,
  "GET /trades": SIGNED_IN,
  "POST /trades": NOT_BLOCKED,
  "GET /trades/:id": TRADE_PARTY,
  "POST /trades/:id/accept": ACTIVE_TRADE_PARTY,
  "POST /trades/:id/decline": ACTIVE_TRADE_PARTY,
  "POST /trades/:id/counter": ACTIVE_TRADE_PARTY,
  "POST /trades/:id/cancel": TRADE_PARTY,
  "POST /trades/:id/complete": ACTIVE_TRADE_PARTY,
  "PUT /trades/:id/meetup": ACTIVE_TRADE_PARTY,
  "POST /trades/:id/meetup/agree": ACTIVE_TRADE_PARTY,
  "GET /threads/:id/messages": TRADE_PARTY,
  "GET /threads/:id/history": TRADE_PARTY,
  "POST /threads/:id/read": TRADE_PARTY,
  "GET /notifications": SIGNED_IN,
  "GET /notifications/counts": SIGNED_IN,
  "POST /notifications/:id/delivered": SIGNED_IN,
  "GET /badges": SIGNED_IN,
  "POST /badges/:code/celebrated": SIGNED_IN,
  "GET /blocks": SIGNED_IN,
  "PUT /blocks/:userId": SIGNED_IN,
  "DELETE /blocks/:userId": SIGNED_IN,
  "POST /reports": SIGNED_IN,
  "GET /moderation/reports": MODERATOR,
  "POST /moderation/reports/:id/dismiss": MODERATOR,
  "POST /moderation/reports/:id/hide": MODERATOR,
  "POST /moderation/reports/:id/unhide": MODERATOR,
  "POST /moderation/reports/:id/suspend": MODERATOR,
  "POST /moderation/reports/:id/reinstate": MODERATOR,
};
