import { UserFacingError } from '../../../utils/UserFacingError';
import {
  detectCsvFormat,
  listFormatQuestions,
  type CsvFormat,
  type FormatQuestion,
} from './csv/csvFormat';
import { parseHeaderCell } from './csv/gearColumns';
import { listGearRecords, type GearRecord } from './csv/gearRecords';
import { parseGearRecord, type ImportedGearItem } from './csv/parseGearRecord';
import { readGearTable, type GearTable } from './csv/readGearTable';

const TOTAL_LABEL_PATTERN =
  /^((grand |sub-? ?)?totals?|sum|(total )?(base|pack|worn|consumables?|skin.out|total) ?weight)( ?\(.*\))?:?$/i;
const DIVIDER_PATTERN = /^[-=_*#`~.]+$/;
const TOTAL_WORD_PATTERN = /^(sub-?)?totals?\b|\b(sub-?)?totals?:?$/i;

interface SkippedRow {
  rowNumber: number;
  name: string;
  reason: string;
}

interface IgnoredColumn {
  columnNumber: number;
  header: string;
  reason: string;
}

export interface GearCsv {
  items: ImportedGearItem[];
  skippedRows: SkippedRow[];
  ignoredColumns: IgnoredColumn[];
  /** What the file leaves open. A weight or date that depends on an unanswered question is null. */
  questions: FormatQuestion[];
}

/** A category or a quantity tells an item such as "Colgate Total" from a sum. */
function isTotalRow({ name, category, quantity }: GearRecord): boolean {
  if (name === '') {
    return TOTAL_WORD_PATTERN.test(category);
  }
  if (TOTAL_LABEL_PATTERN.test(name)) {
    return category === '' || quantity === '';
  }
  return TOTAL_WORD_PATTERN.test(name) && quantity === '';
}

/** Returns why `record` does not describe an item, or null when it does. */
function getExclusionReason(record: GearRecord): string | null {
  if (record.isRepeatedHeader) {
    return 'Repeats the header';
  }
  if (isTotalRow(record)) {
    return 'A total, not an item';
  }
  if (record.name === '' || (DIVIDER_PATTERN.test(record.name) && record.quantity === '')) {
    return 'No name';
  }
  return record.hasExtraCells ? 'More cells than the header has columns' : null;
}

/** Returns the item of `record`, or the reason to skip it. */
function readItem(record: GearRecord, format: CsvFormat): ImportedGearItem | string {
  try {
    return getExclusionReason(record) ?? parseGearRecord(record, format);
  } catch (error) {
    if (error instanceof UserFacingError) {
      return error.message;
    }
    throw error;
  }
}

/** Returns the columns that hold data and are not imported. */
function listIgnoredColumns({ headerCells, columns, rows }: GearTable): IgnoredColumn[] {
  const ignoredIndexes = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => cell !== '' && ignoredIndexes.add(index));
  }
  columns.forEach(column => ignoredIndexes.delete(column.index));

  return headerCells.flatMap((header, index) => {
    if (!ignoredIndexes.has(index)) {
      return [];
    }
    const isKnown = parseHeaderCell(header, index) !== null;
    const reason = isKnown
      ? 'Another column already gives this'
      : 'Ridgenote has no matching field';
    return { columnNumber: index + 1, header, reason };
  });
}

/**
 * Reads a LighterPack export or a hiker's own spreadsheet. `answers` settles the result's
 * `questions`. Throws a `UserFacingError` when the file as a whole cannot be read.
 */
export function parseGearCsv(text: string, answers: CsvFormat = {}): GearCsv {
  const table = readGearTable(text);
  const records = listGearRecords(table);
  const itemRecords = records.filter(record => getExclusionReason(record) === null);
  const detectedFormat = detectCsvFormat(itemRecords);
  const format = { ...detectedFormat, ...answers };
  const items: ImportedGearItem[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const record of records) {
    const result = readItem(record, format);
    if (typeof result === 'string') {
      skippedRows.push({ rowNumber: record.rowNumber, name: record.name, reason: result });
    } else {
      items.push(result);
    }
  }
  return {
    items,
    skippedRows,
    ignoredColumns: listIgnoredColumns(table),
    questions: listFormatQuestions(itemRecords, detectedFormat),
  };
}
