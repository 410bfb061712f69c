import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chunk } from '../model/document';
import { layOutCallout, layOutText } from '../model/elementLayout';
import { isInk, type CanvasElement } from '../model/elements';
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

/** A callout's body and text are a view; its outline is ink. */
type ViewElement = CanvasElement<'text' | 'image' | 'linedPanel' | 'callout'>;

function hasView(element: CanvasElement): element is ViewElement {
  return !isInk(element) || element.kind === 'callout';
}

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
  chunks: readonly Chunk[];
  scale: number;
  /** These elements stay mounted, so that their images need not load again. */
  hiddenIds?: ReadonlySet<string>;
}

const ViewChunk = memo(function ViewChunk({
  chunk,
  scale,
  hiddenIds,
}: Omit<ViewLayerProps, 'chunks'> & { chunk: Chunk }): ReactNode {
  return chunk.elements
    .filter(hasView)
    .map(element => (
      <ElementView
        key={element.id}
        element={element}
        scale={scale}
        isHidden={hiddenIds?.has(element.id) ?? false}
      />
    ));
});

/** Draws the photos, panels and text of `chunks`. */
export function ViewLayer({ chunks, scale, hiddenIds }: ViewLayerProps): ReactNode {
  const layoutScale = Math.min(scale, MAX_LAYOUT_SCALE);
  const layerStyle = {
    width: PAGE_RECT.width * layoutScale,
    height: PAGE_RECT.height * layoutScale,
    transform: [{ scale: scale / layoutScale }],
  };
  return (
    <View style={[styles.layer, layerStyle]}>
      {chunks.map(chunk => (
        <ViewChunk key={chunk.index} chunk={chunk} scale={layoutScale} hiddenIds={hiddenIds} />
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
