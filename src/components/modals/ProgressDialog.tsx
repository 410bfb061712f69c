import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { DialogCard } from './DialogCard';

interface ProgressDialogProps {
  title: string;
  message?: string;
  /** From 0 to 1; omit it when the duration is unknown. */
  fraction?: number;
}

/** Blocks the screen during long work. It cannot be dismissed. */
export function ProgressDialog({ title, message, fraction }: ProgressDialogProps): ReactNode {
  const { colors } = useTheme();
  return (
    <DialogCard
      title={title}
      icon={<ActivityIndicator color={colors.primary} aria-hidden />}
      onDismiss={() => {}}
    >
      {message !== undefined && (
        <Text variant="detail" color="muted">
          {message}
        </Text>
      )}
      {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
    </DialogCard>
  );
}
