import type { WeightUnit } from '../../../../utils/units';
import { detectDecimalSeparator, isAmbiguousWeight, type DecimalSeparator } from '../parseWeight';
import type { GearRecord } from './gearRecords';
import { detectDateOrder, isAmbiguousDate, type DateOrder } from './parseDateCell';

/** How to read the values that are ambiguous on their own. */
export interface CsvFormat {
  weightUnit?: WeightUnit;
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
}

/** A part of the format that the file leaves open, with a value that depends on it. */
export interface FormatQuestion {
  key: keyof CsvFormat;
  itemName: string;
  value: string;
}

function findUnanimousValue<Value>(values: readonly (Value | null)[]): Value | undefined {
  const distinctValues = [...new Set(values)].filter(value => value !== null);
  return distinctValues.length === 1 ? distinctValues[0] : undefined;
}

/** Returns what the unambiguous values agree on: "25/08/2027" settles "03/04/2027". */
export function detectCsvFormat(records: readonly GearRecord[]): CsvFormat {
  const weights = [...new Set(records.map(record => record.weight))];
  const dates = [...new Set(records.map(record => record.requiredDate))];
  return {
    decimalSeparator: findUnanimousValue(weights.map(detectDecimalSeparator)),
    dateOrder: findUnanimousValue(dates.map(detectDateOrder)),
  };
}

export function isMissingUnit({ weight, unit }: GearRecord): boolean {
  return unit === '' && /[1-9]/.test(weight) && !/[a-z]\.?$/i.test(weight);
}

export function listFormatQuestions(
  records: readonly GearRecord[],
  detectedFormat: CsvFormat,
): FormatQuestion[] {
  function buildQuestion(
    key: keyof CsvFormat,
    field: 'weight' | 'requiredDate',
    isAmbiguous: (record: GearRecord) => boolean,
  ): FormatQuestion | null {
    const record = detectedFormat[key] === undefined ? records.find(isAmbiguous) : undefined;
    return record ? { key, itemName: record.name, value: record[field] } : null;
  }

  return [
    buildQuestion('weightUnit', 'weight', isMissingUnit),
    buildQuestion('decimalSeparator', 'weight', record => isAmbiguousWeight(record.weight)),
    buildQuestion('dateOrder', 'requiredDate', record => isAmbiguousDate(record.requiredDate)),
  ].filter(question => question !== null);
}
