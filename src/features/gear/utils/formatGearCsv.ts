import Papa from 'papaparse';
import { escapeTextCell } from './csv/textCells';
import { CATEGORY_APPEARANCES } from './gearCategories';
import type { GearFields } from './gearForm';
import { isAmbiguousWeight } from './parseWeight';

const LIGHTERPACK_HEADER = 'Item Name,Category,desc,qty,weight,unit,url,price,worn,consumable';
const HEADER_CELLS = [...LIGHTERPACK_HEADER.split(','), 'required date', 'packed'];

/** A fourth decimal keeps 1.234 from being read as 1,234. */
function formatGrams(grams: number): string {
  const text = String(grams);
  return isAmbiguousWeight(text) ? `${text}0` : text;
}

/** Returns a CSV that starts with LighterPack's columns. Its BOM makes Excel read it as UTF-8. */
export function formatGearCsv(items: readonly GearFields[]): string {
  const rows = items.map(item => [
    escapeTextCell(item.name),
    CATEGORY_APPEARANCES[item.category].label,
    escapeTextCell(item.note),
    item.quantity,
    formatGrams(item.weightGrams ?? 0),
    'gram',
    '',
    '',
    item.worn ? 'Worn' : '',
    item.consumable ? 'Consumable' : '',
    item.requiredDate,
    item.packed ? 'Packed' : '',
  ]);
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([HEADER_CELLS, ...rows])}\r\n`;
}
