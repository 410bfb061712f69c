import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/tokens';

/** The height of the purchase buttons, reserved so that nothing moves when they load. */
const ACTIONS_HEIGHT = 120;

export const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  details: {
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  closeButton: { position: 'absolute', left: spacing.md, marginTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: { minHeight: ACTIONS_HEIGHT, justifyContent: 'center' },
}));
