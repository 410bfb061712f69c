import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { GEAR_CATEGORIES, type GearCategory } from '../../../database/schema/gearItems';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';

interface CategoryPickerProps {
  value: GearCategory;
  onChange(category: GearCategory): void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const styles = useStyles();
  const { accents } = useTheme();
  const hasLargeText = useHasLargeText();

  return (
    <View>
      <Text aria-hidden variant="caption" color="label">
        Category
      </Text>
      <View role="radiogroup" aria-label="Category" style={styles.grid}>
        {GEAR_CATEGORIES.map(category => {
          const { label, icon: Glyph, accent } = CATEGORY_APPEARANCES[category];
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[
                styles.tile,
                hasLargeText && styles.wideTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <Glyph color={accents[accent]} size={20} aria-hidden />
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'label'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 7,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  wideTile: { flexBasis: '45%' },
  selectedTile: {
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
