import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../../theme/tokens';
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
  const hasLargeText = useHasLargeText();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.strip}
    >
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
            style={[styles.option, hasLargeText && styles.wideOption]}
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
    </ScrollView>
  );
});

const useStyles = createStyles(({ colors }) => ({
  frame: { flexGrow: 0 },
  strip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
  // All eight options fit a 360-point screen; the wide ones scroll.
  option: { width: sizes.touchTarget, gap: spacing.xs },
  wideOption: { width: 64 },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  thumbnail: { height: 60, borderRadius: radii.sm, backgroundColor: colors.raised },
}));
