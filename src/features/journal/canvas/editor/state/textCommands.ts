import { clamp } from '../../../../../utils/clamp';
import { createText } from '../../model/createElements';
import { getNextZ } from '../../model/document';
import {
  getElementText,
  isTextual,
  setElementText,
  type TextualElement,
} from '../../model/elementText';
import { PAGE_RECT, type Point } from '../../model/geometry';
import { findElementAt } from '../../model/hitTesting';
import { FONT_SIZES } from '../../model/styles';
import { LINE_HEIGHT_RATIO } from '../../model/textLayout';
import { commitEdit, selectElements } from './editCommands';
import { listPageElements, type Editor } from './editor';
import { listUnlockedElements } from './selectionCommands';
import { getToolStyle } from './styleCommands';

/** New text starts at least this far from the right edge, where it wraps. */
const MIN_TEXT_WIDTH = 80;

function createEmptyText(editor: Editor, point: Point): TextualElement {
  const state = editor.store.getState();
  const { color, size } = getToolStyle(state, editor.canvas);
  const fontSize = FONT_SIZES[size];
  const topLeft = {
    x: Math.min(point.x, PAGE_RECT.width - MIN_TEXT_WIDTH),
    y: clamp(point.y - fontSize / 2, 0, PAGE_RECT.height - fontSize * LINE_HEIGHT_RATIO),
  };
  return {
    ...createText(topLeft, '', { color, fontSize }),
    id: editor.createId(),
    z: getNextZ(state.history.document),
  };
}

export function editText({ store }: Editor, textTarget: TextualElement | null): void {
  store.setState({ textTarget });
}

/** Edits the text, callout or panel at `point`. Anywhere else, a photo included, starts new text. */
export function editTextAt(editor: Editor, point: Point): void {
  const candidates = listUnlockedElements(editor)
    .filter(isTextual)
    .filter(element => element.kind !== 'image');
  editText(editor, findElementAt(candidates, point, 0) ?? createEmptyText(editor, point));
}

/** Free text without characters is removed from the page. */
export function saveText(editor: Editor, target: TextualElement, text: string): void {
  const removed = listPageElements(editor)
    .filter(isTextual)
    .filter(element => element.id === target.id);
  const savedText = removed[0] ? getElementText(removed[0]) : '';
  if (text === savedText) {
    return;
  }
  const added =
    target.kind === 'text' && text === '' ? [] : [setElementText(target, text, editor.lineSpacing)];
  commitEdit(editor, { removed, added });
  selectElements(editor, added);
}
