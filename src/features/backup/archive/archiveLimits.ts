import type { Files } from '../../../services/files';
import { BYTES_PER_MEGABYTE } from '../../../utils/units';
import { ArchiveError } from './ArchiveError';
import { MAX_DOCUMENT_MEGABYTES } from './archiveFormat';

export function sumSizes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0);
}

export function assertDocumentSize(sizeBytes: number): void {
  if (sizeBytes > MAX_DOCUMENT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ArchiveError('documentTooLarge');
  }
}

export async function assertFreeSpace(files: Files, requiredBytes: number): Promise<void> {
  if (requiredBytes > (await files.getFreeBytes())) {
    throw new ArchiveError('insufficientSpace');
  }
}
