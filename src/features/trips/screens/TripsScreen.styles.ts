import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  newButton: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  emptyTab: { alignItems: 'center', gap: spacing.md, marginTop: spacing.lg, padding: spacing.xxl },
  emptyContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.touchTarget,
  },
  illustration: { width: '100%', maxWidth: 266, height: 190 },
});
