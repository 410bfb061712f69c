import { createContext, use, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE, typography } from '../../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A sheet provides its own input component, which lifts the sheet above the keyboard. */
export const TextInputContext = createContext<{ Input: ComponentType<TextInputProps> }>({
  Input: NativeTextInput,
});

/** An input in the theme's font and colors, without a frame. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { Input } = use(TextInputContext);
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No line height: iOS misplaces the text of a single-line input that has one.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
}));
