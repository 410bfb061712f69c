import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ProgressDialog } from '../../../components/modals/ProgressDialog';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/RowGroup';
import { CardScreen } from '../components/CardScreen';
import { FactRow } from '../components/FactRow';
import { TripContentsCard, type TripContents } from '../components/TripContentsCard';

interface TripExportScreenViewProps extends TripContents {
  /** From 0 to 1 while the file is written, otherwise null. */
  progress: number | null;
  failureMessage: string | null;
  onClose(): void;
  onExport(): void;
}

export function TripExportScreenView(props: TripExportScreenViewProps): ReactNode {
  const { trip, counts, progress, failureMessage, onClose, onExport } = props;
  return (
    <CardScreen
      title="Export trip"
      leading="close"
      onBack={onClose}
      failure={{ title: 'Couldn’t export this trip', message: failureMessage }}
      footer={<Button icon={Share} label="Share trip file" onPress={onExport} />}
    >
      <TripContentsCard trip={trip} counts={counts} />
      <RowGroup>
        <FactRow
          icon={FolderArchive}
          title="The whole trip in one file"
          message="Keep it somewhere other than this phone. Import it from Settings."
        />
        <FactRow
          icon={Users}
          title="Contacts are left out"
          message="Your group’s names and numbers stay on this phone."
        />
      </RowGroup>
      {progress !== null && (
        <ProgressDialog
          title="Packing your trip"
          message="Keep Ridgenote open."
          fraction={progress}
        />
      )}
    </CardScreen>
  );
}
