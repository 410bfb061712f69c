import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { getLabelPaint } from './labelLayers';
import { labelFonts, mapColors } from './palette';

export const MIN_CONTOUR_ZOOM = 12;

const IS_INDEX_CONTOUR: ExpressionSpecification = ['>', ['get', 'level'], 0];

export function buildHillshadeLayer(source: string): LayerSpecification {
  return {
    id: `${source}-hillshade`,
    type: 'hillshade',
    source,
    paint: {
      'hillshade-method': 'igor',
      'hillshade-exaggeration': 0.42,
      'hillshade-shadow-color': mapColors.hillShadow,
      'hillshade-highlight-color': mapColors.hillHighlight,
    },
  };
}

export function buildContourLayers(source: string): LayerSpecification[] {
  const contours = { source, 'source-layer': 'contours', minzoom: MIN_CONTOUR_ZOOM };
  return [
    {
      ...contours,
      id: `${source}-line`,
      type: 'line',
      paint: {
        'line-color': mapColors.contour,
        'line-width': ['case', IS_INDEX_CONTOUR, 0.9, 0.5],
        'line-opacity': ['case', IS_INDEX_CONTOUR, 0.55, 0.32],
      },
    },
    {
      ...contours,
      id: `${source}-label`,
      type: 'symbol',
      filter: IS_INDEX_CONTOUR,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['to-string', ['get', 'ele']],
        'text-font': labelFonts.regular,
        'text-size': 10,
      },
      paint: { ...getLabelPaint(mapColors.contour), 'text-halo-width': 0.8 },
    },
  ];
}
