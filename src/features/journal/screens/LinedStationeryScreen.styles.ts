import { createStyles } from '../../../theme/createStyles';
import { canvasColors, radii, spacing } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  paper: {
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingVertical: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: canvasColors.paper,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  banner: { borderWidth: 1, borderColor: colors.borderSelected },
  card: { gap: spacing.sm, paddingBottom: spacing.md },
}));
