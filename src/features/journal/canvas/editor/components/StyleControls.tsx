import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../../components/ui/Button';
import { canvasColors, sizes } from '../../../../../theme/tokens';
import { getCommonValue, SIZE_NAMES } from '../../model/styles';
import { useEditor, useEditorState } from '../state/editor';
import { applyColor, applySize, useActiveStyle } from '../state/styleCommands';
import { InkSwatch, INK_NAMES, type InkName } from './InkSwatch';
import { SizeButton } from './SizeButton';
import { StripDivider } from './StripDivider';

const PAPER_INKS: InkName[] = ['graphite', 'blue', 'rust', 'green'];
const NIGHT_SKY_INKS: InkName[] = ['yellow', 'white', 'periwinkle', 'peach'];
const BORDER_INKS: InkName[] = ['white', 'graphite', 'blue', 'rust'];

/** The active ink replaces the last of `names` when it is not among them. */
function includeActiveInk(names: InkName[], color: string | undefined): InkName[] {
  const activeName = INK_NAMES.find(name => canvasColors.inks[name] === color);
  return activeName && !names.includes(activeName) ? [...names.slice(0, -1), activeName] : names;
}

/** The inks and sizes of the active tool or of the selection. */
export function StyleControls({ onOpenInks }: { onOpenInks(): void }): ReactNode {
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
      <StripDivider />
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

const styles = StyleSheet.create({
  link: {
    flexGrow: SIZE_NAMES.length,
    width: SIZE_NAMES.length * sizes.touchTarget,
    paddingHorizontal: 0,
  },
});
