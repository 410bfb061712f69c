import type { BackupServices } from '../../src/services/backupServices';
import type { FakeCoreServices } from './createFakeCoreServices';
import { createFakeFileTransfer } from './fakeFileTransfer';
import { createFakeZipArchives } from './fakeZipArchives';

export type FakeBackupServices = BackupServices;

export function createFakeBackupServices(core: FakeCoreServices): FakeBackupServices {
  return {
    fileTransfer: createFakeFileTransfer(core.httpClient, core.files),
    zipArchives: createFakeZipArchives(core.files),
  };
}
