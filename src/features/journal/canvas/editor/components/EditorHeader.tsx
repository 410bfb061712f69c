import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../../../components/ui/IconButton';
import { Text } from '../../../../../components/ui/Text';
import { createStyles } from '../../../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, sizes } from '../../../../../theme/tokens';
import { applyHistoryStep } from '../state/editCommands';
import { useEditor, useEditorState, useHasUnsavedEdits } from '../state/editor';

interface EditorHeaderProps {
  dayLabel: string;
  onBack(): void;
  onOpenMenu(): void;
}

export function EditorHeader({ dayLabel, onBack, onOpenMenu }: EditorHeaderProps): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const hasUndoStep = useEditorState(state => state.history.undo.length > 0);
  const hasRedoStep = useEditorState(state => state.history.redo.length > 0);
  const hasUnsavedEdits = useHasUnsavedEdits();
  const savedStatus = editor.isReadOnly ? 'Read-only' : 'Saved';

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" iconSize={24} onPress={onBack} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {editor.canvas.title}
        </Text>
        <Text
          variant="caption"
          color={hasUnsavedEdits ? 'danger' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {dayLabel} · {hasUnsavedEdits ? 'Not saved' : savedStatus}
        </Text>
      </View>
      {!editor.isReadOnly && (
        <>
          <IconButton
            icon={Undo2}
            label="Undo"
            isDisabled={!hasUndoStep}
            onPress={() => applyHistoryStep(editor, 'undo')}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            isDisabled={!hasRedoStep}
            onPress={() => applyHistoryStep(editor, 'redo')}
          />
        </>
      )}
      <IconButton icon={Ellipsis} label="Page menu" onPress={onOpenMenu} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1 },
}));
