import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  list: { paddingBottom: sizes.listEndPadding },
  listHeader: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  noMatches: { margin: spacing.lg },
});
