export type UnitSystem = 'metric' | 'imperial';

export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 } as const;
export const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 } as const;

export type WeightUnit = keyof typeof GRAMS_PER_UNIT;
type LengthUnit = keyof typeof METERS_PER_UNIT;

export const WEIGHT_UNITS: Record<UnitSystem, { small: WeightUnit; large: WeightUnit }> = {
  metric: { small: 'g', large: 'kg' },
  imperial: { small: 'oz', large: 'lb' },
};

export const LENGTH_UNITS: Record<UnitSystem, { small: LengthUnit; large: LengthUnit }> = {
  metric: { small: 'm', large: 'km' },
  imperial: { small: 'ft', large: 'mi' },
};

export const BYTES_PER_MEGABYTE = 1024 * 1024;
