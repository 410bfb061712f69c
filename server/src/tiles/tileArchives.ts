import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { bytesToHeader, TileType } from 'pmtiles';

const HEADER_BYTES = 127;
const VERSION_3_SIGNATURE = 'PMTiles\x03';

interface TileArchive {
  /** The file name. */
  name: string;
  type: 'vector' | 'terrain';
  bounds: [west: number, south: number, east: number, north: number];
  minZoom: number;
  maxZoom: number;
}

// Terrarium encodes elevation in pixel values, so it needs a format that can be lossless.
const ARCHIVE_TYPES: Partial<Record<TileType, TileArchive['type']>> = {
  [TileType.Mvt]: 'vector',
  [TileType.Png]: 'terrain',
  [TileType.Webp]: 'terrain',
};

async function readTileArchive(filePath: string): Promise<TileArchive> {
  const bytes = await buffer(createReadStream(filePath, { end: HEADER_BYTES - 1 }));
  if (bytes.length < HEADER_BYTES || !bytes.toString('latin1').startsWith(VERSION_3_SIGNATURE)) {
    throw new Error(`${filePath} is not a PMTiles version 3 archive`);
  }
  const header = bytesToHeader(new Uint8Array(bytes).buffer);
  const type = ARCHIVE_TYPES[header.tileType];
  if (!type) {
    throw new Error(
      `${filePath} must have tile type Mvt, Png or Webp, but has ${TileType[header.tileType]}`,
    );
  }
  return {
    name: path.basename(filePath),
    type,
    bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
    minZoom: header.minZoom,
    maxZoom: header.maxZoom,
  };
}

/** Describes each `.pmtiles` file in `tilesDirectory`, and rejects when one is unusable. */
export async function readTileArchives(tilesDirectory: string): Promise<TileArchive[]> {
  const fileNames = await readdir(tilesDirectory);
  return Promise.all(
    fileNames
      .filter(fileName => fileName.endsWith('.pmtiles') && !fileName.startsWith('.'))
      .sort()
      .map(fileName => readTileArchive(path.join(tilesDirectory, fileName))),
  );
}
