import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';
import { useDatabase } from '../../../database/DatabaseContext';
import { useServices } from '../../../services/ServicesContext';
import { removeOrphanedFiles, removeStaleCacheFiles } from '../utils/fileCleanup';

/** Allows for a clock that is set back, and for apps that read a shared file late. */
const RETENTION_MS = millisecondsInDay;

/**
 * Removes the files that earlier launches left behind. It runs once, when the app first leaves the
 * foreground, so it delays nothing on screen. A file of this launch may still be waiting for its
 * row, however long that takes, and is never removed.
 */
export function FileCleanupTask(): null {
  const database = useDatabase();
  const { clock, crashReporter, files, lifecycle } = useServices();

  useEffect(() => {
    const launchTime = clock.getNow();
    const removeListener = lifecycle.addBackgroundListener(async () => {
      removeListener();
      const cutoffTime = Math.min(launchTime, clock.getNow()) - RETENTION_MS;
      try {
        await removeStaleCacheFiles(files, cutoffTime);
        await removeOrphanedFiles(database, files, cutoffTime);
      } catch (error) {
        crashReporter.reportError(error, 'cleanUpFiles');
      }
    });
    return removeListener;
  }, [clock, crashReporter, database, files, lifecycle]);

  return null;
}
