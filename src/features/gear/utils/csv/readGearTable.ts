import Papa from 'papaparse';
import { UserFacingError } from '../../../../utils/UserFacingError';
import { mapGearColumns, type GearColumn } from './gearColumns';

export const CSV_ENCODING_MESSAGE =
  'This file isn’t UTF-8 text. In your spreadsheet, choose Save As, pick “CSV UTF-8” and try again.';

const MAX_ROW_COUNT = 5000;
const MAX_COLUMN_COUNT = 200;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];
/** UTF-16 read as UTF-8 has NUL characters; a lossy conversion leaves U+FFFD. */
const MISDECODED_PATTERN = /[\u0000\ufffd]/;

export interface TableRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface GearTable {
  headerCells: string[];
  columns: GearColumn[];
  /** The rows below the header that are not blank. */
  rows: TableRow[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columns: GearColumn[];
}

/** Finds the row and delimiter with the most known columns. A title row misleads Papa's own guess. */
function findHeader(text: string): Header {
  let header: Header = { delimiter: ',', rowIndex: 0, columns: [] };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    for (const [rowIndex, cells] of data.entries()) {
      const columns = mapGearColumns(cells.slice(0, MAX_COLUMN_COUNT));
      if (columns.length > header.columns.length) {
        header = { delimiter, rowIndex, columns };
      }
    }
  }
  if (header.columns.length === 0) {
    throw new UserFacingError(
      'This file has no “Name” or “Item” column. Add a header row above your gear and save it as CSV.',
    );
  }
  return header;
}

/** Splits `text` into cells. Throws a `UserFacingError` when it is not a table of gear. */
export function readGearTable(text: string): GearTable {
  if (MISDECODED_PATTERN.test(text)) {
    throw new UserFacingError(CSV_ENCODING_MESSAGE);
  }
  if (text.trim() === '') {
    throw new UserFacingError('This file is empty.');
  }
  // Papa expects one kind of line ending in a file.
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex, columns } = findHeader(normalizedText);
  const { data, errors } = Papa.parse<string[]>(normalizedText, {
    delimiter,
    transform: cell => cell.trim(),
  });
  if (errors[0]) {
    throw new UserFacingError(
      `Row ${(errors[0].row ?? 0) + 1} has a stray quotation mark. Remove it, or save the file from your spreadsheet again.`,
    );
  }

  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(rowIndex + 1)
    .filter(row => row.cells.some(cell => cell !== ''));
  if (rows.length > MAX_ROW_COUNT) {
    throw new UserFacingError('This file has too many rows. The limit is 5,000.');
  }
  if (rows.length === 0) {
    throw new UserFacingError('This file has a header but no gear below it.');
  }
  return { headerCells: data[rowIndex] ?? [], columns, rows };
}
