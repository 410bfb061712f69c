import { useMemo, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Drag } from '../../model/drag';
import type { CanvasElement } from '../../model/elements';
import type { Point } from '../../model/geometry';
import { findErasedElements } from '../../model/hitTesting';
import { getInkPaths } from '../../rendering/inkPaths';
import { beginSelectionDrag, commitDrag } from '../state/dragCommands';
import { commitEdit } from '../state/editCommands';
import { listPageElements, useEditor } from '../state/editor';
import type { GestureState } from './useGestureState';

/** In points on screen. */
export const ERASER_RADIUS = 10;

/** What the gesture calls on the JavaScript thread. */
export interface DragHandlers {
  /** A drag of the select tool has moved too far to be a tap. */
  onSelectionDragBegin(drag: Drag): void;
  onErase(start: Point, end: Point, scale: number): void;
  onDragFinish(drag: Drag): void;
  onDragCancel(): void;
}

export function useDragHandlers({ pendingPaths, erasedPath }: GestureState): DragHandlers {
  const editor = useEditor();
  const erasedElementsRef = useRef(new Set<CanvasElement>());

  const beginDrag = useLatestCallback((drag: Drag) => beginSelectionDrag(editor, drag));

  const markErasedInk = useLatestCallback((start: Point, end: Point, scale: number) => {
    const erasedElements = erasedElementsRef.current;
    const candidates = listPageElements(editor).filter(element => !erasedElements.has(element));
    const touchedElements = findErasedElements(candidates, start, end, ERASER_RADIUS / scale);
    if (touchedElements.length > 0) {
      touchedElements.forEach(element => erasedElements.add(element));
      erasedPath.set(
        getInkPaths([...erasedElements])
          .map(path => path.data)
          .join(''),
      );
    }
  });

  const resetDrag = useLatestCallback(() => {
    erasedElementsRef.current.clear();
    erasedPath.set('');
    editor.store.setState({ selectionDrag: null });
  });

  function removeOldestPreview(): void {
    'worklet';
    pendingPaths.set(pendingPaths.get().slice(1));
  }

  const finishDrag = useLatestCallback((drag: Drag) => {
    if (drag.kind === 'eraser') {
      markErasedInk(drag.end, drag.end, drag.scale);
      commitEdit(editor, { removed: [...erasedElementsRef.current], added: [] });
    } else {
      commitDrag(editor, drag);
    }
    resetDrag();
    // The preview stays until the committed ink has been drawn, so that a stroke never blinks.
    requestAnimationFrame(() => scheduleOnUI(removeOldestPreview));
  });

  return useMemo(
    () => ({
      onSelectionDragBegin: beginDrag,
      onErase: markErasedInk,
      onDragFinish: finishDrag,
      onDragCancel: resetDrag,
    }),
    [beginDrag, markErasedInk, finishDrag, resetDrag],
  );
}
