import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  trips: { flexGrow: 0, flexShrink: 0 },
  tripsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  emptyContent: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: sizes.topBar,
  },
});
