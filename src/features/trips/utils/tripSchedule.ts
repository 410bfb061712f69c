import {
  countDays,
  countDaysBetween,
  getDayNumber,
  type DateRange,
  type IsoDate,
} from '../../../utils/dates';

interface TripGroups<Trip> {
  /** The current trip or, without one, the next. */
  hero: Trip | undefined;
  upcoming: Trip[];
  /** Latest first. */
  past: Trip[];
}

/** Splits `trips`, ordered by start date, into the parts of the trips list. */
export function groupTrips<Trip extends DateRange>(
  trips: readonly Trip[],
  today: IsoDate,
): TripGroups<Trip> {
  const [hero, ...upcoming] = trips.filter(trip => trip.endDate >= today);
  return { hero, upcoming, past: trips.filter(trip => trip.endDate < today).reverse() };
}

/** Returns "In 12 days", "Tomorrow", "Day 3 of 9" or "Finished". */
export function formatTripStatus(trip: DateRange, today: IsoDate): string {
  if (today > trip.endDate) {
    return 'Finished';
  }
  if (today >= trip.startDate) {
    return `Day ${getDayNumber(trip, today)} of ${countDays(trip)}`;
  }
  const dayCount = countDaysBetween(today, trip.startDate);
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** Returns "1 day" or "9 days, 8 nights". */
export function formatTripLength(trip: DateRange): string {
  const dayCount = countDays(trip);
  if (dayCount === 1) {
    return '1 day';
  }
  return `${dayCount} days, ${dayCount - 1} ${dayCount === 2 ? 'night' : 'nights'}`;
}
