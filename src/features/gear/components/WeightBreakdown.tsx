import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing, type AccentName } from '../../../theme/tokens';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';
import type { CategoryTotal, GearWeights } from '../utils/gearWeights';

const NAMED_SEGMENT_COUNT = 4;

interface Segment {
  label: string;
  accent: AccentName;
  grams: number;
}

/** Returns the heaviest categories, then the remainder. Other shares its color, so it joins it. */
function listSegments(categoryTotals: readonly CategoryTotal[]): Segment[] {
  const segments = categoryTotals
    .filter(total => total.totalGrams > 0)
    .map(total => ({ ...CATEGORY_APPEARANCES[total.category], grams: total.totalGrams }));
  if (segments.length <= NAMED_SEGMENT_COUNT + 1) {
    return segments;
  }
  const { accent } = CATEGORY_APPEARANCES.other;
  const namedSegments = segments
    .filter(segment => segment.accent !== accent)
    .slice(0, NAMED_SEGMENT_COUNT);
  const remainder = segments.filter(segment => !namedSegments.includes(segment));
  const grams = remainder.reduce((sum, segment) => sum + segment.grams, 0);
  return [...namedSegments, { label: `${remainder.length} more`, accent, grams }];
}

interface WeightBreakdownProps {
  weights: GearWeights;
  /** Heaviest first. */
  categoryTotals: readonly CategoryTotal[];
}

export function WeightBreakdown({ weights, categoryTotals }: WeightBreakdownProps): ReactNode {
  const styles = useStyles();
  const { accents } = useTheme();
  const { formatWeight } = useFormatters();
  const hasLargeText = useHasLargeText();
  const segments = listSegments(categoryTotals);
  const isLegendJustified = segments.length >= NAMED_SEGMENT_COUNT && !hasLargeText;
  const totals = [
    { label: 'Worn', grams: weights.wornGrams },
    { label: 'Consumable', grams: weights.consumableGrams },
    { label: 'Total', grams: weights.totalGrams },
  ];

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={segments
          .map(({ label, grams }) => `${label} ${formatWeight(grams)}`)
          .join(', ')}
        style={styles.bar}
      >
        {segments.map(({ label, accent, grams }) => (
          <View
            key={label}
            style={[
              styles.segment,
              { width: `${(100 * grams) / weights.totalGrams}%`, backgroundColor: accents[accent] },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={[styles.line, !isLegendJustified && styles.unjustifiedLine]}>
        {segments.map(({ label, accent }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor: accents[accent] }]} />
            <Text variant="caption" color="label">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.line, styles.totals]}>
        {totals.map(({ label, grams }) => (
          <Text key={label} variant="caption" color="muted">
            {label} <Text variant="captionStrong">{formatWeight(grams)}</Text>
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  segment: { minWidth: spacing.xs, flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  unjustifiedLine: { justifyContent: 'flex-start', columnGap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  totals: { paddingTop: 10, borderTopWidth: 1, borderColor: colors.border },
}));
