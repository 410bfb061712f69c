import { applyEdit, type CanvasDocument, type Edit } from './document';

export interface History {
  document: CanvasDocument;
  /** The last edit of each stack is the one that its direction applies next. */
  undo: readonly Edit[];
  redo: readonly Edit[];
}

export type HistoryDirection = 'undo' | 'redo';

function invertEdit({ removed, added }: Edit): Edit {
  return { removed: added, added: removed };
}

export function createHistory(document: CanvasDocument): History {
  return { document, undo: [], redo: [] };
}

export function recordEdit({ document, undo }: History, edit: Edit): History {
  return { document: applyEdit(document, edit), undo: [...undo, invertEdit(edit)], redo: [] };
}

/** Returns the history after one step and the edit that the step applied, or null at the stack's end. */
export function stepHistory(
  history: History,
  direction: HistoryDirection,
): { history: History; edit: Edit } | null {
  const edit = history[direction].at(-1);
  if (!edit) {
    return null;
  }
  const oppositeDirection = direction === 'undo' ? 'redo' : 'undo';
  return {
    edit,
    history: {
      ...history,
      document: applyEdit(history.document, edit),
      [direction]: history[direction].slice(0, -1),
      [oppositeDirection]: [...history[oppositeDirection], invertEdit(edit)],
    },
  };
}
