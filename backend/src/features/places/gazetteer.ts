import { existsSync } from "node:fs";
import type { Coordinates, Place } from "@overfence/contract";
import SqliteConnection from "better-sqlite3";
import { createQueries } from "../../platform/queries";
import { GAZETTEER_PATH } from "./gazetteerFormat";
import { listNearbyPlaces } from "./nearbyPlaces";
import { searchByName } from "./searchByName";

export interface Gazetteer {
  /** Returns the best matches for a name or its prefix, preferring places near `origin`. */
  searchByName(query: string, origin?: Coordinates): Place[];
  /** Returns the place that labels `origin`, then others for a map, most populous first. */
  listNearbyPlaces(origin: Coordinates): Place[];
  close(): void;
}

export function openGazetteer(): Gazetteer {
  if (!existsSync(GAZETTEER_PATH)) {
    throw new Error(`Missing gazetteer ${GAZETTEER_PATH}: run "npm run generate -w backend"`);
  }
  const connection = new SqliteConnection(GAZETTEER_PATH, { readonly: true });
  const queries = createQueries(connection);
  return {
    searchByName: (query, origin) => searchByName(queries, query, origin),
    listNearbyPlaces: (origin) => listNearbyPlaces(queries, origin),
    close: () => connection.close(),
  };
}
