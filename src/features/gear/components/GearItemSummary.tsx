import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing, type ColorName } from '../../../theme/tokens';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';
import type { GearFields } from '../utils/gearForm';

export function listFlagLabels(item: Pick<GearFields, 'worn' | 'consumable'>): string[] {
  return [...(item.worn ? ['Worn'] : []), ...(item.consumable ? ['Consumable'] : [])];
}

interface GearItemSummaryProps {
  item: Omit<GearFields, 'requiredDate'>;
  caption: string;
  captionColor?: ColorName;
}

/** An item's category, name, quantity and weight, for a row of the list or of an import preview. */
export function GearItemSummary({
  item,
  caption,
  captionColor = 'muted',
}: GearItemSummaryProps): ReactNode {
  const { formatWeight } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { icon, accent } = CATEGORY_APPEARANCES[item.category];
  const weight = item.weightGrams !== null && (
    <Text variant="detail" color="label">
      {formatWeight(item.weightGrams * item.quantity)}
    </Text>
  );

  return (
    <View style={styles.summary}>
      {!hasLargeText && <IconTile icon={icon} accent={accent} size={32} />}
      <View style={styles.text}>
        <View style={styles.title}>
          <Text
            variant="bodyStrong"
            color={item.packed ? 'muted' : 'text'}
            numberOfLines={hasLargeText ? 4 : 2}
            style={[styles.name, item.packed && styles.packedName]}
          >
            {item.name}
          </Text>
          <Text variant="detail" color="muted">{`×${item.quantity}`}</Text>
        </View>
        <Text variant="caption" color={captionColor}>
          {caption}
          {listFlagLabels(item).map(label => (
            <Text key={label} variant="caption" color="muted">{` · ${label}`}</Text>
          ))}
        </Text>
        {hasLargeText && weight}
      </View>
      {!hasLargeText && weight}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.sm },
  text: { flex: 1 },
  title: { flexDirection: 'row', gap: 6 },
  name: { flexShrink: 1 },
  packedName: { textDecorationLine: 'line-through' },
});
