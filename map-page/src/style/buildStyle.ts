import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import type { TileArchive } from '../../../src/api/tiles';
import type { BasemapName } from '../../../src/services/basemap';
import type { UnitSystem } from '../../../src/utils/units';
import { interpolateByZoom } from './expressions';
import {
  buildLandLayers,
  buildLandUseLayers,
  buildLineLayers,
  buildWaterLayers,
} from './groundLayers';
import { buildLabelLayers } from './labelLayers';
import { OVERLAY_LAYERS, OVERLAY_SOURCES } from './overlayLayers';
import { mapColors } from './palette';
import { buildContourLayers, buildHillshadeLayer, MIN_CONTOUR_ZOOM } from './terrainLayers';

export const ATTRIBUTION = '© OpenStreetMap contributors · GeoNames · Natural Earth · NASA';

/** Below this zoom the bundled relief shows more than detail tiles do. */
const MIN_DETAIL_ZOOM = 9;
const MAX_CONTOUR_ZOOM = 15;

/** An archive of the backend with its tile URL template. */
export type DetailArchive = TileArchive & { url: string };

interface StyleOptions {
  bundledUrls: Record<BasemapName, string>;
  vectorArchives: DetailArchive[];
  terrainArchives: (DetailArchive & { contourUrl: string })[];
  unitSystem: UnitSystem;
}

function getSourceId(prefix: 'vector' | 'terrain' | 'contours', archive: TileArchive): string {
  return `${prefix}:${archive.name}`;
}

function buildSources(options: StyleOptions): Record<string, SourceSpecification> {
  const { bundledUrls, vectorArchives, terrainArchives } = options;
  const sources: Record<string, SourceSpecification> = {
    relief: { type: 'raster', tiles: [bundledUrls.relief], tileSize: 512, maxzoom: 6 },
    world: { type: 'vector', tiles: [bundledUrls.world], maxzoom: 7 },
  };
  for (const archive of vectorArchives) {
    sources[getSourceId('vector', archive)] = {
      type: 'vector',
      tiles: [archive.url],
      bounds: archive.bounds,
      minzoom: archive.minZoom,
      maxzoom: archive.maxZoom,
    };
  }
  for (const archive of terrainArchives) {
    sources[getSourceId('terrain', archive)] = {
      type: 'raster-dem',
      encoding: 'terrarium',
      tileSize: 256,
      tiles: [archive.url],
      bounds: archive.bounds,
      minzoom: archive.minZoom,
      maxzoom: archive.maxZoom,
    };
    sources[getSourceId('contours', archive)] = {
      type: 'vector',
      tiles: [archive.contourUrl],
      bounds: archive.bounds,
      minzoom: MIN_CONTOUR_ZOOM,
      maxzoom: MAX_CONTOUR_ZOOM,
    };
  }
  for (const sourceId of OVERLAY_SOURCES) {
    sources[sourceId] = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  }
  return sources;
}

function buildBundledLayers(unitSystem: UnitSystem): LayerSpecification[] {
  return [
    { id: 'background', type: 'background', paint: { 'background-color': mapColors.land } },
    {
      id: 'relief',
      type: 'raster',
      source: 'relief',
      paint: { 'raster-opacity': interpolateByZoom([6, 1], [8, 0.8], [10, 0.45]) },
    },
    ...buildLandUseLayers('world'),
    ...buildWaterLayers('world'),
    ...buildLineLayers('world'),
    ...buildLabelLayers('world', unitSystem),
  ];
}

function buildDetailLayers({
  vectorArchives,
  terrainArchives,
  unitSystem,
}: StyleOptions): LayerSpecification[] {
  const vectorSources = vectorArchives.map(archive => getSourceId('vector', archive));
  const layers = [
    ...vectorSources.flatMap(buildLandLayers),
    ...vectorSources.flatMap(buildLandUseLayers),
    ...terrainArchives.map(archive => buildHillshadeLayer(getSourceId('terrain', archive))),
    ...terrainArchives.flatMap(archive => buildContourLayers(getSourceId('contours', archive))),
    ...vectorSources.flatMap(buildWaterLayers),
    ...vectorSources.flatMap(buildLineLayers),
    ...vectorSources.flatMap(source => buildLabelLayers(source, unitSystem)),
  ];
  return layers.map(layer => ({
    ...layer,
    minzoom: Math.max(layer.minzoom ?? 0, MIN_DETAIL_ZOOM),
  }));
}

/** Returns the bundled map, detail tiles above it where they exist, and empty overlay sources. */
export function buildStyle(options: StyleOptions): StyleSpecification {
  return {
    version: 8,
    sources: buildSources(options),
    layers: [
      ...buildBundledLayers(options.unitSystem),
      ...buildDetailLayers(options),
      ...OVERLAY_LAYERS,
    ],
  };
}
