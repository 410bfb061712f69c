import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { canvasColors, radii, spacing, typography } from '../../../../../theme/tokens';
import { getRulerAngle } from '../../model/toolDrags';
import type { GestureState } from '../hooks/useGestureState';

// Only an input's text can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Shows the angle of the ruler line that is being drawn. */
export function RulerAngle({ gestureState }: { gestureState: GestureState }): ReactNode {
  const { drag, dragStartTime } = gestureState;
  const text = useDerivedValue(() => {
    const currentDrag = drag.get();
    return currentDrag && !currentDrag.isTap && dragStartTime.get() !== null
      ? `${getRulerAngle(currentDrag)}°`
      : '';
  });
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: '' }));
  const animatedStyle = useAnimatedStyle(() => ({ opacity: text.get() === '' ? 0 : 1 }));

  return (
    <Animated.View aria-hidden style={[styles.badge, animatedStyle]}>
      <AnimatedTextInput
        testID="ruler-angle"
        readOnly
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={styles.text}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: canvasColors.selection,
    pointerEvents: 'none',
  },
  text: {
    width: 64,
    height: 32,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.button.fontFamily,
    fontSize: typography.button.fontSize,
    color: canvasColors.inks.white,
  },
});
