import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
  header: { alignItems: 'center' },
  appName: { marginTop: spacing.md },
});
