import { BackupTask } from '../../features/backup/components/BackupTask';
import { RestoreOfferTask } from '../../features/backup/components/RestoreOfferTask';
import { BackupScreen } from '../../features/backup/screens/BackupScreen';
import { RestoreScreen } from '../../features/backup/screens/RestoreScreen';
import { TripExportScreen } from '../../features/backup/screens/TripExportScreen';
import { TripImportScreen } from '../../features/backup/screens/TripImportScreen';
import type { FeatureRoutes } from './featureRoutes';

export const backupRoutes: FeatureRoutes = {
  screens: {
    Backup: BackupScreen,
    Restore: RestoreScreen,
    TripExport: TripExportScreen,
    TripImport: TripImportScreen,
  },
  tasks: [BackupTask, RestoreOfferTask],
};
