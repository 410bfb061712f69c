import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PAGE_RECT, type Size } from '../../model/geometry';
import { getSelectionGeometry } from '../../model/selection';
import { getFitScale, getVisibleRect } from '../../model/viewport';
import { createCanvasGesture } from '../createCanvasGesture';
import { useDragHandlers } from '../hooks/useDragHandlers';
import { useGestureState } from '../hooks/useGestureState';
import { useViewport } from '../hooks/useViewport';
import { useEditor, useEditorState, useIsSelectionLocked } from '../state/editor';
import { useToolStyle } from '../state/styleCommands';
import { PageLayers } from './PageLayers';
import { RulerAngle } from './RulerAngle';
import { SelectionActions } from './SelectionActions';
import { SelectionHandles } from './SelectionHandles';
import { ZoomButton } from './ZoomButton';

function ZoomablePage({ size }: { size: Size }): ReactNode {
  const { isReadOnly } = useEditor();
  const tool = useEditorState(state => state.tool);
  const selectedElements = useEditorState(state => state.selection);
  const isDragging = useEditorState(state => state.selectionDrag !== null);
  const isSelectionLocked = useIsSelectionLocked();
  const style = useToolStyle();
  const { viewport, liveViewport, zoom, commitViewport, resetViewport } = useViewport(size);
  const { scale } = viewport;
  const state = useGestureState();
  const handlers = useDragHandlers(state);

  const projection = useMemo(
    () => ({ scale: viewport.scale, visibleRect: getVisibleRect(viewport, size) }),
    [viewport, size],
  );
  const selection = useMemo(
    () => getSelectionGeometry(selectedElements, scale),
    [selectedElements, scale],
  );
  const context = useMemo(
    () => ({ tool, style, selection: isSelectionLocked ? null : selection }),
    [tool, style, selection, isSelectionLocked],
  );
  const gesture = useMemo(
    () =>
      createCanvasGesture({
        state,
        handlers,
        context,
        isReadOnly,
        size,
        liveViewport,
        onViewportChange: commitViewport,
      }),
    [state, handlers, context, isReadOnly, size, liveViewport, commitViewport],
  );

  // The page is laid out at `scale`, which keeps ink sharp, and scaled back to page units. The live
  // transform thus never depends on what React has drawn, and the two cannot be a frame apart.
  const pageStyle = {
    width: PAGE_RECT.width * scale,
    height: PAGE_RECT.height * scale,
    transform: [{ scale: 1 / scale }],
  };
  const liveStyle = useAnimatedStyle(() => {
    const { offset, scale: liveScale } = liveViewport.get();
    return {
      transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale: liveScale }],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="canvas-touch-area" collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.transformedLayer, liveStyle]}>
            <View style={[styles.transformedLayer, pageStyle]}>
              <PageLayers projection={projection} context={context} gestureState={state} />
              {selection && !isDragging && (
                <SelectionHandles
                  selection={selection}
                  scale={scale}
                  isLocked={isSelectionLocked}
                />
              )}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {tool === 'ruler' && <RulerAngle gestureState={state} />}
      <ZoomButton zoom={zoom} onPress={resetViewport} />
      {selection && !isDragging && (
        <SelectionActions selection={selection} viewport={viewport} size={size} />
      )}
    </>
  );
}

/** The page in the space between the bars, with its gestures and its selection. */
export function CanvasSurface(): ReactNode {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isResized = width !== size?.width || height !== size?.height;
    if (isResized && getFitScale({ width, height }) > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View testID="canvas-surface" onLayout={handleLayout} style={styles.surface}>
      {size && <ZoomablePage size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  transformedLayer: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: PAGE_RECT.width,
    height: PAGE_RECT.height,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
