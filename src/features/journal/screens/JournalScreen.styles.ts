import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, minHeight: sizes.touchTarget + spacing.xs },
  emptyContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
