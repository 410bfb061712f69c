import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { spacing } from '../../../theme/tokens';

/** Fills the remaining height, and scrolls when the card is taller. */
export function CenteredEmptyState(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
