import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  hero: {
    minHeight: 200,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.xl,
  },
  saveButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
