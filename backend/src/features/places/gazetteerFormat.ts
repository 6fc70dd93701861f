import path from "node:path";
import { GENERATED_DIRECTORY } from "../../paths";

/** Increment after a change to the schema, the search keys or the build scripts. */
const FORMAT_VERSION = 3;

export const GAZETTEER_PATH = path.join(GENERATED_DIRECTORY, `gazetteer-v${FORMAT_VERSION}.sqlite`);

/** The minimum population of each tier of the `place_names` table. */
export const TIER_POPULATIONS = [3_000_000, 1_000_000, 300_000, 100_000, 30_000, 10_000, 3000, 0];

/**
 * Both name tables are ordered by importance first and by key second. A prefix query thus reads
 * the important rows first and stops at its limit, however many keys have the prefix.
 */
export const GAZETTEER_SCHEMA = `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    key TEXT NOT NULL,
    label TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    population INTEGER NOT NULL,
    is_capital INTEGER NOT NULL,
    country_code TEXT NOT NULL,
    region_code TEXT NOT NULL,
    district_code TEXT NOT NULL
  ) STRICT;
  CREATE INDEX places_by_point ON places (lat, lng);
  CREATE INDEX places_by_latitude_band ON places (round(lat), key, lng);

  CREATE TABLE place_names (
    is_alternate INTEGER NOT NULL,
    tier INTEGER NOT NULL,
    key TEXT NOT NULL,
    place_id INTEGER NOT NULL,
    PRIMARY KEY (is_alternate, tier, key, place_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE division_names (
    -- 0 for a country, 1 for a region (state, province), 2 for a district (county).
    level INTEGER NOT NULL,
    key TEXT NOT NULL,
    code TEXT NOT NULL,
    PRIMARY KEY (level, key, code)
  ) STRICT, WITHOUT ROWID;`;
