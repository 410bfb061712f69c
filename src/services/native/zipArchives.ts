import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ProgressListener, ZipArchives } from '../zipArchives';

/** The library has one progress event for all operations, and runs them one at a time. */
async function runWithProgress(
  runOperation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(event => onProgress(event.progress));
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}

export const zipArchives: ZipArchives = {
  // Most bytes are JPEG data, which a higher compression level does not shrink.
  createZip: (filePaths, zipPath, onProgress) =>
    runWithProgress(() => zip(filePaths, zipPath, BEST_SPEED), onProgress),
  async listEntries(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(entry => ({ path: entry.path, sizeBytes: entry.size }));
  },
  extractZip: (zipPath, outputDirectory, onProgress) =>
    runWithProgress(() => unzip(zipPath, outputDirectory), onProgress),
};
