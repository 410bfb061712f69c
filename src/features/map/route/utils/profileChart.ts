import { getSampleAt, interpolateLinear } from './elevation';
import type { PlanePoint } from './projection';
import type { Trail } from './trail';

const SAMPLE_SPACING = 2;
/** A smaller range would draw a towpath as a mountain. */
const MIN_ELEVATION_RANGE_METERS = 100;

interface ChartBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface ProfileChart {
  /** The elevations at the bottom and the top of the bounds. */
  minElevationMeters: number;
  maxElevationMeters: number;
  getPoint(positionMeters: number): PlanePoint;
  /** Returns the profile between two positions, from left to right. */
  listPoints(fromMeters: number, toMeters: number): PlanePoint[];
}

/** Scales the elevations of `trail`, which must have some, to `bounds`. */
export function buildProfileChart(trail: Trail, bounds: ChartBounds): ProfileChart {
  const samples = trail.elevationSamples;
  const lengthMeters = Math.max(1, trail.lengthMeters);
  const minMeters = samples.reduce(
    (min, sample) => Math.min(min, sample.elevationMeters),
    Infinity,
  );
  const maxMeters = samples.reduce(
    (max, sample) => Math.max(max, sample.elevationMeters),
    minMeters + MIN_ELEVATION_RANGE_METERS,
  );

  function getPoint(positionMeters: number): PlanePoint {
    const { elevationMeters } = getSampleAt(samples, positionMeters);
    const heightFraction = (elevationMeters - minMeters) / (maxMeters - minMeters);
    return {
      x: interpolateLinear(bounds.left, bounds.right, positionMeters / lengthMeters),
      y: interpolateLinear(bounds.bottom, bounds.top, heightFraction),
    };
  }

  function listPoints(fromMeters: number, toMeters: number): PlanePoint[] {
    const width = getPoint(toMeters).x - getPoint(fromMeters).x;
    const stepCount = Math.max(1, Math.round(width / SAMPLE_SPACING));
    return Array.from({ length: stepCount + 1 }, (_, index) =>
      getPoint(interpolateLinear(fromMeters, toMeters, index / stepCount)),
    );
  }

  return { minElevationMeters: minMeters, maxElevationMeters: maxMeters, getPoint, listPoints };
}
