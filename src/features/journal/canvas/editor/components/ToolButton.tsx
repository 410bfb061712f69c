import type { LucideIcon } from 'lucide-react-native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../../components/ui/Icon';
import { Text } from '../../../../../components/ui/Text';
import { Touchable } from '../../../../../components/ui/Touchable';
import { createStyles } from '../../../../../theme/createStyles';
import { radii, sizes, spacing } from '../../../../../theme/tokens';

/** Eight labels share the width of the smallest phone. */
export const MAX_TOOL_FONT_SCALE = 1.15;

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  /** Undefined for a button that acts at once instead of becoming the active tool. */
  isSelected?: boolean;
  /** Shows that pressing the button again opens options. */
  hasOptions?: boolean;
  onPress(): void;
}

export function ToolButton({
  icon,
  label,
  isSelected,
  hasOptions = false,
  onPress,
}: ToolButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'label';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hasOptions ? 'Opens the pen styles and all inks' : undefined}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TOOL_FONT_SCALE}
      >
        {label}
      </Text>
      {hasOptions && (
        <View style={styles.optionsIndicator}>
          <Icon icon={ChevronUp} color={color} size={11} strokeWidth={3.5} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primaryFill },
  optionsIndicator: { position: 'absolute', top: 3, left: 5 },
}));
