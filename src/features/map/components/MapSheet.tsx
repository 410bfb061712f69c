import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { SheetBackground, SheetHandle } from '../../../components/modals/Sheet';
import { Touchable } from '../../../components/ui/Touchable';
import { durationsMs, shadows, sizes, spacing } from '../../../theme/tokens';
import { SNAP_INDEX, type MapSheetState } from '../hooks/useMapSheet';

const ANIMATION_CONFIG = { duration: durationsMs.normal };

// The header is the sheet's drag handle. The library takes the handle as a component, not an element.
const HeaderContext = createContext<ReactNode>(null);

function HeaderHandle(): ReactNode {
  return use(HeaderContext);
}

interface MapSheetProps {
  state: MapSheetState;
  header: ReactNode;
  /** Buttons that follow the sheet's top edge up to half height. */
  floatingButtons: ReactNode;
  /** Scrolls at every height, and leaves vertical drags to the reorderable list. */
  children: ReactNode;
}

export function MapSheet({ state, header, floatingButtons, children }: MapSheetProps): ReactNode {
  const { containerHeight, snapHeights, snapIndex, setSnapIndex, onHeaderLayout } = state;
  const sheetTop = useSharedValue(0);
  const halfHeightTop = containerHeight - snapHeights[SNAP_INDEX.half];
  const isFull = snapIndex === SNAP_INDEX.full;
  const buttonsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), halfHeightTop) - containerHeight }],
  }));

  const handle = (
    <View onLayout={onHeaderLayout}>
      <SheetHandle />
      {header}
      <Touchable
        aria-label={isFull ? 'Collapse sheet' : 'Expand sheet'}
        onPress={() => setSnapIndex(isFull ? SNAP_INDEX.half : snapIndex + 1)}
        style={styles.handleButton}
      />
    </View>
  );

  return (
    <HeaderContext value={handle}>
      <Animated.View aria-hidden={isFull} style={[styles.floatingButtons, buttonsStyle]}>
        {floatingButtons}
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        index={snapIndex}
        snapPoints={snapHeights}
        animateOnMount={false}
        animatedPosition={sheetTop}
        animationConfigs={ANIMATION_CONFIG}
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        backgroundComponent={SheetBackground}
        backgroundStyle={styles.background}
        handleComponent={HeaderHandle}
        onChange={index => setSnapIndex(Math.max(index, SNAP_INDEX.header))}
      >
        {children}
      </BottomSheet>
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  background: { boxShadow: shadows.floating },
  handleButton: {
    position: 'absolute',
    alignSelf: 'center',
    width: 2 * sizes.touchTarget,
    height: sizes.touchTarget,
  },
  floatingButtons: { position: 'absolute', right: spacing.md, bottom: spacing.md, gap: spacing.sm },
});
