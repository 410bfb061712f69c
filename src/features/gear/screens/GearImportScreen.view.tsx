import Feather from 'lucide-react-native/icons/feather';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import {
  FileImportLayout,
  type FilePromptContent,
} from '../../../components/common/FileImportLayout';
import type { FileImportState } from '../../../hooks/useFileImport';
import type { IsoDate } from '../../../utils/dates';
import { GearImportPreview, type GearCsvFile } from '../components/GearImportPreview';
import type { GearFields } from '../utils/gearForm';

const PROMPT: FilePromptContent = {
  icon: FileSpreadsheet,
  title: 'Bring your gear list',
  message: 'Choose a CSV file. You’ll check every item before anything is added.',
  tips: [
    {
      icon: Feather,
      title: 'From LighterPack',
      message: 'Choose Share, then Export to CSV.',
    },
    {
      icon: Table,
      title: 'From a spreadsheet',
      message:
        'Save it as CSV UTF-8 with a Name column. Quantity, Weight, Category and Required date are optional.',
    },
  ],
};

interface GearImportScreenViewProps {
  state: FileImportState<GearCsvFile>;
  defaultRequiredDate: IsoDate;
  onPickFile(): void;
  onImport(items: GearFields[]): void;
  onClose(): void;
}

export function GearImportScreenView({
  defaultRequiredDate,
  onImport,
  ...layoutProps
}: GearImportScreenViewProps): ReactNode {
  return (
    <FileImportLayout
      {...layoutProps}
      title="Import gear"
      prompt={PROMPT}
      renderPreview={file => (
        <GearImportPreview
          file={file}
          defaultRequiredDate={defaultRequiredDate}
          onImport={onImport}
        />
      )}
    />
  );
}
