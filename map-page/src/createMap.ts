import {
  AttributionControl,
  Map as MapLibreMap,
  ScaleControl,
  type StyleSpecification,
} from 'maplibre-gl';
import type { TileArchive } from '../../src/api/tiles';
import type { UnitSystem } from '../../src/utils/units';
import { addLandmarkIcons } from './icons';
import { ATTRIBUTION, buildStyle } from './style/buildStyle';
import { openArchive } from './tiles/archives';
import { openTerrain } from './tiles/terrain';
import { registerTiles } from './tiles/tileProtocol';

const MAX_ZOOM = 17;
const WORLD_VIEW = { center: { lon: -45, lat: 5 }, zoom: 0.8 };
/** A finger that moves less than this, in pixels, still taps or long-presses. */
const PRESS_TOLERANCE_PIXELS = 8;

const bundledUrls = {
  relief: registerTiles(openArchive({ origin: 'bundle', name: 'relief' })),
  world: registerTiles(openArchive({ origin: 'bundle', name: 'world' })),
};
const scaleControl = new ScaleControl({ maxWidth: 80 });

function createStyle(archives: readonly TileArchive[], unitSystem: UnitSystem): StyleSpecification {
  const vectorArchives = archives
    .filter(archive => archive.type === 'vector')
    .map(archive => ({
      ...archive,
      url: registerTiles(openArchive({ origin: 'backend', name: archive.name })),
    }));
  const terrainArchives = archives
    .filter(archive => archive.type === 'terrain')
    .map(archive => {
      const { readElevationTile, readContourTile } = openTerrain(archive, unitSystem);
      return {
        ...archive,
        url: registerTiles(readElevationTile),
        contourUrl: registerTiles(readContourTile),
      };
    });
  return buildStyle({ bundledUrls, vectorArchives, terrainArchives, unitSystem });
}

/** Returns a north-up map of the bundled archives, with its fonts and style loaded. */
export async function createMap(): Promise<MapLibreMap> {
  // MapLibre keeps each glyph as first drawn, so the font must be there before any label.
  await Promise.all(Array.from(document.fonts, font => font.load()));

  const map = new MapLibreMap({
    ...WORLD_VIEW,
    container: 'map',
    style: createStyle([], 'metric'),
    maxZoom: MAX_ZOOM,
    clickTolerance: PRESS_TOLERANCE_PIXELS,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(
    new AttributionControl({ compact: false, customAttribution: ATTRIBUTION }),
    'bottom-left',
  );
  map.addControl(scaleControl, 'bottom-left');
  map.on('error', event => {
    if ('sourceId' in event) {
      // The app reports a failed read. MapLibre schedules no frame after one, and `idle` needs a frame.
      map.triggerRepaint();
    } else {
      console.error(event.error);
    }
  });

  await map.once('style.load');
  addLandmarkIcons(map);
  return map;
}

/** Replaces the detail tiles and the units. This also empties the overlay sources. */
export function setMapStyle(
  map: MapLibreMap,
  archives: readonly TileArchive[],
  unitSystem: UnitSystem,
): void {
  map.setStyle(createStyle(archives, unitSystem));
  scaleControl.setUnit(unitSystem);
}
