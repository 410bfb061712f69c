import { toByteArray } from 'base64-js';
import { PMTiles, type Source } from 'pmtiles';
import type { ArchiveId } from '../../../src/features/map/bridge/messages';
import { createPendingRequests } from '../../../src/features/map/bridge/pendingRequests';
import { postPageMessage } from '../bridge';

export type TileId = [zoom: number, x: number, y: number];

export type ReadTile = (tileId: TileId, abortController: AbortController) => Promise<ArrayBuffer>;

/**
 * These have no timeout. The app answers each one and offers Retry when a read fails, whereas
 * MapLibre would leave a tile that timed out here blank, without the app knowing.
 */
export const rangeRequests = createPendingRequests<string | null>();

export function decodeBase64(base64: string): ArrayBuffer {
  return new Uint8Array(toByteArray(base64)).buffer;
}

/** Opens a PMTiles archive whose bytes the app supplies. A missing tile reads as an empty buffer. */
export function openArchive(archive: ArchiveId): ReadTile {
  const source: Source = {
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
  };
  let pmtiles = new PMTiles(source);

  return async tileId => {
    try {
      return (await pmtiles.getZxy(...tileId))?.data ?? new ArrayBuffer(0);
    } catch (error) {
      // PMTiles caches a failed read of a header or a directory, which would fail every later tile.
      pmtiles = new PMTiles(source);
      throw error;
    }
  };
}
