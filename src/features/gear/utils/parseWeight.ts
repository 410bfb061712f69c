import { GRAMS_PER_UNIT, type WeightUnit } from '../../../utils/units';

export type DecimalSeparator = '.' | ',';

const MAX_TEXT_LENGTH = 40;
const UNIT_PATTERNS: [WeightUnit, RegExp][] = [
  ['g', /^(g|gr|gms?|grams?|grammes?)\.?$/i],
  ['kg', /^(kgs?|kilos?|kilograms?|kilogrammes?)\.?$/i],
  ['oz', /^(ozs?|ounces?)\.?$/i],
  ['lb', /^(lbs?|pounds?)\.?$/i],
];
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d*))?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};
const AMOUNT_PATTERN = /^(.*?)\s*([a-z]+\.?)?$/i;
const POUNDS_AND_OUNCES_PATTERN = /^(\d+)\s*(?:lbs?|pounds?)[.,]?\s*(\d.*(?:oz|ounces?)\.?)$/i;

export function parseWeightUnit(text: string): WeightUnit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Parses an unsigned number, which may have digit groups. Returns null for any other `text`. */
function parseNumber(text: string, separator: DecimalSeparator): number | null {
  const [, whole = '', fraction = '', exponent = ''] = NUMBER_PATTERNS[separator].exec(text) ?? [];
  const value = Number(`${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
  return Number.isFinite(value) ? value : null;
}

/** Parses "285", "1.5 kg" or "1 lb 4 oz". Returns null for any other `text`. */
export function parseWeightGrams(
  text: string,
  defaultUnit: WeightUnit,
  separator: DecimalSeparator,
): number | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const [, pounds = '0', remainder = text] = POUNDS_AND_OUNCES_PATTERN.exec(text) ?? [];
  const [, amountText = '', unitText = defaultUnit] = AMOUNT_PATTERN.exec(remainder) ?? [];
  const amount = parseNumber(amountText, separator);
  const unit = parseWeightUnit(unitText);
  if (amount === null || unit === null) {
    return null;
  }
  return Number(pounds) * GRAMS_PER_UNIT.lb + amount * GRAMS_PER_UNIT[unit];
}

/** Returns the separator with which `text` is a weight, or null when both or neither fit. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const acceptsPoint = parseWeightGrams(text, 'g', '.') !== null;
  const acceptsComma = parseWeightGrams(text, 'g', ',') !== null;
  if (acceptsPoint === acceptsComma) {
    return null;
  }
  return acceptsPoint ? '.' : ',';
}

/** True for a weight such as "1,200", which is 1200 or 1.2 depending on the locale. */
export function isAmbiguousWeight(text: string): boolean {
  return (
    detectDecimalSeparator(text) === null &&
    parseWeightGrams(text, 'g', '.') !== parseWeightGrams(text, 'g', ',')
  );
}
