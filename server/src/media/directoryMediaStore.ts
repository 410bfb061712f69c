import { access, constants, mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './mediaStore';

const OWNER_ONLY_MODE = 0o700;

/** Creates `rootDirectory` when it is missing, and rejects when it is not writable. */
export async function openDirectoryMediaStore(rootDirectory: string): Promise<MediaStore> {
  await mkdir(rootDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  await access(rootDirectory, constants.W_OK);

  return {
    async writeContent(storagePath, content) {
      const filePath = path.join(rootDirectory, storagePath);
      await mkdir(path.dirname(filePath), { recursive: true, mode: OWNER_ONLY_MODE });
      await writeFile(filePath, content, { flag: 'wx', flush: true });
    },
    async openContent(storagePath) {
      try {
        const file = await open(path.join(rootDirectory, storagePath));
        return file.createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },
    async removeContent(storagePath) {
      await rm(path.join(rootDirectory, storagePath), { recursive: true, force: true });
    },
  };
}
