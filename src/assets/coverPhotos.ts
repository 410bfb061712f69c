import type { CoverName } from '../database/schema/trips';
import alpineTrail from './photos/alpine-trail.jpg';
import autumnRidge from './photos/autumn-ridge.jpg';
import eveningMeadow from './photos/evening-meadow.jpg';
import forestCreek from './photos/forest-creek.jpg';
import summitSunset from './photos/summit-sunset.jpg';

export const COVER_PHOTOS: Record<CoverName, { source: number; label: string }> = {
  'alpine-trail': { source: alpineTrail, label: 'Alpine trail' },
  'summit-sunset': { source: summitSunset, label: 'Summit sunset' },
  'forest-creek': { source: forestCreek, label: 'Forest creek' },
  'autumn-ridge': { source: autumnRidge, label: 'Autumn ridge' },
  'evening-meadow': { source: eveningMeadow, label: 'Evening meadow' },
};
