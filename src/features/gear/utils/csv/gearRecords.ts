import type { GearColumn, GearField } from './gearColumns';
import type { GearTable, TableRow } from './readGearTable';
import { unescapeTextCell } from './textCells';

const OUNCES_PER_POUND = 16;
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|tb[cd]|none|null|unknown)$/i;

/** The text of one row by field, before any of it is interpreted. A missing value is empty. */
export interface GearRecord extends Record<
  Exclude<GearField, 'description' | 'totalWeight'>,
  string
> {
  rowNumber: number;
  /** `weight` is that of all units together. */
  isTotalWeight: boolean;
  /** An unquoted delimiter has shifted the row's cells out of their columns. */
  hasExtraCells: boolean;
  isRepeatedHeader: boolean;
}

/** NFKC turns full-width digits and non-breaking spaces into plain ones. */
function readValue({ cells }: TableRow, column: GearColumn | undefined): string {
  const cell = (column && cells[column.index]) ?? '';
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell.normalize('NFKC');
}

/** Returns the columns that split one weight (1 lb, 4 oz), unless they repeat it (1.25 lb, 20 oz). */
function findSplitWeightColumns({ columns, rows }: GearTable): GearColumn[] | null {
  const pounds = columns.find(column => column.field === 'weight' && column.unit === 'lb');
  const ounces = columns.find(column => column.field === 'weight' && column.unit === 'oz');
  if (!pounds || !ounces) {
    return null;
  }
  const pairs = rows
    .map(row => ({
      poundText: readValue(row, pounds),
      ounceCount: Number.parseFloat(readValue(row, ounces)),
    }))
    .filter(({ poundText, ounceCount }) => poundText !== '' && ounceCount > 0);
  const repeatedPairs = pairs.filter(
    ({ poundText, ounceCount }) => /\D/.test(poundText) || ounceCount >= OUNCES_PER_POUND,
  );
  return repeatedPairs.length > pairs.length / 2 ? null : [pounds, ounces];
}

export function listGearRecords(table: GearTable): GearRecord[] {
  const { headerCells, columns, rows } = table;
  const findColumn = (field: GearField): GearColumn | undefined =>
    columns.find(column => column.field === field);
  const weightColumns = columns.filter(
    ({ field }) => field === 'weight' || field === 'totalWeight',
  );
  const splitWeightColumns = findSplitWeightColumns(table);
  // Some exporters end every row but the header with a delimiter.
  const cellCount = Math.max(headerCells.length, Math.min(...rows.map(row => row.cells.length)));

  function readText({ cells }: TableRow, field: GearField): string {
    return columns
      .filter(column => column.field === field)
      .map(column => unescapeTextCell(cells[column.index] ?? ''))
      .filter(text => text !== '')
      .join(' · ');
  }

  function readSplitWeight(row: TableRow): string | undefined {
    return splitWeightColumns
      ?.filter(column => readValue(row, column) !== '')
      .map(column => `${readValue(row, column)} ${column.unit}`)
      .join(' ');
  }

  return rows.map(row => {
    const { rowNumber, cells } = row;
    const weightColumn = weightColumns.find(column => readValue(row, column) !== '');
    return {
      rowNumber,
      name: readText(row, 'name'),
      note: readText(row, 'note'),
      category: readValue(row, findColumn('category')),
      quantity: readValue(row, findColumn('quantity')),
      weight: readSplitWeight(row) ?? readValue(row, weightColumn),
      unit: weightColumn?.unit ?? readValue(row, findColumn('unit')),
      worn: readValue(row, findColumn('worn')),
      consumable: readValue(row, findColumn('consumable')),
      packed: readValue(row, findColumn('packed')),
      requiredDate: readValue(row, findColumn('requiredDate')),
      isTotalWeight: weightColumn?.field === 'totalWeight',
      hasExtraCells:
        cells.length > cellCount || cells.slice(headerCells.length).some(cell => cell !== ''),
      isRepeatedHeader: columns.every(({ index }) => cells[index] === headerCells[index]),
    };
  });
}
