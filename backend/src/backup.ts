import { cp, mkdir, readdir } from "node:fs/promises";
import { getDatabasePath, getPhotoDirectory } from "./paths";
import { openConnection } from "./platform/connection";

/** Writes a copy of `dataDirectory` to the empty or new `outputDirectory`. */
export async function createBackup(dataDirectory: string, outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new Error(`Invalid backup directory: expected "${outputDirectory}" to be empty`);
  }
  const connection = openConnection(getDatabasePath(dataDirectory));
  await connection.backup(getDatabasePath(outputDirectory));
  connection.close();
  await cp(getPhotoDirectory(dataDirectory), getPhotoDirectory(outputDirectory), {
    recursive: true,
  });
}
