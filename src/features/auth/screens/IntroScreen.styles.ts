import { StyleSheet } from 'react-native';
import { photoColors, radii, sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: photoColors.ink },
  content: { flexGrow: 1 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  appName: { flex: 1 },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sketch: { flexGrow: 1, minHeight: 160 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  dots: { flexDirection: 'row', gap: 6, marginVertical: spacing.md },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: photoColors.foregroundFaint,
  },
  currentDot: { width: 24, backgroundColor: photoColors.foreground },
  choices: { gap: spacing.xs },
});
