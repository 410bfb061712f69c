import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeContext';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  opacities,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const FOREGROUND_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // A disabled primary button often says what is missing, so its label stays legible.
  const isMuted = isDisabled && variant === 'primary';
  const color = isMuted ? 'label' : FOREGROUND_COLORS[variant];
  const disabledStyle = isMuted ? styles.muted : styles.disabled;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], isDisabled && disabledStyle, style]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : styles.pressed}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={size === 'large' ? 'button' : 'bodyStrong'}
        color={color}
        align="center"
        maxFontSizeMultiplier={size === 'large' ? MAX_FONT_SCALE : MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  large: {
    minHeight: sizes.control,
    borderRadius: radii.lg,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  small: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    gap: 6,
  },
  primary: { backgroundColor: colors.primaryFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
  link: { backgroundColor: 'transparent' },
  primaryPressed: { backgroundColor: colors.primaryFillPressed },
  pressed: { backgroundColor: colors.raised },
  muted: { backgroundColor: colors.border },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
