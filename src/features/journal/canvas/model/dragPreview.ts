import type { Drag, DragContext } from './drag';
import type { CanvasElement } from './elements';
import { getBounds, getCorners } from './geometry';
import { getLiveStrokePath } from './liveStroke';
import { getDotsPath, getPolygonPath } from './pathData';
import { reshapeElement } from './selectionDrags';
import { getShapePath } from './shapePaths';
import { getDrawnShape } from './toolDrags';

function getOutlinePath(element: CanvasElement): string {
  'worklet';
  return element.kind === 'rulerLine' || element.kind === 'arrow' || element.kind === 'callout'
    ? getShapePath(element)
    : getPolygonPath(getCorners(element));
}

/** Returns the SVG path data that follows the finger during `drag`. */
export function getPreviewPath(drag: Drag, { style, selection }: DragContext): string {
  'worklet';
  if (drag.stroke) {
    return getLiveStrokePath(drag.stroke);
  }
  if (drag.kind === 'eraser') {
    return getDotsPath([drag.end]);
  }
  if (drag.kind === 'select') {
    return getPolygonPath(getCorners({ ...getBounds([drag.start, drag.end]), rotation: 0 }));
  }
  if (selection?.element) {
    return getOutlinePath(reshapeElement(selection.element, drag));
  }
  const shape = getDrawnShape(drag, style);
  return shape ? getShapePath(shape) : '';
}
