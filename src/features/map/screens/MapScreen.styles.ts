import { StyleSheet } from 'react-native';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  topControls: { pointerEvents: 'box-none' },
  fill: { flex: 1 },
  panel: { ...StyleSheet.absoluteFill, backgroundColor: colors.card },
  hint: { paddingTop: spacing.lg },
  sheetPadding: { paddingHorizontal: spacing.lg },
}));
