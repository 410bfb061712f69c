import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  inputStyle?: TextInputProps['style'];
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  style,
  inputStyle,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} error={error} isFocused={isFocused} style={style}>
      {leading}
      <TextInput
        aria-label={label}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
});
