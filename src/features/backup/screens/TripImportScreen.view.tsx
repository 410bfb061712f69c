import Copy from 'lucide-react-native/icons/copy';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import {
  FileImportLayout,
  type FilePromptContent,
} from '../../../components/common/FileImportLayout';
import type { FileImportState } from '../../../hooks/useFileImport';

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
  return (
    <FileImportLayout {...props} title="Import trip" prompt={PROMPT} renderPreview={() => null} />
  );
}
