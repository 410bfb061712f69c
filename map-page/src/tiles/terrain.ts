import contour from 'maplibre-contour';
import { MercatorCoordinate } from 'maplibre-gl';
import type { TileArchive } from '../../../src/api/tiles';
import { LENGTH_UNITS, METERS_PER_UNIT, type UnitSystem } from '../../../src/utils/units';
import { createCanvasContext, encodeImage } from '../canvas';
import type { Bounds } from '../geometry';
import { decodeBase64, openArchive, type ReadTile, type TileId } from './archives';
import { parseTileUrl } from './tileProtocol';

/** The intervals of the thin lines and of the labelled lines, in metres or feet. */
const CONTOUR_LEVELS: Record<UnitSystem, number[]> = { metric: [20, 100], imperial: [50, 250] };
const CACHED_TILE_COUNT = 64;
/** The library requires a timeout, and `rangeRequests` must have none. This is `setTimeout`'s limit. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
/** Terrarium's lowest elevation, around which no contour is drawn. */
const NO_DATA_COLOR = '#000000';
const NO_DATA_TILE_SIZE = 256;

interface Terrain {
  /** Rejects for a missing tile: MapLibre would decode an empty one and then fail its neighbours. */
  readElevationTile: ReadTile;
  /** Computes a vector tile of contour lines. */
  readContourTile: ReadTile;
}

function encodePng(context: CanvasRenderingContext2D): Blob {
  return new Blob([decodeBase64(encodeImage(context, 'image/png'))]);
}

function createNoDataTile(): Blob {
  const context = createCanvasContext(NO_DATA_TILE_SIZE, NO_DATA_TILE_SIZE, 1);
  context.fillStyle = NO_DATA_COLOR;
  context.fillRect(0, 0, NO_DATA_TILE_SIZE, NO_DATA_TILE_SIZE);
  return encodePng(context);
}

/** Erases the pixels outside `bounds`: an extract pads its edge tiles with invented terrain. */
async function clipTile(
  tile: Blob,
  [zoom, x, y]: TileId,
  [west, south, east, north]: Bounds,
): Promise<Blob> {
  const northwest = MercatorCoordinate.fromLngLat([west, north]);
  const southeast = MercatorCoordinate.fromLngLat([east, south]);
  // As fractions of the tile.
  const left = northwest.x * 2 ** zoom - x;
  const top = northwest.y * 2 ** zoom - y;
  const right = southeast.x * 2 ** zoom - x;
  const bottom = southeast.y * 2 ** zoom - y;
  if (left <= 0 && top <= 0 && right >= 1 && bottom >= 1) {
    return tile;
  }

  const image = await createImageBitmap(tile);
  const size = image.width;
  const context = createCanvasContext(size, size, 1);
  context.drawImage(image, 0, 0);
  context.fillStyle = NO_DATA_COLOR;
  context.fillRect(0, 0, Math.ceil(left * size), size);
  context.fillRect(0, 0, size, Math.ceil(top * size));
  context.fillRect(Math.floor(right * size), 0, size, size);
  context.fillRect(0, Math.floor(bottom * size), size, size);
  return encodePng(context);
}

/** Opens a Terrarium archive. Hillshade and contours share one cache, so each tile is read once. */
export function openTerrain(
  { name, bounds, maxZoom }: TileArchive,
  unitSystem: UnitSystem,
): Terrain {
  const readTile = openArchive({ origin: 'backend', name });
  // A contour tile needs its eight neighbours, which are missing at the edge of an extract.
  const noDataTile = createNoDataTile();
  const manager = new contour.LocalDemManager({
    demUrlPattern: '{z}/{x}/{y}',
    encoding: 'terrarium',
    maxzoom: maxZoom,
    cacheSize: CACHED_TILE_COUNT,
    timeoutMs: MAX_TIMEOUT_MS,
    async getTile(url, abortController) {
      const tileId = parseTileUrl(url);
      const tile = new Blob([await readTile(tileId, abortController)]);
      return { data: tile.size === 0 ? noDataTile : await clipTile(tile, tileId, bounds) };
    },
  });
  const contourOptions = {
    levels: CONTOUR_LEVELS[unitSystem],
    multiplier: 1 / METERS_PER_UNIT[LENGTH_UNITS[unitSystem].small],
  };

  return {
    async readElevationTile(tileId, abortController) {
      const { data } = await manager.fetchTile(...tileId, abortController);
      if (data === noDataTile) {
        throw new Error(`${name} has no tile ${tileId.join('/')}`);
      }
      return data.arrayBuffer();
    },
    async readContourTile(tileId, abortController) {
      return (await manager.fetchContourTile(...tileId, contourOptions, abortController))
        .arrayBuffer;
    },
  };
}
