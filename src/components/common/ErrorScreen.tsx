import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { Screen } from './Screen';

const TEXTS = {
  unexpected: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  unreadableDatabase: {
    title: 'Couldn’t open your trips',
    message: 'Nothing was changed or deleted. Free up some storage space, then try again.',
  },
  newerDatabase: {
    title: 'Update Ridgenote',
    message:
      'Your trips were saved by a newer version. They are untouched and will open after you update.',
  },
};

interface ErrorScreenProps {
  cause: keyof typeof TEXTS;
  onRetry(): void;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<IconTile icon={TriangleAlert} tone="warning" size={64} />}
          {...TEXTS[cause]}
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
