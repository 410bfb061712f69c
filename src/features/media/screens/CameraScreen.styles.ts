import { StyleSheet } from 'react-native';
import { opacities, photoColors, radii, sizes, spacing, themes } from '../../../theme/tokens';

const { colors } = themes.dark;

export const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewfinder: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  flash: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: photoColors.scrim,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  sideButton: { width: sizes.control, height: sizes.control, backgroundColor: colors.raised },
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: photoColors.foreground,
  },
  shutter: {
    width: 62,
    height: 62,
    borderRadius: radii.pill,
    backgroundColor: photoColors.foreground,
  },
  disabled: { opacity: opacities.disabled },
});
