import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { canvasColors, fonts, themes } from '../../../../../theme/tokens';
import type { GestureState } from '../hooks/useGestureState';
import { useEditor } from '../state/editor';

const FONT_SIZE = 22;
const HINTS = {
  moments: 'Draw, write or add a photo.\nPinch to zoom in for small print.',
  shapes: 'Pick a tool below to add\nstars, arrows and callouts.',
};

interface EmptyPageHintProps {
  gestureState: GestureState;
  scale: number;
}

/** Disappears at the first touch. */
export function EmptyPageHint({ gestureState: { drag }, scale }: EmptyPageHintProps): ReactNode {
  const { type, backgroundType } = useEditor().canvas;
  const animatedStyle = useAnimatedStyle(() => ({ opacity: drag.get() ? 0 : 1 }));
  const color =
    backgroundType === 'nightSky' ? canvasColors.inks.periwinkle : themes.light.colors.muted;

  return (
    backgroundType !== 'canvas' && (
      <Animated.View style={[styles.container, animatedStyle]}>
        <Text
          allowFontScaling={false}
          style={[styles.hint, { color, fontSize: FONT_SIZE * scale }]}
        >
          {HINTS[type]}
        </Text>
      </Animated.View>
    )
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  hint: { fontFamily: fonts.handwriting, textAlign: 'center' },
});
