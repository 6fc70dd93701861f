import { existsSync } from "node:fs";
import { copyFile, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Database as SqliteConnection } from "better-sqlite3";
import sharp from "sharp";
import type { Upload } from "./features/media/uploads";

const MAX_SNAPSHOT_ATTEMPTS = 50;
const SNAPSHOT_RETRY_DELAY_MS = 100;

const IS_REFERENCED_SQL = `(
  EXISTS (SELECT 1 FROM listing_photos WHERE listing_photos.url = media.url)
  OR EXISTS (SELECT 1 FROM users WHERE users.avatar_url = media.url)
  OR EXISTS (SELECT 1 FROM report_photos WHERE report_photos.url = media.url))`;

function listUploads(connection: SqliteConnection, conditionSql = "TRUE"): Upload[] {
  return connection
    .prepare<[], Upload>(`SELECT url, thumb_url AS thumbUrl FROM media WHERE ${conditionSql}`)
    .all();
}

function getFileNames({ url, thumbUrl }: Upload): string[] {
  return [path.basename(url), path.basename(thumbUrl)];
}

/** Copies the photos of one database snapshot while the server adds and deletes files. */
export class PhotoBackup {
  private readonly copiedUrls = new Set<string>();

  constructor(
    private readonly sourceDirectory: string,
    private readonly outputDirectory: string,
  ) {}

  /**
   * Leaves `connection` in a read transaction whose referenced photos are all copied. A photo that
   * is deleted before its copy causes a newer snapshot, which no longer references it. Returns the
   * URLs that stay both referenced and missing.
   */
  async beginSnapshot(connection: SqliteConnection): Promise<string[]> {
    // Most files are copied before the transaction, during which the server's WAL cannot shrink.
    let missingUrls = await this.copyReferencedUploads(connection);

    for (let attempt = 0; attempt < MAX_SNAPSHOT_ATTEMPTS; attempt++) {
      // The server deletes an upload's row just after its files.
      if (missingUrls.length > 0) await sleep(SNAPSHOT_RETRY_DELAY_MS);
      const previousMissingUrls = new Set(missingUrls);
      connection.exec("BEGIN");
      missingUrls = await this.copyReferencedUploads(connection);
      if (missingUrls.every((url) => previousMissingUrls.has(url))) return missingUrls;
      connection.exec("ROLLBACK");
    }
    throw new Error(`Photos were deleted during each of ${MAX_SNAPSHOT_ATTEMPTS} snapshots`);
  }

  /** Makes the copied files and the media rows of the database copy correspond one to one. */
  async reconcileUploads(copyConnection: SqliteConnection): Promise<void> {
    const deleteRow = copyConnection.prepare("DELETE FROM media WHERE url = ?");
    // An unreferenced upload may be half written. Without its row, the app uploads it again.
    for (const upload of listUploads(copyConnection, `NOT ${IS_REFERENCED_SQL}`)) {
      const isComplete = (await this.copyUpload(upload)) && (await this.canDecodeCopy(upload));
      if (!isComplete) deleteRow.run(upload.url);
    }

    // No job deletes a file without a row, so a restored server would serve it forever.
    const expectedFileNames = new Set(listUploads(copyConnection).flatMap(getFileNames));
    for (const fileName of await readdir(this.outputDirectory)) {
      if (!expectedFileNames.has(fileName)) await rm(path.join(this.outputDirectory, fileName));
    }
  }

  /** Returns the URLs that have no file. A referenced file never changes, so it is copied once. */
  private async copyReferencedUploads(connection: SqliteConnection): Promise<string[]> {
    const missingUrls: string[] = [];
    for (const upload of listUploads(connection, IS_REFERENCED_SQL)) {
      if (this.copiedUrls.has(upload.url)) continue;
      if (await this.copyUpload(upload)) {
        this.copiedUrls.add(upload.url);
      } else {
        missingUrls.push(upload.url);
      }
    }
    return missingUrls;
  }

  /** Returns false when a file of `upload` does not exist. */
  private async copyUpload(upload: Upload): Promise<boolean> {
    try {
      for (const fileName of getFileNames(upload)) {
        await copyFile(
          path.join(this.sourceDirectory, fileName),
          path.join(this.outputDirectory, fileName),
        );
      }
      return true;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code === "ENOENT" && existsSync(this.outputDirectory)) return false;
      throw error;
    }
  }

  private async canDecodeCopy(upload: Upload): Promise<boolean> {
    const results = await Promise.allSettled(
      getFileNames(upload).map((fileName) =>
        sharp(path.join(this.outputDirectory, fileName)).raw().toBuffer(),
      ),
    );
    return results.every(({ status }) => status === "fulfilled");
  }
}
