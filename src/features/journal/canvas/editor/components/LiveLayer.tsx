import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { canvasColors } from '../../../../../theme/tokens';
import { isPenTool, type DragContext } from '../../model/drag';
import { getPreviewPath } from '../../model/dragPreview';
import type { Brush } from '../../model/elements';
import { getCorners } from '../../model/geometry';
import { getPolygonPath } from '../../model/pathData';
import { getLineStyle } from '../../model/toolDrags';
import { getSelectionColor } from '../../rendering/colors';
import { getBrushStyle, getStarStyle, ROUND_ENDS, type InkStyle } from '../../rendering/inkPaths';
import { PageSvg, type PageProjection } from '../../rendering/PageSvg';
import { ERASER_RADIUS } from '../hooks/useDragHandlers';
import type { GestureState } from '../hooks/useGestureState';
import { useEditor, useEditorState } from '../state/editor';

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** Wide enough to cover the widest pen. */
const ERASED_INK_MASK_WIDTH = 8;

/** `guideStyle` is for what is not ink: the selection box, a resized frame and the eraser. */
function getPreviewStyle(
  { tool, style, selection }: DragContext,
  brush: Brush,
  guideStyle: InkStyle,
  scale: number,
): InkStyle {
  const payload = selection?.element?.payload;
  switch (tool) {
    case 'select':
      return payload && 'strokeWidth' in payload ? getBrushStyle('pen', payload) : guideStyle;
    case 'eraser':
      return { ...guideStyle, strokeWidth: (2 * ERASER_RADIUS) / scale, strokeOpacity: 0.25 };
    case 'star':
      return getStarStyle(style.color);
    default:
      return getBrushStyle(isPenTool(tool) ? brush : 'pen', getLineStyle(style));
  }
}

/** Fades the ink that the eraser will remove when the finger lifts. */
function ErasedInkMask({ erasedPath }: Pick<GestureState, 'erasedPath'>): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: erasedPath.get() }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={canvasColors.paper}
      strokeOpacity={0.85}
      strokeWidth={ERASED_INK_MASK_WIDTH}
      {...ROUND_ENDS}
    />
  );
}

interface LiveLayerProps {
  projection: PageProjection;
  context: DragContext;
  gestureState: GestureState;
}

/** Draws what follows the finger, from the UI thread, and marks each element of a multiple selection. */
export const LiveLayer = memo(function LiveLayer({
  projection,
  context,
  gestureState,
}: LiveLayerProps): ReactNode {
  const { drag, dragStartTime, pendingPaths, erasedPath } = gestureState;
  const brush = useEditorState(state => state.brush);
  const selection = useEditorState(state => state.selection);
  const hasPreview = useEditorState(
    state => state.tool !== 'select' || state.selectionDrag !== null,
  );
  const color = getSelectionColor(useEditor().canvas);
  const guideStyle = {
    stroke: color,
    strokeWidth: 1 / projection.scale,
    fill: color,
    fillOpacity: 0.08,
  };

  const animatedProps = useAnimatedProps(() => {
    const currentDrag = drag.get();
    const activePath =
      currentDrag && dragStartTime.get() !== null ? getPreviewPath(currentDrag, context) : '';
    return { d: pendingPaths.get().join('') + activePath };
  });

  return (
    <PageSvg projection={projection}>
      {selection.length > 1 && (
        <Path
          d={selection.map(element => getPolygonPath(getCorners(element))).join('')}
          {...guideStyle}
          strokeOpacity={0.45}
        />
      )}
      {context.tool === 'eraser' && <ErasedInkMask erasedPath={erasedPath} />}
      {hasPreview && (
        <AnimatedPath
          testID="live-ink"
          animatedProps={animatedProps}
          {...getPreviewStyle(context, brush, guideStyle, projection.scale)}
          {...ROUND_ENDS}
        />
      )}
    </PageSvg>
  );
});
