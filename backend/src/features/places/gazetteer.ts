import path from "node:path";
import { calculateDistanceKm, type Coordinates, type Place } from "@overfence/contract";
import anyAscii from "any-ascii";
import SqliteConnection from "better-sqlite3";
import { GENERATED_DIRECTORY } from "../../paths";
import { createQueries } from "../../platform/queries";

export const GAZETTEER_PATH = path.join(GENERATED_DIRECTORY, "gazetteer.sqlite");

export interface Gazetteer {
  searchByName(query: string, origin?: Coordinates): Place[];
  /** Returns places around `origin`, nearest first. The first one labels the area. */
  listNearbyPlaces(origin: Coordinates): Place[];
  close(): void;
}

export function normalizePlaceName(name: string): string {
  return anyAscii(name)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

export function openGazetteer(): Gazetteer {
  const connection = new SqliteConnection(GAZETTEER_PATH, { readonly: true });
  const queries = createQueries(connection);
  return {
    searchByName: (query) =>
      queries.getRows<Place>(
        `SELECT label, lat, lng FROM places WHERE name BETWEEN @name AND @name || '~' AND @name <> ''
         ORDER BY name = @name DESC, population DESC LIMIT 8`,
        { name: normalizePlaceName(query) },
      ),
    listNearbyPlaces: (origin) =>
      queries
        .getRows<Place>(
          `SELECT label, lat, lng FROM places
           WHERE lat BETWEEN @lat - 0.5 AND @lat + 0.5 AND lng BETWEEN @lng - 0.5 AND @lng + 0.5`,
          origin,
        )
        .sort(
          (first, second) =>
            calculateDistanceKm(origin, first) - calculateDistanceKm(origin, second),
        )
        .slice(0, 20),
    close: () => connection.close(),
  };
}
