import type { Canvas } from '../../../database/schema/canvases';

export const CANVAS_TYPE_LABELS: Record<Canvas['type'], string> = {
  moments: 'Moments',
  shapes: 'Shapes',
};

export interface JournalPage {
  canvas: Canvas;
  isReadOnly: boolean;
}

function compareLatestDayFirst(first: JournalPage, second: JournalPage): number {
  if (first.canvas.dayDate === second.canvas.dayDate) {
    return 0;
  }
  return first.canvas.dayDate < second.canvas.dayDate ? 1 : -1;
}

/**
 * Returns the pages with the latest day first, and within a day the newest first. `canvases` is in
 * order of creation; those after the first `editableCount` are read-only.
 */
export function buildJournalPages(
  canvases: readonly Canvas[],
  editableCount = Infinity,
): JournalPage[] {
  return canvases
    .map((canvas, index) => ({ canvas, isReadOnly: index >= editableCount }))
    .reverse()
    .sort(compareLatestDayFirst);
}
