import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../../../components/modals/Sheet';
import { canvasColors, spacing } from '../../../../../theme/tokens';
import { isPenTool } from '../../model/drag';
import { BRUSHES, type Brush } from '../../model/elements';
import { useEditor, useEditorState } from '../state/editor';
import { applyColor, useActiveStyle } from '../state/styleCommands';
import { INK_NAMES, InkSwatch, type InkName } from './InkSwatch';
import { ToolButton } from './ToolButton';

export const BRUSH_OPTIONS: Record<Brush, { icon: LucideIcon; label: string }> = {
  pen: { icon: Pencil, label: 'Solid' },
  highlighter: { icon: Highlighter, label: 'Highlighter' },
  dashed: { icon: CircleDashed, label: 'Dashed' },
  filled: { icon: PaintBucket, label: 'Filled' },
};

/** Offers every ink and, for a pen, its styles. A choice closes it. */
export function InkSheet({ onClose }: { onClose(): void }): ReactNode {
  const editor = useEditor();
  const { color } = useActiveStyle();
  const activeBrush = useEditorState(state => (isPenTool(state.tool) ? state.brush : null));

  function selectBrush(brush: Brush): void {
    editor.store.setState({ brush });
    onClose();
  }

  function selectInk(name: InkName): void {
    applyColor(editor, canvasColors.inks[name]);
    onClose();
  }

  return (
    <Sheet title={activeBrush ? 'Pen and ink' : 'Ink'} onClose={onClose}>
      {activeBrush && (
        <View role="radiogroup" aria-label="Pen style" style={styles.grid}>
          {BRUSHES.map(brush => (
            <View key={brush} style={styles.cell}>
              <ToolButton
                {...BRUSH_OPTIONS[brush]}
                isSelected={brush === activeBrush}
                onPress={() => selectBrush(brush)}
              />
            </View>
          ))}
        </View>
      )}
      <View role="radiogroup" aria-label="Ink" style={styles.grid}>
        {INK_NAMES.map(name => (
          <View key={name} style={styles.cell}>
            <InkSwatch
              name={name}
              isSelected={canvasColors.inks[name] === color}
              onPress={() => selectInk(name)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '25%' },
});
