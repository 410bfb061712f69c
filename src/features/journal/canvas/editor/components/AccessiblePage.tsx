import { memo, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { moveDrag, startDrag, type DragContext } from '../../model/drag';
import type { ElementKind } from '../../model/elements';
import { getElementText, isTextual } from '../../model/elementText';
import {
  addPoints,
  clampToPage,
  getCenter,
  PAGE_RECT,
  subtractPoints,
  type Frame,
} from '../../model/geometry';
import { clampScale } from '../../model/selectionDrags';
import { IDENTITY_TRANSFORM, type Transform } from '../../model/transform';
import { commitDrag } from '../state/dragCommands';
import { selectElements } from '../state/editCommands';
import { listPageElements, useEditor, type Editor } from '../state/editor';
import { transformSelection } from '../state/selectionCommands';

const MOVE_STEP = 18;
const SCALE_STEP = 1.25;
const ROTATION_STEP_DEGREES = 15;
const LINE_VECTOR = { x: 90, y: 0 };

const KIND_LABELS: Record<ElementKind, string> = {
  stroke: 'Pen stroke',
  rulerLine: 'Ruler line',
  arrow: 'Arrow',
  star: 'Star',
  callout: 'Callout',
  text: 'Text',
  image: 'Photo',
  linedPanel: 'Lined panel',
};

/** Each action under its label. */
type PageActions = Record<string, () => void>;

function selectNextElement(editor: Editor): void {
  const elements = listPageElements(editor);
  const [selectedElement] = editor.store.getState().selection;
  const nextElement =
    elements[(elements.findIndex(element => element === selectedElement) + 1) % elements.length];
  if (nextElement) {
    selectElements(editor, [nextElement]);
    const text = isTextual(nextElement) ? getElementText(nextElement) : '';
    AccessibilityInfo.announceForAccessibility(
      `${KIND_LABELS[nextElement.kind]} selected. ${text}`,
    );
  }
}

function applyToolAtCenter(editor: Editor, context: DragContext): void {
  const tap = startDrag(context, getCenter(PAGE_RECT), 1);
  const isLineTool = context.tool === 'ruler' || context.tool === 'arrow';
  commitDrag(editor, isLineTool ? moveDrag(tap, addPoints(tap.start, LINE_VECTOR)) : tap);
}

function getTransformActions(editor: Editor, frame: Frame): PageActions {
  const pivot = getCenter(frame);
  const applyTransform = (changes: Partial<Transform>): void =>
    transformSelection(editor, { ...IDENTITY_TRANSFORM, pivot, ...changes });
  const moveSelection = (x: number, y: number): void =>
    applyTransform({ translation: subtractPoints(clampToPage(addPoints(pivot, { x, y })), pivot) });

  return {
    'Move up': () => moveSelection(0, -MOVE_STEP),
    'Move down': () => moveSelection(0, MOVE_STEP),
    'Move left': () => moveSelection(-MOVE_STEP, 0),
    'Move right': () => moveSelection(MOVE_STEP, 0),
    Enlarge: () => applyTransform({ scale: clampScale(SCALE_STEP, frame) }),
    Shrink: () => applyTransform({ scale: clampScale(1 / SCALE_STEP, frame) }),
    'Rotate right': () => applyTransform({ rotation: ROTATION_STEP_DEGREES }),
    'Rotate left': () => applyTransform({ rotation: -ROTATION_STEP_DEGREES }),
  };
}

function getPageActions(editor: Editor, context: DragContext): PageActions {
  const isDrawingTool = context.tool !== 'select' && context.tool !== 'eraser';
  return {
    'Select next item': () => selectNextElement(editor),
    ...(isDrawingTool && {
      'Use the tool in the middle': () => applyToolAtCenter(editor, context),
    }),
    ...(context.selection && getTransformActions(editor, context.selection.frame)),
  };
}

/** Offers screen readers an action in place of each tap and drag on the page. */
export const AccessiblePage = memo(function AccessiblePage({
  context,
}: {
  context: DragContext;
}): ReactNode {
  const editor = useEditor();
  const actions = editor.isReadOnly ? {} : getPageActions(editor, context);
  return (
    <View
      accessible
      role="group"
      aria-label="Page"
      accessibilityActions={Object.keys(actions).map(label => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
      style={StyleSheet.absoluteFill}
    />
  );
});
