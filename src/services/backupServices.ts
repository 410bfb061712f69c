import type { FileTransfer } from './fileTransfer';
import type { ZipArchives } from './zipArchives';

export interface BackupServices {
  fileTransfer: FileTransfer;
  zipArchives: ZipArchives;
}
