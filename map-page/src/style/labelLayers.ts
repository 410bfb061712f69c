import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { LENGTH_UNITS, METERS_PER_UNIT, type UnitSystem } from '../../../src/utils/units';
import { hasGeometry, hasKind, hasValue, interpolateByZoom } from './expressions';
import { labelFonts, mapColors } from './palette';

const NAME: ExpressionSpecification = ['coalesce', ['get', 'name:en'], ['get', 'name'], ''];
const IS_ZOOM_REACHED: ExpressionSpecification = [
  '>=',
  ['zoom'],
  ['coalesce', ['get', 'min_zoom'], 0],
];
const IS_SETTLEMENT: ExpressionSpecification = [
  'all',
  hasKind('locality'),
  ['!', hasValue('kind_detail', 'locality', 'isolated_dwelling')],
];

export function getLabelPaint(color: string): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': mapColors.halo, 'text-halo-width': 1.3 };
}

function getNameWithElevation(unitSystem: UnitSystem): ExpressionSpecification {
  const unit = LENGTH_UNITS[unitSystem].small;
  const elevation: ExpressionSpecification = [
    'round',
    ['/', ['to-number', ['get', 'elevation']], METERS_PER_UNIT[unit]],
  ];
  return [
    'format',
    NAME,
    {},
    ['case', ['has', 'elevation'], ['concat', '\n', elevation, ` ${unit}`], ''],
    { 'font-scale': 0.87 },
  ];
}

function buildLineLabels(source: string): SymbolLayerSpecification[] {
  return [
    {
      id: `${source}-road-label`,
      type: 'symbol',
      source,
      'source-layer': 'roads',
      minzoom: 8,
      filter: ['has', 'ref'],
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'ref'],
        'text-font': labelFonts.semibold,
        'text-size': 10,
      },
      paint: getLabelPaint(mapColors.roadLabel),
    },
    {
      id: `${source}-river-label`,
      type: 'symbol',
      source,
      'source-layer': 'water',
      minzoom: 6,
      filter: hasGeometry('LineString'),
      layout: {
        'symbol-placement': 'line',
        'text-field': NAME,
        'text-font': labelFonts.italic,
        'text-size': 11.5,
      },
      paint: getLabelPaint(mapColors.riverLabel),
    },
  ];
}

function buildAreaLabels(source: string): SymbolLayerSpecification[] {
  return [
    {
      id: `${source}-region-label`,
      type: 'symbol',
      source,
      'source-layer': 'places',
      maxzoom: 6.5,
      filter: ['all', hasKind('country', 'region'), IS_ZOOM_REACHED],
      layout: {
        'text-field': NAME,
        'text-font': labelFonts.semibold,
        'text-size': 10.5,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.18,
        'text-max-width': 8,
      },
      paint: getLabelPaint(mapColors.regionLabel),
    },
    {
      id: `${source}-range-label`,
      type: 'symbol',
      source,
      'source-layer': 'pois',
      filter: ['all', hasKind('mountain_range'), IS_ZOOM_REACHED],
      layout: {
        'text-field': NAME,
        'text-font': labelFonts.italic,
        'text-size': 12,
        'text-letter-spacing': 0.12,
        'text-max-width': 7,
      },
      paint: getLabelPaint(mapColors.rangeLabel),
    },
  ];
}

function buildPointLabels(source: string, unitSystem: UnitSystem): SymbolLayerSpecification[] {
  const landmarkLayout: SymbolLayerSpecification['layout'] = {
    'text-field': getNameWithElevation(unitSystem),
    'text-font': labelFonts.semibold,
    'text-size': 11.5,
    'text-anchor': 'top',
    'text-offset': [0, 0.7],
    'text-line-height': 1.1,
  };
  return [
    {
      id: `${source}-town`,
      type: 'symbol',
      source,
      'source-layer': 'places',
      filter: ['all', IS_SETTLEMENT, IS_ZOOM_REACHED],
      layout: {
        'symbol-sort-key': ['coalesce', ['get', 'min_zoom'], 0],
        'icon-image': 'town',
        'text-field': NAME,
        'text-font': [
          'case',
          ['>=', ['coalesce', ['get', 'population_rank'], 0], 8],
          ['literal', labelFonts.semibold],
          ['literal', labelFonts.regular],
        ],
        'text-size': interpolateByZoom([4, 11.5], [10, 13.5]),
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': 0.6,
        'text-justify': 'auto',
        'text-max-width': 8,
        'text-padding': 8,
      },
      paint: getLabelPaint(mapColors.town),
    },
    {
      id: `${source}-water-label`,
      type: 'symbol',
      source,
      'source-layer': 'water',
      filter: ['all', hasGeometry('Point'), IS_ZOOM_REACHED],
      layout: {
        'text-field': NAME,
        'text-font': labelFonts.italic,
        'text-size': 12.5,
        'text-max-width': 6,
      },
      paint: getLabelPaint(mapColors.waterLabel),
    },
    {
      id: `${source}-landmark`,
      type: 'symbol',
      source,
      'source-layer': 'pois',
      filter: hasKind('saddle', 'alpine_hut', 'wilderness_hut', 'camp_site', 'spring', 'viewpoint'),
      layout: { ...landmarkLayout, 'icon-image': ['get', 'kind'], 'text-optional': true },
      paint: getLabelPaint(mapColors.peak),
    },
    {
      id: `${source}-peak`,
      type: 'symbol',
      source,
      'source-layer': 'pois',
      filter: ['all', hasKind('peak'), ['has', 'name']],
      layout: {
        ...landmarkLayout,
        'symbol-sort-key': ['-', ['to-number', ['get', 'elevation']]],
        'icon-image': 'peak',
      },
      paint: getLabelPaint(mapColors.peak),
    },
  ];
}

/** Where labels collide, a later layer wins. */
export function buildLabelLayers(
  source: string,
  unitSystem: UnitSystem,
): SymbolLayerSpecification[] {
  return [
    ...buildLineLabels(source),
    ...buildAreaLabels(source),
    ...buildPointLabels(source, unitSystem),
  ];
}
