import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { useUser } from '../../../hooks/useUser';
import { spacing } from '../../../theme/tokens';
import { useHasCloudBackup } from '../../media/hooks/useHasCloudBackup';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { useAttachTripsPrompt } from '../hooks/useAttachTripsPrompt';
import { useAccountBackup, useTripBackups } from '../hooks/useBackupQueries';
import { restartBackup } from '../hooks/useBackupStore';
import { BACKUP_NOTICES } from '../utils/backupNotices';
import type { BackupStatus } from '../utils/backupStatus';

function renderBanner(status: BackupStatus, label: string, onPress: () => void): ReactNode {
  return <Banner {...BACKUP_NOTICES[status]} action={{ label, onPress }} style={styles.banner} />;
}

function AccountBackupBanner({ accountId }: { accountId: string }): ReactNode {
  const navigation = useNavigation();
  const { isSessionExpired } = useUser();
  const accountBackup = useAccountBackup(accountId);
  const trips = useTripBackups(accountId);
  const promptUpgrade = useUpgradePrompt();
  const promptAttachTrips = useAttachTripsPrompt();
  const undecidedTrips = trips.filter(
    trip => trip.status === 'otherAccount' && !accountBackup?.declinedTripIds.includes(trip.id),
  );

  if (isSessionExpired) {
    return renderBanner('sessionExpired', 'Sign in', () => navigation.navigate('SignIn'));
  }
  if (accountBackup?.failure === 'plusRequired') {
    return renderBanner('plusRequired', 'Upgrade', () =>
      promptUpgrade({ limit: 'cloudBackup', onUpgraded: restartBackup }),
    );
  }
  if (accountBackup?.failure === 'quotaExceeded') {
    return renderBanner('quotaExceeded', 'Details', () => navigation.navigate('Backup'));
  }
  if (trips.some(trip => trip.status === 'conflict')) {
    return renderBanner('conflict', 'Review', () => navigation.navigate('Backup'));
  }
  if (undecidedTrips.length > 0) {
    return renderBanner('otherAccount', 'Review', () => promptAttachTrips(undecidedTrips));
  }
  return null;
}

/** Shows a Plus subscriber why the backup has stopped, when only they can resume it. */
export function BackupBanner(): ReactNode {
  const { accountId } = useUser();
  const hasPlus = useHasCloudBackup();
  return hasPlus && accountId !== null ? <AccountBackupBanner accountId={accountId} /> : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
