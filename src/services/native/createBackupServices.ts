import type { BackupServices } from '../backupServices';
import type { CoreServices } from '../services';
import { createFileTransfer } from './fileTransfer';
import { zipArchives } from './zipArchives';

export function createBackupServices(core: CoreServices): BackupServices {
  return { fileTransfer: createFileTransfer(core.httpClient), zipArchives };
}
