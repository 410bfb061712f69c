import type { WeightUnit } from '../../../../utils/units';
import { parseWeightUnit } from '../parseWeight';

/** Tested against a header in lower case, without punctuation, spaces or a weight unit. */
const HEADER_PATTERNS = {
  name: /^(name|(gear|items?|gearitem|product|equipment|article)(name)?)$/,
  description: /^(item|gear)?desc(ription)?$/,
  note: /^(notes?|comments?|remarks?|details|brand|make|manufacturer|(brand|make)?model)$/,
  category: /^(gear|item)?(category|type|group|section|system)$/,
  quantity: /^(qty|qnty|quantity|count|amount|pcs|pieces)$/,
  weight: /^(item|unit|actual|measured|listed)?(weight|wt|wgt|mass)(each|ea|peritem|perunit)?$/,
  totalWeight: /^(total(weight|wt)|(weight|wt)total)$/,
  unit: /^((weight)?units?|uom)$/,
  worn: /^(is)?(worn|wearing)$/,
  consumable: /^(is)?consumables?$/,
  packed: /^(is)?packed$/,
  requiredDate: /^(date|packby|deadline|(date)?(required|due|need(ed)?)(by|on)?(date)?)$/,
};
/** With a unit, "Ounces" and "Total (g)" name a weight without the word. */
const UNIT_ONLY_HEADER_PATTERN = /^(total|each|ea|)$/;
const REPEATABLE_FIELDS: GearField[] = ['note', 'weight'];

export type GearField = keyof typeof HEADER_PATTERNS;

export interface GearColumn {
  index: number;
  field: GearField;
  /** The weight unit that the header names. */
  unit: WeightUnit | null;
}

export function parseHeaderCell(cell: string, index: number): GearColumn | null {
  const words = cell.toLowerCase().match(/[a-z\d\u00c0-\u1fff\u3040-\ud7ff]+/g) ?? [];
  const unit = words.map(parseWeightUnit).find(wordUnit => wordUnit !== null) ?? null;
  const label = words.filter(word => word !== 'in' && parseWeightUnit(word) === null).join('');
  if (unit !== null && UNIT_ONLY_HEADER_PATTERN.test(label)) {
    return { index, field: label === 'total' ? 'totalWeight' : 'weight', unit };
  }
  const fields = Object.keys(HEADER_PATTERNS) as GearField[];
  const field = fields.find(name => HEADER_PATTERNS[name].test(label));
  // "Worn (oz)" holds a subtotal, not a flag.
  const isUnitAllowed = field === 'weight' || field === 'totalWeight' || field === 'unit';
  return field && (unit === null || isUnitAllowed) ? { index, field, unit } : null;
}

/** Returns the columns to import when `cells` is a header row, and none when it names no item. */
export function mapGearColumns(cells: readonly string[]): GearColumn[] {
  const candidates = cells.flatMap((cell, index) => parseHeaderCell(cell, index) ?? []);
  const nameColumn =
    candidates.find(column => column.field === 'name') ??
    candidates.find(column => column.field === 'description');
  if (!nameColumn) {
    return [];
  }

  const hasUnitWeight = candidates.some(column => column.field === 'weight');
  const columns: GearColumn[] = [];
  for (const column of candidates) {
    const isRedundant =
      columns.some(({ field }) => field === column.field) ||
      (column.field === 'totalWeight' && hasUnitWeight);
    if (column.field === 'name' || column.field === 'description') {
      columns.push({ ...column, field: column === nameColumn ? 'name' : 'note' });
    } else if (!isRedundant || REPEATABLE_FIELDS.includes(column.field)) {
      columns.push(column);
    }
  }
  return columns;
}
