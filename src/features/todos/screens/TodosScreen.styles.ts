import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  listContent: { paddingBottom: sizes.listEndPadding },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1 },
  fullWidthTitle: { minWidth: '100%' },
  todayButton: { paddingHorizontal: spacing.sm },
  empty: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
});
