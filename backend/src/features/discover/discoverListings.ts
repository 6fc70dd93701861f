import {
  calculateDistanceKm,
  type Coordinates,
  type DiscoverQuery,
  type ListingCard,
  type Page,
} from "@overfence/contract";
import { number, object } from "yup";
import {
  createPage,
  createSinglePage,
  decodeCursor,
  encodeCursor,
  mapPage,
  PAGE_SIZE,
} from "../../platform/pagination";
import type { Queries } from "../../platform/queries";
import { getHomeArea } from "../accounts/profile";
import { convertToCard, type CardRow } from "../listings/cards";
import { createMatchExpression } from "../listings/searchTokens";
import { readOptionalPoint } from "../places/area";
import { coverCircle, decodeCell, encodeCell } from "../places/geohash";
import { listCellCards, listOccupiedCells, MAX_LISTING_ID, type SearchFilter } from "./cellQueries";

interface Search extends SearchFilter {
  center: Coordinates;
  radiusKm: number;
}

interface RankedCell {
  cell: number;
  distanceKm: number;
}

const INITIAL_SEARCH_RADIUS_KM = 1;
const cursorSchema = object({
  cell: number()
    .integer()
    .min(0)
    .max(2 ** 32 - 1)
    .required(),
  id: number().integer().min(0).max(MAX_LISTING_ID).required(),
});

function rankCell(center: Coordinates, cell: number): RankedCell {
  return { cell, distanceKm: calculateDistanceKm(center, decodeCell(cell)) };
}

function compareCells(first: RankedCell, second: RankedCell): number {
  return first.distanceKm - second.distanceKm || first.cell - second.cell;
}

/** Yields occupied cells nearest first from `startCell`, doubling the searched circle as needed. */
function* iterateCells(queries: Queries, search: Search, startCell: RankedCell): Generator<number> {
  let innerRadiusKm = -1;
  let outerRadiusKm = startCell.distanceKm + INITIAL_SEARCH_RADIUS_KM;
  while (innerRadiusKm < search.radiusKm) {
    outerRadiusKm = Math.min(outerRadiusKm, search.radiusKm);
    yield* coverCircle(search.center, outerRadiusKm)
      .flatMap((range) => listOccupiedCells(queries, search, range))
      .map((cell) => rankCell(search.center, cell))
      .filter(({ distanceKm }) => distanceKm > innerRadiusKm && distanceKm <= outerRadiusKm)
      .filter((rankedCell) => compareCells(rankedCell, startCell) >= 0)
      .sort(compareCells)
      .map(({ cell }) => cell);
    innerRadiusKm = outerRadiusKm;
    outerRadiusKm *= 2;
  }
}

/** Orders by distance, cell and descending id. Ranks cells, because many listings share each one. */
export function discoverListings(
  queries: Queries,
  viewerId: string,
  query: DiscoverQuery,
): Page<ListingCard> {
  const homeArea = getHomeArea(queries, viewerId);
  const search: Search = {
    viewerId,
    center: readOptionalPoint(query) ?? homeArea,
    radiusKm: query.radiusKm ?? homeArea.radiusKm,
    category: query.category ?? null,
    type: query.type ?? null,
    matchExpression: query.q ? createMatchExpression(query.q) : null,
  };
  if (search.matchExpression === "") return createSinglePage([]);

  const cursor = query.cursor ? decodeCursor(cursorSchema, query.cursor) : undefined;
  const startCell = cursor ? rankCell(search.center, cursor.cell) : { cell: 0, distanceKm: 0 };
  const rows: CardRow[] = [];
  for (const cell of iterateCells(queries, search, startCell)) {
    const beforeId = cell === cursor?.cell ? cursor.id : MAX_LISTING_ID;
    rows.push(
      ...listCellCards(queries, search, { cell, beforeId, limit: PAGE_SIZE + 1 - rows.length }),
    );
    if (rows.length > PAGE_SIZE) break;
  }
  const page = createPage(rows, (row) =>
    encodeCursor({ cell: encodeCell(row), id: Number(row.id) }),
  );
  return mapPage(page, (row) => convertToCard(row, search.center));
}
