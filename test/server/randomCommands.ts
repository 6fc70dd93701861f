import { constantFrom, nat, noBias, record, sample } from "fast-check";
import { createUser, readBody } from "./clients";
import { publishTestListing } from "./scenarios";
import { createModerator, findReportGroup, reportTarget } from "./userActions";

const USER_COUNT = 3;
const LISTING_TYPES = ["item", "item", "item", "skill", "skill", "skill"];

/** Creates users with listings, and a moderator who has an open report on each of them. */
export async function createMarket(server) {
  const moderator = await createModerator(server);
  const { database } = server.app.context;
  const market = { database, moderator, users: [], listings: [] };

  async function attachReport(targetType, target) {
    await readBody(reportTarget(moderator, targetType, target));
    const { id } = await findReportGroup(moderator, target);
    return { ...target, reportUrl: `/moderation/reports/${id}` };
  }

  for (let index = 0; index < USER_COUNT; index++) {
    const user = await attachReport("user", await createUser(server));
    market.users.push(user);
    for (const type of LISTING_TYPES) {
      market.listings.push(await attachReport("listing", await publishTestListing(user, { type })));
    }
  }
  return market;
}

function selectItem(items, index) {
  return items[index % items.length];
}

/** Prefers the listings of `owner` that are neither traded nor deleted. */
function selectListing({ database, listings }, owner, index) {
  const closedIds = database.getValues(
    "SELECT CAST(id AS TEXT) FROM listings WHERE trading_status IN ('traded', 'deleted')",
  );
  const ownedListings = listings.filter(({ ownerId }) => ownerId === owner.id);
  const openListings = ownedListings.filter(({ id }) => !closedIds.includes(id));
  return selectItem(openListings.length > 0 ? openListings : ownedListings, index);
}

/** Maps the random indexes of `command` to a user and the things that the user acts on. */
function resolveOperands(market, command) {
  const { database, moderator, users } = market;
  const user = selectItem(users, command.userIndex);
  const counterpart = selectItem(
    users.filter(({ id }) => id !== user.id),
    command.counterpartIndex,
  );
  const ownListing = selectListing(market, user, command.ownListingIndex);
  const otherListing = selectListing(market, counterpart, command.otherListingIndex);
  const trade = database.getRow(
    `SELECT id, current_offer_id AS offerId FROM trades JOIN thread_members ON thread_id = id
     WHERE user_id = @userId AND counterpart_id = @counterpartId
       AND state IN ('proposed', 'countered', 'accepted')
     ORDER BY trades.rowid`,
    { userId: user.id, counterpartId: counterpart.id },
  );
  const offer = {
    responderId: counterpart.id,
    offerId: trade?.offerId,
    giveListingIds: [ownListing.id],
    getListingIds: [otherListing.id],
  };
  const tradeUrl = `/trades/${trade?.id ?? "unknown"}`;
  return { moderator, user, counterpart, ownListing, otherListing, offer, tradeUrl };
}

const COMMANDS = {
  save: ({ user, otherListing }) => user.put(`/saves/${otherListing.id}`),
  unsave: ({ user, otherListing }) => user.delete(`/saves/${otherListing.id}`),
  edit: ({ user, ownListing }) => user.patch(`/listings/${ownListing.id}`, { title: "Lamp" }),
  pause: ({ user, ownListing }) => user.post(`/listings/${ownListing.id}/pause`),
  resume: ({ user, ownListing }) => user.post(`/listings/${ownListing.id}/resume`),
  deleteListing: ({ user, ownListing }) => user.delete(`/listings/${ownListing.id}`),
  propose: ({ user, offer }) => user.post("/trades", offer),
  counter: ({ user, tradeUrl, offer }) => user.post(`${tradeUrl}/counter`, offer),
  accept: ({ user, tradeUrl, offer }) => user.post(`${tradeUrl}/accept`, offer),
  decline: ({ user, tradeUrl, offer }) => user.post(`${tradeUrl}/decline`, offer),
  cancel: ({ user, tradeUrl }) => user.post(`${tradeUrl}/cancel`),
  complete: ({ user, tradeUrl }) => user.post(`${tradeUrl}/complete`),
  block: ({ user, counterpart }) => user.put(`/blocks/${counterpart.id}`),
  unblock: ({ user, counterpart }) => user.delete(`/blocks/${counterpart.id}`),
  report: ({ user, otherListing }) => reportTarget(user, "listing", otherListing),
  hide: ({ moderator, ownListing }) => moderator.post(`${ownListing.reportUrl}/hide`),
  unhide: ({ moderator, ownListing }) => moderator.post(`${ownListing.reportUrl}/unhide`),
  suspend: ({ moderator, user }) => moderator.post(`${user.reportUrl}/suspend`),
  reinstate: ({ moderator, user }) => moderator.post(`${user.reportUrl}/reinstate`),
  deleteAccount: ({ user }) => user.delete("/me"),
};

// Undoing is frequent, so that most users and listings stay active.
const DEFAULT_WEIGHTS = { resume: 8, unblock: 15, unhide: 8, reinstate: 15, deleteAccount: 0 };

/**
 * Returns `commandCount` random commands, followed by the deletion of each account.
 * `weights` maps command names to relative frequencies, which are otherwise 1.
 */
export function generateCommands(seed, commandCount, weights) {
  const names = Object.keys(COMMANDS).flatMap((name) =>
    Array(weights[name] ?? DEFAULT_WEIGHTS[name] ?? 1).fill(name),
  );
  const commandArbitrary = record({
    name: constantFrom(...names),
    userIndex: nat(),
    counterpartIndex: nat(),
    ownListingIndex: nat(),
    otherListingIndex: nat(),
  });
  const commands = sample(noBias(commandArbitrary), { seed, numRuns: commandCount });
  for (let userIndex = 0; userIndex < USER_COUNT; userIndex++) {
    commands.push({ ...commands[0], name: "deleteAccount", userIndex });
  }
  return commands;
}

/** Sends the request of `command`, which the server may reject, and returns the response. */
export function runCommand(market, command) {
  return COMMANDS[command.name](resolveOperands(market, command));
}
