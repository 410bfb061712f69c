import { StyleSheet } from 'react-native';
import { opacities, sizes, spacing, themes } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  // A long caption scrolls, so that the image keeps most of the screen.
  description: { flexGrow: 0, maxHeight: '25%' },
  caption: { paddingHorizontal: spacing.lg },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  upload: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  toolbar: { flexDirection: 'row', borderTopWidth: 1, borderColor: themes.dark.colors.border },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
});
