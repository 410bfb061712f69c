import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '../../model/geometry';
import { getFitViewport, type Viewport } from '../../model/viewport';

interface ViewportState {
  /** What React has drawn the page for. It catches up when the fingers rest or lift. */
  viewport: Viewport;
  /** Follows the fingers on the UI thread. */
  liveViewport: SharedValue<Viewport>;
  zoom: number;
  commitViewport(viewport: Viewport): void;
  resetViewport(): void;
}

export function useViewport(size: Size): ViewportState {
  const fitViewport = useMemo(() => getFitViewport(size), [size]);
  const liveViewport = useSharedValue(fitViewport);
  const [committed, setCommitted] = useState({ size, viewport: fitViewport });
  const viewport = committed.size === size ? committed.viewport : fitViewport;
  const commitViewport = useCallback(
    (nextViewport: Viewport) => setCommitted({ size, viewport: nextViewport }),
    [size],
  );

  useEffect(() => liveViewport.set(fitViewport), [liveViewport, fitViewport]);

  return {
    viewport,
    liveViewport,
    zoom: viewport.scale / fitViewport.scale,
    commitViewport,
    resetViewport() {
      liveViewport.set(fitViewport);
      commitViewport(fitViewport);
    },
  };
}
