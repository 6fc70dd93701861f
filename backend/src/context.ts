import { mkdirSync } from "node:fs";
import type { FastifyBaseLogger } from "fastify";
import type { Config } from "./config";
import { loadContentFilter, type ContentFilter } from "./features/contentFilter/contentFilter";
import type { DraftGenerator } from "./features/drafting/draftGenerator";
import { openGazetteer, type Gazetteer } from "./features/places/gazetteer";
import { getDatabasePath, getPhotoDirectory } from "./paths";
import { openDatabase, type Database } from "./platform/database";
import type { Mailer } from "./platform/mailer";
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

export function createContext(dependencies: Dependencies): AppContext {
  const { dataDirectory } = dependencies.config;
  const photoDirectory = getPhotoDirectory(dataDirectory);
  mkdirSync(photoDirectory, { recursive: true, mode: 0o700 });
  const sockets = new SocketRegistry();

  return {
    ...dependencies,
    database: openDatabase(getDatabasePath(dataDirectory), dependencies.clock, sockets),
    sockets,
    rateLimiter: createRateLimiter(),
    gazetteer: openGazetteer(),
    contentFilter: loadContentFilter(dataDirectory),
    photoDirectory,
  };
}
