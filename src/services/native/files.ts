import * as fs from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import type { Files } from '../files';
import { convertToFileUri } from './fileUris';

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Creates the directory of `path` and frees the name: on iOS, copy and move do not overwrite. */
async function prepareDestination(path: string): Promise<void> {
  await fs.mkdir(path.slice(0, path.lastIndexOf('/')));
  await remove(path);
}

export const files: Files = {
  getDocumentPath: relativePath => `${fs.DocumentDirectoryPath}/${relativePath}`,
  getCachePath: relativePath => `${fs.CachesDirectoryPath}/${relativePath}`,
  getUri: convertToFileUri,
  exists: path => fs.exists(path),
  getSize: async path => (await fs.stat(path)).size,
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  async listDirectory(path) {
    const entries = (await fs.exists(path)) ? await fs.readDir(path) : [];
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      modifiedAt: entry.mtime?.getTime() ?? Date.now(),
    }));
  },
  readBytes: async path => toByteArray(await fs.readFile(path, 'base64')),
  readText: path => fs.readFile(path, 'utf8'),
  async writeText(path, text) {
    await prepareDestination(path);
    await fs.writeFile(path, text, 'utf8');
  },
  async writeBase64(path, base64) {
    await prepareDestination(path);
    await fs.writeFile(path, base64, 'base64');
  },
  async copyFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fs.copyFile(sourcePath, destinationPath);
  },
  async moveFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fs.moveFile(sourcePath, destinationPath);
  },
  remove,
};
