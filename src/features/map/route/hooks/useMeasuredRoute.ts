import { useMemo } from 'react';
import type { Track } from '../../../../database/schema/tracks';
import type { Coordinates } from '../../../../utils/geodesy';
import { measureRoute, type MeasuredRoute } from '../utils/measureRoute';
import { buildTrail } from '../utils/trail';

/** Measures `waypoints` along `track`. A change of waypoints does not index the track again. */
export function useMeasuredRoute(
  track: Track | null,
  waypoints: readonly Coordinates[],
): MeasuredRoute | null {
  const trail = useMemo(() => track && buildTrail(track.points), [track]);
  return useMemo(() => trail && measureRoute(trail, waypoints), [trail, waypoints]);
}
