import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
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
      <Columns>
        <Button variant="secondary" size="small" label="Cancel" onPress={onCancel} />
        <Button size="small" label="Done" onPress={onConfirm} />
      </Columns>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
