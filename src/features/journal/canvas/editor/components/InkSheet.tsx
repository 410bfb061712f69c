import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../../../components/modals/Sheet';
import { canvasColors, spacing } from '../../../../../theme/tokens';
import { isPenTool } from '../../model/drag';
import { type Brush } from '../../model/elements';
import { useEditor, useEditorState } from '../state/editor';
import { applyColor, useActiveStyle } from '../state/styleCommands';
import { BrushPicker } from './BrushPicker';
import { INK_NAMES, InkSwatch, type InkName } from './InkSwatch';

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
      {activeBrush && <BrushPicker selectedBrush={activeBrush} onSelect={selectBrush} />}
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
