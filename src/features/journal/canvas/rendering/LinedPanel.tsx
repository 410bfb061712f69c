import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinedSettings } from '../../../../database/schema/linedSettings';
import { canvasColors } from '../../../../theme/tokens';
import { layOutPanel, PANEL_PADDING } from '../model/elementLayout';
import type { ElementDraft } from '../model/elements';
import { Handwriting } from './Handwriting';
import { getPaperShadow } from './viewStyles';

interface LinedPanelProps {
  panel: ElementDraft<'linedPanel'>;
  settings: Omit<LinedSettings, 'rowId'>;
  /** Points per page unit. */
  scale: number;
}

/** Draws `panel` at its size. The parent positions and rotates it. */
export function LinedPanel({ panel, settings, scale }: LinedPanelProps): ReactNode {
  const { story, height, upwardGrowth, lineOffsets } = layOutPanel(panel, settings.spacing);
  const lineWidth = panel.width - 2 * PANEL_PADDING.horizontal;
  const panelStyle = {
    width: panel.width * scale,
    height: height * scale,
    marginTop: -upwardGrowth * scale,
    paddingTop: PANEL_PADDING.top * scale,
    paddingLeft: PANEL_PADDING.horizontal * scale,
    borderRadius: 3 * scale,
    boxShadow: getPaperShadow(scale),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Lined panel: ${panel.payload.text || 'empty'}`}
      style={[styles.panel, panelStyle]}
    >
      {lineOffsets.map((offset, index) => (
        <View
          key={index}
          testID="panel-line"
          style={{
            position: 'absolute',
            left: PANEL_PADDING.horizontal * scale,
            top: offset * scale,
            width: lineWidth * scale,
            height: settings.thickness * scale,
            backgroundColor:
              settings.alternate && index % 2 === 1 ? settings.secondColor : settings.primaryColor,
          }}
        />
      ))}
      <Handwriting block={story} width={lineWidth} color={panel.payload.color} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: canvasColors.panel },
});
