import type { TrackPoint } from '../../../../database/schema/tracks';
import { getDistanceMeters } from '../../../../utils/geodesy';
import {
  buildElevationSamples,
  getSampleAt,
  type ElevationChange,
  type ElevationReading,
  type ElevationSample,
} from './elevation';
import { buildTrackIndex, type TrackIndex } from './trackIndex';

const MAX_LOOP_GAP_METERS = 200;
/** The fraction of points that must have an elevation for ascent and descent to be meaningful. */
const MIN_ELEVATION_COVERAGE = 0.5;

/** A track prepared for measuring. Building one takes time linear in its points. */
export interface Trail {
  lengthMeters: number;
  /** The track ends where it starts. */
  isClosed: boolean;
  /** Empty when the track has no usable elevations. */
  elevationSamples: ElevationSample[];
  index: TrackIndex;
}

export interface TrailSection {
  distanceMeters: number;
  /** Null when the track has no usable elevations. */
  elevationChange: ElevationChange | null;
}

function getPointDistanceMeters(from: TrackPoint, to: TrackPoint): number {
  return getDistanceMeters({ lat: from[0], lon: from[1] }, { lat: to[0], lon: to[1] });
}

/** Returns the distance of each point from the first, along `points`. */
export function listPositionsMeters(points: readonly TrackPoint[]): number[] {
  let positionMeters = 0;
  return points.map((point, index) => {
    positionMeters += getPointDistanceMeters(points[index - 1] ?? point, point);
    return positionMeters;
  });
}

export function getTrackLengthMeters(points: readonly TrackPoint[]): number {
  return listPositionsMeters(points).at(-1) ?? 0;
}

export function buildTrail(points: readonly TrackPoint[]): Trail {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length < 2) {
    throw new Error(`points must have at least 2 entries, received ${points.length}`);
  }
  const positionsMeters = listPositionsMeters(points);
  const readings = points
    .map((point, index) => ({ positionMeters: positionsMeters[index], elevationMeters: point[2] }))
    .filter((reading): reading is ElevationReading => reading.elevationMeters !== null);
  // Some planners write 0 for every elevation.
  const hasElevations =
    readings.length > points.length * MIN_ELEVATION_COVERAGE &&
    readings.some(reading => reading.elevationMeters !== 0);

  return {
    lengthMeters: positionsMeters.at(-1) ?? 0,
    isClosed: getPointDistanceMeters(firstPoint, lastPoint) <= MAX_LOOP_GAP_METERS,
    elevationSamples: hasElevations ? buildElevationSamples(readings) : [],
    index: buildTrackIndex(points, positionsMeters),
  };
}

/** A position beyond either end of the track lies on another lap. */
function getElevationChangeAt(trail: Trail, positionMeters: number): ElevationChange {
  const { elevationSamples, lengthMeters } = trail;
  const lapCount = lengthMeters > 0 ? Math.floor(positionMeters / lengthMeters) : 0;
  const lap = getSampleAt(elevationSamples, lengthMeters);
  const remainder = getSampleAt(elevationSamples, positionMeters - lapCount * lengthMeters);
  return {
    ascentMeters: lapCount * lap.ascentMeters + remainder.ascentMeters,
    descentMeters: lapCount * lap.descentMeters + remainder.descentMeters,
  };
}

/** Measures the walk between two positions. It runs against the track when `toMeters` is lower. */
export function measureSection(trail: Trail, fromMeters: number, toMeters: number): TrailSection {
  const distanceMeters = Math.abs(toMeters - fromMeters);
  if (trail.elevationSamples.length === 0) {
    return { distanceMeters, elevationChange: null };
  }
  const from = getElevationChangeAt(trail, fromMeters);
  const to = getElevationChangeAt(trail, toMeters);
  const ascentMeters = Math.abs(to.ascentMeters - from.ascentMeters);
  const descentMeters = Math.abs(to.descentMeters - from.descentMeters);
  return {
    distanceMeters,
    elevationChange:
      fromMeters <= toMeters
        ? { ascentMeters, descentMeters }
        : { ascentMeters: descentMeters, descentMeters: ascentMeters },
  };
}
