import simplify from 'simplify-js';
import type { TrackPoint } from '../../../../database/schema/tracks';
import { projectToPlane } from './projection';

/** Bounds the time to open the map, and keeps a track well below a trip file's document limit. */
export const MAX_TRACK_POINT_COUNT = 50_000;
/** Douglas-Peucker is recursive and, on a zigzag, quadratic; batches bound its depth and time. */
const BATCH_SIZE = 1000;

/** Returns `points` unchanged when they fit, else simplified with the least tolerance that does. */
export function simplifyTrack(points: TrackPoint[]): TrackPoint[] {
  if (points.length <= MAX_TRACK_POINT_COUNT) {
    return points;
  }
  const centerLon = points[0]?.[1] ?? 0;
  let vertices = points.map(point => ({ ...projectToPlane(point[0], point[1], centerLon), point }));
  for (let tolerance = 1; vertices.length > MAX_TRACK_POINT_COUNT; tolerance *= 2) {
    const keptVertices: typeof vertices = [];
    for (let offset = 0; offset < vertices.length; offset += BATCH_SIZE) {
      const batch = vertices.slice(offset, offset + BATCH_SIZE);
      keptVertices.push(...(simplify(batch, tolerance) as typeof vertices));
    }
    vertices = keptVertices;
  }
  return vertices.map(vertex => vertex.point);
}
