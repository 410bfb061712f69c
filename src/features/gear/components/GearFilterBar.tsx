import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { SearchField } from '../../../components/ui/SearchField';
import type { GearItem } from '../../../database/schema/gearItems';
import { spacing } from '../../../theme/tokens';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';
import type { GearFilter } from '../utils/gearSections';
import { CategoryFilterSheet } from './CategoryFilterSheet';

const ALL_CATEGORIES = { label: 'All', icon: ListFilter };

interface GearFilterBarProps {
  items: readonly GearItem[];
  filter: GearFilter;
  onChange(filter: GearFilter): void;
}

export function GearFilterBar({ items, filter, onChange }: GearFilterBarProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, icon } = filter.category ? CATEGORY_APPEARANCES[filter.category] : ALL_CATEGORIES;

  return (
    <View style={styles.bar}>
      <SearchField
        label="Search gear"
        value={filter.query}
        onChangeText={query => onChange({ ...filter, query })}
        style={styles.search}
      />
      <Button
        variant={filter.category ? 'primary' : 'secondary'}
        size="small"
        icon={icon}
        label={label}
        accessibilityLabel={`Category filter, ${label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <CategoryFilterSheet
          items={items}
          selectedCategory={filter.category}
          onSelect={category => {
            setIsSheetOpen(false);
            onChange({ ...filter, category });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  button: { maxWidth: '50%' },
});
