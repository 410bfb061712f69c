import { convertToUtcDate, type DateRange, type IsoDate, type IsoTime } from './dates';
import {
  GRAMS_PER_UNIT,
  LENGTH_UNITS,
  METERS_PER_UNIT,
  WEIGHT_UNITS,
  type UnitSystem,
} from './units';

const DATE_STYLES = {
  /** 11 */
  day: { day: 'numeric' },
  /** Aug */
  month: { month: 'short' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** Aug 11 */
  short: { month: 'short', day: 'numeric' },
  /** Wed, Aug 11 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wednesday, Aug 11 */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Aug 11, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Wednesday, Aug 11, 2027 */
  longWithYear: { weekday: 'long', month: 'short', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const TWELVE_HOUR_STYLE = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;

// Below this fraction of a kilometre or mile, a distance is shown in metres or feet.
const MIN_LARGE_DISTANCE = 0.1;

export interface FormatOptions {
  languageTag: string;
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
}

export interface Formatters {
  unitSystem: UnitSystem;
  formatDate(date: IsoDate, style: DateStyle): string;
  /** "Aug 9 – 17"; includes the year unless the range lies within the year of `today`. */
  formatDateRange(range: DateRange, today: IsoDate): string;
  formatTime(time: IsoTime): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "1 day", "1,200 days". */
  formatCount(count: number, singular: string, plural?: string): string;
  /** The amount and the unit of `formatWeight`, for styling them separately. */
  formatWeightParts(grams: number): { amount: string; unit: string };
  formatWeight(grams: number): string;
  formatDistance(meters: number): string;
  formatElevation(meters: number): string;
}

/** Constructing an `Intl` format is slow on Hermes, so each one is built once, on first use. */
function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

export function createFormatters(options: FormatOptions): Formatters {
  const { languageTag, unitSystem, uses24HourClock } = options;
  const getDateTimeFormat = memoize(
    (style: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(languageTag, { ...style, timeZone: 'UTC' }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );

  function formatDate(date: IsoDate, style: DateStyle): string {
    return getDateTimeFormat(DATE_STYLES[style]).format(convertToUtcDate(date));
  }

  // Hermes has no `Intl.DateTimeFormat.prototype.formatRange`.
  function formatDateRange({ startDate, endDate }: DateRange, today: IsoDate): string {
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const isCurrentYear = isSameYear && endDate.slice(0, 4) === today.slice(0, 4);
    const start = formatDate(startDate, isSameYear ? 'short' : 'shortWithYear');
    const end = formatDate(endDate, isCurrentYear ? 'short' : 'shortWithYear');
    if (startDate === endDate) {
      return end;
    }
    if (!isCurrentYear || startDate.slice(0, 7) !== endDate.slice(0, 7)) {
      return `${start} – ${end}`;
    }
    const startDay = formatDate(startDate, 'day');
    const isDayFirst = start.startsWith(startDay);
    return isDayFirst ? `${startDay} – ${end}` : `${start} – ${formatDate(endDate, 'day')}`;
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return getNumberFormat(maximumFractionDigits).format(value);
  }

  function formatWeightParts(grams: number): { amount: string; unit: string } {
    const { small, large } = WEIGHT_UNITS[unitSystem];
    const unit = Math.round(grams) >= GRAMS_PER_UNIT[large] ? large : small;
    const fractionDigits = unit === 'g' && grams >= 10 ? 0 : 1;
    return { amount: formatNumber(grams / GRAMS_PER_UNIT[unit], fractionDigits), unit };
  }

  function formatWeight(grams: number): string {
    const { amount, unit } = formatWeightParts(grams);
    return `${amount} ${unit}`;
  }

  function formatElevation(meters: number): string {
    const unit = LENGTH_UNITS[unitSystem].small;
    return `${formatNumber(meters / METERS_PER_UNIT[unit])} ${unit}`;
  }

  function formatDistance(meters: number): string {
    const unit = LENGTH_UNITS[unitSystem].large;
    const amount = meters / METERS_PER_UNIT[unit];
    if (amount < MIN_LARGE_DISTANCE) {
      return formatElevation(meters);
    }
    return `${formatNumber(amount, amount < 100 ? 1 : 0)} ${unit}`;
  }

  return {
    unitSystem,
    formatDate,
    formatDateRange,
    formatTime: time =>
      uses24HourClock
        ? time
        : getDateTimeFormat(TWELVE_HOUR_STYLE).format(convertToUtcDate('2000-01-01', time)),
    formatNumber,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
    formatWeightParts,
    formatWeight,
    formatDistance,
    formatElevation,
  };
}
