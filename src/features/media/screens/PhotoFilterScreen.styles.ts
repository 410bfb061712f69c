import { StyleSheet } from 'react-native';
import { photoColors, sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: 'center' },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
    backgroundColor: photoColors.scrim,
  },
  buttons: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  retakeButton: { maxWidth: '50%', paddingHorizontal: spacing.xl },
  saveButton: { flex: 1 },
  unreadable: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: sizes.topBar,
  },
});
