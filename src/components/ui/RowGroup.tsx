import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  /** One child per row. */
  children: ReactNode;
}

/** A card of rows with dividers, for a screen with the `page` background. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="detailStrong" color="label" style={styles.text}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="muted" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: spacing.xs, borderRadius: radii.xl },
  divider: { borderTopWidth: 1, borderColor: colors.raised },
}));
