import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { opacities, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  description?: string;
  /** The current setting, shown after the label. */
  value?: string;
  /** A chevron unless given; null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** One line of a menu or a settings group. */
export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  trailing = <Icon icon={ChevronRight} color="muted" size={18} />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
      <View style={styles.text}>
        <Text variant="input" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {value !== undefined && hasLargeText && (
          <Text variant="detail" color="muted">
            {value}
          </Text>
        )}
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && !hasLargeText && (
        <Text variant="detail" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: opacities.disabled },
});
