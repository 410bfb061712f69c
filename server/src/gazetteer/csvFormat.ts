import { z } from 'zod';
import { PLACE_KINDS } from '../database/places';
import {
  columnSchema,
  optionalNumberSchema,
  optionalTextSchema,
  requiredTextSchema,
  type GazetteerFormat,
} from './gazetteerFormat';

const recordSchema = z.object({
  id: requiredTextSchema,
  name: requiredTextSchema,
  kind: columnSchema
    .toLowerCase()
    .pipe(z.enum(PLACE_KINDS, `must be one of ${PLACE_KINDS.join(', ')}`)),
  region: optionalTextSchema,
  lat: columnSchema,
  lon: columnSchema,
  elevation_m: optionalNumberSchema,
  population: optionalNumberSchema,
});

export const csvFormat: GazetteerFormat = {
  name: `CSV with the header ${Object.keys(recordSchema.shape).join(',')}`,
  firstLinePattern: /(^|,)[" ]*name[" ]*(,|$)/i,
  parserOptions: { columns: header => header.map(name => name.trim().toLowerCase()) },
  rowSchema: recordSchema.transform(({ elevation_m: elevationMeters, ...columns }) => ({
    ...columns,
    elevationMeters,
  })),
};
