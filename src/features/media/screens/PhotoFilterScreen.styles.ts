import { StyleSheet } from 'react-native';
import { photoColors, spacing } from '../../../theme/tokens';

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
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  buttonRow: { flexDirection: 'row' },
  retakeButton: { paddingHorizontal: spacing.xl },
  saveButton: { flex: 1 },
});
