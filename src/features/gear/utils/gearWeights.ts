import type { GearCategory, GearItem } from '../../../database/schema/gearItems';

type WeighedItem = Pick<GearItem, 'weightGrams' | 'quantity' | 'worn' | 'consumable' | 'category'>;

export interface GearWeights {
  totalGrams: number;
  wornGrams: number;
  consumableGrams: number;
  baseGrams: number;
}

export interface CategoryTotal {
  category: GearCategory;
  itemCount: number;
  totalGrams: number;
}

/** One unit of a worn item is worn. Its other units are carried, as consumable or base weight. */
export function sumGearWeights(items: readonly WeighedItem[]): GearWeights {
  const weights = { totalGrams: 0, wornGrams: 0, consumableGrams: 0, baseGrams: 0 };
  for (const item of items) {
    const unitGrams = item.weightGrams ?? 0;
    const wornCount = item.worn ? 1 : 0;
    const carriedGrams = unitGrams * (item.quantity - wornCount);
    weights.totalGrams += unitGrams * item.quantity;
    weights.wornGrams += unitGrams * wornCount;
    weights[item.consumable ? 'consumableGrams' : 'baseGrams'] += carriedGrams;
  }
  return weights;
}

/** Returns the categories that have items, heaviest first. */
export function listCategoryTotals(items: readonly WeighedItem[]): CategoryTotal[] {
  const totals = new Map<GearCategory, CategoryTotal>();
  for (const { category, weightGrams, quantity } of items) {
    const total = totals.get(category) ?? { category, itemCount: 0, totalGrams: 0 };
    total.itemCount += 1;
    total.totalGrams += (weightGrams ?? 0) * quantity;
    totals.set(category, total);
  }
  return [...totals.values()].sort((left, right) => right.totalGrams - left.totalGrams);
}
