import { z } from 'zod';
import type { PlanEntry } from '../../../database/repositories/planDates';
import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../../../utils/dates';
import { formatDayCount } from '../../../utils/formatTripDay';

export const MAX_SHIFT_DAY_COUNT = 365;

const dayCountSchema = z
  .string()
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.number().min(1).max(MAX_SHIFT_DAY_COUNT));

/** The Shift plan form, as entered. */
export interface ShiftRequest {
  fromDate: IsoDate;
  direction: 'later' | 'earlier';
  dayCountText: string;
}

export interface PlanShift {
  /** Negative for an earlier plan. */
  dayCount: number;
  entries: PlanEntry[];
  /** The trip's end date after the shift. */
  endDate: IsoDate;
}

type ShiftResult = { shift: PlanShift; error?: never } | { shift?: never; error: string };

/** Returns what `request` would move, or a message for the hiker that says why it cannot. */
export function buildPlanShift(
  trip: DateRange,
  pendingEntries: readonly PlanEntry[],
  { fromDate, direction, dayCountText }: ShiftRequest,
): ShiftResult {
  const magnitude = dayCountSchema.safeParse(dayCountText).data;
  if (magnitude === undefined) {
    return { error: `Enter 1 to ${MAX_SHIFT_DAY_COUNT} days` };
  }
  const dayCount = direction === 'later' ? magnitude : -magnitude;
  const endDate = trip.endDate >= fromDate ? addDays(trip.endDate, dayCount) : trip.endDate;
  if (endDate < trip.startDate) {
    return { error: 'The trip would end before it starts' };
  }
  return {
    shift: { dayCount, endDate, entries: pendingEntries.filter(entry => entry.date >= fromDate) },
  };
}

/**
 * Returns the shift that follows a changed start date, or null when there is nothing to offer.
 * An end date that the hiker changed as well stays as they set it.
 */
export function buildStartDateShift(
  previousDates: DateRange,
  savedDates: DateRange,
  pendingEntries: PlanEntry[],
): PlanShift | null {
  const dayCount = countDaysBetween(previousDates.startDate, savedDates.startDate);
  if (dayCount === 0 || pendingEntries.length === 0) {
    return null;
  }
  const isEndUnchanged = savedDates.endDate === previousDates.endDate;
  return {
    dayCount,
    entries: pendingEntries,
    endDate: isEndUnchanged ? addDays(savedDates.endDate, dayCount) : savedDates.endDate,
  };
}

export function countEntries(shift: PlanShift, kind: PlanEntry['kind']): number {
  return shift.entries.filter(entry => entry.kind === kind).length;
}

/** Returns "3 days later" or "1 day earlier". */
export function formatShift({ dayCount }: PlanShift): string {
  return `${formatDayCount(Math.abs(dayCount))} ${dayCount > 0 ? 'later' : 'earlier'}`;
}
