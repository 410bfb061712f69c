import type { FakeFiles } from './fakeFiles';

/** Writes a temporary file as a native library does, and returns its path. */
export function writeSystemFile(files: FakeFiles, bytes: Uint8Array): string {
  const path = files.getCachePath(`system/${crypto.randomUUID()}`);
  files.writeBytes(path, bytes);
  return path;
}
