import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Drag } from '../../model/drag';
import { ORIGIN, type Frame } from '../../model/geometry';
import { getDragTransform } from '../../model/selectionDrags';
import { IDENTITY_TRANSFORM, transformPoint } from '../../model/transform';

interface DraggedLayerProps {
  drag: SharedValue<Drag | null>;
  /** The selection's frame when the drag started. */
  frame: Frame;
  scale: number;
  isVisible: boolean;
  children: ReactNode;
}

/** Moves, scales and rotates `children` with the drag, on the UI thread. */
export function DraggedLayer({
  drag,
  frame,
  scale,
  isVisible,
  children,
}: DraggedLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const transform = currentDrag ? getDragTransform(currentDrag, frame) : IDENTITY_TRANSFORM;
    const origin = transformPoint(ORIGIN, transform);
    return {
      transform: [
        { translateX: origin.x * scale },
        { translateY: origin.y * scale },
        { rotate: `${transform.rotation}deg` },
        { scale: transform.scale },
      ],
    };
  });

  return (
    <View aria-hidden collapsable={false} style={[styles.layer, !isVisible && styles.hidden]}>
      <Animated.View style={[styles.layer, animatedStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
  hidden: { opacity: 0 },
});
