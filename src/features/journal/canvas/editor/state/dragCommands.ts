import { createStroke } from '../../model/createElements';
import type { Drag } from '../../model/drag';
import type { CanvasElement } from '../../model/elements';
import { isTextual } from '../../model/elementText';
import {
  clampToPage,
  getBounds,
  getFrameBounds,
  hasOverlap,
  PAGE_RECT,
} from '../../model/geometry';
import { findElementAt, findElementsInBox } from '../../model/hitTesting';
import { getLiveStrokePoints } from '../../model/liveStroke';
import { getEnclosingFrame, getOnlyElement } from '../../model/selection';
import { getDragTransform, reshapeElement } from '../../model/selectionDrags';
import { getDrawnShape, getLineStyle } from '../../model/toolDrags';
import { addElements, selectElements } from './editCommands';
import { isLocked, listPageElements, type Editor } from './editor';
import { listUnlockedElements, transformSelection, updateSelection } from './selectionCommands';
import { getToolStyle } from './styleCommands';
import { editText, editTextAt } from './textCommands';

/** In points on screen. */
const HIT_TOLERANCE = 10;

function findTouchedElement(
  elements: readonly CanvasElement[],
  { start, scale }: Drag,
): CanvasElement | undefined {
  return findElementAt(elements, start, HIT_TOLERANCE / scale);
}

/** A tap adds an element to the selection or removes it. A second tap on text alone edits it. */
function selectByTap(editor: Editor, tap: Drag): void {
  const element = findTouchedElement(listPageElements(editor), tap);
  const selection = editor.store
    .getState()
    .selection.filter(selected => !isLocked(editor, selected));

  if (!element) {
    selectElements(editor, []);
  } else if (isLocked(editor, element)) {
    selectElements(editor, [element]);
  } else if (element === getOnlyElement(selection) && isTextual(element)) {
    editText(editor, element);
  } else if (selection.includes(element)) {
    selectElements(
      editor,
      selection.filter(selected => selected !== element),
    );
  } else {
    selectElements(editor, [...selection, element]);
  }
}

/** Decides what a drag of the select tool does, once it has moved too far to be a tap. */
export function beginSelectionDrag(editor: Editor, drag: Drag): void {
  if (drag.kind === 'select') {
    const element = findTouchedElement(listUnlockedElements(editor), drag);
    editor.store.setState(
      element
        ? { selection: [element], selectionDrag: 'transform' }
        : { selection: [], selectionDrag: 'box' },
    );
  } else {
    const isTransform = drag.kind === 'move' || drag.kind === 'scale' || drag.kind === 'rotate';
    editor.store.setState({ selectionDrag: isTransform ? 'transform' : 'reshape' });
  }
}

export function endSelectionDrag({ store }: Editor): void {
  store.setState({ selectionDrag: null });
}

function commitSelectionDrag(editor: Editor, drag: Drag): void {
  const { selection, selectionDrag } = editor.store.getState();
  switch (selectionDrag) {
    case null:
      return selectByTap(editor, drag);
    case 'box':
      return selectElements(
        editor,
        findElementsInBox(listUnlockedElements(editor), getBounds([drag.start, drag.end])),
      );
    case 'transform':
      return transformSelection(editor, getDragTransform(drag, getEnclosingFrame(selection)));
    case 'reshape':
      return updateSelection(editor, element => reshapeElement(element, drag));
  }
}

function commitDrawing(editor: Editor, drag: Drag): void {
  const state = editor.store.getState();
  const style = getToolStyle(state, editor.canvas);
  const draft = drag.stroke
    ? createStroke(
        getLiveStrokePoints(drag.stroke),
        { ...getLineStyle(style), brush: state.brush },
        drag.scale,
      )
    : getDrawnShape(drag, style);
  if (!draft || !hasOverlap(getFrameBounds(draft), PAGE_RECT)) {
    return;
  }

  const [element] = addElements(editor, [draft]);
  if (element?.kind === 'callout') {
    selectElements(editor, [element]);
    editText(editor, element);
  }
}

/** Applies a finished drag of any tool but the eraser. */
export function commitDrag(editor: Editor, drag: Drag): void {
  if (editor.store.getState().tool === 'select') {
    commitSelectionDrag(editor, drag);
    endSelectionDrag(editor);
  } else if (drag.kind === 'text') {
    editTextAt(editor, clampToPage(drag.start));
  } else {
    commitDrawing(editor, drag);
  }
}
