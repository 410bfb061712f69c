import { toByteArray } from 'base64-js';
import contour from 'maplibre-contour';
import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol, type Source } from 'pmtiles';
import type { TileArchive } from '../../src/api/tiles';
import type { ArchiveId } from '../../src/features/map/bridge/messages';
import { createPendingRequests } from '../../src/features/map/bridge/pendingRequests';
import { LENGTH_UNITS, METERS_PER_UNIT, type UnitSystem } from '../../src/utils/units';
import { postPageMessage } from './bridge';

/** The intervals of the thin lines and of the labelled lines, in metres or feet. */
const CONTOUR_LEVELS: Record<UnitSystem, number[]> = { metric: [20, 100], imperial: [50, 250] };
const TERRAIN_CACHE_TILE_COUNT = 64;
const TERRAIN_TIMEOUT_MS = 30_000;

export const rangeRequests = createPendingRequests<string | null>();

const archiveProtocol = new Protocol();
addProtocol('pmtiles', archiveProtocol.tile);

let registrationCount = 0;

/** Each registration gets a URL of its own, so MapLibre requests the tiles that failed again. */
function createRegistrationKey(): string {
  registrationCount += 1;
  return `archive${registrationCount}`;
}

function createBridgeSource(archive: ArchiveId, key: string): Source {
  return {
    getKey: () => key,
    async getBytes(offset, length) {
      const base64 = await rangeRequests.sendRequest(requestId =>
        postPageMessage({ type: 'readRange', requestId, archive, offset, length }),
      );
      if (base64 === null) {
        throw new Error(`reading ${length} bytes at offset ${offset} of ${archive.name} failed`);
      }
      return { data: new Uint8Array(toByteArray(base64)).buffer };
    },
  };
}

/** Returns the tile URL template of `archive`, whose bytes the app supplies. */
export function registerArchive(archive: ArchiveId): string {
  const key = createRegistrationKey();
  archiveProtocol.add(new PMTiles(createBridgeSource(archive, key)));
  return `pmtiles://${key}/{z}/{x}/{y}`;
}

/** Returns the tile URL template of the contour lines computed from the tiles at `terrainUrl`. */
export function registerContours(
  terrain: TileArchive,
  terrainUrl: string,
  unitSystem: UnitSystem,
): string {
  const key = createRegistrationKey();
  const manager = new contour.LocalDemManager({
    demUrlPattern: terrainUrl,
    encoding: 'terrarium',
    maxzoom: terrain.maxZoom,
    cacheSize: TERRAIN_CACHE_TILE_COUNT,
    timeoutMs: TERRAIN_TIMEOUT_MS,
    async getTile(url, abortController) {
      const { data } = await archiveProtocol.tilev4({ url }, abortController);
      if (!(data instanceof Uint8Array)) {
        throw new Error(`terrain tile ${url} does not exist`);
      }
      return { data: new Blob([new Uint8Array(data)]) };
    },
  });
  const options = {
    levels: CONTOUR_LEVELS[unitSystem],
    multiplier: 1 / METERS_PER_UNIT[LENGTH_UNITS[unitSystem].small],
  };

  addProtocol(key, async ({ url }, abortController) => {
    const [zoom = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
    const tile = await manager.fetchContourTile(zoom, x, y, options, abortController);
    return { data: tile.arrayBuffer };
  });
  return `${key}://contours/{z}/{x}/{y}`;
}
