import type { Database } from '../../../database/database';
import {
  deleteCanvasElements,
  insertCanvasElements,
  listCanvasElements,
} from '../../../database/repositories/canvasElements';
import { findCanvas, incrementCanvasRevision } from '../../../database/repositories/canvases';
import { getLinedSettings } from '../../../database/repositories/linedSettings';
import { listMediaAssets } from '../../../database/repositories/mediaAssets';
import type { Canvas } from '../../../database/schema/canvases';
import type { LinedSettings } from '../../../database/schema/linedSettings';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import type { Edit } from './model/document';
import { parseElement, serializeElement, type CanvasElement } from './model/elements';

/** Everything that a page shows. */
export interface CanvasContent {
  canvas: Canvas;
  elements: readonly CanvasElement[];
  /** The trip's media. An image element whose asset is not among them shows a placeholder. */
  mediaAssets: readonly MediaAsset[];
  linedSettings: LinedSettings;
}

/** Unreadable rows are counted and left in the database. */
export function readElements(
  database: Database,
  canvasId: string,
): { elements: CanvasElement[]; unreadableCount: number } {
  const rows = listCanvasElements(database, canvasId);
  const elements = rows.map(parseElement).filter(element => element !== null);
  return { elements, unreadableCount: rows.length - elements.length };
}

export function readCanvasContent(database: Database, canvasId: string): CanvasContent | null {
  const canvas = findCanvas(database, canvasId);
  return (
    canvas && {
      canvas,
      elements: readElements(database, canvasId).elements,
      mediaAssets: listMediaAssets(database, canvas.tripId),
      linedSettings: getLinedSettings(database),
    }
  );
}

/** Writes `edits` and the canvas's new revision in one transaction. */
export function writeEdits(
  database: Database,
  canvasId: string,
  edits: readonly Edit[],
  now: number,
): void {
  database.transaction(transaction => {
    for (const { removed, added } of edits) {
      deleteCanvasElements(
        transaction,
        removed.map(element => element.id),
      );
      insertCanvasElements(
        transaction,
        added.map(element => serializeElement(element, canvasId)),
      );
    }
    incrementCanvasRevision(transaction, canvasId, now);
  });
}
