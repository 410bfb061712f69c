import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../gradient';

export function Gradient({ colors, locations }: GradientProps): ReactNode {
  return <LinearGradient colors={[...colors]} locations={[...locations]} style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
