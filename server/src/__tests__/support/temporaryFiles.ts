import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'ridgenote-test-'));
process.once('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Returns a new directory with `files`, which is removed when the process exits. */
export function createTemporaryDirectory(files: Record<string, string | Uint8Array>) {
  const directory = mkdtempSync(rootDirectory + path.sep);
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, fileName), content);
  }
  return directory;
}
