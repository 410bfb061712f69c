import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={styles.icon}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
