import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FrameIcon from 'lucide-react-native/icons/frame';
import LayersArrowDown from 'lucide-react-native/icons/layers-arrow-down';
import LayersArrowUp from 'lucide-react-native/icons/layers-arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../../../components/ui/IconButton';
import { createStyles } from '../../../../../theme/createStyles';
import { radii, shadows, sizes, spacing } from '../../../../../theme/tokens';
import { clamp } from '../../../../../utils/clamp';
import type { CanvasElement } from '../../model/elements';
import { isTextual } from '../../model/elementText';
import { getBounds, getCenter, type Size } from '../../model/geometry';
import type { SelectionGeometry } from '../../model/selection';
import { convertToScreen, type Viewport } from '../../model/viewport';
import { copySelection } from '../state/clipboard';
import { isLocked, useEditor, type Editor } from '../state/editor';
import {
  deleteSelection,
  duplicateSelection,
  reorderSelection,
  toggleBorder,
} from '../state/selectionCommands';
import { editText } from '../state/textCommands';

/** Keeps the bar clear of the handles' touch targets. */
const HANDLE_CLEARANCE = sizes.touchTarget / 2;

interface SelectionAction {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function getPrimaryAction(editor: Editor, element: CanvasElement | null): SelectionAction {
  if (element?.kind !== 'image') {
    return { icon: Copy, label: 'Copy', onPress: () => copySelection(editor) };
  }
  const label = element.payload.borderWidth > 0 ? 'Remove border' : 'Add border';
  return { icon: FrameIcon, label, onPress: () => toggleBorder(editor) };
}

/** Lists every action but Delete, which is always offered. */
function listActions(editor: Editor, element: CanvasElement | null): SelectionAction[] {
  if (element && isLocked(editor, element)) {
    return [{ icon: Lock, label: 'Upgrade to edit', onPress: editor.promptPanelUpgrade }];
  }
  const actions = [
    getPrimaryAction(editor, element),
    { icon: CopyPlus, label: 'Duplicate', onPress: () => duplicateSelection(editor) },
    {
      icon: LayersArrowUp,
      label: 'Bring forward',
      onPress: () => reorderSelection(editor, 'forward'),
    },
    {
      icon: LayersArrowDown,
      label: 'Send backward',
      onPress: () => reorderSelection(editor, 'backward'),
    },
  ];
  if (!element || !isTextual(element)) {
    return actions;
  }
  const label = element.kind === 'image' ? 'Edit caption' : 'Edit text';
  return [{ icon: Type, label, onPress: () => editText(editor, element) }, ...actions];
}

interface SelectionActionsProps {
  selection: SelectionGeometry;
  viewport: Viewport;
  size: Size;
}

/** Below the selection, or above it when space runs out, and always on screen. */
function getBarPosition(
  { selection, viewport, size }: SelectionActionsProps,
  buttonCount: number,
): { left: number; top: number } {
  const bounds = getBounds(
    selection.handles.map(handle => convertToScreen(viewport, handle.point)),
  );
  const width = buttonCount * sizes.touchTarget + 2 * spacing.xs;
  const maxTop = size.height - sizes.touchTarget - spacing.xs;
  const topBelow = bounds.y + bounds.height + HANDLE_CLEARANCE;
  const topAbove = bounds.y - HANDLE_CLEARANCE - sizes.touchTarget;
  return {
    left: clamp(getCenter(bounds).x - width / 2, spacing.md, size.width - width - spacing.md),
    top: clamp(topBelow > maxTop && topAbove >= 0 ? topAbove : topBelow, spacing.xs, maxTop),
  };
}

export function SelectionActions(props: SelectionActionsProps): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const actions = listActions(editor, props.selection.element);

  return (
    <View
      role="toolbar"
      aria-label="Selection"
      style={[styles.bar, getBarPosition(props, actions.length + 1)]}
    >
      {actions.map(action => (
        <IconButton key={action.label} {...action} iconSize={20} />
      ))}
      <IconButton
        icon={Trash}
        label="Delete"
        color="danger"
        iconSize={20}
        onPress={() => deleteSelection(editor)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
