import { convertToRadians, EARTH_RADIUS_KM, type Coordinates } from "@overfence/contract";

export const KM_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapProjection extends MapSize {
  pointsPerKm: number;
  convertToScreen(coordinates: Coordinates): ScreenPoint;
  convertToCoordinates(point: ScreenPoint): Coordinates;
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** An equirectangular projection, which is accurate enough within the 50 km maximum radius. */
export function createMapProjection(
  center: Coordinates,
  visibleRadiusKm: number,
  { width, height }: MapSize,
): MapProjection {
  const pointsPerKm = Math.min(width, height) / 2 / visibleRadiusKm;
  const pointsPerLatDegree = pointsPerKm * KM_PER_DEGREE;
  const pointsPerLngDegree = pointsPerLatDegree * Math.cos(convertToRadians(center.lat));
  return {
    width,
    height,
    pointsPerKm,
    convertToScreen: ({ lat, lng }) => ({
      x: width / 2 + wrapLongitude(lng - center.lng) * pointsPerLngDegree,
      y: height / 2 - (lat - center.lat) * pointsPerLatDegree,
    }),
    convertToCoordinates: ({ x, y }) => ({
      lat: Math.max(-90, Math.min(90, center.lat - (y - height / 2) / pointsPerLatDegree)),
      lng: wrapLongitude(center.lng + (x - width / 2) / pointsPerLngDegree),
    }),
  };
}
