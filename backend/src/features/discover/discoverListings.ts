import type { Coordinates, DiscoverQuery, ListingCard, Page } from "@overfence/contract";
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
import { MAX_LISTING_ID } from "../listings/searchIndex";
import { createMatchExpression } from "../listings/searchTokens";
import { readOptionalPoint } from "../places/area";
import { calculateDistanceMm, iterateCandidates, type Position, type Search } from "./candidates";
import { collectVisibleCards } from "./visibleCards";

const FIRST_POSITION: Position = { distanceMm: 0, id: MAX_LISTING_ID };

const cursorSchema = object({
  distanceMm: number().integer().min(0).required(),
  id: number().integer().min(0).max(MAX_LISTING_ID).required(),
});

export function createCardPage(rows: CardRow[], center: Coordinates): Page<ListingCard> {
  const page = createPage(rows, (row) =>
    encodeCursor({ distanceMm: calculateDistanceMm(center, row), id: Number(row.id) }),
  );
  return mapPage(page, (row) => convertToCard(row, center));
}

/** Returns a page of the active listings within the radius: nearest first, then newest first. */
export function discoverListings(
  queries: Queries,
  viewerId: string,
  query: DiscoverQuery,
): Page<ListingCard> {
  const search: Search = {
    center: readOptionalPoint(query) ?? getHomeArea(queries, viewerId),
    radiusKm: query.radiusKm ?? getHomeArea(queries, viewerId).radiusKm,
    category: query.category,
    type: query.type,
    matchExpression: query.q ? createMatchExpression(query.q, query) : undefined,
    start: query.cursor ? decodeCursor(cursorSchema, query.cursor) : FIRST_POSITION,
  };
  if (search.matchExpression === "") return createSinglePage([]);

  const candidates = iterateCandidates(queries, search);
  const rows = collectVisibleCards(queries, viewerId, candidates, PAGE_SIZE + 1);
  return createCardPage(rows, search.center);
}
