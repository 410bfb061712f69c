import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { moveDrag, pauseDrag, startDrag, type Drag, type DragContext } from '../model/drag';
import { getPreviewPath } from '../model/dragPreview';
import { getDistance, type Point, type Size } from '../model/geometry';
import { convertToPage, pinchViewport, type Viewport } from '../model/viewport';
import type { DragHandlers } from './hooks/useDragHandlers';
import type { GestureState } from './hooks/useGestureState';

const PAUSE_TIMEOUT_MS = 300;
/** A finger that stays within this many points of one position is still. */
const PAUSE_TOLERANCE = 4;
/** A second finger that lands within this time belongs to a pinch, so the first draws nothing. */
const PINCH_TIMEOUT_MS = 250;

interface CanvasGestureOptions {
  state: GestureState;
  handlers: DragHandlers;
  context: DragContext;
  /** One finger then pans. */
  isReadOnly: boolean;
  size: Size;
  liveViewport: SharedValue<Viewport>;
  onViewportChange(viewport: Viewport): void;
}

/**
 * Returns the page's one gesture: one finger uses the tool, and two pan and zoom. A worklet
 * captures the functions that it calls when it is created, so each is defined before its first use.
 */
export function createCanvasGesture(options: CanvasGestureOptions): PanGesture {
  const { context, isReadOnly, size, liveViewport, onViewportChange } = options;
  const { dragStartTime, drag, pendingPaths, pinchStart, pauseTimer } = options.state;
  const { onSelectionDragBegin, onErase, onDragFinish, onDragCancel } = options.handlers;

  function getActiveDrag(): Drag | null {
    'worklet';
    return dragStartTime.get() === null ? null : drag.get();
  }

  function handlePause(): void {
    'worklet';
    const activeDrag = getActiveDrag();
    if (activeDrag) {
      drag.set(pauseDrag(activeDrag));
    } else {
      scheduleOnRN(onViewportChange, liveViewport.get());
    }
  }

  function clearPauseTimer(): void {
    'worklet';
    const timer = pauseTimer.get();
    if (timer) {
      clearTimeout(timer.id);
      pauseTimer.set(null);
    }
  }

  function updatePauseTimer(position: Point): void {
    'worklet';
    const timer = pauseTimer.get();
    if (!timer || getDistance(timer.position, position) > PAUSE_TOLERANCE) {
      clearPauseTimer();
      pauseTimer.set({ position, id: setTimeout(handlePause, PAUSE_TIMEOUT_MS) });
    }
  }

  function beginDrag(position: Point): void {
    'worklet';
    const viewport = liveViewport.get();
    drag.set(startDrag(context, convertToPage(viewport, position), viewport.scale));
    dragStartTime.set(Date.now());
  }

  function continueDrag(previousDrag: Drag, position: Point): void {
    'worklet';
    const nextDrag = moveDrag(previousDrag, convertToPage(liveViewport.get(), position));
    drag.set(nextDrag);
    if (nextDrag.kind === 'eraser') {
      scheduleOnRN(onErase, previousDrag.end, nextDrag.end, nextDrag.scale);
    } else if (context.tool === 'select' && previousDrag.isTap && !nextDrag.isTap) {
      scheduleOnRN(onSelectionDragBegin, nextDrag);
    }
  }

  function finishDrag(finishedDrag: Drag): void {
    'worklet';
    dragStartTime.set(null);
    pendingPaths.set([...pendingPaths.get(), getPreviewPath(finishedDrag, context)]);
    scheduleOnRN(onDragFinish, finishedDrag);
  }

  /** A palm or a phone call in the middle of a stroke keeps what has been drawn so far. */
  function interruptDrag(): void {
    'worklet';
    const startTime = dragStartTime.get();
    const activeDrag = drag.get();
    if (startTime === null || !activeDrag) {
      return;
    }
    if (activeDrag.isTap || Date.now() - startTime < PINCH_TIMEOUT_MS) {
      dragStartTime.set(null);
      scheduleOnRN(onDragCancel);
    } else {
      finishDrag(activeDrag);
    }
  }

  function restartPinch(touches: readonly TouchData[]): void {
    'worklet';
    pinchStart.set({ viewport: liveViewport.get(), touches });
  }

  function handleTouchesDown({ allTouches }: GestureTouchEvent): void {
    'worklet';
    if (allTouches[0] && allTouches.length === 1 && !isReadOnly) {
      beginDrag(allTouches[0]);
    } else {
      interruptDrag();
      restartPinch(allTouches);
    }
  }

  function handleTouchesMove({ allTouches }: GestureTouchEvent): void {
    'worklet';
    const firstTouch = allTouches[0];
    if (!firstTouch) {
      return;
    }
    const activeDrag = getActiveDrag();
    const pinch = pinchStart.get();
    updatePauseTimer(firstTouch);
    if (activeDrag) {
      continueDrag(activeDrag, firstTouch);
    } else if (pinch) {
      liveViewport.set(pinchViewport(pinch.viewport, pinch.touches, allTouches, size));
    }
  }

  /** `allTouches` still includes the fingers that lifted. */
  function handleTouchesUp({ allTouches, changedTouches }: GestureTouchEvent): void {
    'worklet';
    const activeDrag = getActiveDrag();
    clearPauseTimer();
    if (activeDrag) {
      finishDrag(activeDrag);
    } else {
      restartPinch(allTouches.filter(touch => changedTouches.every(({ id }) => id !== touch.id)));
      scheduleOnRN(onViewportChange, liveViewport.get());
    }
  }

  function handleTouchesCancelled(event: GestureTouchEvent): void {
    'worklet';
    interruptDrag();
    handleTouchesUp(event);
  }

  return Gesture.Pan()
    .withTestId('canvas')
    .minDistance(0)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled(handleTouchesCancelled);
}
