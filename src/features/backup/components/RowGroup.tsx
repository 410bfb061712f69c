import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { radii, spacing } from '../../../theme/tokens';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="captionStrong" color="muted" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: spacing.sm, borderRadius: radii.xl },
});
