import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../../../../components/modals/ActionSheet';
import { copySelection, pasteClipboard, useHasClipboardContent } from '../state/clipboard';
import { useEditor, useEditorState, useHasUnsavedEdits, useIsPageEmpty } from '../state/editor';
import { selectAll } from '../state/selectionCommands';

interface EditorMenuProps {
  onEditDetails(): void;
  onExport(): void;
  onDelete(): void;
  onClose(): void;
}

export function EditorMenu({
  onEditDetails,
  onExport,
  onDelete,
  onClose,
}: EditorMenuProps): ReactNode {
  const editor = useEditor();
  const isEmpty = useIsPageEmpty();
  const hasSelection = useEditorState(state => state.selection.length > 0);
  const hasClipboardContent = useHasClipboardContent();
  const hasUnsavedEdits = useHasUnsavedEdits();

  const editActions: SheetAction[] = [
    {
      icon: SquareDashedMousePointer,
      label: 'Select all',
      isDisabled: isEmpty,
      onPress: () => selectAll(editor),
    },
    {
      icon: Copy,
      label: 'Copy',
      isDisabled: !hasSelection,
      onPress: () => copySelection(editor),
    },
    {
      icon: ClipboardPaste,
      label: 'Paste',
      isDisabled: !hasClipboardContent,
      onPress: () => pasteClipboard(editor),
    },
    { icon: Pencil, label: 'Rename or change day', onPress: onEditDetails },
  ];
  const actions: SheetAction[] = [
    ...(editor.isReadOnly ? [] : editActions),
    // An export is drawn from the database, so it would lack the unsaved edits.
    { icon: Share, label: 'Export as image', isDisabled: hasUnsavedEdits, onPress: onExport },
    { icon: Trash, label: 'Delete page', isDestructive: true, onPress: onDelete },
  ];

  return <ActionSheet title={editor.canvas.title} actions={actions} onClose={onClose} />;
}
