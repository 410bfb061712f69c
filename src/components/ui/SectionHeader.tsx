import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing, type Tone } from '../../theme/tokens';
import { Badge } from './Badge';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  tone?: Tone;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  count,
  tone = 'primary',
  trailing,
  style,
}: SectionHeaderProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && <Badge label={formatNumber(count)} tone={tone} />}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
});
