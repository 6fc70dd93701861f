import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import SqliteConnection from "better-sqlite3";

export interface Migration {
  version: number;
  filePath: string;
}

/** Returns the migrations after the database's `user_version`. Throws when it is newer than all. */
export function listPendingMigrations(
  connection: SqliteConnection.Database,
  directory: string,
): Migration[] {
  const migrations = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".sql"))
    .sort()
    .map((fileName) => ({
      version: parseInt(fileName, 10),
      filePath: path.join(directory, fileName),
    }));
  const schemaVersion = connection.pragma("user_version", { simple: true }) as number;
  const latestVersion = migrations.at(-1)?.version ?? 0;

  if (schemaVersion > latestVersion) {
    throw new Error(
      `Database ${connection.name} has schema version ${schemaVersion}, newer than the supported ${latestVersion}; upgrade the server`,
    );
  }
  return migrations.filter(({ version }) => version > schemaVersion);
}

/**
 * Throws when a crashed server of a newer version left its WAL beside `filePath`. The connection
 * is read-only, because closing a writable one would checkpoint that WAL into the database.
 */
export function checkUncheckpointedVersion(filePath: string, directory: string): void {
  if (!existsSync(`${filePath}-wal`)) return;
  const connection = new SqliteConnection(filePath, { readonly: true });
  try {
    listPendingMigrations(connection, directory);
  } finally {
    connection.close();
  }
}

export function applyMigration(
  connection: SqliteConnection.Database,
  { version, filePath }: Migration,
): void {
  const runMigration = connection.transaction(() => {
    connection.exec(readFileSync(filePath, "utf8"));
    connection.pragma(`user_version = ${version}`);
  });
  try {
    runMigration.immediate();
  } catch (error) {
    throw new Error(
      `Migration ${path.basename(filePath)} was rolled back: ${(error as Error).message}`,
      { cause: error },
    );
  }
}
