import { fireEvent, screen, within } from '@testing-library/react-native';
import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Canvas } from '../../src/database/schema/canvases';
import { readElements } from '../../src/features/journal/canvas/canvasContent';
import { compareByZ } from '../../src/features/journal/canvas/model/document';
import type { ElementDraft } from '../../src/features/journal/canvas/model/elements';
import { PAGE_RECT, type Point } from '../../src/features/journal/canvas/model/geometry';
import { buildElementRows, sampleLine } from '../fixtures/canvasElements';
import { buildCanvas } from '../fixtures/records';
import type { Seed } from '../fixtures/seed';
import type { TestServices } from './createTestServices';
import { pressButton, pressControl, renderTripTab, runAndFlush } from './renderApp';

/** With this margin around the page, one page unit is one point. */
const PAGE_MARGIN = 8;

/** Returns a canvas whose thumbnail counts as current, so that the Journal tab starts no capture. */
export function buildCapturedCanvas(values: Partial<Canvas> = {}) {
  return buildCanvas({ revision: 1, thumbnailRevision: values.revision ?? 1, ...values });
}

export const CANVAS = buildCapturedCanvas();

/** Opens a page from the Journal tab and lays it out, which the test renderer does not do. */
export async function openCanvas(title = CANVAS.title) {
  await pressButton(new RegExp(`^${title},`));
  const layout = {
    width: PAGE_RECT.width + 2 * PAGE_MARGIN,
    height: PAGE_RECT.height + 2 * PAGE_MARGIN,
  };
  await runAndFlush(() =>
    fireEvent(screen.getByTestId('canvas-surface', { includeHiddenElements: true }), 'layout', {
      nativeEvent: { layout },
    }),
  );
}

/** Renders the app and opens `CANVAS`, changed by `canvas` and holding `drafts`. */
export async function renderEditor(
  drafts: ElementDraft[] = [],
  { canvas, ...seed }: Seed & { canvas?: Partial<Canvas> } = {},
) {
  const services = await renderTripTab('Journal', {
    ...seed,
    canvases: [...(seed.canvases ?? []), { ...CANVAS, ...canvas }],
    canvasElements: [...(seed.canvasElements ?? []), ...buildElementRows(CANVAS.id, drafts)],
  });
  await openCanvas();
  return services;
}

export function readSavedElements({ database }: TestServices, canvasId = CANVAS.id) {
  return readElements(database, canvasId).elements.sort(compareByZ);
}

export function queryPageByTestId(testId: string) {
  return within(screen.getByTestId('canvas-page')).queryAllByTestId(testId, {
    includeHiddenElements: true,
  });
}

export function selectOption(name: string) {
  return pressControl('radio', name);
}

/** Sends one touch event with a finger at each of `points`, which are in page units at zoom 1. */
export function fireTouches(type: 'Down' | 'Move' | 'Up' | 'Cancelled', ...points: Point[]) {
  const touches = points.map(({ x, y }, id) => ({ id, x: x + PAGE_MARGIN, y: y + PAGE_MARGIN }));
  const handleTouches = getByGestureTestId('canvas').handlers[`onTouches${type}`];
  handleTouches({ allTouches: touches, changedTouches: touches } as GestureTouchEvent);
}

export function pressAlong([start, ...points]: readonly Point[]) {
  fireTouches('Down', start);
  points.forEach(point => fireTouches('Move', point));
}

/** Runs `sendTouches` on fake timers, so that it controls the time between touches. */
export function runTouches(sendTouches: () => void) {
  return runAndFlush(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'requestAnimationFrame'] });
    sendTouches();
    jest.useRealTimers();
  });
}

export function drawAlong(points: readonly Point[], holdMs = 0) {
  return runTouches(() => {
    pressAlong(points);
    jest.advanceTimersByTime(holdMs);
    fireTouches('Up', points.at(-1)!);
  });
}

export function tapAt(point: Point) {
  return drawAlong([point]);
}

export function dragBetween(start: Point, end: Point) {
  return drawAlong(sampleLine(start, end));
}

/** Runs one of the actions that the page offers to screen readers. */
export function runPageAction(actionName: string) {
  return runAndFlush(() =>
    fireEvent(screen.getByLabelText('Page'), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}
