import { compareByZ, getNextZ, type Edit } from '../../model/document';
import { instantiateDrafts, type CanvasElement, type ElementDraft } from '../../model/elements';
import { recordEdit, stepHistory, type HistoryDirection } from '../../model/history';
import { isLocked, type Editor } from './editor';

/** Writes the edits whose write failed before, then `newEdits`. Returns those left unsaved. */
function flushEdits({ store, saveEdits }: Editor, newEdits: readonly Edit[]): readonly Edit[] {
  const edits = [...store.getState().unsavedEdits, ...newEdits];
  return saveEdits(edits) ? [] : edits;
}

export function retryUnsavedEdits(editor: Editor): void {
  editor.store.setState({ unsavedEdits: flushEdits(editor, []) });
}

/** Applies `edit` as one undo step and one transaction. */
export function commitEdit(editor: Editor, edit: Edit): void {
  if (edit.removed.length > 0 || edit.added.length > 0) {
    editor.store.setState({
      history: recordEdit(editor.store.getState().history, edit),
      unsavedEdits: flushEdits(editor, [edit]),
    });
  }
}

export function applyHistoryStep(editor: Editor, direction: HistoryDirection): void {
  const step = stepHistory(editor.store.getState().history, direction);
  if (step) {
    editor.store.setState({
      history: step.history,
      unsavedEdits: flushEdits(editor, [step.edit]),
      selection: [],
    });
  }
}

export function selectElements({ store }: Editor, elements: readonly CanvasElement[]): void {
  store.setState({ tool: 'select', selection: [...elements].sort(compareByZ) });
}

/** Puts `drafts` on top of the page and returns the new elements. */
export function addElements(editor: Editor, drafts: readonly ElementDraft[]): CanvasElement[] {
  const firstZ = getNextZ(editor.store.getState().history.document);
  const added = instantiateDrafts(drafts, editor.createId, firstZ);
  commitEdit(editor, { removed: [], added });
  return added;
}

/** Adds and selects `drafts`, after an upgrade when a lined panel among them needs one. */
export function insertElements(editor: Editor, drafts: readonly ElementDraft[]): void {
  const insertDrafts = (): void => selectElements(editor, addElements(editor, drafts));
  if (drafts.some(draft => isLocked(editor, draft))) {
    editor.promptPanelUpgrade(insertDrafts);
  } else {
    insertDrafts();
  }
}
