import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  form: { gap: spacing.md, borderRadius: radii.xl },
  confirmButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
