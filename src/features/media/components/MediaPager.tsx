import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { useFormatters } from '../../../hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';
import { ZoomableImage } from './ZoomableImage';

interface MediaPagerProps {
  assets: readonly MediaAsset[];
  index: number;
  onIndexChange(index: number): void;
}

/** Pages through images by swipe or by its two buttons. */
export function MediaPager({ assets, index, onIndexChange }: MediaPagerProps): ReactNode {
  const { formatNumber } = useFormatters();
  const listRef = useRef<FlashListRef<MediaAsset>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function showImage(nextIndex: number): void {
    listRef.current?.scrollToOffset({ offset: nextIndex * width, animated: false });
    onIndexChange(nextIndex);
  }

  return (
    <>
      <View style={styles.pages} onLayout={event => setSize(event.nativeEvent.layout)}>
        {width > 0 && (
          <FlashList
            // After a deletion the list starts again at `index`.
            key={assets.length}
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={assets}
            initialScrollIndex={index}
            keyExtractor={asset => asset.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <ZoomableImage asset={item} width={width} height={height} />}
            onScroll={event => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
          />
        )}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label="Previous image"
          color="label"
          iconSize={18}
          isDisabled={index === 0}
          onPress={() => showImage(index - 1)}
        />
        <Text
          variant="caption"
          color="label"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatNumber(index + 1)} of {formatNumber(assets.length)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next image"
          color="label"
          iconSize={18}
          isDisabled={index === assets.length - 1}
          onPress={() => showImage(index + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
