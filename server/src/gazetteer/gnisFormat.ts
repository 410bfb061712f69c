import { z } from 'zod';
import {
  columnSchema,
  createKindLookup,
  numericIdSchema,
  optionalTextSchema,
  requiredTextSchema,
  type GazetteerFormat,
} from './gazetteerFormat';

const getKind = createKindLookup({
  peak: ['Summit'],
  pass: ['Gap'],
  range: ['Range'],
  valley: ['Basin', 'Valley'],
  landform: [
    'Arch',
    'Area',
    'Bar',
    'Bench',
    'Bend',
    'Cliff',
    'Crater',
    'Flat',
    'Isthmus',
    'Lava',
    'Pillar',
    'Plain',
    'Ridge',
    'Slope',
  ],
  glacier: ['Glacier'],
  lake: ['Lake', 'Reservoir', 'Swamp'],
  river: ['Arroyo', 'Canal', 'Rapids', 'Stream'],
  waterfall: ['Falls'],
  spring: ['Spring'],
  coast: ['Bay', 'Beach', 'Cape', 'Channel', 'Gut', 'Sea'],
  island: ['Island'],
  forest: ['Woods'],
  town: ['Populated Place'],
});

/** The DomesticNames files of the USGS Geographic Names Information System. */
export const gnisFormat: GazetteerFormat = {
  name: 'GNIS DomesticNames, separated by |',
  firstLinePattern: /^feature_id\|/,
  parserOptions: { columns: true, delimiter: '|', quote: false },
  rowSchema: z
    .object({
      feature_id: numericIdSchema,
      feature_name: requiredTextSchema,
      feature_class: columnSchema,
      state_name: optionalTextSchema,
      county_name: optionalTextSchema,
      prim_lat_dec: columnSchema,
      prim_long_dec: columnSchema,
    })
    .transform(record => ({
      id: `gnis:${record.feature_id}`,
      name: record.feature_name,
      kind: getKind(record.feature_class),
      region: [record.county_name, record.state_name].filter(Boolean).join(', ') || null,
      lat: record.prim_lat_dec,
      lon: record.prim_long_dec,
      elevationMeters: null,
      population: null,
    })),
};
