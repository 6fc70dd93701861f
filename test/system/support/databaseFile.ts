import SqliteConnection from "better-sqlite3";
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
