import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import type { ButtonProps } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { BackupStatusCard, type BackupUsage } from '../components/BackupStatusCard';
import { CardScreen } from '../components/CardScreen';
import { FactRow } from '../components/FactRow';
import { TripBackupRow } from '../components/TripBackupRow';
import { getMediaProgress, type BackupStatus } from '../utils/backupStatus';
import type { TripWithBackupStatus } from '../utils/tripBackupStatus';

interface BackupScreenViewProps {
  status: BackupStatus;
  usage: BackupUsage | null;
  trips: readonly TripWithBackupStatus[];
  isWifiOnly: boolean;
  onBack(): void;
  onSignIn(): void;
  onUpgrade(): void;
  onBackUp(): void;
  onChangeWifiOnly(isWifiOnly: boolean): void;
  onOpenRestore(): void;
  onReviewTrip(trip: TripWithBackupStatus): void;
}

export function BackupScreenView(props: BackupScreenViewProps): ReactNode {
  const { status, usage, trips, isWifiOnly } = props;
  const signInAction = { label: 'Sign in', onPress: props.onSignIn };
  const retryAction = { label: 'Retry', onPress: props.onBackUp };
  const actions: Partial<Record<BackupStatus, ButtonProps>> = {
    plusRequired: { label: 'Upgrade to Plus', onPress: props.onUpgrade },
    signedOut: signInAction,
    sessionExpired: signInAction,
    pending: { label: 'Back up now', onPress: props.onBackUp },
    network: retryAction,
    quotaExceeded: retryAction,
    unexpected: retryAction,
    failed: retryAction,
  };

  return (
    <CardScreen title="Cloud backup" onBack={props.onBack}>
      <BackupStatusCard
        status={status}
        mediaProgress={getMediaProgress(trips)}
        usage={usage}
        action={actions[status]}
      />
      <RowGroup>
        <SwitchRow
          icon={Wifi}
          label="Wi-Fi only"
          description="Don’t back up over mobile data"
          isOn={isWifiOnly}
          onChange={props.onChangeWifiOnly}
        />
        <ListRow
          icon={CloudDownload}
          label="Restore trips"
          description="Also works after Plus ends"
          onPress={props.onOpenRestore}
        />
      </RowGroup>
      {status !== 'plusRequired' && trips.length > 0 && (
        <RowGroup title="Trips">
          {trips.map(trip => (
            <TripBackupRow key={trip.id} trip={trip} onReview={props.onReviewTrip} />
          ))}
        </RowGroup>
      )}
      <RowGroup title="How it works">
        <FactRow
          icon={CloudUpload}
          title="Uploaded to your account"
          message="Trip details, gear, to-dos, waypoints, routes, journal pages, photos and map snapshots."
        />
        <FactRow
          icon={Smartphone}
          title="Stays on this phone"
          message="Your group’s names and numbers, and your settings."
        />
        <FactRow
          icon={Trash}
          title="Deleting"
          message="What you delete here is deleted from the backup too."
        />
        <FactRow
          icon={FolderArchive}
          title="A copy of your own"
          message="Export trip, in a trip’s menu, saves it as one file. It’s free for everyone."
        />
      </RowGroup>
    </CardScreen>
  );
}
