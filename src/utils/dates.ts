import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type IsoDate = string;

/** A wall-clock time as `HH:mm`. */
export type IsoTime = string;

export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Represents `date` and `time` in UTC, so that no arithmetic depends on the device's zone. */
export function convertToUtcDate(date: IsoDate, time: IsoTime = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const timestamp = convertToUtcDate(date).getTime() + dayCount * millisecondsInDay;
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the number of days from `fromDate` to `toDate`, negative when `toDate` is earlier. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return (
    (convertToUtcDate(toDate).getTime() - convertToUtcDate(fromDate).getTime()) / millisecondsInDay
  );
}

/** Returns the number of days in `range`, counting both ends. */
export function countDays(range: DateRange): number {
  return getDayNumber(range, range.endDate);
}

/** Returns 1 for the first day of `range`, 0 for the day before it, and so on. */
export function getDayNumber(range: DateRange, date: IsoDate): number {
  return countDaysBetween(range.startDate, date) + 1;
}

export function isWithinRange(range: DateRange, date: IsoDate): boolean {
  return range.startDate <= date && date <= range.endDate;
}

/** Returns the day of `range` that is nearest to `date`. */
export function clampToRange(range: DateRange, date: IsoDate): IsoDate {
  if (date < range.startDate) {
    return range.startDate;
  }
  return date > range.endDate ? range.endDate : date;
}
