import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Grip from 'lucide-react-native/icons/grip';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../../components/ui/Icon';
import { IconButton } from '../../../../../components/ui/IconButton';
import { Text } from '../../../../../components/ui/Text';
import { Touchable } from '../../../../../components/ui/Touchable';
import { createStyles } from '../../../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../../../../theme/tokens';
import { pasteClipboard, useHasClipboardContent } from '../state/clipboard';
import { useEditor, useEditorState, useIsSelectionLocked, type EditorState } from '../state/editor';
import { StripDivider } from './StripDivider';
import { StyleControls } from './StyleControls';
import { MAX_TOOL_FONT_SCALE } from './ToolButton';

const STRIP_HEIGHT = 50;

/** Returns what to say in place of the controls when there is nothing to style. */
function getHint({ tool, selection }: EditorState, isSelectionLocked: boolean): string | null {
  if (isSelectionLocked) {
    return 'Lined panels are read-only on Free.';
  }
  if (tool === 'eraser') {
    return 'Swipe over ink to erase it.';
  }
  return tool === 'select' && selection.length === 0 ? 'Tap or drag a box to select.' : null;
}

function DotGridToggle({ isOn, onPress }: { isOn: boolean; onPress(): void }): ReactNode {
  const styles = useStyles();
  const color = isOn ? 'primary' : 'label';
  return (
    <Touchable
      role="switch"
      aria-label="Dots"
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.toggle, isOn && styles.toggleOn]}
    >
      <Icon icon={Grip} color={color} size={17} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_TOOL_FONT_SCALE}>
        Dots
      </Text>
    </Touchable>
  );
}

interface StyleStripProps {
  onOpenInks(): void;
  onToggleDotGrid(): void;
}

/** Styles the active tool or the selection. Its height is fixed, so that the page never shifts. */
export function StyleStrip({ onOpenInks, onToggleDotGrid }: StyleStripProps): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const isSelectionLocked = useIsSelectionLocked();
  const hint = useEditorState(state => getHint(state, isSelectionLocked));
  const hasClipboardContent = useHasClipboardContent();
  const isMoments = editor.canvas.type === 'moments';

  return (
    <View role="toolbar" aria-label="Style" style={styles.strip}>
      {hint === null ? (
        <StyleControls onOpenInks={onOpenInks} />
      ) : (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </Text>
      )}
      <StripDivider />
      {(!isMoments || (hint !== null && hasClipboardContent)) && (
        <IconButton
          icon={ClipboardPaste}
          label="Paste"
          iconSize={20}
          isDisabled={!hasClipboardContent}
          onPress={() => pasteClipboard(editor)}
        />
      )}
      {isMoments && <DotGridToggle isOn={editor.canvas.dotGrid} onPress={onToggleDotGrid} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  hint: { flex: 1, paddingHorizontal: spacing.lg },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  toggleOn: { backgroundColor: colors.primaryTintStrong },
}));
