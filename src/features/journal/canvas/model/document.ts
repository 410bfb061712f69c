import { hasView, isInk, type CanvasElement, type ViewElement } from './elements';

/** The number of consecutive z values in one chunk. */
const CHUNK_SIZE = 64;

export interface Chunk {
  index: number;
  /** Ordered by z, and never empty. */
  elements: readonly CanvasElement[];
  /** Those of `elements` that have a view, so that listing them does not visit every stroke. */
  viewElements: readonly ViewElement[];
}

/**
 * A page's elements in chunks, ordered by z. An edit replaces only the chunks that it touches, so
 * the cost of applying it does not grow with the page.
 */
export type CanvasDocument = readonly Chunk[];

/** One undo step. An element that changes is in both lists, with the same id. */
export interface Edit {
  removed: readonly CanvasElement[];
  added: readonly CanvasElement[];
}

function getChunkIndex(element: CanvasElement): number {
  return Math.floor(element.z / CHUNK_SIZE);
}

export function compareByZ(first: CanvasElement, second: CanvasElement): number {
  return first.z - second.z || (first.id < second.id ? -1 : 1);
}

function createChunk(index: number, elements: CanvasElement[]): Chunk {
  elements.sort(compareByZ);
  return { index, elements, viewElements: elements.filter(hasView) };
}

export function applyEdit(document: CanvasDocument, { removed, added }: Edit): CanvasDocument {
  const removedIds = new Set(removed.map(element => element.id));
  const changedChunks = new Map<number, CanvasElement[]>();
  for (const index of new Set([...removed, ...added].map(getChunkIndex))) {
    const elements = document.find(chunk => chunk.index === index)?.elements ?? [];
    changedChunks.set(
      index,
      elements.filter(element => !removedIds.has(element.id)),
    );
  }
  for (const element of added) {
    changedChunks.get(getChunkIndex(element))?.push(element);
  }

  return [
    ...document.filter(chunk => !changedChunks.has(chunk.index)),
    ...Array.from(changedChunks, ([index, elements]) => createChunk(index, elements)),
  ]
    .filter(chunk => chunk.elements.length > 0)
    .sort((first, second) => first.index - second.index);
}

export function createDocument(elements: readonly CanvasElement[]): CanvasDocument {
  return applyEdit([], { removed: [], added: elements });
}

export function listElements(document: CanvasDocument): CanvasElement[] {
  return document.flatMap(chunk => chunk.elements);
}

/** In drawing order. A callout is ink, so its body lies above every photo, panel and text. */
export function listViewElements(document: CanvasDocument): ViewElement[] {
  const elements = document.flatMap(chunk => chunk.viewElements);
  return [...elements.filter(element => !isInk(element)), ...elements.filter(isInk)];
}

export function getNextZ(document: CanvasDocument): number {
  return (document.at(-1)?.elements.at(-1)?.z ?? -1) + 1;
}
