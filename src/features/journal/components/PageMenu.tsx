import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import type { Canvas } from '../../../database/schema/canvases';
import type { JournalPage } from '../utils/journalPages';

interface PageMenuProps extends JournalPage {
  onEditDetails(canvas: Canvas): void;
  onDuplicate(canvas: Canvas): void;
  onExport(canvas: Canvas): void;
  onDelete(canvas: Canvas): void;
  onClose(): void;
}

export function PageMenu({
  canvas,
  isReadOnly,
  onEditDetails,
  onDuplicate,
  onExport,
  onDelete,
  onClose,
}: PageMenuProps): ReactNode {
  return (
    <ActionSheet
      title={canvas.title}
      actions={[
        {
          label: 'Rename or change day',
          icon: Pencil,
          isDisabled: isReadOnly,
          onPress: () => onEditDetails(canvas),
        },
        { label: 'Duplicate page', icon: CopyPlus, onPress: () => onDuplicate(canvas) },
        { label: 'Export as image', icon: Share, onPress: () => onExport(canvas) },
        { label: 'Delete page', icon: Trash, isDestructive: true, onPress: () => onDelete(canvas) },
      ]}
      onClose={onClose}
    />
  );
}
