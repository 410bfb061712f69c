import { UserFacingError } from '../../../../utils/UserFacingError';
import type { Gpx, GpxTrack, GpxWaypoint } from '../../utils/parseGpx';
import { GPX_CREATOR } from './formatGpx';
import { simplifyTrack } from './simplifyTrack';
import { getTrackLengthMeters } from './trail';

export type RouteFileTrack = GpxTrack & { lengthMeters: number };

/** A GPX file, prepared for the import preview. */
export interface RouteFile {
  waypoints: GpxWaypoint[];
  /** Longest first, so that the main track precedes its side trails. */
  tracks: RouteFileTrack[];
  /** Our own export lists waypoints in walking order; other apps list them as they were created. */
  isInWalkingOrder: boolean;
}

export function buildRouteFile({ creator, waypoints, tracks }: Gpx): RouteFile {
  if (waypoints.length === 0 && tracks.length === 0) {
    throw new UserFacingError('This GPX file has no waypoints and no track.');
  }
  return {
    waypoints,
    tracks: tracks
      .map(track => {
        const points = simplifyTrack(track.points);
        return { name: track.name, points, lengthMeters: getTrackLengthMeters(points) };
      })
      .sort((left, right) => right.lengthMeters - left.lengthMeters),
    isInWalkingOrder: creator === GPX_CREATOR,
  };
}
