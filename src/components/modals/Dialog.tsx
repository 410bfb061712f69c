import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { DialogCard } from './DialogCard';
import type { DialogOptions } from './dialogs';

const ICONS = {
  info: { icon: Info, tone: 'primary' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  danger: { icon: TriangleAlert, tone: 'danger' },
} as const;

interface DialogProps extends DialogOptions {
  onClose(value: string | null): void;
}

export function Dialog({ type, title, message, buttons, onClose }: DialogProps): ReactNode {
  const isRow = buttons.length === 2;
  return (
    <DialogCard title={title} icon={<IconTile {...ICONS[type]} />} onDismiss={() => onClose(null)}>
      <Text color="label">{message}</Text>
      <View style={[styles.buttons, isRow && styles.buttonRow]}>
        {buttons.map(({ value, label, variant }) => (
          <Button
            key={value}
            size="small"
            variant={variant}
            label={label}
            onPress={() => onClose(value)}
            style={isRow && styles.rowButton}
          />
        ))}
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
  // The two buttons stack when a label needs more than its share of the row.
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
