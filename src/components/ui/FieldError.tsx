import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 6 },
  message: { flex: 1 },
});
