import { existsSync } from "node:fs";
import { copyFile, mkdir, mkdtemp, open, readdir, rename, rm, rmdir } from "node:fs/promises";
import path from "node:path";
import SqliteConnection from "better-sqlite3";
import { PhotoBackup } from "./backupPhotos";
import { getDatabasePath, getPhotoDirectory, getWordListPath } from "./paths";

export interface BackupResult {
  /** Photos in use whose files were missing from the data directory itself. */
  missingPhotoUrls: string[];
}

async function createStagingDirectory(outputDirectory: string): Promise<string> {
  try {
    // rmdir fails for whatever the final rename could not replace, before any work is done.
    if (existsSync(outputDirectory)) await rmdir(outputDirectory);
    await mkdir(path.dirname(outputDirectory), { recursive: true });
    return await mkdtemp(`${outputDirectory}.partial-`);
  } catch (error) {
    throw new Error(
      `Invalid DIR: expected a new or empty directory in a writable one (${(error as Error).message})`,
      { cause: error },
    );
  }
}

async function finalizeDatabaseCopy(filePath: string, photoBackup: PhotoBackup): Promise<void> {
  const connection = new SqliteConnection(filePath);
  try {
    const checkResult = connection.pragma("quick_check", { simple: true });
    if (checkResult !== "ok") throw new Error(`The database failed quick_check: ${checkResult}`);
    await photoBackup.reconcileUploads(connection);
  } finally {
    connection.close();
  }
}

async function copyData(dataDirectory: string, stagingDirectory: string): Promise<BackupResult> {
  if (existsSync(getWordListPath(dataDirectory))) {
    await copyFile(getWordListPath(dataDirectory), getWordListPath(stagingDirectory));
  }
  await mkdir(getPhotoDirectory(stagingDirectory));
  const photoBackup = new PhotoBackup(
    getPhotoDirectory(dataDirectory),
    getPhotoDirectory(stagingDirectory),
  );

  // Read-only, so that a newer build does not migrate the database of the running server.
  const connection = new SqliteConnection(getDatabasePath(dataDirectory), { readonly: true });
  let missingPhotoUrls: string[];
  try {
    missingPhotoUrls = await photoBackup.beginSnapshot(connection);
    // Outside a read transaction, SQLite would restart this copy at each commit of the server.
    await connection.backup(getDatabasePath(stagingDirectory));
  } finally {
    connection.close();
  }
  await finalizeDatabaseCopy(getDatabasePath(stagingDirectory), photoBackup);
  return { missingPhotoUrls };
}

async function flushPath(filePath: string): Promise<void> {
  const fileHandle = await open(filePath);
  await fileHandle.sync().finally(() => fileHandle.close());
}

/**
 * Writes a consistent copy of `dataDirectory`, which a server may be using. `outputDirectory`
 * appears only when the copy is complete and on disk.
 */
export async function createBackup(
  dataDirectory: string,
  outputDirectory: string,
): Promise<BackupResult> {
  const outputPath = path.resolve(outputDirectory);
  const stagingDirectory = await createStagingDirectory(outputPath);
  try {
    const result = await copyData(dataDirectory, stagingDirectory);
    for (const entryPath of await readdir(stagingDirectory, { recursive: true })) {
      await flushPath(path.join(stagingDirectory, entryPath));
    }
    await flushPath(stagingDirectory);
    await rename(stagingDirectory, outputPath);
    await flushPath(path.dirname(outputPath));
    return result;
  } catch (error) {
    await rm(stagingDirectory, { recursive: true, force: true });
    throw new Error(`The backup to ${outputPath} failed: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
