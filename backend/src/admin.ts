import { existsSync } from "node:fs";
import { emailSchema } from "@overfence/contract";
import SqliteConnection from "better-sqlite3";
import { createBackup } from "./backup";
import { updateModeratorFlag } from "./features/accounts/users";
import { getDatabasePath, MIGRATIONS_DIRECTORY, OWNER_ONLY_UMASK } from "./paths";
import { exitWithError } from "./platform/exitWithError";
import { listPendingMigrations } from "./platform/migrations";
import { createQueries } from "./platform/queries";

const USAGE = "Usage: npm run admin -- grant-moderator EMAIL | revoke-moderator EMAIL | backup DIR";

function getDataDirectory(): string {
  const dataDirectory = process.env.DATA_DIR?.trim();
  if (!dataDirectory) throw new Error("Missing environment variable DATA_DIR");
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new Error(`Invalid DATA_DIR: no readable database at ${getDatabasePath(dataDirectory)}`);
  }
  return dataDirectory;
}

function setModerator(emailArgument: string, isModerator: boolean): void {
  if (!emailSchema.isValidSync(emailArgument)) {
    throw new Error(`Invalid EMAIL: expected an e-mail address, received "${emailArgument}"`);
  }
  const email = emailSchema.cast(emailArgument);
  const connection = new SqliteConnection(getDatabasePath(getDataDirectory()));
  try {
    // Only the server migrates, because an older one may still be running.
    if (listPendingMigrations(connection, MIGRATIONS_DIRECTORY).length > 0) {
      throw new Error(`Database ${connection.name} has pending migrations; restart the server`);
    }
    connection.pragma("synchronous = FULL");
    connection.pragma("secure_delete = ON");
    if (!updateModeratorFlag(createQueries(connection), email, isModerator)) {
      throw new Error(`No account has the e-mail address "${email}"; it must sign in first`);
    }
  } finally {
    connection.close();
  }
  console.log(`Set isModerator to ${isModerator} for ${email}`);
}

async function writeBackup(outputDirectory: string): Promise<void> {
  const { missingPhotoUrls } = await createBackup(getDataDirectory(), outputDirectory);
  for (const url of missingPhotoUrls) {
    console.warn(`Warning: photo ${url} is in use, but a file of it is missing from DATA_DIR`);
  }
  console.log(`Wrote a backup to ${outputDirectory}`);
}

async function runCommand([command, argument, ...extraArguments]: string[]): Promise<void> {
  if (!argument || extraArguments.length > 0) throw new Error(USAGE);
  switch (command) {
    case "grant-moderator":
      return setModerator(argument, true);
    case "revoke-moderator":
      return setModerator(argument, false);
    case "backup":
      return writeBackup(argument);
    default:
      throw new Error(USAGE);
  }
}

process.umask(OWNER_ONLY_UMASK);
await runCommand(process.argv.slice(2)).catch(exitWithError);
