import { expect } from "vitest";
import { listItems, test } from "../../../../test/server";
import { createMarket, generateCommands, runCommand } from "../../../../test/server/randomCommands";

const COMMAND_COUNT = 250;
const WEIGHTS = { save: 30, unsave: 10, pause: 3, propose: 8, accept: 8, cancel: 2, complete: 8 };

/** Applies the definition of a match to the raw rows. Maps each counterpart to both sides' ids. */
function computeExpectedMatches(market, userId) {
  const { database } = market;
  const saves = database.getRows("SELECT * FROM saves");
  const blocks = database.getRows("SELECT * FROM blocks");
  const listings = database.getRows("SELECT * FROM listings");

  function listSavedIds(saverId, ownerId) {
    if (blocks.some((row) => row.blocker_id === ownerId && row.blocked_id === saverId)) return [];
    return listings
      .filter((row) => row.owner_id === ownerId)
      .filter((row) => row.trading_status === "active" && row.hidden_at === null)
      .filter((row) => saves.some((save) => save.user_id === saverId && save.listing_id === row.id))
      .map((row) => String(row.id));
  }

  const matches = {};
  for (const { id: counterpartId } of listActiveUsers(market)) {
    const ownIds = listSavedIds(counterpartId, userId);
    const counterpartIds = listSavedIds(userId, counterpartId);
    if (ownIds.length > 0 && counterpartIds.length > 0) {
      matches[counterpartId] = [ownIds.sort(), counterpartIds.sort()];
    }
  }
  return matches;
}

async function fetchActualMatches(user) {
  const matches = {};
  for (const { counterpart, listingIdsByUser } of await listItems(user, "/matches")) {
    matches[counterpart.id] = [user, counterpart].map(({ id }) => listingIdsByUser[id].sort());
  }
  return matches;
}

function listActiveUsers({ database, users }) {
  const activeUserIds = database.getValues("SELECT id FROM users WHERE status = 'active'");
  return users.filter(({ id }) => activeUserIds.includes(id));
}

test.for([1, 2])(
  "matches equal a brute-force recomputation after every command of seed %i",
  async (seed, { server }) => {
    const market = await createMarket(server);
    let comparedMatchCount = 0;

    for (const [index, command] of generateCommands(seed, COMMAND_COUNT, WEIGHTS).entries()) {
      await runCommand(market, command);

      for (const user of listActiveUsers(market)) {
        const expected = computeExpectedMatches(market, user.id);
        expect(await fetchActualMatches(user), `${command.name} at ${index}`).toEqual(expected);
        comparedMatchCount += Object.keys(expected).length;
      }
    }

    expect(comparedMatchCount).toBeGreaterThan(COMMAND_COUNT);
  },
);
