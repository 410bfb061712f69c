import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';
import { sumSizes } from '../archive/archiveLimits';
import { CardScreen } from '../components/CardScreen';
import { RemoteTripRow, type SelectableTrip } from '../components/RemoteTripRow';
import { useBackupFormatters } from '../hooks/useBackupFormatters';
import type { RestoreProgress } from '../hooks/useRestoreTrips';
import { styles } from './RestoreScreen.styles';

const TITLE = 'Restore trips';

const NOTICES = {
  signedOut: {
    illustration: <IconTile icon={LogIn} size={64} />,
    title: 'Sign in to restore',
    message: 'Use the same email address as on the phone that made the backup.',
  },
  offline: {
    illustration: <IconTile icon={CloudOff} tone="neutral" size={64} />,
    title: 'Restoring needs internet',
    message: 'Your backup will show here when you’re back online.',
  },
  failed: {
    illustration: <IconTile icon={CloudAlert} tone="warning" size={64} />,
    title: 'Couldn’t load your backup',
    message: 'Check your connection, then try again.',
  },
  empty: {
    illustration: <IconTile icon={Cloud} size={64} />,
    title: 'Nothing to restore',
    message: 'This account has no backed-up trips. Did you use another email address before?',
  },
};

export type RestoreStatus = keyof typeof NOTICES | 'loading' | 'ready';

interface RestoreScreenViewProps {
  status: RestoreStatus;
  trips: readonly SelectableTrip[];
  /** Why each further trip of the backup cannot be restored. */
  unreadableReasons: readonly string[];
  isOnCellular: boolean;
  progress: RestoreProgress | null;
  failureMessage: string | null;
  onBack(): void;
  onSignIn(): void;
  onReload(): void;
  onSelectTrip(tripId: string, isSelected: boolean): void;
  onRestore(): void;
  onCancel(): void;
}

function RestoreFooter(props: RestoreScreenViewProps): ReactNode {
  const { trips, isOnCellular, progress, onRestore, onCancel } = props;
  const { formatCount } = useFormatters();
  const { formatSize } = useBackupFormatters();
  const selectedTrips = trips.filter(trip => trip.isSelected);

  if (progress) {
    const title = `Restoring ${trips.find(trip => trip.id === progress.tripId)?.name}`;
    return (
      <>
        <Card style={styles.progress}>
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          <ProgressBar label={title} fraction={progress.fraction} />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            Keep this screen open.
          </Text>
        </Card>
        <Button variant="secondary" label="Stop" onPress={onCancel} />
      </>
    );
  }
  if (selectedTrips.length === 0) {
    return <Button label="Choose trips to restore" isDisabled onPress={onRestore} />;
  }
  return (
    <>
      <Text
        variant="caption"
        color={isOnCellular ? 'warning' : 'muted'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        Downloads {formatSize(sumSizes(selectedTrips))} over{' '}
        {isOnCellular ? 'mobile data' : 'Wi-Fi'}
      </Text>
      <Button
        icon={CloudDownload}
        label={`Restore ${formatCount(selectedTrips.length, 'trip')}`}
        onPress={onRestore}
      />
    </>
  );
}

export function RestoreScreenView(props: RestoreScreenViewProps): ReactNode {
  const { status, trips, unreadableReasons, progress, failureMessage, onBack } = props;
  const { colors } = useTheme();

  if (status === 'loading') {
    return (
      <CardScreen title={TITLE} onBack={onBack}>
        <View style={styles.loading}>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <Text color="muted" align="center">
            Looking for your trips
          </Text>
        </View>
      </CardScreen>
    );
  }
  if (status !== 'ready') {
    return (
      <CardScreen title={TITLE} onBack={onBack}>
        <EmptyState {...NOTICES[status]} style={styles.notice}>
          {status === 'signedOut' && <Button label="Sign in" onPress={props.onSignIn} />}
          {status === 'failed' && <Button label="Retry" onPress={props.onReload} />}
          <Button variant="link" size="small" label="Go back" onPress={onBack} />
        </EmptyState>
      </CardScreen>
    );
  }
  return (
    <CardScreen
      title={TITLE}
      onBack={onBack}
      failure={{ title: 'The restore didn’t finish', message: failureMessage }}
      footer={<RestoreFooter {...props} />}
    >
      <View style={styles.trips}>
        {trips.map(trip => (
          <RemoteTripRow
            key={trip.id}
            trip={trip}
            isDisabled={progress !== null}
            onSelect={props.onSelectTrip}
          />
        ))}
        {unreadableReasons.map((reason, index) => (
          <Banner
            key={index}
            tone="warning"
            icon={CloudAlert}
            title="One trip can’t be restored"
            message={reason}
          />
        ))}
      </View>
    </CardScreen>
  );
}
