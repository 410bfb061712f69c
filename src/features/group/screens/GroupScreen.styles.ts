import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  savedMembers: { paddingVertical: spacing.xs },
  empty: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  templatesButton: { flexGrow: 1 },
  messagesButton: { flexGrow: 4 },
});
