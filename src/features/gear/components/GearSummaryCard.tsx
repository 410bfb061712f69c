import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme/tokens';
import type { GearFields } from '../utils/gearForm';
import { listCategoryTotals, sumGearWeights } from '../utils/gearWeights';
import { PackedRing } from './PackedRing';
import { WeightBreakdown } from './WeightBreakdown';

interface FigureProps {
  label: string;
  value: string;
  suffix: string;
  align: 'left' | 'right';
}

function Figure({ label, value, suffix, align }: FigureProps): ReactNode {
  return (
    <View accessible aria-label={`${label} ${value} ${suffix}`} style={styles.figure}>
      <Text variant="caption" color="muted" align={align}>
        {label}
      </Text>
      <Text variant="heading" align={align}>
        {value}
        <Text variant="input" color="muted">{` ${suffix}`}</Text>
      </Text>
    </View>
  );
}

interface GearSummaryCardProps {
  /** At least one. */
  items: readonly Omit<GearFields, 'requiredDate'>[];
}

export const GearSummaryCard = memo(function GearSummaryCard({
  items,
}: GearSummaryCardProps): ReactNode {
  const { formatNumber, formatWeightParts } = useFormatters();
  const hasLargeText = useHasLargeText();
  const packedCount = items.filter(item => item.packed).length;
  const weights = sumGearWeights(items);
  const hasWeights = weights.totalGrams > 0;
  const { amount, unit } = formatWeightParts(weights.baseGrams);

  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.figures}>
        {!hasLargeText && <PackedRing fraction={packedCount / items.length} />}
        <Figure
          label="Packed"
          value={formatNumber(packedCount)}
          suffix={`of ${formatNumber(items.length)}`}
          align="left"
        />
        {hasWeights && <Figure label="Base weight" value={amount} suffix={unit} align="right" />}
      </View>
      {hasWeights ? (
        <WeightBreakdown weights={weights} categoryTotals={listCategoryTotals(items)} />
      ) : (
        <Text variant="caption" color="muted">
          Add weights to your items to see your base weight.
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  figure: { flexGrow: 1 },
});
