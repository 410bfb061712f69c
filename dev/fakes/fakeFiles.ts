import { toByteArray } from 'base64-js';
import type { Clock } from '../../src/services/clock';
import type { DirectoryEntry, Files } from '../../src/services/files';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

export interface FakeFiles extends Files {
  /** Every file, by absolute path. */
  entries: Map<string, FakeFile>;
  /** A larger write fails, as on a full disk. */
  freeBytes: number;
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Calls `listener` with the path of each written or removed file. */
  subscribe(listener: (path: string) => void): () => void;
}

export function createFakeFiles(clock: Clock, rootDirectory = '/device'): FakeFiles {
  const entries = new Map<string, FakeFile>();
  const changes = createEmitter<string>();

  function getBytes(path: string): Uint8Array {
    const file = entries.get(path);
    if (!file) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return file.bytes;
  }

  const files: FakeFiles = {
    entries,
    freeBytes: 64 * 1024 ** 3,
    subscribe: changes.subscribe,
    getDocumentPath: relativePath => `${rootDirectory}/documents/${relativePath}`,
    getCachePath: relativePath => `${rootDirectory}/cache/${relativePath}`,
    getUri: path => `file://${path}`,
    exists: async path => entries.has(path) || (await files.listDirectory(path)).length > 0,
    getSize: async path => getBytes(path).length,
    getFreeBytes: async () => files.freeBytes,
    async listDirectory(path) {
      const children = new Map<string, DirectoryEntry>();
      for (const [filePath, { modifiedAt }] of entries) {
        if (filePath.startsWith(`${path}/`)) {
          const [name = '', ...descendants] = filePath.slice(path.length + 1).split('/');
          children.set(name, { name, isDirectory: descendants.length > 0, modifiedAt });
        }
      }
      return [...children.values()];
    },
    readBytes: async path => getBytes(path),
    readText: async path => new TextDecoder().decode(getBytes(path)),
    writeBytes(path, bytes) {
      if (bytes.length > files.freeBytes) {
        throw new Error(`ENOSPC: no space left for ${bytes.length} bytes, ${path}`);
      }
      entries.set(path, { bytes, modifiedAt: clock.getNow() });
      changes.emit(path);
    },
    writeText: async (path, text) => files.writeBytes(path, new TextEncoder().encode(text)),
    writeBase64: async (path, base64) => files.writeBytes(path, toByteArray(base64)),
    copyFile: async (sourcePath, destinationPath) =>
      files.writeBytes(destinationPath, getBytes(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      await files.copyFile(sourcePath, destinationPath);
      await files.remove(sourcePath);
    },
    async remove(path) {
      for (const filePath of entries.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          entries.delete(filePath);
          changes.emit(filePath);
        }
      }
    },
  };
  return files;
}
