import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { opacities, radii, shadows, sizes, type ColorName } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
  /** Draws a raised disc, for use over a map or a photo. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 22,
  isFloating = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFloating && styles.floating, isDisabled && styles.disabled, style]}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  disabled: { opacity: opacities.disabled },
}));
