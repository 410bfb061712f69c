export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, which crosses the antimeridian when that is shorter. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing of the great circle: from 0 up to 360, clockwise from north. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lonDifference = convertToRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}
