import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing, type ColorName } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The outline, label and error of a form field. The label's backing assumes a `card` background. */
export function FieldFrame({
  label,
  error,
  isFocused = false,
  style,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = error !== undefined;
  const validLabelColor: ColorName = isFocused ? 'primary' : 'label';

  return (
    <View style={style}>
      <Text
        aria-hidden
        variant="caption"
        color={hasError ? 'danger' : validLabelColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]}>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '90%',
    marginLeft: 10,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
