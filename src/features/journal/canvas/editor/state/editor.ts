import { createStore, useStore, type StoreApi } from 'zustand';
import type { Canvas } from '../../../../../database/schema/canvases';
import { createRequiredContext } from '../../../../../utils/createRequiredContext';
import { createDocument, listElements, type Edit } from '../../model/document';
import type { Tool } from '../../model/drag';
import type { Brush, CanvasElement } from '../../model/elements';
import type { TextualElement } from '../../model/elementText';
import { createHistory, type History } from '../../model/history';
import type { ElementStyle } from '../../model/styles';

export interface EditorState {
  history: History;
  /** Edits that are on screen but whose write failed, oldest first. */
  unsavedEdits: readonly Edit[];
  /** In z order. Only the select tool has a selection. */
  selection: readonly CanvasElement[];
  /** What the select tool's current drag does. */
  selectionDrag: 'box' | 'transform' | 'reshape' | null;
  /** The element whose text is being typed. New text joins the page when it is saved. */
  textTarget: TextualElement | null;
  tool: Tool;
  brush: Brush;
  /** What the hiker has chosen for each tool, in place of its default. */
  toolStyles: Partial<Record<Tool | 'highlighter', Partial<ElementStyle>>>;
}

/** One open canvas. The commands in this directory take it as their first parameter. */
export interface Editor {
  store: StoreApi<EditorState>;
  canvas: Canvas;
  lineSpacing: number;
  isReadOnly: boolean;
  hasLinedPanelAccess: boolean;
  createId(): string;
  /** Returns false when nothing was written. */
  saveEdits(edits: readonly Edit[]): boolean;
  promptPanelUpgrade(onUpgraded?: () => void): void;
  openLinedStationery(): void;
}

export function createEditorStore(
  canvas: Canvas,
  elements: readonly CanvasElement[],
): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({
    history: createHistory(createDocument(elements)),
    unsavedEdits: [],
    selection: [],
    selectionDrag: null,
    textTarget: null,
    tool: canvas.type === 'moments' ? 'pen' : 'select',
    brush: 'pen',
    toolStyles: {},
  }));
}

export function listPageElements({ store }: Editor): CanvasElement[] {
  return listElements(store.getState().history.document);
}

/** A locked element can be selected alone and deleted, but not changed. */
export function isLocked(editor: Editor, element: Pick<CanvasElement, 'kind'>): boolean {
  return element.kind === 'linedPanel' && !editor.hasLinedPanelAccess;
}

export const [EditorContext, useEditor] = createRequiredContext<Editor>('EditorContext');

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, selectValue);
}

export function useIsSelectionLocked(): boolean {
  const editor = useEditor();
  return useEditorState(({ selection }) => selection.some(element => isLocked(editor, element)));
}

export function useIsPageEmpty(): boolean {
  return useEditorState(state => state.history.document.length === 0);
}

export function useHasUnsavedEdits(): boolean {
  return useEditorState(state => state.unsavedEdits.length > 0);
}
