import { isAxiosError } from 'axios';
import { getErrorCode } from '../../../api/httpClient';
import type { MediaApi, RemoteObject } from '../../../api/media';
import { getRemoteKey } from '../archive/archiveEntries';
import type { BackupContext } from '../utils/backupContext';

/** What the steps of one backup run share. */
export interface BackupRun extends BackupContext {
  accountId: string;
  api: MediaApi;
  /** The account's objects, kept current as the run uploads and deletes them. */
  objectsByKey: Map<string, Pick<RemoteObject, 'etag' | 'sizeBytes'>>;
  /** Called after a change to the backup state that a screen may show. */
  onStateChange(): void;
}

export function listStoredKeys(run: BackupRun, tripId: string): string[] {
  const prefix = getRemoteKey(tripId, '');
  return [...run.objectsByKey.keys()].filter(key => key.startsWith(prefix));
}

export async function uploadFile(run: BackupRun, key: string, path: string): Promise<void> {
  // This rejects for a missing file, which the request would report as a network error.
  const sizeBytes = await run.files.getSize(path);
  run.objectsByKey.set(key, { sizeBytes, etag: await run.api.uploadObject(key, path) });
}

/** Reports an error that affects one file only, and rethrows one that would affect the next too. */
export function handleUploadError(run: BackupRun, error: unknown, operation: string): void {
  if (isAxiosError(error) && getErrorCode(error) !== 'object_too_large') {
    throw error;
  }
  run.crashReporter.reportError(error, operation);
}
