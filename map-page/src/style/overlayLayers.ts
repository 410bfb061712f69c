import type { LayerSpecification } from 'maplibre-gl';
import { PIN_MARGIN } from '../pins/pin';
import { interpolateByZoom } from './expressions';
import { overlayColors } from './palette';

export const OVERLAY_SOURCES = ['track', 'legs', 'points', 'location', 'pins'] as const;

export type OverlaySource = (typeof OVERLAY_SOURCES)[number];

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** Between the tip of a pin and its point. */
const PIN_GAP = 4;

/** The trip, drawn as map layers so that it appears in snapshots. */
export const OVERLAY_LAYERS: LayerSpecification[] = [
  {
    id: 'track-casing',
    type: 'line',
    source: 'track',
    layout: ROUND_LINE,
    paint: { 'line-color': overlayColors.surface, 'line-width': 6.5 },
  },
  {
    id: 'track',
    type: 'line',
    source: 'track',
    layout: ROUND_LINE,
    paint: { 'line-color': overlayColors.route, 'line-width': 3.5 },
  },
  {
    id: 'legs-casing',
    type: 'line',
    source: 'legs',
    layout: ROUND_LINE,
    paint: { 'line-color': overlayColors.surface, 'line-width': 6, 'line-dasharray': [1, 1.1] },
  },
  {
    id: 'legs',
    type: 'line',
    source: 'legs',
    layout: ROUND_LINE,
    paint: {
      'line-color': ['case', ['get', 'isVisited'], overlayColors.visitedLeg, overlayColors.route],
      'line-width': 3,
      'line-dasharray': [2, 2.2],
    },
  },
  {
    id: 'points',
    type: 'circle',
    source: 'points',
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': interpolateByZoom([4, 2.5], [9, 3.5]),
      'circle-stroke-color': overlayColors.surface,
      'circle-stroke-width': interpolateByZoom([4, 1], [9, 2]),
    },
  },
  {
    id: 'pins',
    type: 'symbol',
    source: 'pins',
    layout: {
      'icon-image': ['get', 'imageId'],
      'icon-anchor': 'bottom',
      'icon-offset': [0, PIN_MARGIN - PIN_GAP],
      'icon-padding': 0,
      'icon-overlap': 'always',
      'symbol-sort-key': ['get', 'zIndex'],
    },
  },
  {
    id: 'location-halo',
    type: 'circle',
    source: 'location',
    paint: { 'circle-color': overlayColors.route, 'circle-radius': 20, 'circle-opacity': 0.16 },
  },
  {
    id: 'location',
    type: 'circle',
    source: 'location',
    paint: {
      'circle-color': overlayColors.route,
      'circle-radius': 7,
      'circle-stroke-color': overlayColors.surface,
      'circle-stroke-width': 3,
    },
  },
];
