import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  topControls: { pointerEvents: 'box-none' },
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  hint: { paddingTop: spacing.lg },
  sheetPadding: { paddingHorizontal: spacing.lg },
}));
