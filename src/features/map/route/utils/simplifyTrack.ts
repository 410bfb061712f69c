import simplify from 'simplify-js';
import type { TrackPoint } from '../../../../database/schema/tracks';
import { projectToPlane, type PlanePoint } from './projection';
import { listPositionsMeters } from './trail';

/** Bounds the time to open the map, and keeps a track well below a trip file's document limit. */
export const MAX_TRACK_POINT_COUNT = 50_000;
/** Douglas-Peucker is recursive and, on a zigzag, quadratic; batches bound its depth and time. */
const BATCH_SIZE = 1000;

interface Vertex extends PlanePoint {
  index: number;
}

/** Keeps the points that shape either the map line or the elevation profile. */
function simplifyBatch(points: TrackPoint[], toleranceMeters: number): TrackPoint[] {
  const centerLon = points[0]?.[1] ?? 0;
  const mapLine = points.map(([lat, lon], index) => ({
    index,
    ...projectToPlane(lat, lon, centerLon),
  }));
  const profileLine = listPositionsMeters(points).map((x, index) => ({
    index,
    x,
    y: points[index]?.[2] ?? 0,
  }));
  const keptVertices = [mapLine, profileLine].flatMap(
    line => simplify(line, toleranceMeters) as Vertex[],
  );
  const keptIndexes = new Set(keptVertices.map(vertex => vertex.index));
  return points.filter((_, index) => keptIndexes.has(index));
}

/** Returns `points` unchanged when they fit, else simplified with the least tolerance that does. */
export function simplifyTrack(points: TrackPoint[], toleranceMeters = 1): TrackPoint[] {
  if (points.length <= MAX_TRACK_POINT_COUNT) {
    return points;
  }
  const keptPoints: TrackPoint[] = [];
  for (let offset = 0; offset < points.length; offset += BATCH_SIZE) {
    keptPoints.push(...simplifyBatch(points.slice(offset, offset + BATCH_SIZE), toleranceMeters));
  }
  return simplifyTrack(keptPoints, 2 * toleranceMeters);
}
