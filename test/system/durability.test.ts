import { expect } from "vitest";
import { listInvariantViolations } from "../../bench/durability/invariants";
import { runKillRounds } from "../../bench/durability/killRounds";
import { startWorkload } from "../../bench/durability/workload";
import { listLostWrites } from "../../bench/durability/writeLog";
import { createAcceptedTrade, createTraders, test } from "../server";
import { accessDatabase } from "./support/databaseFile";
import { deployServer } from "./support/fixtures";

test("SIGKILL during mixed writes loses no acknowledged write", { timeout: 180_000 }, async () => {
  const result = await runKillRounds(await deployServer(), 4);

  expect(result).toMatchObject({ lostWrites: [], invariantViolations: [] });
  expect(result.acknowledgedWriteCount).toBeGreaterThan(200);
});

test("the write check reports a lost write", async () => {
  const deployment = await deployServer();
  const workload = startWorkload(deployment);
  await workload.stop();
  accessDatabase(deployment.dataDirectory, (connection) =>
    connection.exec("DELETE FROM blocks LIMIT 1"),
  );

  const lostWrites = await listLostWrites(deployment, workload.writes);

  expect(lostWrites).toEqual([expect.stringContaining("block of")]);
});

test("the invariant check reports a half-applied acceptance", async ({ server }) => {
  await createAcceptedTrade(server);
  server.app.context.database.execute("UPDATE trades SET state = 'proposed'");

  expect(listInvariantViolations(server.dataDirectory)).toContainEqual(
    expect.stringContaining("a pending listing is in exactly one accepted trade"),
  );
});

test("the invariant check reports a missing match", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createTraders(server);
  await ada.put(`/saves/${guitar.id}`);
  await ben.put(`/saves/${bike.id}`);
  server.app.context.database.execute("DELETE FROM matches WHERE user_id = @id", ada);

  expect(listInvariantViolations(server.dataDirectory)).toEqual([
    `mutual saves have a match: ${ada.id}`,
  ]);
});
