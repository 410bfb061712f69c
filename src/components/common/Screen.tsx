import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';

interface ScreenProps {
  background?: 'background' | 'page' | 'card';
  /** The edges to keep clear of the notch and the home indicator. A tab needs only the top. */
  edges?: readonly ('top' | 'bottom')[];
  /** Shrinks the content above the keyboard. Set it on screens with their own text fields. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({
  background = 'background',
  edges = ['top', 'bottom'],
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    backgroundColor: colors[background],
  };

  // Edge-to-edge Android does not resize the window, so both platforms need padding.
  return (
    <View style={[styles.fill, frameStyle]}>
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
