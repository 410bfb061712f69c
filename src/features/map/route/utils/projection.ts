import { getDistanceMeters } from '../../../../utils/geodesy';

const METERS_PER_DEGREE = getDistanceMeters({ lat: 0, lon: 0 }, { lat: 0, lon: 1 });
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A Mercator position. One unit is one metre at the equator. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** `x` is measured from `centerLon`, so a track across the antimeridian stays continuous. */
export function projectToPlane(lat: number, lon: number, centerLon: number): PlanePoint {
  const relativeLon = ((lon - centerLon + 540) % 360) - 180;
  const mercatorLat = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { x: relativeLon * METERS_PER_DEGREE, y: mercatorLat * METERS_PER_DEGREE };
}

export function getMetersPerPlaneUnit(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}
