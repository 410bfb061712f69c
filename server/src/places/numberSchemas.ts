import { z } from 'zod';

/** Parses a decimal number. `Number()` alone would read an empty string as 0. */
export const decimalSchema = z
  .string()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, 'must be a decimal number')
  .transform(Number)
  .pipe(z.number());

export const latitudeSchema = decimalSchema.pipe(z.number().min(-90).max(90));
export const longitudeSchema = decimalSchema.pipe(z.number().min(-180).max(180));
