import SqliteConnection from "better-sqlite3";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { applyMigration, listPendingMigrations } from "./migrations";

const BUSY_TIMEOUT_MS = 5000;
// Holds the card index of a city with 200,000 listings, with room to spare.
const PAGE_CACHE_KIB = 96_000;

/** Opens or creates the database at `filePath` and migrates it to the latest schema version. */
export function openConnection(
  filePath: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): SqliteConnection.Database {
  const connection = new SqliteConnection(filePath, { timeout: BUSY_TIMEOUT_MS });
  try {
    // The version check precedes the pragmas, so that a newer database is not written to.
    const pendingMigrations = listPendingMigrations(connection, migrationsDirectory);
    connection.pragma("journal_mode = WAL");
    // With NORMAL, the default in WAL mode, a power failure loses acknowledged commits.
    connection.pragma("synchronous = FULL");
    connection.pragma("foreign_keys = ON");
    connection.pragma("secure_delete = ON");
    connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
    for (const migration of pendingMigrations) applyMigration(connection, migration);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}
