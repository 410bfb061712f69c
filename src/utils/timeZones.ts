import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from '../services/clock';
import { convertToUtcDate, type IsoDate, type IsoTime } from './dates';

// Hermes keeps the previous zone in `Date` until a restart, so every conversion names its zone.

export interface WallClockTime {
  date: IsoDate;
  time: IsoTime;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Returns what a calendar and a clock in `timeZone` show at `timestamp`. */
export function getWallClockTime(timestamp: number, timeZone: string): WallClockTime {
  const parts = getFormat(timeZone).formatToParts(timestamp);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  // Hermes on Android can call the first hour of a day 24, despite `hourCycle`.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  const { date, time } = getWallClockTime(timestamp, timeZone);
  return convertToUtcDate(date, time).getTime() - timestamp;
}

/**
 * Returns the timestamp at which `timeZone` shows `date` and `time`. A time that occurs twice
 * gives its first occurrence; a time that daylight saving skips is moved forward by the gap.
 */
export function getTimestamp({ date, time }: WallClockTime, timeZone: string): number {
  const utcTimestamp = convertToUtcDate(date, time).getTime();
  const previousOffsetMs = getOffsetMs(utcTimestamp - millisecondsInDay, timeZone);
  const nextOffsetMs = getOffsetMs(utcTimestamp + millisecondsInDay, timeZone);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    offsetMs => getOffsetMs(utcTimestamp - offsetMs, timeZone) === offsetMs,
  );
  return utcTimestamp - (validOffsetMs ?? previousOffsetMs);
}

/** Returns the calendar date in the device's current zone. */
export function getToday(clock: Clock): IsoDate {
  return getWallClockTime(clock.getNow(), clock.getTimeZone()).date;
}
