import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface SignInStepProps {
  title: string;
  message: ReactNode;
  children: ReactNode;
}

export function SignInStep({ title, message, children }: SignInStepProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl },
  header: { gap: spacing.xs },
});
