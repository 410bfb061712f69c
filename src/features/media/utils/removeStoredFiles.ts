import type { Services } from '../../../services/services';

/** Removes files whose rows are gone. A failure is only reported: the cleanup task tries again. */
export function removeStoredFiles(
  { crashReporter, files }: Services,
  storedPaths: readonly (string | null)[],
): void {
  for (const path of storedPaths.filter(storedPath => storedPath !== null)) {
    files
      .remove(files.getDocumentPath(path))
      .catch((error: unknown) => crashReporter.reportError(error, 'removeStoredFile'));
  }
}
