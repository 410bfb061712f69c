import { z } from 'zod';
import {
  columnSchema,
  createKindLookup,
  numericIdSchema,
  optionalNumberSchema,
  requiredTextSchema,
  type GazetteerFormat,
} from './gazetteerFormat';

const COLUMNS = [
  'geonameid',
  'name',
  'asciiname',
  'alternatenames',
  'latitude',
  'longitude',
  'feature_class',
  'feature_code',
  'country_code',
  'cc2',
  'admin1_code',
  'admin2_code',
  'admin3_code',
  'admin4_code',
  'population',
  'elevation',
  'dem',
  'timezone',
  'modification_date',
];
// The value of `dem` where the elevation model has no data.
const UNKNOWN_DEM = -9999;
const POPULATED_PLACE_CLASS = 'P';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const getKind = createKindLookup({
  peak: ['BUTE', 'CONE', 'HLL', 'MT', 'PK', 'PKS', 'VLC'],
  pass: ['GAP', 'PASS', 'SDL'],
  range: ['HLLS', 'MTS'],
  valley: ['CNYN', 'CRQ', 'GRGE', 'RVN', 'VAL', 'VALS'],
  landform: [
    'CAVE',
    'CLF',
    'CRTR',
    'DSRT',
    'DUNE',
    'MDW',
    'MESA',
    'PLAT',
    'PLN',
    'PROM',
    'RDGE',
    'RK',
    'RKS',
    'SLP',
    'SPUR',
    'TAL',
    'UPLD',
  ],
  glacier: ['CAPG', 'GLCR', 'SNOW'],
  lake: ['LGN', 'LK', 'LKC', 'LKI', 'LKN', 'LKS', 'PND', 'PNDS', 'RSV'],
  river: ['CNL', 'RPDS', 'STM', 'STMH', 'STMI', 'STMS', 'STMX', 'WAD'],
  waterfall: ['FLLS'],
  spring: ['GYSR', 'SPNG', 'SPNS', 'SPNT'],
  coast: ['BAY', 'BCH', 'CAPE', 'COVE', 'FJD', 'GULF', 'HDLD', 'INLT', 'PEN', 'PT'],
  island: ['ATOL', 'ISL', 'ISLET', 'ISLS'],
  forest: ['FRST', 'RESF'],
  park: ['PRK', 'RESN', 'RESW'],
  trail: ['TRL'],
  campsite: ['CMP'],
  hut: ['HUT', 'HUTS', 'RHSE'],
});

/** The tab-separated dumps of the `geoname` table, which have no header. */
export const geoNamesFormat: GazetteerFormat = {
  name: 'a GeoNames dump, separated by tabs',
  firstLinePattern: /^\d+\t/,
  parserOptions: { columns: COLUMNS, delimiter: '\t', quote: false },
  rowSchema: z
    .object({
      geonameid: numericIdSchema,
      name: requiredTextSchema,
      latitude: columnSchema,
      longitude: columnSchema,
      feature_class: columnSchema,
      feature_code: columnSchema,
      country_code: columnSchema.regex(/^([A-Z]{2})?$/, 'must be a two-letter country code'),
      population: optionalNumberSchema,
      elevation: optionalNumberSchema,
      dem: optionalNumberSchema,
    })
    .transform(record => ({
      id: `geonames:${record.geonameid}`,
      name: record.name,
      kind: record.feature_class === POPULATED_PLACE_CLASS ? 'town' : getKind(record.feature_code),
      region: record.country_code ? (countryNames.of(record.country_code) ?? null) : null,
      lat: record.latitude,
      lon: record.longitude,
      elevationMeters: record.elevation ?? (record.dem === UNKNOWN_DEM ? null : record.dem),
      // GeoNames writes 0 for an unknown population.
      population: record.population || null,
    })),
};
