import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  notice: { marginVertical: 'auto' },
  trips: { gap: spacing.sm },
  progress: { gap: spacing.sm },
});
