import { fromByteArray } from 'base64-js';
import type { Basemap } from '../../src/services/basemap';

/** Archives whose every byte is zero. */
export function createFakeBasemap(): Basemap {
  return { readRange: async (_name, _offset, length) => fromByteArray(new Uint8Array(length)) };
}
