import { createStyles } from '../../../theme/createStyles';
import { radii, shadows, spacing } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  previewBackground: { backgroundColor: colors.page },
  preview: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  frame: {
    padding: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  image: { width: '100%', borderRadius: radii.md },
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
