import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { DialogCard } from './DialogCard';

interface PickerDialogProps {
  title: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** Frames an inline picker with Cancel and Done. */
export function PickerDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: PickerDialogProps): ReactNode {
  return (
    <DialogCard title={title} onDismiss={onCancel}>
      <View style={styles.picker}>{children}</View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          label="Cancel"
          onPress={onCancel}
          style={styles.button}
        />
        <Button size="small" label="Done" onPress={onConfirm} style={styles.button} />
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
