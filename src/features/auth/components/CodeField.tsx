import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/ui/FieldError';
import { Text } from '../../../components/ui/Text';
import { TextInput } from '../../../components/ui/TextInput';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/tokens';
import { CODE_LENGTH } from '../utils/signInForm';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

/** One cell per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              isFocused && index === code.length && styles.focusedCell,
              error !== undefined && styles.invalidCell,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
        <TextInput
          aria-label="Code"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  focusedCell: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalidCell: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // iOS sends no touches to a view below opacity 0.01. The tiny font keeps the caret at the end.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, fontSize: 1 },
}));
