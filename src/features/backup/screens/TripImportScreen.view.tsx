import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import {
  FileImportLayout,
  type FilePromptContent,
} from '../../../components/common/FileImportLayout';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { FileImportState } from '../../../hooks/useFileImport';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import type { CountedLimit } from '../../subscription/utils/limits';
import { CardScreen } from '../components/CardScreen';
import { FactRow } from '../components/FactRow';
import { TripContentsCard, type TripContents } from '../components/TripContentsCard';

const TITLE = 'Import trip';

const PROMPT: FilePromptContent = {
  icon: FolderArchive,
  title: 'Open a trip file',
  message:
    'Choose a zip file made with Export trip. It holds the plan, the journal and every photo.',
  tips: [
    {
      icon: Copy,
      title: 'Already have the trip?',
      message: 'You can keep both copies or replace yours.',
    },
    {
      icon: ShieldCheck,
      title: 'Nothing is dropped',
      message: 'On Free, anything past the limits comes in read-only.',
    },
  ],
};

interface TripImportScreenViewProps {
  state: FileImportState<never>;
  onClose(): void;
  onPickFile(): void;
}

/** A trip file has no preview: `ImportedTripView` follows it. */
export function TripImportScreenView(props: TripImportScreenViewProps): ReactNode {
  return <FileImportLayout {...props} title={TITLE} prompt={PROMPT} renderPreview={() => null} />;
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
      title={TITLE}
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
