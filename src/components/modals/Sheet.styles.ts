import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';

export const useSheetStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
    marginBottom: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.card },
  // The height of a button at the largest font scale.
  footerSpace: { height: sizes.control + spacing.sm },
  listContent: { flex: 1 },
}));
