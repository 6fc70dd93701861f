import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect } from "vitest";
import { getPhotoDirectory, getWordListPath } from "../../backend/src/paths";
import { listInvariantViolations } from "../../bench/durability/invariants";
import { startWorkload } from "../../bench/durability/workload";
import { listLostWrites } from "../../bench/durability/writeLog";
import { createTraders, createUser, test } from "../server";
import { runAdminCommand } from "./support/commands";
import { accessDatabase, runPragma } from "./support/databaseFile";
import { createTestDirectory, deployServer } from "./support/fixtures";

async function runBackup({ dataDirectory }) {
  const outputDirectory = path.join(createTestDirectory(), "backup");
  return { outputDirectory, ...(await runAdminCommand(dataDirectory, "backup", outputDirectory)) };
}

/** Publishes a listing and deletes its photo's file. */
async function removeListingPhoto(server) {
  const [url] = (await createTraders(server)).bike.photoUrls;
  const filePath = path.join(getPhotoDirectory(server.dataDirectory), path.basename(url));
  rmSync(filePath);
  return { url, filePath };
}

test("a server starts from a backup under load with every earlier write", async () => {
  const deployment = await deployServer();
  const workload = startWorkload(deployment);
  await workload.waitForWrites(200);
  const earlierWrites = [...workload.writes];

  const { outputDirectory, exitCode } = await runBackup(deployment);
  await workload.stop();
  const restoredDeployment = await deployServer({ DATA_DIR: outputDirectory });

  expect(exitCode).toBe(0);
  expect(await listLostWrites(restoredDeployment, earlierWrites)).toEqual([]);
  expect(listInvariantViolations(outputDirectory)).toEqual([]);
});

test("the backup of a large database finishes during constant commits", async ({ server }) => {
  const user = await createUser(server);
  accessDatabase(server.dataDirectory, (connection) =>
    connection.exec("CREATE TABLE padding AS SELECT zeroblob(50000000) AS bytes"),
  );
  const commitTimer = setInterval(() =>
    server.app.context.database.execute(
      "UPDATE users SET notify_email = NOT notify_email WHERE id = @id",
      user,
    ),
  );

  const { exitCode } = await runBackup(server).finally(() => clearInterval(commitTimer));

  expect(exitCode).toBe(0);
});

test("a backup holds the commits that a killed server left in its WAL", async () => {
  const deployment = await deployServer();
  const workload = startWorkload(deployment);
  await workload.waitForWrites(20);
  await Promise.all([deployment.stop("SIGKILL"), workload.stop()]);

  const { outputDirectory } = await runBackup(deployment);

  const restoredDeployment = await deployServer({ DATA_DIR: outputDirectory });
  expect(await listLostWrites(restoredDeployment, workload.writes)).toEqual([]);
});

test("a backup holds the operator's word list", async ({ server }) => {
  writeFileSync(path.join(server.dataDirectory, "prohibited-words.txt"), "fireworks\n");

  const { outputDirectory } = await runBackup(server);

  expect(readFileSync(getWordListPath(outputDirectory), "utf8")).toBe("fireworks\n");
});

test("a backup does not migrate the database of an older server", async ({ server }) => {
  runPragma(server.dataDirectory, "user_version = 1");

  const { outputDirectory } = await runBackup(server);

  expect(runPragma(server.dataDirectory, "user_version")).toBe(1);
  expect(runPragma(outputDirectory, "user_version")).toBe(1);
});

test("an existing empty DIR is accepted", async ({ server }) => {
  const outputDirectory = createTestDirectory();

  await runAdminCommand(server.dataDirectory, "backup", `${outputDirectory}/`);

  expect(readdirSync(outputDirectory)).toEqual(["overfence.sqlite", "photos"]);
});

test("a DIR that has files is rejected untouched", async ({ server }) => {
  const outputDirectory = createTestDirectory();
  writeFileSync(path.join(outputDirectory, "notes.txt"), "");

  const result = await runAdminCommand(server.dataDirectory, "backup", outputDirectory);

  expect(result).toMatchObject({
    exitCode: 1,
    errorLines: [expect.stringMatching(/^Invalid DIR/)],
  });
  expect(readdirSync(outputDirectory)).toEqual(["notes.txt"]);
});

test("a failed backup leaves nothing behind", async ({ server }) => {
  const { filePath } = await removeListingPhoto(server);
  // Reading a directory as a file fails for every user, including root.
  mkdirSync(filePath);

  const { outputDirectory, exitCode } = await runBackup(server);

  expect(exitCode).toBe(1);
  expect(readdirSync(path.dirname(outputDirectory))).toEqual([]);
});

test("a photo that DATA_DIR has lost causes a warning, not a failure", async ({ server }) => {
  const { url } = await removeListingPhoto(server);

  const result = await runBackup(server);

  expect(result).toMatchObject({ exitCode: 0, errorLines: [expect.stringContaining(url)] });
});
