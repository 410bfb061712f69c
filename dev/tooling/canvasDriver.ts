import type { Page } from '@playwright/test';
import { PAGE_RECT, type Point } from '../../src/features/journal/canvas/model/geometry';
import { sampleLine } from '../fixtures/canvasElements';

const PINCH_MOVE_COUNT = 8;
/** Chromium takes a finger that lifts while moving for a fling, and then ignores the next tap. */
const LIFT_DELAY_MS = 100;

/** Touches the open canvas. Every point is in page units at zoom 1. */
export interface CanvasDriver {
  selectTool(name: string): Promise<void>;
  /** Lands a finger on the first of `points`, moves it through the rest, and keeps it down. */
  pressAlong(points: readonly Point[]): Promise<void>;
  liftFingers(): Promise<void>;
  tapAt(point: Point): Promise<void>;
  drawAlong(points: readonly Point[]): Promise<void>;
  dragBetween(start: Point, end: Point): Promise<void>;
  /** Spreads two fingers about `center` to `factor` times their first distance. */
  pinchAt(center: Point, factor: number): Promise<void>;
}

export async function createCanvasDriver(page: Page): Promise<CanvasDriver> {
  const session = await page.context().newCDPSession(page);
  const pageBox = await page.getByTestId('canvas-page').boundingBox();
  if (!pageBox) {
    throw new Error('the canvas page is not visible');
  }
  const { x: left, y: top } = pageBox;
  const scale = pageBox.width / PAGE_RECT.width;

  async function dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: readonly Point[],
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({
      id,
      x: left + x * scale,
      y: top + y * scale,
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function pressAlong(points: readonly Point[]): Promise<void> {
    await dispatchTouches('touchStart', points.slice(0, 1));
    for (const point of points.slice(1)) {
      await dispatchTouches('touchMove', [point]);
    }
  }

  async function liftFingers(): Promise<void> {
    await page.waitForTimeout(LIFT_DELAY_MS);
    await dispatchTouches('touchEnd', []);
  }

  async function drawAlong(points: readonly Point[]): Promise<void> {
    await pressAlong(points);
    await liftFingers();
  }

  return {
    pressAlong,
    liftFingers,
    drawAlong,
    selectTool: name => page.getByRole('radio', { name, exact: true }).tap(),
    tapAt: point => drawAlong([point]),
    dragBetween: (start, end) => drawAlong(sampleLine(start, end)),
    async pinchAt({ x, y }, factor) {
      for (let moveIndex = 0; moveIndex <= PINCH_MOVE_COUNT; moveIndex += 1) {
        const offset = 20 * (1 + ((factor - 1) * moveIndex) / PINCH_MOVE_COUNT);
        await dispatchTouches(moveIndex === 0 ? 'touchStart' : 'touchMove', [
          { x: x - offset, y },
          { x: x + offset, y },
        ]);
      }
      await liftFingers();
    },
  };
}
