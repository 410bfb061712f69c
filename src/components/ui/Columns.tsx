import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/tokens';

interface ColumnsProps {
  style?: StyleProp<ViewStyle>;
  /** One child per column. */
  children: ReactNode;
}

/** Lays out fields or buttons at equal widths, and stacks them under large text. */
export function Columns({ style, children }: ColumnsProps): ReactNode {
  const isRow = !useHasLargeText();
  return (
    <View style={[styles.columns, isRow && styles.row, style]}>
      {Children.map(
        children,
        child => child && <View style={isRow && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
