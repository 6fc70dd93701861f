import SqliteConnection from "better-sqlite3";
import { onTestFinished } from "vitest";
import { getDatabasePath } from "../../../backend/src/paths";

/** Runs `operation` on a connection of its own, which applies no migration. */
export function accessDatabase(dataDirectory, operation) {
  const connection = new SqliteConnection(getDatabasePath(dataDirectory));
  try {
    return operation(connection);
  } finally {
    connection.close();
  }
}

export function runPragma(dataDirectory, pragma) {
  return accessDatabase(dataDirectory, (connection) => connection.pragma(pragma, { simple: true }));
}

/** Returns a function whose result changes whenever another connection commits a change. */
export function createDataVersionReader(dataDirectory) {
  const connection = new SqliteConnection(getDatabasePath(dataDirectory), { readonly: true });
  onTestFinished(() => void connection.close());
  return () => connection.pragma("data_version", { simple: true });
}
