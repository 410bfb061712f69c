import { getDistance, isInsideFrame, type Point } from './geometry';
import { extendStroke, pauseStroke, startStroke, type LiveStroke } from './liveStroke';
import { findHandleAt, type HandleKind, type SelectionGeometry } from './selection';
import type { ElementStyle } from './styles';

/** A finger that stays within this many points of where it landed is tapping. */
const TAP_TOLERANCE = 6;

export type Tool =
  'select' | 'pen' | 'smoothingPen' | 'eraser' | 'ruler' | 'text' | 'arrow' | 'callout' | 'star';

/** The editor's state as the UI thread sees it. */
export interface DragContext {
  tool: Tool;
  style: ElementStyle;
  selection: SelectionGeometry | null;
}

/** One finger, from landing to lifting. Points are in page units. */
export interface Drag {
  /** The handle or the selection (`move`) that the finger landed on, or else the tool. */
  kind: Tool | HandleKind | 'move';
  start: Point;
  end: Point;
  isTap: boolean;
  /** Points on screen per page unit. */
  scale: number;
  stroke: LiveStroke | null;
}

export function isPenTool(tool: Tool): boolean {
  'worklet';
  return tool === 'pen' || tool === 'smoothingPen';
}

function getDragKind({ tool, selection }: DragContext, point: Point, scale: number): Drag['kind'] {
  'worklet';
  if (!selection) {
    return tool;
  }
  return (
    findHandleAt(selection, point, scale)?.kind ??
    (isInsideFrame(selection.outline, point) ? 'move' : tool)
  );
}

export function startDrag(context: DragContext, point: Point, scale: number): Drag {
  'worklet';
  const stroke = isPenTool(context.tool) ? startStroke(point) : null;
  return {
    kind: getDragKind(context, point, scale),
    start: point,
    end: point,
    isTap: true,
    scale,
    stroke,
  };
}

export function moveDrag(drag: Drag, point: Point): Drag {
  'worklet';
  return {
    ...drag,
    end: point,
    isTap: drag.isTap && getDistance(drag.start, point) * drag.scale <= TAP_TOLERANCE,
    stroke: drag.stroke && extendStroke(drag.stroke, point, drag.scale),
  };
}

export function pauseDrag(drag: Drag): Drag {
  'worklet';
  return {
    ...drag,
    stroke: drag.stroke && pauseStroke(drag.stroke, drag.scale, drag.kind === 'smoothingPen'),
  };
}
