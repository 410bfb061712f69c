import contour from 'maplibre-contour';
import { MercatorCoordinate } from 'maplibre-gl';
import type { TileArchive } from '../../../src/api/tiles';
import { LENGTH_UNITS, METERS_PER_UNIT, type UnitSystem } from '../../../src/utils/units';
import { createCanvasContext, encodeImage } from '../canvas';
import type { Bounds } from '../geometry';
import { decodeBase64, openArchive, parseTileUrl, type ReadTile, type TileId } from './archives';

/** The intervals of the thin lines and of the labelled lines, in metres or feet. */
const CONTOUR_LEVELS: Record<UnitSystem, number[]> = { metric: [20, 100], imperial: [50, 250] };
const CACHED_TILE_COUNT = 64;
const TILE_TIMEOUT_MS = 30_000;
/** Terrarium's lowest elevation, around which no contour is drawn. */
const NO_DATA_COLOR = '#000000';

/** Erases the pixels outside `bounds`: an extract pads its edge tiles with invented terrain. */
async function clipTile(
  bytes: ArrayBuffer,
  [zoom, x, y]: TileId,
  [west, south, east, north]: Bounds,
): Promise<ArrayBuffer> {
  const northwest = MercatorCoordinate.fromLngLat([west, north]);
  const southeast = MercatorCoordinate.fromLngLat([east, south]);
  // As fractions of the tile.
  const left = northwest.x * 2 ** zoom - x;
  const top = northwest.y * 2 ** zoom - y;
  const right = southeast.x * 2 ** zoom - x;
  const bottom = southeast.y * 2 ** zoom - y;
  if (bytes.byteLength === 0 || (left <= 0 && top <= 0 && right >= 1 && bottom >= 1)) {
    return bytes;
  }

  const image = await createImageBitmap(new Blob([bytes]));
  const size = image.width;
  const context = createCanvasContext(size, size, 1);
  context.drawImage(image, 0, 0);
  context.fillStyle = NO_DATA_COLOR;
  context.fillRect(0, 0, Math.ceil(left * size), size);
  context.fillRect(0, 0, size, Math.ceil(top * size));
  context.fillRect(Math.floor(right * size), 0, size, size);
  context.fillRect(0, Math.floor(bottom * size), size, size);
  return decodeBase64(encodeImage(context, 'image/png'));
}

export function openTerrain({ name, bounds }: TileArchive): ReadTile {
  const readTile = openArchive({ origin: 'backend', name });
  return async (tileId, abortController) =>
    clipTile(await readTile(tileId, abortController), tileId, bounds);
}

/** Computes vector tiles of contour lines from Terrarium tiles, which exist up to `maxZoom`. */
export function createContourReader(
  readTerrainTile: ReadTile,
  maxZoom: number,
  unitSystem: UnitSystem,
): ReadTile {
  const manager = new contour.LocalDemManager({
    demUrlPattern: '{z}/{x}/{y}',
    encoding: 'terrarium',
    maxzoom: maxZoom,
    cacheSize: CACHED_TILE_COUNT,
    timeoutMs: TILE_TIMEOUT_MS,
    getTile: async (url, abortController) => ({
      data: new Blob([await readTerrainTile(parseTileUrl(url), abortController)]),
    }),
  });
  const options = {
    levels: CONTOUR_LEVELS[unitSystem],
    multiplier: 1 / METERS_PER_UNIT[LENGTH_UNITS[unitSystem].small],
  };
  return async (tileId, abortController) =>
    (await manager.fetchContourTile(...tileId, options, abortController)).arrayBuffer;
}
