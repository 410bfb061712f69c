import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  preview: { flex: 1, gap: spacing.md, padding: spacing.lg, backgroundColor: colors.page },
  imageArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { borderRadius: radii.sm },
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
