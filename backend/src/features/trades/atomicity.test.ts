import { integer, noBias, sample } from "fast-check";
import { expect, vi } from "vitest";
import { test } from "../../../../test/server";
import { createMarket, generateCommands, runCommand } from "../../../../test/server/randomCommands";

const COMMAND_COUNT = 250;
const MAX_WRITE_COUNT = 500;
const WEIGHTS = {
  save: 15,
  propose: 40,
  counter: 20,
  accept: 30,
  decline: 4,
  cancel: 6,
  complete: 25,
};

/** Runs `command` with a transaction whose write number `failingWriteNumber` throws. */
async function runFailingCommand(market, command, failingWriteNumber) {
  const { runTransaction } = market.database;
  let writeCount = 0;

  function injectFailure(transaction) {
    return {
      ...transaction,
      execute(sql, parameters) {
        const rowCount = transaction.execute(sql, parameters);
        writeCount++;
        if (writeCount === failingWriteNumber) throw new Error(`Injected failure after: ${sql}`);
        return rowCount;
      },
    };
  }

  const spy = vi.spyOn(market.database, "runTransaction");
  spy.mockImplementation((operation) =>
    runTransaction((transaction) => operation(injectFailure(transaction))),
  );
  const response = await runCommand(market, command);
  spy.mockRestore();
  return response;
}

function dumpTables({ database }) {
  const tableNames = database.getValues("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return JSON.stringify(tableNames.map((name) => database.getRows(`SELECT * FROM ${name}`)));
}

function expectPendingListingsInAcceptedTrades({ database }, label) {
  const pendingIds = database.getValues(
    "SELECT id FROM listings WHERE trading_status = 'pending' ORDER BY id",
  );
  const acceptedIds = database.getValues(
    `SELECT listing_id FROM trades JOIN offer_listings ON offer_id = current_offer_id
     WHERE state = 'accepted' ORDER BY listing_id`,
  );
  expect(pendingIds, label).toEqual(acceptedIds);
}

test.for([1, 2, 3])(
  "pending listings are exactly those in accepted trades, with failures of seed %i",
  async (seed, { server }) => {
    const market = await createMarket(server);
    const commands = generateCommands(seed, COMMAND_COUNT, WEIGHTS);
    const writeNumberArbitrary = noBias(integer({ min: 1, max: 12 }));
    const failingWriteNumbers = sample(writeNumberArbitrary, { seed, numRuns: commands.length });

    for (const [index, command] of commands.entries()) {
      const label = `${command.name} at ${index}`;
      const { statusCode } = await runFailingCommand(market, command, failingWriteNumbers[index]);
      expectPendingListingsInAcceptedTrades(market, label);
      if (statusCode !== 500) continue;

      expect((await runCommand(market, command)).statusCode, label).toBe(200);
      expectPendingListingsInAcceptedTrades(market, label);
    }

    expect(market.database.getValues("SELECT state FROM trades")).toContain("completed");
  },
);

test("a command that fails at any write changes nothing and sends no event", async ({ server }) => {
  const market = await createMarket(server);
  const sendEvent = vi.spyOn(server.app.context.sockets, "sendEvent");
  const failedCommandNames = [];

  for (const command of generateCommands(2, COMMAND_COUNT, WEIGHTS)) {
    const previousTables = dumpTables(market);
    sendEvent.mockClear();

    // Each attempt fails one write later, until the command runs to its end.
    let writeNumber = 1;
    while ((await runFailingCommand(market, command, writeNumber)).statusCode === 500) {
      const label = `${command.name} at write ${writeNumber}`;
      expect(writeNumber, label).toBeLessThan(MAX_WRITE_COUNT);
      expect(dumpTables(market), label).toBe(previousTables);
      expect(sendEvent, label).not.toHaveBeenCalled();
      failedCommandNames.push(command.name);
      writeNumber++;
    }
  }

  expect(failedCommandNames).toEqual(expect.arrayContaining(["accept", "complete", "cancel"]));
});
