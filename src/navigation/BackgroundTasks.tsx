import type { ReactNode } from 'react';
import { BackupTask } from '../features/backup/components/BackupTask';
import { RestoreOfferTask } from '../features/backup/components/RestoreOfferTask';
import { FileCleanupTask } from '../features/media/components/FileCleanupTask';
import { EntitlementVerifier } from '../features/subscription/components/EntitlementVerifier';
import { AlertsTask } from '../features/todos/components/AlertsTask';

/** Work that continues on every screen. Some of it navigates, so it waits for the navigator. */
export function BackgroundTasks(): ReactNode {
  return (
    <>
      <AlertsTask />
      <EntitlementVerifier />
      <BackupTask />
      <RestoreOfferTask />
      <FileCleanupTask />
    </>
  );
}
