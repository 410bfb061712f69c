import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import reliefArchive from '../../../src/assets/basemap/relief.pmtiles';
import worldArchive from '../../../src/assets/basemap/world.pmtiles';
import type { Basemap, BasemapName } from '../../../src/services/basemap';

const ASSET_IDS: Record<BasemapName, number> = { relief: reliefArchive, world: worldArchive };

// Metro ignores the `Range` header, so each archive is downloaded whole, once.
const downloads: Partial<Record<BasemapName, Promise<ArrayBuffer>>> = {};

async function downloadArchive(name: BasemapName): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(ASSET_IDS[name]).uri);
  return response.arrayBuffer();
}

export const browserBasemap: Basemap = {
  async readRange(name, offset, length) {
    downloads[name] ??= downloadArchive(name);
    const bytes = new Uint8Array(await downloads[name]);
    return fromByteArray(bytes.subarray(offset, offset + length));
  },
};
