import { unzipSync, zipSync, type Zippable } from 'fflate';
import type { ZipArchives, ZipEntry } from '../../src/services/zipArchives';
import type { FakeFiles } from './fakeFiles';

/** Reads and writes real zip files in the in-memory `files`. Unlike a phone it verifies no CRC. */
export function createFakeZipArchives(files: FakeFiles): ZipArchives {
  return {
    async createZip(filePaths, zipPath, onProgress) {
      const content: Zippable = {};
      for (const path of filePaths) {
        const name = path.slice(path.lastIndexOf('/') + 1);
        content[name] = [await files.readBytes(path), { level: name.endsWith('.jpg') ? 0 : 1 }];
      }
      files.writeBytes(zipPath, zipSync(content));
      onProgress(1);
    },
    async listEntries(zipPath) {
      const entries: ZipEntry[] = [];
      unzipSync(await files.readBytes(zipPath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractZip(zipPath, outputDirectory, onProgress) {
      for (const [name, bytes] of Object.entries(unzipSync(await files.readBytes(zipPath)))) {
        files.writeBytes(`${outputDirectory}/${name}`, bytes);
      }
      onProgress(1);
    },
  };
}
