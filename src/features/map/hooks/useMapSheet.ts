import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useKeyboardTop } from '../../../hooks/useKeyboardTop';

export const SNAP_INDEX = { header: 0, half: 1, full: 2 } as const;

const HALF_HEIGHT_FRACTION = 0.46;
/** Keeps the snap points ascending when large text makes the header tall. */
const MIN_SNAP_DISTANCE = 24;

export interface MapSheetState {
  containerHeight: number;
  /** The sheet's height at each `SNAP_INDEX`. */
  snapHeights: [header: number, half: number, full: number];
  snapIndex: number;
  /** The height of the map that the sheet covers. Above half height the map stays as it was. */
  mapInset: number;
  /** The part of the sheet below the container's edge or the keyboard. Its lists pad their end by this. */
  hiddenHeight: number;
  setSnapIndex(snapIndex: number): void;
  onContainerLayout(event: LayoutChangeEvent): void;
  onHeaderLayout(event: LayoutChangeEvent): void;
}

interface MapSheetOptions {
  /** The sheet rises no higher than this distance from the top. */
  topInset: number;
  /** Identifies what the sheet shows. The sheet returns to half height when it changes. */
  contentKey: string;
  /** The sheet shows the results of the focused field, so it rises above an open keyboard. */
  isSearching: boolean;
}

/**
 * Sizes a sheet whose container starts at the top of the screen. The sheet library avoids the
 * keyboard only for its own input component, which the search field above the map cannot be.
 */
export function useMapSheet({ topInset, contentKey, isSearching }: MapSheetOptions): MapSheetState {
  const keyboardTop = useKeyboardTop();
  const isTyping = isSearching && keyboardTop !== null;
  const [containerHeight, setContainerHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(MIN_SNAP_DISTANCE);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEX.half);
  const [previous, setPrevious] = useState({ contentKey, isTyping });

  if (contentKey !== previous.contentKey || isTyping !== previous.isTyping) {
    setPrevious({ contentKey, isTyping });
    setSnapIndex(isTyping ? SNAP_INDEX.full : SNAP_INDEX.half);
  }

  const halfHeight = Math.max(
    Math.round(containerHeight * HALF_HEIGHT_FRACTION),
    headerHeight + MIN_SNAP_DISTANCE,
  );
  const fullHeight = Math.max(containerHeight - topInset, halfHeight + MIN_SNAP_DISTANCE);
  const snapHeights = useMemo<MapSheetState['snapHeights']>(
    () => [headerHeight, halfHeight, fullHeight],
    [fullHeight, halfHeight, headerHeight],
  );
  const height = snapHeights[snapIndex] ?? halfHeight;
  const keyboardOverlap = keyboardTop === null ? 0 : Math.max(0, containerHeight - keyboardTop);

  return {
    containerHeight,
    snapHeights,
    snapIndex,
    mapInset: Math.min(height, halfHeight),
    hiddenHeight: fullHeight - height + keyboardOverlap,
    setSnapIndex,
    onContainerLayout: event => setContainerHeight(event.nativeEvent.layout.height),
    onHeaderLayout: event =>
      setHeaderHeight(Math.max(event.nativeEvent.layout.height, MIN_SNAP_DISTANCE)),
  };
}
