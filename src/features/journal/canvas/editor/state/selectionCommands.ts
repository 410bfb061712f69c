import { offsetCopies, reorderElements, type ReorderDirection } from '../../model/arrangement';
import { fitElement } from '../../model/elementLayout';
import { updatePayload, type CanvasElement } from '../../model/elements';
import { BORDER_WIDTHS } from '../../model/styles';
import { transformElement, type Transform } from '../../model/transform';
import { commitEdit, insertElements, selectElements } from './editCommands';
import { isLocked, listPageElements, type Editor } from './editor';

export function listUnlockedElements(editor: Editor): CanvasElement[] {
  return listPageElements(editor).filter(element => !isLocked(editor, element));
}

export function selectAll(editor: Editor): void {
  selectElements(editor, listUnlockedElements(editor));
}

/** Replaces each selected element with the result of `changeElement`, as one undo step. */
export function updateSelection(
  editor: Editor,
  changeElement: (element: CanvasElement) => CanvasElement,
): void {
  const { selection } = editor.store.getState();
  const added = selection.map(element => fitElement(changeElement(element), editor.lineSpacing));
  commitEdit(editor, { removed: selection, added });
  selectElements(editor, added);
}

export function transformSelection(editor: Editor, transform: Transform): void {
  updateSelection(editor, element => transformElement(element, transform));
}

export function toggleBorder(editor: Editor): void {
  updateSelection(editor, element =>
    element.kind === 'image'
      ? updatePayload(element, {
          borderWidth: element.payload.borderWidth > 0 ? 0 : BORDER_WIDTHS.medium,
        })
      : element,
  );
}

export function deleteSelection(editor: Editor): void {
  commitEdit(editor, { removed: editor.store.getState().selection, added: [] });
  selectElements(editor, []);
}

export function duplicateSelection(editor: Editor): void {
  insertElements(editor, offsetCopies(editor.store.getState().selection));
}

export function reorderSelection(editor: Editor, direction: ReorderDirection): void {
  const { selection } = editor.store.getState();
  const selectedIds = new Set(selection.map(element => element.id));
  commitEdit(editor, reorderElements(listPageElements(editor), selection, direction));
  selectElements(
    editor,
    listPageElements(editor).filter(element => selectedIds.has(element.id)),
  );
}
