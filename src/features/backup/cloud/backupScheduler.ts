import { millisecondsInMinute } from 'date-fns/constants';
import type { Services } from '../../../services/services';
import type { PendingWork } from './pendingWork';

const MIN_DELAY_MS = 30_000;
const MAX_DELAY_MS = 30 * millisecondsInMinute;

interface ScheduledBackup {
  getPendingWork(): PendingWork;
  /** Resolves with false after a failure. */
  runBackup(signal: AbortSignal): Promise<boolean>;
}

export interface BackupScheduler {
  /** Schedules a run for the work that a write to the database has left. */
  requestRun(): void;
  /** Aborts the current run and schedules no other. */
  stopRuns(): void;
}

/** Runs the backup now, then after changes, and with exponential backoff after failures. */
export function startBackupScheduler(
  { clock, crashReporter, lifecycle }: Pick<Services, 'clock' | 'crashReporter' | 'lifecycle'>,
  { getPendingWork, runBackup }: ScheduledBackup,
): BackupScheduler {
  const controller = new AbortController();
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let nextRunAt = 0;

  async function startRun(): Promise<void> {
    isRunning = true;
    isRequested = false;
    const isSuccess = await runBackup(controller.signal).catch((error: unknown) => {
      crashReporter.reportError(error, 'runBackup');
      return false;
    });
    failureCount = isSuccess ? 0 : failureCount + 1;
    nextRunAt = clock.getNow() + Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
    isRunning = false;
    startDueRun();
  }

  function isRunDue(): boolean {
    const hasDelayElapsed = clock.getNow() >= nextRunAt;
    if (failureCount > 0) {
      return hasDelayElapsed;
    }
    const pendingWork = isRequested ? getPendingWork() : 'none';
    isRequested = pendingWork !== 'none';
    return pendingWork === 'files' || (pendingWork === 'edits' && hasDelayElapsed);
  }

  function startDueRun(): void {
    if (!isRunning && !controller.signal.aborted && isRunDue()) {
      startRun();
    }
  }

  function requestRun(): void {
    isRequested = true;
    startDueRun();
  }

  // The system suspends a background app within seconds, and fails its open requests.
  function requestImmediateRun(): void {
    nextRunAt = 0;
    requestRun();
  }

  const listenerRemovers = [
    clock.subscribe(startDueRun),
    lifecycle.addBackgroundListener(requestImmediateRun),
    lifecycle.addForegroundListener(requestImmediateRun),
  ];
  startRun();

  return {
    requestRun,
    stopRuns() {
      controller.abort();
      listenerRemovers.forEach(removeListener => removeListener());
    },
  };
}
