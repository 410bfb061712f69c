import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { buildElementRows, PEN_STYLE } from '../../../../../../dev/fixtures/canvasElements';
import {
  CANVAS,
  dragBetween,
  openCanvas,
  queryPageByTestId,
  readSavedElements,
  renderEditor,
} from '../../../../../../dev/testing/canvasEditor';
import type { TestServices } from '../../../../../../dev/testing/createTestServices';
import { openTrip, pressButton, restartApp } from '../../../../../../dev/testing/renderApp';
import { listCanvasElements } from '../../../../../database/repositories/canvasElements';
import { findCanvas } from '../../../../../database/repositories/canvases';
import { createStar } from '../../model/createElements';

const STAR = createStar({ x: 300, y: 300 }, 10, PEN_STYLE.color);

function drawStroke() {
  return dragBetween({ x: 50, y: 100 }, { x: 250, y: 120 });
}

/** Fails the last statement of each edit's transaction. Returns a function that ends the failure. */
function failWrites({ database }: TestServices) {
  database.run(
    sql`CREATE TRIGGER fail_writes BEFORE UPDATE ON canvases BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
  return () => database.run(sql`DROP TRIGGER fail_writes`);
}

test('a stroke is there after the app is killed at once', async () => {
  const services = await renderEditor();
  await drawStroke();

  await restartApp(services);
  await openTrip('Journal');
  await openCanvas();

  expect(queryPageByTestId('ink')).toHaveLength(1);
});

test('a stroke is there after going back at once', async () => {
  await renderEditor();
  await drawStroke();

  await pressButton('Back');
  await openCanvas();

  expect(queryPageByTestId('ink')).toHaveLength(1);
});

test('an edit and its undo each increment the revision', async () => {
  const { database } = await renderEditor();

  await drawStroke();
  await pressButton('Undo');

  expect(findCanvas(database, CANVAS.id)?.revision).toBe(CANVAS.revision + 2);
});

describe('a page with an unreadable element', () => {
  const unreadableRow = { ...buildElementRows(CANVAS.id, [STAR])[0], payload: '{"color":' };
  const renderDamagedPage = () => renderEditor([STAR], { canvasElements: [unreadableRow] });

  test('shows the other elements', async () => {
    await renderDamagedPage();

    expect(queryPageByTestId('ink')).toHaveLength(1);
  });

  test('shows a notice', async () => {
    await renderDamagedPage();

    expect(screen.getByText('1 item can’t be shown')).toBeVisible();
  });

  test('keeps the row after a stroke', async () => {
    const { database } = await renderDamagedPage();

    await drawStroke();

    expect(listCanvasElements(database, CANVAS.id)).toContainEqual(unreadableRow);
  });
});

test('a failed write is rolled back', async () => {
  const services = await renderEditor();
  failWrites(services);

  await drawStroke();

  expect(readSavedElements(services)).toEqual([]);
});

test('a stroke whose write failed stays on screen as not saved', async () => {
  failWrites(await renderEditor());

  await drawStroke();

  expect(queryPageByTestId('ink')).toHaveLength(1);
  expect(screen.getByText('Day 3 · Not saved')).toBeVisible();
});

test('Retry writes every unsaved stroke', async () => {
  const services = await renderEditor();
  const restoreWrites = failWrites(services);
  await drawStroke();
  await drawStroke();
  restoreWrites();

  await pressButton('Retry');

  expect(readSavedElements(services)).toHaveLength(2);
  expect(screen.getByText('Day 3 · Saved')).toBeVisible();
});

test('the next stroke also writes an unsaved one', async () => {
  const services = await renderEditor();
  const restoreWrites = failWrites(services);
  await drawStroke();
  restoreWrites();

  await drawStroke();

  expect(readSavedElements(services)).toHaveLength(2);
});

test('leaving with an unsaved stroke asks first', async () => {
  failWrites(await renderEditor());
  await drawStroke();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('deleting the page from its menu returns to the journal', async () => {
  const { database } = await renderEditor([STAR]);
  await pressButton('Page menu');
  await pressButton('Delete page');

  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'New Moments' })).toBeOnTheScreen();
  expect(findCanvas(database, CANVAS.id)).toBeNull();
});
