import type { TodoDay } from '../../../database/repositories/todoItems';
import {
  addDays,
  clampToRange,
  countDays,
  type DateRange,
  type IsoDate,
} from '../../../utils/dates';

const MAX_SHORT_TRIP_DAY_COUNT = 14;

/** A long trip's strip names months, and offers a calendar in place of a long scroll. */
export function isLongTrip(trip: DateRange): boolean {
  return countDays(trip) > MAX_SHORT_TRIP_DAY_COUNT;
}

export function listDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** Returns today, or the trip's nearest day when today is outside the trip and has no to-do. */
export function getInitialDate(trip: DateRange, days: readonly TodoDay[], today: IsoDate): IsoDate {
  return days.some(day => day.date === today) ? today : clampToRange(trip, today);
}

/**
 * Returns the strip's dates in order: every trip day, every other day with a to-do, the selected
 * day and, until the trip is over, today.
 */
export function listStripDates(
  trip: DateRange,
  days: readonly TodoDay[],
  today: IsoDate,
  selectedDate: IsoDate,
): IsoDate[] {
  const dates = new Set([...listDates(trip), ...days.map(day => day.date), selectedDate]);
  if (today <= trip.endDate) {
    dates.add(today);
  }
  return [...dates].sort();
}

export function countOverdueTodos(days: readonly TodoDay[], today: IsoDate): number {
  return days.reduce((total, day) => (day.date < today ? total + day.openCount : total), 0);
}
