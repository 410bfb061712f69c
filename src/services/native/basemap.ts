import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { Basemap, BasemapName } from '../basemap';

/** Increment it with each change to src/assets/basemap/, so that Android extracts the new files. */
const BASEMAP_VERSION = 1;

/** An Android asset has no random access, so it is copied out of the package. Returns the copy's path. */
async function extractAsset(name: BasemapName): Promise<string> {
  const path = `${fs.CachesDirectoryPath}/basemap-${BASEMAP_VERSION}-${name}.pmtiles`;
  if (!(await fs.exists(path))) {
    // An interrupted copy must not be taken for the archive.
    const partialPath = `${path}.partial`;
    await fs.copyFileAssets(`basemap/${name}.pmtiles`, partialPath);
    await fs.moveFile(partialPath, path);
  }
  return path;
}

export function createBasemap(): Basemap {
  // Concurrent reads share one extraction. Its result is not kept: the system may empty the cache.
  const extractions = new Map<BasemapName, Promise<string>>();

  async function getArchivePath(name: BasemapName): Promise<string> {
    if (Platform.OS === 'ios') {
      return `${fs.MainBundlePath}/basemap/${name}.pmtiles`;
    }
    const extraction =
      extractions.get(name) ?? extractAsset(name).finally(() => extractions.delete(name));
    extractions.set(name, extraction);
    return extraction;
  }

  return {
    readRange: async (name, offset, length) =>
      fs.read(await getArchivePath(name), length, offset, 'base64'),
  };
}
