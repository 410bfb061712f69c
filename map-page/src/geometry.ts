import type { Feature, GeoJsonProperties, LineString, Point } from 'geojson';
import type { WaypointPin } from '../../src/features/map/bridge/messages';
import { getDistanceMeters, type Coordinates } from '../../src/utils/geodesy';

const NEARBY_RADIUS_METERS = 200_000;

/** `east` exceeds 180 when the bounds cross the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Returns `lon` plus the multiple of 360 that brings it nearest to `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

export function buildPoint(
  { lat, lon }: Coordinates,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

/** Returns a line that takes the short way between each two of `points`. */
export function buildLine(
  points: readonly Coordinates[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  const coordinates: number[][] = [];
  let lon = 0;
  for (const point of points) {
    lon = unwrapLongitude(point.lon, lon);
    coordinates.push([lon, point.lat]);
  }
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/**
 * Returns one line for each run of legs that are all visited or all unvisited. MapLibre drops a
 * line that is shorter than a pixel, so separate legs would vanish from the view of a long trail.
 */
export function buildLegLines(waypoints: readonly WaypointPin[]): Feature<LineString>[] {
  const lines: Feature<LineString>[] = [];
  let startIndex = 0;
  waypoints.forEach(({ visited }, index) => {
    if (index > 0 && visited !== waypoints[index + 1]?.visited) {
      lines.push(buildLine(waypoints.slice(startIndex, index + 1), { isVisited: visited }));
      startIndex = index;
    }
  });
  return lines;
}

/** Returns the longitude that follows the widest gap between the longitudes of `points`. */
function findWesternEdge(points: readonly Coordinates[]): number {
  const longitudes = Float64Array.from(points, point => point.lon).sort();
  let previousLon = (longitudes.at(-1) ?? 0) - 360;
  let widestGap = 0;
  let west = 0;
  for (const lon of longitudes) {
    if (lon - previousLon > widestGap) {
      widestGap = lon - previousLon;
      west = lon;
    }
    previousLon = lon;
  }
  return west;
}

/** Returns the narrowest bounds around `points`, which holds at least one point. */
export function getBounds(points: readonly Coordinates[]): Bounds {
  const west = findWesternEdge(points);
  let east = west;
  let south = 90;
  let north = -90;
  for (const { lat, lon } of points) {
    east = Math.max(east, lon < west ? lon + 360 : lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function containsPoint(
  [west, south, east, north]: Bounds,
  { lat, lon }: Coordinates,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Returns the `points` near `center`, or all of them when none is near. */
export function preferNearbyPoints(
  points: readonly Coordinates[],
  center: Coordinates,
): readonly Coordinates[] {
  const nearbyPoints = points.filter(
    point => getDistanceMeters(center, point) <= NEARBY_RADIUS_METERS,
  );
  return nearbyPoints.length > 0 ? nearbyPoints : points;
}
