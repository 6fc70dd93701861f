import {
  CELLS_PER_DEGREE,
  convertToRadians,
  EARTH_RADIUS_KM,
  roundCoordinates,
  type Coordinates,
} from "@overfence/contract";
import ngeohash from "ngeohash";

/** An inclusive range of cells. */
export interface CellRange {
  firstCell: number;
  lastCell: number;
}

/** An inclusive range of rows or columns of the cell grid. */
type Span = [first: number, last: number];

// A cell is the first 32 bits of a geohash: a 16-bit column interleaved with a 16-bit row. That
// resolves less than 0.01° on both axes, so a cell identifies exactly one rounded point.
const AXIS_BIT_COUNT = 16;
const AXIS_LENGTH = 2 ** AXIS_BIT_COUNT;
const ROW_HEIGHT_DEGREES = 180 / AXIS_LENGTH;
const COLUMN_WIDTH_DEGREES = 360 / AXIS_LENGTH;
const GEOHASH_LENGTH = 6;
// Keeps a point that lies exactly on the circle inside the bounding box.
const MARGIN_DEGREES = 1e-6;
const MIN_TILE_SIZE = 8;
// Near a pole, a circle's bounding box is many times wider than it is high.
const MAX_TILES_PER_ROW = 16;

export function encodeGeohash({ lat, lng }: Coordinates): string {
  return ngeohash.encode(lat, lng, GEOHASH_LENGTH);
}

export function encodeCell({ lat, lng }: Coordinates): number {
  return ngeohash.encode_int(lat, lng, 2 * AXIS_BIT_COUNT);
}

function getGridPoint(row: number, column: number): Coordinates {
  return {
    lat: (row + 0.5) * ROW_HEIGHT_DEGREES - 90,
    lng: (((column + AXIS_LENGTH) % AXIS_LENGTH) + 0.5) * COLUMN_WIDTH_DEGREES - 180,
  };
}

/** Returns the cell's rounded point. `ngeohash.decode_int` is too slow to call for each candidate. */
export function decodeCell(cell: number): Coordinates {
  let row = 0;
  let column = 0;
  for (let bitIndex = 0; bitIndex < AXIS_BIT_COUNT; bitIndex++) {
    row |= ((cell >>> (2 * bitIndex)) & 1) << bitIndex;
    column |= ((cell >>> (2 * bitIndex + 1)) & 1) << bitIndex;
  }
  return roundCoordinates(getGridPoint(row, column));
}

/** Rounds down to a multiple of 0.01°, because no point lies between two multiples. */
function convertToGridDegrees(radians: number): number {
  const degrees = radians / convertToRadians(1) + MARGIN_DEGREES;
  return Math.floor(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE + MARGIN_DEGREES;
}

/** Returns half the height and half the width of the box around the circle's rounded points. */
function calculateExtent(center: Coordinates, radiusKm: number): Coordinates {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const longitudeSine = Math.sin(angularRadius) / Math.cos(convertToRadians(center.lat));
  const containsPole = longitudeSine >= 1;
  const angularWidth = containsPole ? Math.PI : Math.asin(longitudeSine);
  return { lat: convertToGridDegrees(angularRadius), lng: convertToGridDegrees(angularWidth) };
}

function getRowSpan(southLat: number, northLat: number): Span {
  const firstRow = Math.floor((southLat + 90) / ROW_HEIGHT_DEGREES);
  const lastRow = Math.floor((northLat + 90) / ROW_HEIGHT_DEGREES);
  return [Math.max(firstRow, 0), Math.min(lastRow, AXIS_LENGTH - 1)];
}

/** The span runs past either end of the axis where it crosses the antimeridian. */
function getColumnSpan(westLng: number, eastLng: number): Span {
  if (eastLng - westLng >= 180) return [0, AXIS_LENGTH - 1];
  return [
    Math.floor((westLng + 180) / COLUMN_WIDTH_DEGREES),
    Math.floor((eastLng + 180) / COLUMN_WIDTH_DEGREES),
  ];
}

function getSpanLength([first, last]: Span): number {
  return last - first + 1;
}

/** Splits the span at every multiple of `tileSize`. */
function splitSpan([first, last]: Span, tileSize: number): Span[] {
  const spans: Span[] = [];
  for (let start = Math.floor(first / tileSize) * tileSize; start <= last; start += tileSize) {
    spans.push([Math.max(first, start), Math.min(last, start + tileSize - 1)]);
  }
  return spans;
}

/**
 * Covers the circle with a few disjoint, ascending ranges. Its bounding box is split along geohash
 * tiles, and each part becomes the range from its south-west corner to its north-east corner.
 * `center` must be a rounded point.
 */
export function coverCircle(center: Coordinates, radiusKm: number): CellRange[] {
  const extent = calculateExtent(center, radiusKm);
  const rows = getRowSpan(center.lat - extent.lat, center.lat + extent.lat);
  const columns = getColumnSpan(center.lng - extent.lng, center.lng + extent.lng);
  const minTileSize = Math.max(
    MIN_TILE_SIZE,
    getSpanLength(rows),
    getSpanLength(columns) / MAX_TILES_PER_ROW,
  );
  const tileSize = 2 ** Math.ceil(Math.log2(minTileSize));

  const ranges = splitSpan(rows, tileSize).flatMap(([southRow, northRow]) =>
    splitSpan(columns, tileSize).map(([westColumn, eastColumn]) => ({
      firstCell: encodeCell(getGridPoint(southRow, westColumn)),
      lastCell: encodeCell(getGridPoint(northRow, eastColumn)),
    })),
  );
  return ranges.sort((first, second) => first.firstCell - second.firstCell);
}
