import Papa from 'papaparse';
import { UserFacingError } from '../../../../utils/UserFacingError';
import { mapGearColumns, type GearColumn } from './gearColumns';

export const CSV_ENCODING_MESSAGE =
  'This file isn’t UTF-8 text. In your spreadsheet, choose Save As, pick “CSV UTF-8” and try again.';

const MAX_ROW_COUNT = 5000;
const MAX_COLUMN_COUNT = 200;
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 32 * 1024;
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

interface Header extends TableRow {
  delimiter: string;
  columns: GearColumn[];
}

/** Finds the row and delimiter with the most known columns. A title row misleads Papa's own guess. */
function findHeader(text: string): Header {
  let header: Header = { delimiter: ',', rowNumber: 0, cells: [], columns: [] };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    for (const [rowIndex, row] of data.entries()) {
      const cells = row.map(cell => cell.trim());
      const columns = mapGearColumns(cells.slice(0, MAX_COLUMN_COUNT));
      if (columns.length > header.columns.length) {
        header = { delimiter, rowNumber: rowIndex + 1, cells, columns };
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

function readRows(text: string, header: Header): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${rowNumber} has a stray quotation mark. Remove it, or save the file from your spreadsheet again.`,
        );
      }
      const cells = data.map(cell => cell.trim());
      if (rowNumber > header.rowNumber && cells.some(cell => cell !== '')) {
        rows.push({ rowNumber, cells });
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw new UserFacingError('This file has too many rows. The limit is 5,000.');
      }
    },
  });
  return rows;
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
  const header = findHeader(normalizedText.slice(0, HEADER_SEARCH_LENGTH));
  const rows = readRows(normalizedText, header);
  if (rows.length === 0) {
    throw new UserFacingError('This file has a header but no gear below it.');
  }
  return { headerCells: header.cells, columns: header.columns, rows };
}
