import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Grip from 'lucide-react-native/icons/grip';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../../components/ui/Button';
import { Icon } from '../../../../../components/ui/Icon';
import { IconButton } from '../../../../../components/ui/IconButton';
import { Text } from '../../../../../components/ui/Text';
import { Touchable } from '../../../../../components/ui/Touchable';
import { createStyles } from '../../../../../theme/createStyles';
import {
  canvasColors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../../../theme/tokens';
import { getCommonValue, SIZE_NAMES } from '../../model/styles';
import { pasteClipboard, useHasClipboardContent } from '../state/clipboard';
import { useEditor, useEditorState, useIsSelectionLocked, type EditorState } from '../state/editor';
import { applyColor, applySize, useActiveStyle } from '../state/styleCommands';
import { InkSwatch, INK_NAMES, type InkName } from './InkSwatch';
import { SizeButton } from './SizeButton';
import { MAX_TOOL_FONT_SCALE } from './ToolButton';

const STRIP_HEIGHT = 50;
const PAPER_INKS: InkName[] = ['graphite', 'blue', 'rust', 'green'];
const NIGHT_SKY_INKS: InkName[] = ['yellow', 'white', 'periwinkle', 'peach'];
const BORDER_INKS: InkName[] = ['white', 'graphite', 'blue', 'rust'];

/** The active ink replaces the last of `names` when it is not among them. */
function includeActiveInk(names: InkName[], color: string | undefined): InkName[] {
  const activeName = INK_NAMES.find(name => canvasColors.inks[name] === color);
  return activeName && !names.includes(activeName) ? [...names.slice(0, -1), activeName] : names;
}

/** Returns what to say in place of the controls when there is nothing to style. */
function getHint({ tool, selection }: EditorState, isSelectionLocked: boolean): string | null {
  if (isSelectionLocked) {
    return 'Lined panels are read-only without a subscription.';
  }
  if (tool === 'eraser') {
    return 'Swipe over strokes and ruler lines to erase them.';
  }
  return tool === 'select' && selection.length === 0
    ? 'Tap items or drag a box to select them.'
    : null;
}

function StyleControls({ onOpenInks }: { onOpenInks(): void }): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const style = useActiveStyle();
  const subject = useEditorState(
    ({ tool, selection }) => getCommonValue(selection.map(element => element.kind)) ?? tool,
  );
  const backgroundInks = editor.canvas.backgroundType === 'nightSky' ? NIGHT_SKY_INKS : PAPER_INKS;

  return (
    <>
      {includeActiveInk(subject === 'image' ? BORDER_INKS : backgroundInks, style.color).map(
        name => {
          const color = canvasColors.inks[name];
          const isSelected = color === style.color;
          return (
            <InkSwatch
              key={name}
              name={name}
              isSelected={isSelected}
              onPress={isSelected ? onOpenInks : () => applyColor(editor, color)}
            />
          );
        },
      )}
      <View style={styles.divider} />
      {subject === 'linedPanel' ? (
        <Button
          variant="link"
          size="small"
          label="Line settings"
          onPress={editor.openLinedStationery}
          style={styles.link}
        />
      ) : (
        SIZE_NAMES.map(size => (
          <SizeButton
            key={size}
            size={size}
            subject={subject === 'text' || subject === 'star' ? subject : 'line'}
            isSelected={size === style.size}
            onPress={() => applySize(editor, size)}
          />
        ))
      )}
    </>
  );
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
      <View style={styles.divider} />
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
  link: { flexGrow: 3, flexShrink: 1, width: 3 * sizes.touchTarget },
  divider: { width: 1, height: 24, marginRight: 1, backgroundColor: colors.border },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  toggleOn: { backgroundColor: colors.primaryTintStrong },
}));
