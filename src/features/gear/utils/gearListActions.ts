import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import type { SheetAction } from '../../../components/modals/ActionSheet';

interface GearListActionOptions {
  isEmpty: boolean;
  isReadOnly: boolean;
  onImport(): void;
  onCopy(): void;
  onExport(): void;
}

/** Returns the actions on the whole list, for the trip menu and the empty state. */
export function buildGearListActions(options: GearListActionOptions): SheetAction[] {
  return [
    {
      label: 'Import CSV',
      description: 'From LighterPack or a spreadsheet',
      icon: FileDown,
      isDisabled: options.isReadOnly,
      onPress: options.onImport,
    },
    {
      label: 'Copy from another trip',
      description: 'Start from a list you already have',
      icon: Copy,
      isDisabled: options.isReadOnly,
      onPress: options.onCopy,
    },
    {
      label: 'Export CSV',
      description: options.isEmpty
        ? 'A blank template to fill in'
        : 'For LighterPack or a spreadsheet',
      icon: Share,
      onPress: options.onExport,
    },
  ];
}
