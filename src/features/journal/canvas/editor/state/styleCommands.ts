import { useShallow } from 'zustand/shallow';
import type { Canvas } from '../../../../../database/schema/canvases';
import { canvasColors } from '../../../../../theme/tokens';
import { isPenTool, type Tool } from '../../model/drag';
import {
  getCommonStyle,
  setElementColor,
  setElementSize,
  type ElementStyle,
  type SizeName,
} from '../../model/styles';
import { useEditor, useEditorState, type Editor, type EditorState } from './editor';
import { updateSelection } from './selectionCommands';

const { inks } = canvasColors;

type StyleKey = keyof EditorState['toolStyles'];

const DEFAULT_STYLES: EditorState['toolStyles'] = {
  highlighter: { color: inks.yellow, size: 'medium' },
  star: { size: 'medium' },
  text: { size: 'medium' },
};

function getStyleKey({ tool, brush }: EditorState): StyleKey {
  return isPenTool(tool) && brush === 'highlighter' ? brush : tool;
}

function getDefaultInk(tool: Tool, canvas: Canvas): string {
  if (canvas.backgroundType === 'nightSky') {
    return tool === 'star' ? inks.yellow : inks.white;
  }
  return tool === 'star' || tool === 'arrow' ? inks.rust : inks.graphite;
}

export function getToolStyle(state: EditorState, canvas: Canvas): ElementStyle {
  const key = getStyleKey(state);
  return {
    color: getDefaultInk(state.tool, canvas),
    size: 'small',
    ...DEFAULT_STYLES[key],
    ...state.toolStyles[key],
  };
}

export function useToolStyle(): ElementStyle {
  const { canvas } = useEditor();
  return useEditorState(useShallow(state => getToolStyle(state, canvas)));
}

/** Returns the style of the tool, or the values that all selected elements share. */
export function useActiveStyle(): Partial<ElementStyle> {
  const selection = useEditorState(state => state.selection);
  const toolStyle = useToolStyle();
  return selection.length > 0 ? getCommonStyle(selection) : toolStyle;
}

export function selectTool({ store }: Editor, tool: Tool): void {
  store.setState({ tool, selection: [] });
}

function updateToolStyle({ store }: Editor, changes: Partial<ElementStyle>): void {
  const { toolStyles } = store.getState();
  const key = getStyleKey(store.getState());
  store.setState({ toolStyles: { ...toolStyles, [key]: { ...toolStyles[key], ...changes } } });
}

/** Colors the selection or, without one, the tool. */
export function applyColor(editor: Editor, color: string): void {
  if (editor.store.getState().tool === 'select') {
    updateSelection(editor, element => setElementColor(element, color));
  } else {
    updateToolStyle(editor, { color });
  }
}

/** Sizes the selection or, without one, the tool. */
export function applySize(editor: Editor, size: SizeName): void {
  if (editor.store.getState().tool === 'select') {
    updateSelection(editor, element => setElementSize(element, size));
  } else {
    updateToolStyle(editor, { size });
  }
}
