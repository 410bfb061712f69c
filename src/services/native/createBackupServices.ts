import type { BackupServices } from '../backupServices';
import type { CoreServices } from '../services';

export function createBackupServices(_core: CoreServices): BackupServices {
  return {};
}
