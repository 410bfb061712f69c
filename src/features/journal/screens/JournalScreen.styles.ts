import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  button: { minHeight: sizes.touchTarget + spacing.xs },
  emptyContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
