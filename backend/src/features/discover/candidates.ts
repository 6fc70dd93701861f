import { calculateDistanceKm, type Coordinates } from "@overfence/contract";
import type { Queries } from "../../platform/queries";
import { MAX_LISTING_ID, type ListingKey } from "../listings/searchIndex";
import { coverCircle, decodeCell, type CellRange } from "../places/geohash";
import { iterateCellListings, listOccupiedCells, type SearchFilter } from "./cellQueries";
import { listKeywordMatches } from "./keywordMatches";

/** A listing's sort key: ascending distance, then descending id. */
export interface Position {
  distanceMm: number;
  id: number;
}

export interface Search extends SearchFilter {
  center: Coordinates;
  radiusKm: number;
  /** The search returns only the listings that follow this position. */
  start: Position;
}

/** The distances from `minDistanceMm` to `maxDistanceMm` inclusive, and ranges that cover them. */
interface Ring {
  minDistanceMm: number;
  maxDistanceMm: number;
  ranges: CellRange[];
}

const MM_PER_KM = 1_000_000;
const FIRST_RING_WIDTH_MM = MM_PER_KM;
const RING_GROWTH_FACTOR = 2;
// Beyond these, reading a ring's matches takes longer than trying its nearest cells one by one.
const MATCH_LIMIT_PER_RADIUS_KM = 300;
const MAX_MATCH_LIMIT = 3000;
const SPARSE_RING_MATCH_COUNT = 3;

/** Rounds, so that floating-point error does not decide the order of equidistant points. */
export function calculateDistanceMm(center: Coordinates, point: Coordinates): number {
  return Math.round(calculateDistanceKm(center, point) * MM_PER_KM);
}

function createRing(center: Coordinates, minDistanceMm: number, maxDistanceMm: number): Ring {
  return { minDistanceMm, maxDistanceMm, ranges: coverCircle(center, maxDistanceMm / MM_PER_KM) };
}

/** Yields ever wider rings from the start position, so that a dense area needs only the first. */
function* iterateRings({ center, radiusKm, start }: Search): Generator<Ring> {
  const radiusMm = radiusKm * MM_PER_KM;
  let minDistanceMm = start.distanceMm;
  let reachMm = FIRST_RING_WIDTH_MM;
  while (minDistanceMm <= radiusMm) {
    const maxDistanceMm = Math.min(start.distanceMm + reachMm, radiusMm);
    yield createRing(center, minDistanceMm, maxDistanceMm);
    minDistanceMm = maxDistanceMm + 1;
    reachMm *= RING_GROWTH_FACTOR;
  }
}

function isInRing({ minDistanceMm, maxDistanceMm }: Ring, distanceMm: number): boolean {
  return distanceMm >= minDistanceMm && distanceMm <= maxDistanceMm;
}

/** Returns undefined when the search has no keyword, or too many matches to sort. */
function listRingMatches(queries: Queries, search: Search, ring: Ring): ListingKey[] | undefined {
  if (!search.matchExpression) return undefined;
  const radiusKm = ring.maxDistanceMm / MM_PER_KM;
  const matchLimit = Math.min(radiusKm * MATCH_LIMIT_PER_RADIUS_KM, MAX_MATCH_LIMIT);
  return listKeywordMatches(queries, search.matchExpression, ring.ranges, matchLimit);
}

/** Returns those of `keys` that lie in `ring`, in result order. */
function sortListings({ center, start }: Search, ring: Ring, keys: ListingKey[]): ListingKey[] {
  return keys
    .map(({ cell, id }) => ({
      cell,
      id,
      distanceMm: calculateDistanceMm(center, decodeCell(cell)),
    }))
    .filter(({ distanceMm }) => isInRing(ring, distanceMm))
    .filter(({ distanceMm, id }) => distanceMm > start.distanceMm || id < start.id)
    .sort((first, second) => first.distanceMm - second.distanceMm || second.id - first.id);
}

/** Returns the ring's occupied cells, grouped by distance, nearest first. */
function rankCells(queries: Queries, search: Search, ring: Ring): [number, number[]][] {
  const cellsByDistance = new Map<number, number[]>();
  for (const cell of listOccupiedCells(queries, search, ring.ranges)) {
    const distanceMm = calculateDistanceMm(search.center, decodeCell(cell));
    if (!isInRing(ring, distanceMm)) continue;
    cellsByDistance.set(distanceMm, [...(cellsByDistance.get(distanceMm) ?? []), cell]);
  }
  return [...cellsByDistance].sort(([first], [second]) => first - second);
}

/** Ranks cells instead of listings, because many listings share each cell. */
function* iterateByCell(queries: Queries, search: Search, ring: Ring): Generator<ListingKey> {
  for (const [distanceMm, cells] of rankCells(queries, search, ring)) {
    const beforeId = distanceMm === search.start.distanceMm ? search.start.id : MAX_LISTING_ID;
    yield* iterateCellListings(queries, search, cells, beforeId);
  }
}

/** Yields the listings that pass the search's filters, in result order, whoever may see them. */
export function* iterateCandidates(queries: Queries, search: Search): Generator<ListingKey> {
  const { center, radiusKm } = search;
  for (const ring of iterateRings(search)) {
    // Most cells lack an uncommon keyword, so sorting its matches is faster than trying each cell.
    const matches = listRingMatches(queries, search, ring);
    yield* matches ? sortListings(search, ring, matches) : iterateByCell(queries, search, ring);
    if (!matches || matches.length > SPARSE_RING_MATCH_COUNT) continue;

    // A keyword this rare probably needs every further ring, so try them all at once.
    const remainder = createRing(center, ring.maxDistanceMm + 1, radiusKm * MM_PER_KM);
    const remainingMatches = listRingMatches(queries, search, remainder);
    if (remainingMatches) return yield* sortListings(search, remainder, remainingMatches);
  }
}
