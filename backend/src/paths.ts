import path from "node:path";
import { fileURLToPath } from "node:url";

// This module and the bundles in dist/ are both one level below the backend directory.
export const BACKEND_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
export const MIGRATIONS_DIRECTORY = path.join(BACKEND_DIRECTORY, "migrations");
export const RESOURCES_DIRECTORY = path.join(BACKEND_DIRECTORY, "resources");
export const GENERATED_DIRECTORY = path.join(BACKEND_DIRECTORY, "generated");

/** The data directory and its backups hold personal data, so only their owner may read them. */
export const OWNER_ONLY_UMASK = 0o077;

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, "overfence.sqlite");
}

export function getPhotoDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, "photos");
}

/** The operator's additions to the prohibited words. The file is optional. */
export function getWordListPath(dataDirectory: string): string {
  return path.join(dataDirectory, "prohibited-words.txt");
}
