import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../theme/tokens';
import { findPreviewUri, type FilterPreview } from '../utils/filterPreviews';
import { PHOTO_FILTERS, type PhotoFilter } from '../utils/photoFilters';

interface FilterStripProps {
  previews: readonly FilterPreview[];
  selectedFilter: PhotoFilter;
  isDisabled: boolean;
  onSelect(filter: PhotoFilter): void;
}

export const FilterStrip = memo(function FilterStrip({
  previews,
  selectedFilter,
  isDisabled,
  onSelect,
}: FilterStripProps): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Filter" style={styles.strip}>
      {PHOTO_FILTERS.map(filter => {
        const isSelected = filter === selectedFilter;
        return (
          <Touchable
            key={filter.label}
            role="radio"
            aria-label={filter.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(filter)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <Image
                source={findPreviewUri(previews, filter, 'thumbnail')}
                cachePolicy="memory"
                aria-hidden
                style={styles.thumbnail}
              />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'muted'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {filter.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
  option: { flex: 1, maxWidth: 46, gap: spacing.xs },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  thumbnail: { height: 60, borderRadius: radii.sm, backgroundColor: colors.raised },
}));
