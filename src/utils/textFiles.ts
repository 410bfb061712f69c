import type { Services } from '../services/services';
import { EXPORTS_DIRECTORY } from './cachePaths';
import { BYTES_PER_MEGABYTE } from './units';
import { UserFacingError } from './UserFacingError';

interface TextFile {
  name: string;
  text: string;
}

interface PickTextFileOptions {
  maxMegabytes: number;
  /** Tells the hiker how to save the file when it is not UTF-8. */
  encodingMessage: string;
}

/** Lets the hiker pick a UTF-8 file and returns it without its BOM, or null when they cancel. */
export async function pickTextFile(
  { documentPicker, files }: Pick<Services, 'documentPicker' | 'files'>,
  { maxMegabytes, encodingMessage }: PickTextFileOptions,
): Promise<TextFile | null> {
  const document = await documentPicker.pickDocument();
  if (!document) {
    return null;
  }

  function assertSize(sizeBytes: number): void {
    if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw new UserFacingError(`This file is too large. The limit is ${maxMegabytes} MB.`);
    }
  }

  assertSize(document.sizeBytes ?? 0);
  const path = await document.copyToCache();
  try {
    assertSize(await files.getSize(path));
    return { name: document.name, text: decodeUtf8(await files.readBytes(path), encodingMessage) };
  } finally {
    await files.remove(path);
  }
}

function decodeUtf8(bytes: Uint8Array, encodingMessage: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(encodingMessage);
  }
}

/** Opens the share sheet with `file`. */
export async function shareTextFile(
  { files, share }: Pick<Services, 'files' | 'share'>,
  file: TextFile,
  mimeType: string,
): Promise<void> {
  const path = files.getCachePath(`${EXPORTS_DIRECTORY}/${file.name}`);
  await files.writeText(path, file.text);
  await share.shareFile(path, mimeType);
}
