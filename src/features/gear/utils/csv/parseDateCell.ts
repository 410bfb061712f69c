import { z } from 'zod';
import { addDays, type IsoDate } from '../../../../utils/dates';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MAX_CELL_LENGTH = 60;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/;
/** A spreadsheet's unformatted date counts days from this epoch; the pattern spans 2009 to 2064. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^[45]\d{4}$/;
const isoDateSchema = z.iso.date();

function buildIsoDate(year: string, month: string, day: string): IsoDate | null {
  const monthIndex = MONTH_NAMES.indexOf(month.slice(0, 3));
  const monthNumber = monthIndex === -1 ? month : String(monthIndex + 1);
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isoDateSchema.safeParse(date).success ? date : null;
}

/** Parses "2027-08-14", "14 Aug 2027", "Aug 14, 2027" or, by `order`, "8/14/27". */
export function parseDateCell(cell: string, order: DateOrder): IsoDate | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  if (SERIAL_PATTERN.test(cell)) {
    return addDays(SERIAL_EPOCH, Number(cell));
  }
  const [first, second, third, ...extraParts] = cell
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .split(/[\s,./-]+/)
    .filter(part => part !== '');
  if (!first || !second || !third || extraParts.length > 0) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return buildIsoDate(first, second, third);
  }
  const isMonthFirst = /\D/.test(first) || (order === 'monthFirst' && /^\d+$/.test(second));
  return isMonthFirst ? buildIsoDate(third, first, second) : buildIsoDate(third, second, first);
}

/** Returns the order with which `cell` is a date, or null when both or neither fit. */
export function detectDateOrder(cell: string): DateOrder | null {
  const acceptsDayFirst = parseDateCell(cell, 'dayFirst') !== null;
  const acceptsMonthFirst = parseDateCell(cell, 'monthFirst') !== null;
  if (acceptsDayFirst === acceptsMonthFirst) {
    return null;
  }
  return acceptsDayFirst ? 'dayFirst' : 'monthFirst';
}

/** True for a date such as "03/04/2027", which is a different day in each order. */
export function isAmbiguousDate(cell: string): boolean {
  return (
    detectDateOrder(cell) === null &&
    parseDateCell(cell, 'dayFirst') !== parseDateCell(cell, 'monthFirst')
  );
}
