import { existsSync, renameSync } from "node:fs";
import SqliteConnection, { type Database } from "better-sqlite3";
import {
  GAZETTEER_PATH,
  GAZETTEER_SCHEMA,
  TIER_POPULATIONS,
} from "../src/features/places/gazetteerFormat";
import { listDivisionKeys } from "./gazetteer/divisions";
import { createLabels } from "./gazetteer/labels";
import { listAlternateKeys, listPrimaryKeys } from "./gazetteer/nameKeys";
import { estimatePopulation, findParentCities } from "./gazetteer/parentCities";
import { readSourcePlaces, type SourcePlace } from "./gazetteer/sourcePlaces";

// Names arrive in no order, so a smaller cache would rewrite each page many times.
const PAGE_CACHE_KIB = 64 * 1024;
const CAPITAL_FEATURE_CODE = "PPLC";

function insertPlaces(connection: Database, places: SourcePlace[]): void {
  const placeStatement = connection.prepare(
    "INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
  );
  const nameStatement = connection.prepare("INSERT INTO place_names VALUES (?, ?, ?, ?)");
  const parentCities = findParentCities(places);
  const labels = createLabels(places, parentCities);

  for (const [id, place] of places.entries()) {
    const { key, lat, lng } = place;
    const label = labels.get(place) ?? place.name;
    const population = estimatePopulation(place, parentCities.get(place));
    const isCapital = Number(place.featureCode === CAPITAL_FEATURE_CODE);
    const codes = [place.countryCode, place.regionCode, place.districtCode];
    placeStatement.run(id, key, label, lat, lng, population, isCapital, ...codes);

    const tier = TIER_POPULATIONS.findIndex((minPopulation) => population >= minPopulation);
    const primaryKeys = listPrimaryKeys(place);
    for (const nameKey of new Set([...primaryKeys, ...listAlternateKeys(place, label)])) {
      const isAlternate = Number(!primaryKeys.has(nameKey));
      nameStatement.run(isAlternate, tier, nameKey, id);
    }
  }
}

function insertDivisions(connection: Database, places: SourcePlace[]): void {
  const statement = connection.prepare(
    "INSERT OR IGNORE INTO division_names VALUES (@level, @key, @code)",
  );
  const countryCodes = new Set(places.map(({ countryCode }) => countryCode));
  for (const divisionKey of listDivisionKeys([...countryCodes])) statement.run(divisionKey);
}

/** Builds the read-only place database from GeoNames data (CC BY 4.0). */
export function buildGazetteerIfMissing(): void {
  if (existsSync(GAZETTEER_PATH)) return;

  console.log(`Building ${GAZETTEER_PATH}`);
  const places = readSourcePlaces();
  // The rename is atomic, so an interrupted build leaves no partial gazetteer.
  const temporaryPath = `${GAZETTEER_PATH}.${process.pid}.tmp`;
  const connection = new SqliteConnection(temporaryPath);
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  connection.exec(GAZETTEER_SCHEMA);
  connection.transaction(() => {
    insertPlaces(connection, places);
    insertDivisions(connection, places);
  })();
  connection.close();
  renameSync(temporaryPath, GAZETTEER_PATH);
}
