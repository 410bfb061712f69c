import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** The base of every control: a button by default, with visible press feedback. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
