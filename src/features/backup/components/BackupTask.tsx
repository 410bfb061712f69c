import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { BACKUP_STATE_TABLES } from '../../../database/repositories/backup';
import { findNextDeletion } from '../../../database/repositories/remoteDeletions';
import { getUser } from '../../../database/repositories/users';
import { mediaAssets } from '../../../database/schema/mediaAssets';
import { tripBackups } from '../../../database/schema/tripBackups';
import { users } from '../../../database/schema/users';
import { TRIP_TABLES } from '../../../database/tripTables';
import { refreshQueries } from '../../../hooks/queryClient';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useReconciler } from '../../../hooks/useReconciler';
import { useUser } from '../../../hooks/useUser';
import { useServices } from '../../../services/ServicesContext';
import { useHasCloudBackup } from '../../media/hooks/useHasCloudBackup';
import { startBackupScheduler, type BackupScheduler } from '../cloud/backupScheduler';
import { getPendingWork } from '../cloud/pendingWork';
import { runBackup, type BackupAccount } from '../cloud/runBackup';
import { useBackupContext } from '../hooks/useBackupContext';
import { useConnectionBlocker } from '../hooks/useBackupQueries';
import { useBackupStore } from '../hooks/useBackupStore';

/** Mounting starts a run at once; unmounting aborts it. */
function BackupRunner({ accountId, hasPlus }: BackupAccount): null {
  const services = useServices();
  const context = useBackupContext();
  const queryClient = useQueryClient();
  const schedulerRef = useRef<BackupScheduler>(null);

  useEffect(() => {
    const account = { accountId, hasPlus };
    const onStateChange = (): Promise<void> => refreshQueries(queryClient, BACKUP_STATE_TABLES);

    async function runObservedBackup(signal: AbortSignal): Promise<boolean> {
      useBackupStore.setState({ isRunning: true });
      try {
        return await runBackup(context, { ...account, signal, onStateChange });
      } finally {
        await onStateChange();
        if (getUser(context.database).isSessionExpired) {
          await refreshQueries(queryClient, [users]);
        }
        // After an abort, `isRunning` describes the next run.
        if (!signal.aborted) {
          useBackupStore.setState({ isRunning: false });
        }
      }
    }

    const scheduler = startBackupScheduler(services, {
      getPendingWork: () => getPendingWork(context.database, account),
      runBackup: runObservedBackup,
    });
    schedulerRef.current = scheduler;
    return () => {
      scheduler.stopRuns();
      useBackupStore.setState({ isRunning: false });
    };
  }, [accountId, context, hasPlus, queryClient, services]);

  useReconciler({
    operation: 'scheduleBackup',
    tables: TRIP_TABLES,
    reconcile: async () => schedulerRef.current?.requestRun(),
  });
  return null;
}

/** After Plus has ended, deleting a photo or a trip still deletes its backup. */
function DeletionRunner({ accountId }: Pick<BackupAccount, 'accountId'>): ReactNode {
  const hasDeletions = useDatabaseQuery({
    queryKey: ['hasRemoteDeletions', accountId],
    tables: [mediaAssets, tripBackups],
    read: database => findNextDeletion(database, accountId) !== null,
  });
  return hasDeletions ? <BackupRunner accountId={accountId} hasPlus={false} /> : null;
}

/** Keeps the cloud backup current while the session and the connection allow it. */
export function BackupTask(): ReactNode {
  const { accountId, isSessionExpired } = useUser();
  const hasPlus = useHasCloudBackup();
  const connectionBlocker = useConnectionBlocker();
  const restartCount = useBackupStore(state => state.restartCount);

  if (accountId === null || isSessionExpired || connectionBlocker !== null) {
    return null;
  }
  return hasPlus ? (
    <BackupRunner key={restartCount} accountId={accountId} hasPlus />
  ) : (
    <DeletionRunner accountId={accountId} />
  );
}
