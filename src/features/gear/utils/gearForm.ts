import { z } from 'zod';
import { GEAR_CATEGORIES, type GearItem } from '../../../database/schema/gearItems';
import { GRAMS_PER_UNIT, type WeightUnit } from '../../../utils/units';
import { isAmbiguousWeight, parseWeightGrams } from './parseWeight';

export const GEAR_LIMITS = {
  nameLength: 200,
  noteLength: 2000,
  quantity: 999,
  weightGrams: 500_000,
} as const;

/** The part of an item that the hiker enters or imports. */
export type GearFields = Omit<GearItem, 'id' | 'tripId' | 'updatedAt'>;

export function isValidQuantity(quantity: number): boolean {
  return Number.isInteger(quantity) && quantity >= 1 && quantity <= GEAR_LIMITS.quantity;
}

/** A decimal keypad has one separator key, a point or a comma according to the locale. */
function parseTypedWeight(text: string, unit: WeightUnit): number | null {
  return parseWeightGrams(text, unit, text.includes(',') ? ',' : '.');
}

function getWeightError(text: string, unit: WeightUnit): string | null {
  const grams = text === '' ? 0 : parseTypedWeight(text, unit);
  if (grams === null) {
    return 'Enter a number, such as 285 or 1.5';
  }
  if (unit === 'g' && isAmbiguousWeight(text)) {
    return 'Leave out the thousands separator';
  }
  return grams > GEAR_LIMITS.weightGrams ? 'Enter 500 kg (1,102 lb) or less' : null;
}

export const gearFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Give this item a name')
      .max(GEAR_LIMITS.nameLength, `Use ${GEAR_LIMITS.nameLength} characters or fewer`),
    quantity: z
      .string()
      .trim()
      .refine(
        text => /^\d+$/.test(text) && isValidQuantity(Number(text)),
        `Enter a quantity from 1 to ${GEAR_LIMITS.quantity}`,
      ),
    weight: z.string().trim(),
    weightUnit: z.enum(['g', 'kg', 'oz', 'lb']),
    requiredDate: z.iso.date(),
    category: z.enum(GEAR_CATEGORIES),
    worn: z.boolean(),
    consumable: z.boolean(),
    note: z.string().trim().max(GEAR_LIMITS.noteLength, 'Use 2,000 characters or fewer'),
  })
  .superRefine(({ weight, weightUnit }, context) => {
    const message = getWeightError(weight, weightUnit);
    if (message !== null) {
      context.addIssue({ code: 'custom', path: ['weight'], message });
    }
  });

export type GearFormValues = z.infer<typeof gearFormSchema>;

function formatWeightInput(grams: number | null, unit: WeightUnit): string {
  return grams === null ? '' : String(Number((grams / GRAMS_PER_UNIT[unit]).toFixed(2)));
}

export function convertToGearFormValues(item: GearItem, weightUnit: WeightUnit): GearFormValues {
  const { name, requiredDate, category, worn, consumable, note } = item;
  const quantity = String(item.quantity);
  const weight = formatWeightInput(item.weightGrams, weightUnit);
  return { name, quantity, weight, weightUnit, requiredDate, category, worn, consumable, note };
}

/** The form shows a rounded weight, so `item` keeps its own unless the hiker changed it. */
export function applyGearFormValues(item: GearItem, values: GearFormValues): GearItem {
  const { quantity, weight, weightUnit, ...fields } = values;
  const isSmallUnit = weightUnit === 'g' || weightUnit === 'oz';
  const isUnchanged = isSmallUnit && weight === formatWeightInput(item.weightGrams, weightUnit);
  const weightGrams = isUnchanged ? item.weightGrams : parseTypedWeight(weight, weightUnit) || null;
  return { ...item, ...fields, quantity: Number(quantity), weightGrams };
}
