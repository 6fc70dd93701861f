import { existsSync } from "node:fs";
import { emailSchema } from "@overfence/contract";
import { createBackup } from "./backup";
import { updateModeratorFlag } from "./features/accounts/users";
import { getDatabasePath } from "./paths";
import { openConnection } from "./platform/connection";
import { exitWithError } from "./platform/exitWithError";
import { createQueries } from "./platform/queries";

const USAGE = "Usage: npm run admin -- grant-moderator EMAIL | revoke-moderator EMAIL | backup DIR";

function getDataDirectory(): string {
  const dataDirectory = process.env.DATA_DIR;
  if (!dataDirectory) throw new Error("Missing environment variable DATA_DIR");
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new Error(`Invalid DATA_DIR: no database at ${getDatabasePath(dataDirectory)}`);
  }
  return dataDirectory;
}

function setModerator(emailArgument: string, isModerator: boolean): void {
  const email = emailSchema.validateSync(emailArgument);
  const connection = openConnection(getDatabasePath(getDataDirectory()));
  const accountExists = updateModeratorFlag(createQueries(connection), email, isModerator);
  connection.close();
  if (!accountExists)
    throw new Error(`No account has the e-mail address "${email}"; it must sign in first`);
  console.log(`Set isModerator to ${isModerator} for ${email}`);
}

async function runCommand(command?: string, argument?: string): Promise<void> {
  if (!argument) throw new Error(USAGE);
  switch (command) {
    case "grant-moderator":
      return setModerator(argument, true);
    case "revoke-moderator":
      return setModerator(argument, false);
    case "backup":
      await createBackup(getDataDirectory(), argument);
      return console.log(`Wrote a backup to ${argument}`);
    default:
      throw new Error(USAGE);
  }
}

await runCommand(process.argv[2], process.argv[3]).catch(exitWithError);
