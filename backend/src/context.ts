import { accessSync, constants, existsSync, mkdirSync } from "node:fs";
import type { FastifyBaseLogger } from "fastify";
import type { Config } from "./config";
import { loadContentFilter, type ContentFilter } from "./features/contentFilter/contentFilter";
import type { DraftGenerator } from "./features/drafting/draftGenerator";
import { openGazetteer, type Gazetteer } from "./features/places/gazetteer";
import { getDatabasePath, getPhotoDirectory, MIGRATIONS_DIRECTORY } from "./paths";
import { openDatabase, type Database } from "./platform/database";
import type { Mailer } from "./platform/mailer";
import { checkUncheckpointedVersion } from "./platform/migrations";
import { createRateLimiter, type RateLimiter } from "./platform/rateLimiter";
import { SocketRegistry } from "./platform/socketRegistry";
import type { Clock } from "./platform/time";

/** What an entry point injects. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  draftGenerator: DraftGenerator;
}

export interface AppContext extends Dependencies {
  database: Database;
  sockets: SocketRegistry;
  rateLimiter: RateLimiter;
  gazetteer: Gazetteer;
  contentFilter: ContentFilter;
  photoDirectory: string;
}

declare module "fastify" {
  interface FastifyInstance {
    context: AppContext;
  }
}

/** Creates the data directory if necessary, and fails at startup instead of at the first write. */
function openDataDirectory({ config, clock }: Dependencies, sockets: SocketRegistry): Database {
  const { dataDirectory } = config;
  const databasePath = getDatabasePath(dataDirectory);
  const photoDirectory = getPhotoDirectory(dataDirectory);
  try {
    mkdirSync(photoDirectory, { recursive: true, mode: 0o700 });
    for (const entryPath of [dataDirectory, photoDirectory, databasePath].filter(existsSync)) {
      accessSync(entryPath, constants.R_OK | constants.W_OK);
    }
    checkUncheckpointedVersion(databasePath, MIGRATIONS_DIRECTORY);
    return openDatabase(databasePath, clock, sockets);
  } catch (error) {
    throw new Error(`Cannot use DATA_DIR ${dataDirectory}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

export function createContext(dependencies: Dependencies): AppContext {
  const { dataDirectory } = dependencies.config;
  const sockets = new SocketRegistry();

  return {
    ...dependencies,
    database: openDataDirectory(dependencies, sockets),
    sockets,
    rateLimiter: createRateLimiter(),
    gazetteer: openGazetteer(),
    contentFilter: loadContentFilter(dataDirectory),
    photoDirectory: getPhotoDirectory(dataDirectory),
  };
}
