export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
export const CELLS_PER_DEGREE = 100;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function roundDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE + 0;
}

/** Rounds to the centre of a 0.01° cell. Longitude 180 becomes -180, so each cell has one point. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  const roundedLng = roundDegrees(lng);
  return { lat: roundDegrees(lat), lng: roundedLng === 180 ? -180 : roundedLng };
}

/** Returns the haversine distance between `origin` and `destination`. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  const longitudeScale =
    Math.cos(convertToRadians(origin.lat)) * Math.cos(convertToRadians(destination.lat));
  const haversine = Math.min(1, latitudeTerm + longitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
