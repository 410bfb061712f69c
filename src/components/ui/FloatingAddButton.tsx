import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { createStyles } from '../../theme/createStyles';
import { radii, shadows, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingAddButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
}

/** Floats over a list, which ends with `sizes.listEndPadding` to clear it. */
export function FloatingAddButton({
  label,
  onPress,
  icon = Plus,
}: FloatingAddButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon icon={icon} color="onPrimary" size={26} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
  },
  pressed: { backgroundColor: colors.primaryFillPressed },
}));
