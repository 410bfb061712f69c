import type { TrackPoint } from '../../../../../database/schema/tracks';
import type { GpxWaypoint } from '../../../utils/parseGpx';

const DEGREES_PER_METER = 1 / 111_195.08;
const POINT_SPACING_METERS = 10;

type Corner = [eastMeters: number, northMeters: number, elevationMeters: number];

/** Returns a waypoint at a distance from latitude 0, longitude 0. */
export function buildWaypointAt(eastMeters: number, northMeters = 0, name = 'Camp'): GpxWaypoint {
  const [lat, lon] = [northMeters * DEGREES_PER_METER, eastMeters * DEGREES_PER_METER];
  return { name, lat, lon, elevationMeters: null, note: '' };
}

/** Returns evenly spaced points on the straight lines between `corners`. */
export function buildPoints(...corners: Corner[]): TrackPoint[] {
  return corners.flatMap((end, cornerIndex) => {
    const start = corners[cornerIndex - 1] ?? end;
    const lengthMeters = Math.hypot(end[0] - start[0], end[1] - start[1]);
    const stepCount = Math.max(1, Math.round(lengthMeters / POINT_SPACING_METERS));
    return Array.from({ length: stepCount }, (_, index): TrackPoint => {
      const fraction = (index + 1) / stepCount;
      const [east, north, elevation] = start.map(
        (value, axis) => value + (end[axis] - value) * fraction,
      );
      const { lat, lon } = buildWaypointAt(east, north);
      return [lat, lon, elevation];
    });
  });
}

/** 4 km east, climbing 400 m. */
export const CLIMB = buildPoints([0, 0, 100], [4000, 0, 500]);
/** The climb, and back 10 m beside it. */
export const OUT_AND_BACK = buildPoints([0, 0, 100], [4000, 0, 500], [4000, 10, 500], [0, 10, 100]);
/** A square of 2 km sides: east, north, west, south. */
export const LOOP = buildPoints(
  [0, 0, 100],
  [2000, 0, 300],
  [2000, 2000, 300],
  [0, 2000, 300],
  [0, 0, 100],
);
