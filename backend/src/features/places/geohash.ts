import {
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

// 32 bits resolve less than 0.01° on both axes, so a cell identifies exactly one rounded point.
const CELL_BIT_COUNT = 32;
const GEOHASH_LENGTH = 6;
const MAX_RANGE_COUNT = 16;
// Keeps a point that lies exactly on the circle inside the bounding box.
const MARGIN_DEGREES = 1e-6;

export function encodeGeohash({ lat, lng }: Coordinates): string {
  return ngeohash.encode(lat, lng, GEOHASH_LENGTH);
}

export function encodeCell({ lat, lng }: Coordinates): number {
  return ngeohash.encode_int(lat, lng, CELL_BIT_COUNT);
}

export function decodeCell(cell: number): Coordinates {
  const { latitude, longitude } = ngeohash.decode_int(cell, CELL_BIT_COUNT);
  return roundCoordinates({ lat: latitude, lng: longitude });
}

/** Returns half the height and half the width, in degrees, of the circle's bounding box. */
function calculateExtent(center: Coordinates, radiusKm: number): Coordinates {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const longitudeSine = Math.sin(angularRadius) / Math.cos(convertToRadians(center.lat));
  const containsPole = longitudeSine >= 1;
  const angularWidth = containsPole ? Math.PI : Math.asin(longitudeSine);
  return {
    lat: angularRadius / convertToRadians(1) + MARGIN_DEGREES,
    lng: angularWidth / convertToRadians(1) + MARGIN_DEGREES,
  };
}

/** Covers the circle with at most MAX_RANGE_COUNT disjoint geohash tiles of the finest size that fits. */
export function coverCircle(center: Coordinates, radiusKm: number): CellRange[] {
  const extent = calculateExtent(center, radiusKm);

  for (let bitCount = CELL_BIT_COUNT; ; bitCount -= 2) {
    const tilesPerAxis = 2 ** (bitCount / 2);
    const tileHeight = 180 / tilesPerAxis;
    const tileWidth = 360 / tilesPerAxis;
    const firstRow = Math.max(0, Math.floor((center.lat - extent.lat + 90) / tileHeight));
    const lastRow = Math.min(
      tilesPerAxis - 1,
      Math.floor((center.lat + extent.lat + 90) / tileHeight),
    );
    const firstColumn = Math.floor((center.lng - extent.lng + 180) / tileWidth);
    const lastColumn = Math.min(
      firstColumn + tilesPerAxis - 1,
      Math.floor((center.lng + extent.lng + 180) / tileWidth),
    );
    if ((lastRow - firstRow + 1) * (lastColumn - firstColumn + 1) > MAX_RANGE_COUNT) continue;

    const cellsPerTile = 2 ** (CELL_BIT_COUNT - bitCount);
    const ranges: CellRange[] = [];
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const wrappedColumn = (column + tilesPerAxis) % tilesPerAxis;
        const tileLat = (row + 0.5) * tileHeight - 90;
        const tileLng = (wrappedColumn + 0.5) * tileWidth - 180;
        const firstCell = ngeohash.encode_int(tileLat, tileLng, bitCount) * cellsPerTile;
        ranges.push({ firstCell, lastCell: firstCell + cellsPerTile - 1 });
      }
    }
    return ranges;
  }
}
