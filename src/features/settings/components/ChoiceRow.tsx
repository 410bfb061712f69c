import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  /** Shows the effect of the selected option. */
  example?: string;
};

export function ChoiceRow<Value extends string>({
  example,
  ...controlProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="input">{controlProps.label}</Text>
        {example !== undefined && (
          <Text variant="detail" color="muted">
            {example}
          </Text>
        )}
      </View>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
