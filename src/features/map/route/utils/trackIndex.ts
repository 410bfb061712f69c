import Flatbush from 'flatbush';
import type { TrackPoint } from '../../../../database/schema/tracks';
import type { Coordinates } from '../../../../utils/geodesy';
import { interpolateLinear } from './elevation';
import { getMetersPerPlaneUnit, projectToPlane, type PlanePoint } from './projection';

/** A waypoint farther than this from the track is off it. A lake's pin is often its centre. */
const MAX_OFFSET_METERS = 500;
/** The two directions of a recorded out-and-back lie up to this far apart. */
const OFFSET_TOLERANCE_METERS = 50;
/** Measuring a route is quadratic in a waypoint's matches, and a track of laps has hundreds. */
const MAX_MATCH_COUNT = 12;

/** A point of the track that lies close to a waypoint. */
export interface TrackMatch {
  /** The distance from the start of the track. */
  positionMeters: number;
  /** The distance from the waypoint. */
  offsetMeters: number;
}

export interface TrackIndex {
  /** Returns one match for each time that the track goes by `coordinates`, in track order. */
  findMatches(coordinates: Coordinates): TrackMatch[];
  /** Returns the position of the segment that is nearest to `coordinates`, however far it is. */
  findNearestPositionMeters(coordinates: Coordinates): number;
}

interface Vertex extends PlanePoint {
  positionMeters: number;
}

interface SegmentMatch extends TrackMatch {
  segmentIndex: number;
}

/** Returns the closest match of each run of consecutive segments. */
function selectClosestPerRun(matches: readonly SegmentMatch[]): TrackMatch[] {
  const closestMatches: TrackMatch[] = [];
  let previousIndex = -1;
  for (const match of [...matches].sort((left, right) => left.segmentIndex - right.segmentIndex)) {
    const closest = closestMatches.at(-1);
    if (!closest || match.segmentIndex > previousIndex + 1) {
      closestMatches.push(match);
    } else if (match.offsetMeters < closest.offsetMeters) {
      closestMatches[closestMatches.length - 1] = match;
    }
    previousIndex = match.segmentIndex;
  }
  return closestMatches;
}

/** Builds a spatial index of the segments between `points`, of which there are at least two. */
export function buildTrackIndex(
  points: readonly TrackPoint[],
  positionsMeters: readonly number[],
): TrackIndex {
  const centerLon = points[0]?.[1] ?? 0;
  const vertices = points.map(([lat, lon], index): Vertex => {
    const { x, y } = projectToPlane(lat, lon, centerLon);
    return { x, y, positionMeters: positionsMeters[index] ?? 0 };
  });
  const tree = new Flatbush(vertices.length - 1);
  vertices.forEach(({ x, y }, index) => {
    const end = vertices[index + 1];
    if (end) {
      tree.add(Math.min(x, end.x), Math.min(y, end.y), Math.max(x, end.x), Math.max(y, end.y));
    }
  });
  tree.finish();

  function findMatches({ lat, lon }: Coordinates): TrackMatch[] {
    const { x, y } = projectToPlane(lat, lon, centerLon);
    const metersPerUnit = getMetersPerPlaneUnit(lat);

    function matchSegment(segmentIndex: number): SegmentMatch {
      const start = vertices[segmentIndex] as Vertex;
      const end = vertices[segmentIndex + 1] as Vertex;
      const dx = end.x - start.x;
      const dy = end.y - start.y;
      const ratio = ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy);
      const fraction = ratio > 0 ? Math.min(1, ratio) : 0;
      const offset = Math.hypot(start.x + fraction * dx - x, start.y + fraction * dy - y);
      return {
        segmentIndex,
        positionMeters: interpolateLinear(start.positionMeters, end.positionMeters, fraction),
        offsetMeters: offset * metersPerUnit,
      };
    }

    function matchSegmentsWithin(radiusMeters: number): SegmentMatch[] {
      const radius = radiusMeters / metersPerUnit;
      return tree
        .search(x - radius, y - radius, x + radius, y + radius)
        .map(matchSegment)
        .filter(match => match.offsetMeters <= radiusMeters);
    }

    // Most waypoints lie on the track, where the small radius spares a search of many segments.
    for (const maxOffsetMeters of [OFFSET_TOLERANCE_METERS, MAX_OFFSET_METERS]) {
      const matches = matchSegmentsWithin(maxOffsetMeters + OFFSET_TOLERANCE_METERS);
      const minOffset = matches.reduce((min, match) => Math.min(min, match.offsetMeters), Infinity);
      if (minOffset <= maxOffsetMeters) {
        return selectClosestPerRun(
          matches.filter(match => match.offsetMeters <= minOffset + OFFSET_TOLERANCE_METERS),
        ).slice(0, MAX_MATCH_COUNT);
      }
    }
    return [];
  }

  function findNearestPositionMeters({ lat, lon }: Coordinates): number {
    const { x, y } = projectToPlane(lat, lon, centerLon);
    const [segmentIndex = 0] = tree.neighbors(x, y, 1);
    return positionsMeters[segmentIndex] ?? 0;
  }

  return { findMatches, findNearestPositionMeters };
}
