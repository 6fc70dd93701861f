import { hash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { getDatabasePath, MIGRATIONS_DIRECTORY } from "../../backend/src/paths";
import { openConnection } from "../../backend/src/platform/connection";
import { runServerUntilExit } from "./support/commands";
import { accessDatabase, runPragma } from "./support/databaseFile";
import { createTestDirectory, deployServer } from "./support/fixtures";

/** Covers the database and its WAL. The -shm file is an index that SQLite rebuilds. */
function hashDatabaseFiles(dataDirectory) {
  return readdirSync(dataDirectory)
    .filter((fileName) => /\.sqlite(-wal)?$/.test(fileName))
    .map((fileName) => [
      fileName,
      hash("sha256", readFileSync(path.join(dataDirectory, fileName))),
    ]);
}

test.each(["SIGTERM", "SIGKILL"])(
  "the database that a newer server left after %s is rejected byte-for-byte untouched",
  async (signal) => {
    const { dataDirectory, stop } = await deployServer();
    runPragma(dataDirectory, "user_version = 999");
    await stop(signal);
    const expectedHashes = hashDatabaseFiles(dataDirectory);

    const result = await runServerUntilExit({ DATA_DIR: dataDirectory });

    expect(result).toMatchObject({
      exitCode: 1,
      errorLines: [expect.stringContaining("schema version 999, newer than the supported")],
    });
    expect(hashDatabaseFiles(dataDirectory)).toEqual(expectedHashes);
  },
);

function runMigrations(dataDirectory, secondMigrationSql) {
  const directory = createTestDirectory();
  writeFileSync(
    path.join(directory, "001_first.sql"),
    "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')",
  );
  writeFileSync(path.join(directory, "002_second.sql"), secondMigrationSql);
  openConnection(getDatabasePath(dataDirectory), directory).close();
}

function readDatabaseState(dataDirectory) {
  return accessDatabase(dataDirectory, (connection) => ({
    version: connection.pragma("user_version", { simple: true }),
    rows: connection.prepare("SELECT * FROM notes").all(),
  }));
}

const VALID_SQL = "ALTER TABLE notes ADD COLUMN author TEXT; UPDATE notes SET text = 'second'";
const FAILING_SQL = `${VALID_SQL}; SELECT * FROM missing_table`;

test("a failed migration is rolled back and named", () => {
  const dataDirectory = createTestDirectory();

  expect(() => runMigrations(dataDirectory, FAILING_SQL)).toThrow(
    "Migration 002_second.sql was rolled back: no such table: missing_table",
  );
  expect(readDatabaseState(dataDirectory)).toEqual({ version: 1, rows: [{ text: "first" }] });
});

test("the next start continues at the migration that failed", () => {
  const dataDirectory = createTestDirectory();
  expect(() => runMigrations(dataDirectory, FAILING_SQL)).toThrow();

  runMigrations(dataDirectory, VALID_SQL);

  expect(readDatabaseState(dataDirectory)).toEqual({
    version: 2,
    rows: [{ text: "second", author: null }],
  });
});

test("the migration files are numbered consecutively from 1", () => {
  const versions = readdirSync(MIGRATIONS_DIRECTORY).map((fileName) => parseInt(fileName, 10));

  expect(versions).toEqual(versions.map((_version, index) => index + 1));
});
