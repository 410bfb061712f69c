import { useMemo, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Drag } from '../../model/drag';
import type { CanvasElement } from '../../model/elements';
import type { Point } from '../../model/geometry';
import { findErasedElements } from '../../model/hitTesting';
import { getInkPaths } from '../../rendering/inkPaths';
import { beginSelectionDrag, commitDrag, endSelectionDrag } from '../state/dragCommands';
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

function removeOldestPath<Paths extends string[]>(paths: Paths): Paths {
  'worklet';
  paths.shift();
  return paths;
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

  function clearErasedInk(): void {
    erasedElementsRef.current.clear();
    erasedPath.set('');
  }

  const cancelDrag = useLatestCallback(() => {
    clearErasedInk();
    endSelectionDrag(editor);
  });

  const finishDrag = useLatestCallback((drag: Drag) => {
    if (drag.kind === 'eraser') {
      markErasedInk(drag.end, drag.end, drag.scale);
      commitEdit(editor, { removed: [...erasedElementsRef.current], added: [] });
      clearErasedInk();
    } else {
      commitDrag(editor, drag);
    }
    // React commits the edit in a microtask that is already queued. Removing the preview before
    // it would make the stroke blink, and a frame later would draw the stroke twice.
    queueMicrotask(() => pendingPaths.modify(removeOldestPath));
  });

  return useMemo(
    () => ({
      onSelectionDragBegin: beginDrag,
      onErase: markErasedInk,
      onDragFinish: finishDrag,
      onDragCancel: cancelDrag,
    }),
    [beginDrag, markErasedInk, finishDrag, cancelDrag],
  );
}
