import type { IsoDate } from '../../../../utils/dates';
import { UserFacingError } from '../../../../utils/UserFacingError';
import { GEAR_LIMITS, isValidQuantity, type GearFields } from '../gearForm';
import {
  detectDecimalSeparator,
  isAmbiguousWeight,
  parseWeightGrams,
  parseWeightUnit,
} from '../parseWeight';
import { isMissingUnit, type CsvFormat } from './csvFormat';
import type { GearRecord } from './gearRecords';
import { matchCategory } from './matchCategory';
import { detectDateOrder, isAmbiguousDate, parseDateCell } from './parseDateCell';

const QUANTITY_PATTERN = /^[x×]? ?(\d+)(?:[.,]00?)? ?(?:[x×]|pcs?)?$/i;
const TRUE_PATTERN = /^(y|yes|t|true|1([.,]0+)?|x|[✓✔☑✅]\ufe0f?)$/i;
const FALSE_PATTERN = /^(n|no|f|false|0([.,]0+)?|☐|)$/i;

/** `requiredDate` is null when the file gives none. */
export type ImportedGearItem = Omit<GearFields, 'requiredDate'> & { requiredDate: IsoDate | null };

function parseQuantity(text: string): number {
  const quantity = text === '' ? 1 : Number(QUANTITY_PATTERN.exec(text)?.[1]);
  if (quantity === 0) {
    throw new UserFacingError('Quantity is 0');
  }
  if (!isValidQuantity(quantity)) {
    throw new UserFacingError(
      `Quantity “${text}” isn’t a whole number from 1 to ${GEAR_LIMITS.quantity}`,
    );
  }
  return quantity;
}

function parseFlag(record: GearRecord, field: 'worn' | 'consumable' | 'packed'): boolean {
  const text = record[field];
  if (TRUE_PATTERN.test(text) || text.toLowerCase() === field) {
    return true;
  }
  if (!FALSE_PATTERN.test(text)) {
    throw new UserFacingError(`“${text}” in the ${field} column isn’t yes or no`);
  }
  return false;
}

function parseUnitGrams(record: GearRecord, quantity: number, format: CsvFormat): number | null {
  const { weight } = record;
  if (weight === '') {
    return null;
  }
  const unit = record.unit === '' ? (format.weightUnit ?? 'g') : parseWeightUnit(record.unit);
  if (unit === null) {
    throw new UserFacingError(`Unit “${record.unit}” isn’t g, kg, oz or lb`);
  }
  const separator = detectDecimalSeparator(weight) ?? format.decimalSeparator;
  const grams = parseWeightGrams(weight, unit, separator ?? '.');
  if (grams === null) {
    throw new UserFacingError(`Weight “${weight}” isn’t a number of g, kg, oz or lb`);
  }

  const isUndecided =
    (format.weightUnit === undefined && isMissingUnit(record)) ||
    (separator === undefined && isAmbiguousWeight(weight));
  // LighterPack writes 0 for an item that has not been weighed.
  if (isUndecided || grams === 0) {
    return null;
  }
  if (grams > GEAR_LIMITS.weightGrams) {
    throw new UserFacingError(`Weight “${weight}” is over 500 kg (1,102 lb)`);
  }
  return record.isTotalWeight ? grams / quantity : grams;
}

function parseRequiredDate(text: string, format: CsvFormat): IsoDate | null {
  if (text === '') {
    return null;
  }
  const order = detectDateOrder(text) ?? format.dateOrder;
  const date = parseDateCell(text, order ?? 'dayFirst');
  if (date === null) {
    throw new UserFacingError(`Date “${text}” isn’t a full date such as 2027-08-14`);
  }
  return order === undefined && isAmbiguousDate(text) ? null : date;
}

/** Throws a `UserFacingError` with the reason when a value of `record` cannot be read. */
export function parseGearRecord(record: GearRecord, format: CsvFormat): ImportedGearItem {
  const name = record.name.replace(/\n+/g, ' ');
  const category = matchCategory(record.category, `${name} ${record.note}`);
  const note = category ? record.note : `${record.note}\nCategory: ${record.category}`.trim();
  if (name.length > GEAR_LIMITS.nameLength) {
    throw new UserFacingError(`The name is longer than ${GEAR_LIMITS.nameLength} characters`);
  }
  if (note.length > GEAR_LIMITS.noteLength) {
    throw new UserFacingError('The note is longer than 2,000 characters');
  }
  const quantity = parseQuantity(record.quantity);
  return {
    name,
    quantity,
    category: category ?? 'other',
    note,
    weightGrams: parseUnitGrams(record, quantity, format),
    worn: parseFlag(record, 'worn'),
    consumable: parseFlag(record, 'consumable'),
    packed: parseFlag(record, 'packed'),
    requiredDate: parseRequiredDate(record.requiredDate, format),
  };
}
