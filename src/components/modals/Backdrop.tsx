import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { durationsMs } from '../../theme/tokens';

interface BackdropProps {
  onPress(): void;
}

export function Backdrop({ onPress }: BackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
