import type { PlatformOSType } from 'react-native';
import type { Waypoint } from '../../../database/schema/waypoints';

/** Returns the URL that opens the phone's maps app at `waypoint`. */
export function buildMapsUrl(waypoint: Waypoint, platform: PlatformOSType): string {
  const position = `${waypoint.lat.toFixed(6)},${waypoint.lon.toFixed(6)}`;
  if (platform === 'ios') {
    return `maps://?daddr=${position}`;
  }
  // Parentheses delimit the label, and `encodeURIComponent` leaves them as they are.
  const label = encodeURIComponent(waypoint.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `geo:0,0?q=${position}(${label})`;
}
