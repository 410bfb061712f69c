import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
      {...props}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create(typography);
