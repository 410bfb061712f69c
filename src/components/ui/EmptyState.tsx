import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface EmptyStateProps {
  /** A picture, or an `IconTile` of size 64. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Stands in for content that is absent, failed to load or needs a permission. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
  style,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radii.xl,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm },
});
