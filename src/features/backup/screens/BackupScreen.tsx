import type { ReactNode } from 'react';
import { usePreferences, useUpdatePreferences } from '../../../hooks/usePreferences';
import { useUser } from '../../../hooks/useUser';
import type { RootScreenProps } from '../../../navigation/types';
import { useHasCloudBackup } from '../../media/hooks/useHasCloudBackup';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { useAttachTripsPrompt } from '../hooks/useAttachTripsPrompt';
import { useAccountBackup, useConnectionBlocker, useTripBackups } from '../hooks/useBackupQueries';
import { restartBackup, useBackupStore } from '../hooks/useBackupStore';
import { useConflictPrompt } from '../hooks/useConflictPrompt';
import { getBackupStatus } from '../utils/backupStatus';
import { BackupScreenView } from './BackupScreen.view';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const { accountId, isSessionExpired } = useUser();
  const hasPlus = useHasCloudBackup();
  const isRunning = useBackupStore(state => state.isRunning);
  const connectionBlocker = useConnectionBlocker();
  const accountBackup = useAccountBackup(accountId);
  const trips = useTripBackups(accountId);
  const { isBackupWifiOnly } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const promptUpgrade = useUpgradePrompt();
  const promptAttachTrips = useAttachTripsPrompt();
  const promptConflict = useConflictPrompt();
  const status = getBackupStatus({
    accountId,
    isSessionExpired,
    hasPlus,
    isRunning,
    connectionBlocker,
    failure: accountBackup?.failure ?? null,
    trips,
  });

  return (
    <BackupScreenView
      status={status}
      usage={accountBackup}
      trips={trips}
      isWifiOnly={isBackupWifiOnly}
      onBack={() => navigation.goBack()}
      onSignIn={() => navigation.navigate('SignIn')}
      onUpgrade={() => promptUpgrade({ limit: 'cloudBackup', onUpgraded: restartBackup })}
      onBackUp={restartBackup}
      onChangeWifiOnly={isWifiOnly => updatePreferences({ isBackupWifiOnly: isWifiOnly })}
      onOpenRestore={() => navigation.navigate('Restore', {})}
      onReviewTrip={trip =>
        trip.status === 'conflict' ? promptConflict(trip) : promptAttachTrips([trip])
      }
    />
  );
}
