import type { Trip } from '../../../database/schema/trips';
import type { Waypoint } from '../../../database/schema/waypoints';
import { isWithinRange, type IsoDate } from '../../../utils/dates';
import type { Formatters } from '../../../utils/formatters';
import { formatCoordinates } from '../../map/utils/coordinates';
import { findNextWaypoint } from '../../map/utils/legs';
import { formatTripStatus } from '../../trips/utils/tripSchedule';

// Keeps the plan of a thru-hike short enough for a text message.
const MAX_LISTED_WAYPOINT_COUNT = 12;

interface MessageContext {
  trip: Trip;
  /** In trail order. */
  waypoints: readonly Waypoint[];
  today: IsoDate;
  formatters: Formatters;
}

/** Returns evenly spaced waypoints, including the first and the last. */
function sampleWaypoints(waypoints: readonly Waypoint[]): Waypoint[] {
  const step = (waypoints.length - 1) / (MAX_LISTED_WAYPOINT_COUNT - 1);
  const indexes = Array.from({ length: MAX_LISTED_WAYPOINT_COUNT }, (_, sampleIndex) =>
    Math.round(sampleIndex * step),
  );
  return waypoints.filter((_, index) => indexes.includes(index));
}

function formatRoute({ waypoints, formatters }: MessageContext): string {
  const names = sampleWaypoints(waypoints).map(waypoint => waypoint.name);
  const label =
    names.length < waypoints.length
      ? `Route (${names.length} of ${formatters.formatNumber(waypoints.length)} waypoints)`
      : 'Route';
  return `${label}: ${names.join(' > ')}`;
}

function formatWaypoint(waypoint: Waypoint): string {
  return `${waypoint.name} (${formatCoordinates(waypoint)})`;
}

export function formatTripPlan(context: MessageContext): string {
  const { trip, waypoints, formatters } = context;
  return [
    `Trip plan: ${trip.name}`,
    `Setting off: ${formatters.formatDate(trip.startDate, 'longWithYear')}`,
    waypoints.length > 0 && formatRoute(context),
    `Due back: ${formatters.formatDate(trip.endDate, 'longWithYear')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function formatCheckIn({ trip, waypoints, today, formatters }: MessageContext): string {
  const lastVisited = waypoints.filter(waypoint => waypoint.visited).at(-1);
  const next = findNextWaypoint(waypoints);
  const dayText = isWithinRange(trip, today) ? `, ${formatTripStatus(trip, today)}` : '';
  return [
    `Check-in: ${trip.name}${dayText}`,
    lastVisited && `Last visited: ${formatWaypoint(lastVisited)}`,
    next && `Next: ${formatWaypoint(next)}`,
    `Due back: ${formatters.formatDate(trip.endDate, 'long')}`,
  ]
    .filter(Boolean)
    .join('\n');
}
