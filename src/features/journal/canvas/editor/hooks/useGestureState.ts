import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Drag } from '../../model/drag';
import type { Point } from '../../model/geometry';
import type { Viewport } from '../../model/viewport';

interface PinchStart {
  viewport: Viewport;
  touches: readonly Point[];
}

interface PauseTimer {
  id: ReturnType<typeof setTimeout>;
  /** Where the finger was when the timer started. */
  position: Point;
}

/** What changes with each pointer move. It lives on the UI thread, so a move renders nothing. */
export interface GestureState {
  /** When the drag in progress started, or null when there is none. */
  dragStartTime: SharedValue<number | null>;
  /** The latest drag. It is kept after the finger lifts, until React has drawn its result. */
  drag: SharedValue<Drag | null>;
  /** The previews of finished drags that React has not drawn yet, oldest first. */
  pendingPaths: SharedValue<string[]>;
  /** The ink that the eraser has touched in this drag. */
  erasedPath: SharedValue<string>;
  pinchStart: SharedValue<PinchStart | null>;
  pauseTimer: SharedValue<PauseTimer | null>;
}

export function useGestureState(): GestureState {
  const dragStartTime = useSharedValue<number | null>(null);
  const drag = useSharedValue<Drag | null>(null);
  const pendingPaths = useSharedValue<string[]>([]);
  const erasedPath = useSharedValue('');
  const pinchStart = useSharedValue<PinchStart | null>(null);
  const pauseTimer = useSharedValue<PauseTimer | null>(null);
  return useMemo(
    () => ({ dragStartTime, drag, pendingPaths, erasedPath, pinchStart, pauseTimer }),
    [dragStartTime, drag, pendingPaths, erasedPath, pinchStart, pauseTimer],
  );
}
