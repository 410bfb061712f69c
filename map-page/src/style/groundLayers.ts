import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { hasGeometry, hasKind, hasValue, interpolateByZoom } from './expressions';
import { mapColors } from './palette';

// The bundled archive follows the Protomaps schema, so these layers apply to either source.

const IS_ROAD = hasKind('highway', 'major_road', 'minor_road');

/** Interpolates between `[zoom, width of a major road, width of a minor road]` stops. */
function getRoadWidth(...stops: [number, number, number][]): ExpressionSpecification {
  const widthStops = stops.flatMap(
    ([zoom, majorWidth, minorWidth]): [number, ExpressionSpecification] => [
      zoom,
      ['case', hasKind('minor_road'), minorWidth, majorWidth],
    ],
  );
  return ['interpolate', ['linear'], ['zoom'], ...widthStops];
}

/** The land of detail tiles. It is opaque, so it hides the bundled map wherever a tile has loaded. */
export function buildLandLayers(source: string): LayerSpecification[] {
  return [
    {
      id: `${source}-earth`,
      type: 'fill',
      source,
      'source-layer': 'earth',
      filter: hasGeometry('Polygon'),
      paint: { 'fill-color': mapColors.field, 'fill-antialias': false },
    },
    {
      id: `${source}-vegetation`,
      type: 'fill',
      source,
      'source-layer': 'landuse',
      paint: {
        'fill-color': [
          'match',
          ['get', 'kind'],
          ['forest', 'wood'],
          mapColors.forest,
          ['meadow', 'grass', 'grassland', 'scrub', 'wetland', 'park'],
          mapColors.meadow,
          ['bare_rock', 'sand', 'beach'],
          mapColors.rock,
          'transparent',
        ],
      },
    },
  ];
}

export function buildLandUseLayers(source: string): LayerSpecification[] {
  const landUse = { type: 'fill', source, 'source-layer': 'landuse' } as const;
  return [
    {
      ...landUse,
      id: `${source}-residential`,
      filter: hasKind('residential'),
      paint: {
        'fill-color': mapColors.residential,
        'fill-opacity': interpolateByZoom([10, 0.6], [13, 1]),
      },
    },
    {
      ...landUse,
      id: `${source}-glacier`,
      filter: hasKind('glacier'),
      paint: {
        'fill-color': mapColors.glacier,
        'fill-outline-color': mapColors.glacierOutline,
        'fill-opacity': interpolateByZoom([7, 0.8], [11, 0.55]),
      },
    },
    {
      id: `${source}-buildings`,
      type: 'fill',
      source,
      'source-layer': 'buildings',
      minzoom: 14,
      filter: hasGeometry('Polygon'),
      paint: { 'fill-color': mapColors.building },
    },
  ];
}

export function buildWaterLayers(source: string): LayerSpecification[] {
  const water = { source, 'source-layer': 'water' };
  return [
    {
      ...water,
      id: `${source}-river`,
      type: 'line',
      filter: hasGeometry('LineString'),
      paint: {
        'line-color': mapColors.shore,
        'line-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          3,
          0.4,
          9,
          ['case', hasKind('river'), 1.4, 0.8],
        ],
      },
    },
    // Water polygons have internal edges, so the shore line lies below the fill.
    {
      ...water,
      id: `${source}-shore`,
      type: 'line',
      filter: hasGeometry('Polygon'),
      paint: {
        'line-color': mapColors.shore,
        'line-width': interpolateByZoom([3, 0.6], [10, 1.8]),
      },
    },
    {
      ...water,
      id: `${source}-water`,
      type: 'fill',
      filter: hasGeometry('Polygon'),
      paint: { 'fill-color': mapColors.water },
    },
  ];
}

export function buildLineLayers(source: string): LayerSpecification[] {
  const roads = { type: 'line', source, 'source-layer': 'roads' } as const;
  const roundLine = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: `${source}-boundary`,
      type: 'line',
      source,
      'source-layer': 'boundaries',
      filter: hasKind('country', 'region'),
      paint: {
        'line-color': mapColors.boundary,
        'line-width': ['case', hasKind('country'), 1.3, 0.8],
        'line-dasharray': [4, 2],
        'line-opacity': 0.6,
      },
    },
    {
      ...roads,
      id: `${source}-road-casing`,
      filter: IS_ROAD,
      layout: roundLine,
      paint: {
        'line-color': mapColors.roadCasing,
        'line-width': getRoadWidth([6, 1, 1], [9, 3.2, 2], [12, 3.6, 2.2], [16, 9, 6]),
        'line-opacity': interpolateByZoom([6, 0], [8, 0.6]),
      },
    },
    {
      ...roads,
      id: `${source}-road`,
      filter: IS_ROAD,
      layout: roundLine,
      paint: {
        'line-color': [
          'match',
          ['get', 'kind'],
          'highway',
          mapColors.highway,
          'major_road',
          mapColors.majorRoad,
          mapColors.minorRoad,
        ],
        'line-width': getRoadWidth(
          [4, 0.6, 0.6],
          [6, 0.8, 0.8],
          [9, 2, 1],
          [12, 2.4, 1.2],
          [16, 7.5, 4.5],
        ),
      },
    },
    {
      ...roads,
      id: `${source}-trail`,
      minzoom: 11.5,
      filter: ['all', hasKind('path'), ['!', hasValue('kind_detail', 'sidewalk', 'crossing')]],
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': [
          'case',
          hasValue('kind_detail', 'track'),
          mapColors.forestRoad,
          mapColors.trail,
        ],
        'line-width': interpolateByZoom([12, 1], [15, 1.8]),
        'line-dasharray': [3, 1.5],
      },
    },
  ];
}
