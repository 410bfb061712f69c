import { create } from 'zustand';
import { showToast } from '../../../../../components/common/toasts';
import { offsetCopies } from '../../model/arrangement';
import type { CanvasElement } from '../../model/elements';
import { insertElements } from './editCommands';
import type { Editor } from './editor';

interface Clipboard {
  /** At the position of the original or, after a paste, of the latest copy. */
  elements: readonly CanvasElement[];
  tripId: string | null;
}

// It outlives an editor, so that elements can be pasted into another canvas.
const useClipboard = create<Clipboard>(() => ({ elements: [], tripId: null }));

export function useHasClipboardContent(): boolean {
  return useClipboard(clipboard => clipboard.elements.length > 0);
}

export function copySelection({ store, canvas }: Editor): void {
  useClipboard.setState({ elements: store.getState().selection, tripId: canvas.tripId });
  showToast({ type: 'success', message: 'Copied. Paste it here or on another page.' });
}

export function pasteClipboard(editor: Editor): void {
  const { elements, tripId } = useClipboard.getState();
  const copies = offsetCopies(elements);
  // A trip's files are exported and deleted with it, so a page cannot refer to another trip's.
  const allowedCopies = copies.filter(
    copy => copy.kind !== 'image' || tripId === editor.canvas.tripId,
  );
  if (allowedCopies.length < copies.length) {
    showToast({ type: 'info', message: 'Photos from another trip can’t be pasted here.' });
  }
  useClipboard.setState({ elements: copies });
  insertElements(editor, allowedCopies);
}
