import type { Files } from '../../../services/files';
import { TEMPORARY_DIRECTORY } from '../../../utils/cachePaths';
import type { ArchiveContext } from './backupContext';

/** Calls `runTask` with the path of a new cache directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  { createId, files }: ArchiveContext,
  runTask: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = files.getCachePath(`${TEMPORARY_DIRECTORY}/${createId()}`);
  try {
    return await runTask(directory);
  } finally {
    await removeUnusedFiles(files, [directory]);
  }
}

/** Never rejects: the outcome of the caller's work stands, and the cleanup task removes the rest. */
export async function removeUnusedFiles(files: Files, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => files.remove(path)));
}
