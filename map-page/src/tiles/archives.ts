import { toByteArray } from 'base64-js';
import { addProtocol } from 'maplibre-gl';
import { PMTiles } from 'pmtiles';
import type { ArchiveId } from '../../../src/features/map/bridge/messages';
import { createPendingRequests } from '../../../src/features/map/bridge/pendingRequests';
import { postPageMessage } from '../bridge';

export type TileId = [zoom: number, x: number, y: number];

/** Resolves with an empty buffer for a tile that does not exist. */
export type ReadTile = (tileId: TileId, abortController: AbortController) => Promise<ArrayBuffer>;

export const rangeRequests = createPendingRequests<string | null>();

let protocolCount = 0;

export function decodeBase64(base64: string): ArrayBuffer {
  return new Uint8Array(toByteArray(base64)).buffer;
}

export function parseTileUrl(url: string): TileId {
  const [zoom = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
  return [zoom, x, y];
}

/** Returns a tile URL template. It is new each time, so MapLibre requests failed tiles again. */
export function registerTiles(readTile: ReadTile): string {
  protocolCount += 1;
  const protocol = `tiles${protocolCount}`;
  addProtocol(protocol, async ({ url }, abortController) => ({
    data: await readTile(parseTileUrl(url), abortController),
  }));
  return `${protocol}://{z}/{x}/{y}`;
}

/** Opens a PMTiles archive whose bytes the app supplies. */
export function openArchive(archive: ArchiveId): ReadTile {
  const pmtiles = new PMTiles({
    getKey: () => archive.name,
    async getBytes(offset, length) {
      const base64 = await rangeRequests.sendRequest(requestId =>
        postPageMessage({ type: 'readRange', requestId, archive, offset, length }),
      );
      if (base64 === null) {
        throw new Error(`reading ${length} bytes at offset ${offset} of ${archive.name} failed`);
      }
      return { data: decodeBase64(base64) };
    },
  });
  return async tileId => (await pmtiles.getZxy(...tileId))?.data ?? new ArrayBuffer(0);
}
