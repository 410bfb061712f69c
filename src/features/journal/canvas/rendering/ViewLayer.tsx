import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layOutCallout, layOutText } from '../model/elementLayout';
import type { ViewElement } from '../model/elements';
import { PAGE_RECT } from '../model/geometry';
import { getCalloutCornerRadius } from '../model/shapePaths';
import { getBackingColor } from './colors';
import { FramedImage } from './FramedImage';
import { Handwriting } from './Handwriting';
import { LinedPanel } from './LinedPanel';
import { usePageResources } from './PageResources';
import { getFrameStyle } from './viewStyles';

/** iOS backs each text with a bitmap of its size, so a higher scale is reached by a transform. */
const MAX_LAYOUT_SCALE = 4;

interface ElementViewProps {
  element: ViewElement;
  scale: number;
}

function ElementContent({ element, scale }: ElementViewProps): ReactNode {
  const { linedSettings } = usePageResources();
  const { width } = element;

  switch (element.kind) {
    case 'image':
      return <FramedImage image={element} scale={scale} />;
    case 'linedPanel':
      return <LinedPanel panel={element} settings={linedSettings} scale={scale} />;
    case 'text': {
      const { text, color } = element.payload;
      return (
        <View accessible role="img" aria-label={`Text: ${text}`}>
          <Handwriting block={layOutText(element)} width={width} color={color} scale={scale} />
        </View>
      );
    }
    case 'callout': {
      const { text, color } = element.payload;
      const bodyStyle = {
        borderRadius: getCalloutCornerRadius(element) * scale,
        backgroundColor: getBackingColor(color),
      };
      return (
        <View
          accessible
          role="img"
          aria-label={`Callout: ${text || 'empty'}`}
          style={[styles.callout, bodyStyle]}
        >
          <Handwriting
            block={layOutCallout(element)}
            width={width}
            color={color}
            scale={scale}
            align="center"
          />
        </View>
      );
    }
  }
}

const ElementView = memo(function ElementView({
  element,
  scale,
  isHidden,
}: ElementViewProps & { isHidden: boolean }): ReactNode {
  return (
    <View style={[getFrameStyle(element, scale), isHidden && styles.hidden]}>
      <ElementContent element={element} scale={scale} />
    </View>
  );
});

interface ViewLayerProps {
  elements: readonly ViewElement[];
  scale: number;
  /** These elements stay mounted, so that their images need not load again. */
  hiddenIds?: ReadonlySet<string>;
}

/** Draws photos, panels and text, each above the one before it. */
export function ViewLayer({ elements, scale, hiddenIds }: ViewLayerProps): ReactNode {
  const layoutScale = Math.min(scale, MAX_LAYOUT_SCALE);
  const layerStyle = {
    width: PAGE_RECT.width * layoutScale,
    height: PAGE_RECT.height * layoutScale,
    transform: [{ scale: scale / layoutScale }],
  };
  return (
    <View style={[styles.layer, layerStyle]}>
      {elements.map(element => (
        <ElementView
          key={element.id}
          element={element}
          scale={layoutScale}
          isHidden={hiddenIds?.has(element.id) ?? false}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  callout: { flex: 1, justifyContent: 'center' },
});
