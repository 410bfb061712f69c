import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ProgressDialog } from '../../../components/modals/ProgressDialog';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import type { CountedLimit } from '../../subscription/utils/limits';
import { CardScreen } from '../components/CardScreen';
import { FactRow } from '../components/FactRow';
import { RowGroup } from '../components/RowGroup';
import { TripContentsCard, type TripContents } from '../components/TripContentsCard';

interface TripImportScreenViewProps {
  /** From 0 to 1 while the file is read, otherwise null. */
  progress: number | null;
  failureMessage: string | null;
  onClose(): void;
  onChooseFile(): void;
}

export function TripImportScreenView(props: TripImportScreenViewProps): ReactNode {
  const { progress, failureMessage, onClose, onChooseFile } = props;
  return (
    <CardScreen
      title="Import trip"
      leading="close"
      onBack={onClose}
      failure={{ title: 'Nothing was imported or changed', message: failureMessage }}
      footer={<Button icon={FolderOpen} label="Choose file" onPress={onChooseFile} />}
    >
      <EmptyState
        illustration={<IconTile icon={FolderArchive} size={64} />}
        title="Open a trip file"
        message="Choose a zip file made with Export trip. Its plan, journal and photos all come with it."
      />
      <RowGroup>
        <FactRow
          icon={Copy}
          title="Already have the trip?"
          message="You can keep both copies or replace yours."
        />
        <FactRow
          icon={ShieldCheck}
          title="Nothing is dropped"
          message="On Free, anything past the limits comes in read-only."
        />
      </RowGroup>
      {progress !== null && (
        <ProgressDialog
          title="Unpacking your trip"
          message="Keep Ridgenote open."
          fraction={progress}
        />
      )}
    </CardScreen>
  );
}

interface ImportedTripViewProps extends TripContents {
  /** The free limit that makes the trip, or part of it, read-only. */
  exceededLimit: CountedLimit | null;
  onClose(): void;
  onOpenTrip(): void;
  onUpgrade(limit: CountedLimit): void;
}

export function ImportedTripView(props: ImportedTripViewProps): ReactNode {
  const { trip, counts, exceededLimit, onClose, onOpenTrip, onUpgrade } = props;
  return (
    <CardScreen
      title="Import trip"
      leading="close"
      onBack={onClose}
      footer={
        <>
          {exceededLimit && (
            <ReadOnlyBanner limit={exceededLimit} onUpgrade={() => onUpgrade(exceededLimit)} />
          )}
          <Button label="Open trip" onPress={onOpenTrip} />
        </>
      }
    >
      <RowGroup>
        <FactRow
          icon={CircleCheck}
          tone="success"
          title="Trip imported"
          message="Everything in the file is on this phone."
        />
      </RowGroup>
      <TripContentsCard trip={trip} counts={counts} />
    </CardScreen>
  );
}
