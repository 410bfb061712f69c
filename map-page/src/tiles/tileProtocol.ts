import { addProtocol } from 'maplibre-gl';
import type { ReadTile, TileId } from './archives';

let protocolCount = 0;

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
