import { create } from 'zustand';

interface BackupStore {
  isRunning: boolean;
  /** Incrementing it restarts the backup task, which runs at once. */
  restartCount: number;
}

/** Connects the backup task to the screens. */
export const useBackupStore = create<BackupStore>(() => ({ isRunning: false, restartCount: 0 }));

export function restartBackup(): void {
  useBackupStore.setState(state => ({ restartCount: state.restartCount + 1 }));
}
