import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  /** Muted text after the value. */
  detail?: string;
  placeholder?: string;
  icon: LucideIcon;
  onPress(): void;
  /** Makes the value optional: a clear button then replaces the icon. */
  onClear?(): void;
}

/** A field whose value is chosen in a picker. */
export function SelectField({
  value,
  detail,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const separator = hasLargeText ? '\n' : ' · ';
  const isClearable = onClear !== undefined && value !== null;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.button, isClearable && styles.clearableButton]}
      >
        <Text
          variant="input"
          color={value === null ? 'muted' : 'text'}
          numberOfLines={hasLargeText ? 3 : 2}
          style={styles.value}
        >
          {value ?? placeholder}
          {detail !== undefined && (
            <Text variant="input" color="muted">
              {separator + detail}
            </Text>
          )}
        </Text>
        {!isClearable && <Icon icon={icon} color="muted" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          label={`Clear ${fieldProps.label.toLowerCase()}`}
          color="muted"
          iconSize={18}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  clearableButton: { paddingRight: 0 },
  value: { flex: 1 },
});
