import type { Options } from 'csv-parse';
import { z } from 'zod';
import { PLACE_KINDS, type Place, type PlaceKind } from '../database/places';
import { decimalSchema } from '../places/numberSchemas';

// The limit for a name in GeoNames.
const MAX_TEXT_LENGTH = 200;

/** A place whose coordinates are still text, because a row with unusable ones is only skipped. */
export interface GazetteerRow extends Omit<Place, 'lat' | 'lon'> {
  lat: string;
  lon: string;
}

export interface GazetteerFormat {
  name: string;
  firstLinePattern: RegExp;
  parserOptions: Pick<Options, 'columns' | 'delimiter' | 'quote'>;
  /** Converts one record, keyed by column name. */
  rowSchema: z.ZodType<GazetteerRow>;
}

export const columnSchema = z.string('column is missing').trim();

const textSchema = columnSchema
  .max(MAX_TEXT_LENGTH, `must have at most ${MAX_TEXT_LENGTH} characters`)
  .refine(text => !text.includes('\0'), 'must not contain a NUL character');

export const requiredTextSchema = textSchema.min(1, 'must not be empty');
export const optionalTextSchema = textSchema.transform(text => text || null);
export const numericIdSchema = textSchema.regex(/^\d+$/, 'must be an integer');
export const optionalNumberSchema = optionalTextSchema.pipe(decimalSchema.nullable());

/** Returns a function from a gazetteer's feature type to its kind, which defaults to `other`. */
export function createKindLookup(
  typesByKind: Partial<Record<PlaceKind, string[]>>,
): (featureType: string) => PlaceKind {
  const kindsByType = new Map(
    PLACE_KINDS.flatMap(
      kind => typesByKind[kind]?.map(type => [type.toLowerCase(), kind] as const) ?? [],
    ),
  );
  return featureType => kindsByType.get(featureType.toLowerCase()) ?? 'other';
}
