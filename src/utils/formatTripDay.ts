import { countDaysBetween, getDayNumber, type DateRange, type IsoDate } from './dates';

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** Returns where `date` falls in a trip: "Day 3", "2 days before" or "1 day after". */
export function formatTripDay(tripDates: DateRange, date: IsoDate): string {
  if (date < tripDates.startDate) {
    return `${formatDayCount(countDaysBetween(date, tripDates.startDate))} before`;
  }
  if (date > tripDates.endDate) {
    return `${formatDayCount(countDaysBetween(tripDates.endDate, date))} after`;
  }
  return `Day ${getDayNumber(tripDates, date)}`;
}
