import { useMemo, useState } from 'react';
import type { Waypoint } from '../../../../database/schema/waypoints';
import type { GpxTrack } from '../../utils/parseGpx';
import { measureRoute, type MeasuredRoute } from '../utils/measureRoute';
import { listNewWaypoints, type ImportedWaypoint } from '../utils/newWaypoints';
import { orderAlongTrail } from '../utils/orderAlongTrail';
import type { RouteFile, RouteFileTrack } from '../utils/routeFile';
import { buildTrail } from '../utils/trail';

/** What the trip holds before the import. */
export interface SavedRoute {
  track: GpxTrack | null;
  waypoints: readonly Waypoint[];
}

interface RouteOptions {
  /** Null keeps the trip's own track, if it has one. */
  fileTrack: RouteFileTrack | null;
  isOrderedAlongTrack: boolean;
  /** Also orders the trip's own waypoints along the track. */
  isTripReordered: boolean;
  isReversed: boolean;
}

export interface RouteDraft {
  options: RouteOptions;
  setOptions(options: RouteOptions): void;
  /** The track that the trip will have. */
  track: GpxTrack | null;
  /** The file's waypoints that the trip lacks, in the order in which they will be added. */
  waypoints: ImportedWaypoint[];
  route: MeasuredRoute | null;
}

/** Holds the options of an import preview, and applies them to `file`. */
export function useRouteDraft(file: RouteFile, saved: SavedRoute): RouteDraft {
  const [options, setOptions] = useState<RouteOptions>({
    // A saved track is replaced only when the hiker chooses another.
    fileTrack: saved.track ? null : (file.tracks[0] ?? null),
    isOrderedAlongTrack: !file.isInWalkingOrder,
    isTripReordered: false,
    isReversed: false,
  });
  const { isOrderedAlongTrack, isReversed } = options;
  const sourceTrack = options.fileTrack ?? saved.track;

  const track = useMemo(
    () =>
      sourceTrack && isReversed
        ? { name: sourceTrack.name, points: [...sourceTrack.points].reverse() }
        : sourceTrack,
    [isReversed, sourceTrack],
  );
  const trail = useMemo(() => track && buildTrail(track.points), [track]);
  const waypoints = useMemo(() => {
    const newWaypoints = listNewWaypoints(file.waypoints, saved.waypoints);
    if (trail && isOrderedAlongTrack) {
      return orderAlongTrail(trail, newWaypoints);
    }
    return isReversed ? newWaypoints.reverse() : newWaypoints;
  }, [file.waypoints, isOrderedAlongTrack, isReversed, saved.waypoints, trail]);
  const route = useMemo(() => trail && measureRoute(trail, waypoints), [trail, waypoints]);

  return { options, setOptions, track, waypoints, route };
}
