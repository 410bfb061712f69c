import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { GearCategory, GearItem } from '../../../database/schema/gearItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing, type AccentName } from '../../../theme/tokens';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';
import { listCategoryTotals, sumGearWeights } from '../utils/gearWeights';

interface FilterOption {
  category: GearCategory | null;
  label: string;
  icon: LucideIcon;
  accent?: AccentName;
  itemCount: number;
  totalGrams: number;
}

function listFilterOptions(items: readonly GearItem[]): FilterOption[] {
  const { totalGrams } = sumGearWeights(items);
  return [
    { category: null, label: 'All gear', icon: LayoutGrid, itemCount: items.length, totalGrams },
    ...listCategoryTotals(items).map(total => ({
      ...total,
      ...CATEGORY_APPEARANCES[total.category],
    })),
  ];
}

interface CategoryFilterSheetProps {
  items: readonly GearItem[];
  selectedCategory: GearCategory | null;
  onSelect(category: GearCategory | null): void;
  onClose(): void;
}

/** Lists the categories in use with their weights, heaviest first. */
export function CategoryFilterSheet({
  items,
  selectedCategory,
  onSelect,
  onClose,
}: CategoryFilterSheetProps): ReactNode {
  const styles = useStyles();
  const { formatCount, formatWeight } = useFormatters();

  return (
    <Sheet title="Categories" onClose={onClose}>
      <View role="radiogroup">
        {listFilterOptions(items).map(
          ({ category, label, icon, accent, itemCount, totalGrams }) => {
            const isSelected = category === selectedCategory;
            const countText = formatCount(itemCount, 'item');
            const weightText = totalGrams > 0 ? formatWeight(totalGrams) : 'No weight';
            return (
              <Touchable
                key={label}
                role="radio"
                aria-label={`${label}, ${countText}, ${weightText}`}
                aria-checked={isSelected}
                onPress={() => onSelect(category)}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <IconTile icon={icon} accent={accent} />
                <View style={styles.text}>
                  <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
                    {label}
                  </Text>
                  <Text variant="caption" color="muted">
                    {countText}
                  </Text>
                </View>
                {isSelected && <Icon icon={Check} color="primary" size={18} />}
                <Text variant="detail" color="label">
                  {weightText}
                </Text>
              </Touchable>
            );
          },
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}));
