import { screen, waitFor } from '@testing-library/react-native';
import { buildElementRows } from '../../../../../../dev/fixtures/canvasElements';
import { buildMediaAsset, TRIP_ID } from '../../../../../../dev/fixtures/records';
import {
  buildCapturedCanvas,
  CANVAS,
  openCanvas,
  queryPageByTestId,
  renderEditor,
  selectOption,
  tapAt,
} from '../../../../../../dev/testing/canvasEditor';
import { finishCapture } from '../../../../../../dev/testing/finishCapture';
import { pressButton } from '../../../../../../dev/testing/renderApp';
import { findCanvas } from '../../../../../database/repositories/canvases';
import { getCanvasImagePath } from '../../../../../utils/tripPaths';
import { createImage } from '../../model/createElements';

const POINT = { x: 100, y: 200 };
const SOURCE = buildCapturedCanvas({ title: 'Creek crossings', revision: 5 });
const BACKGROUND_PATH = getCanvasImagePath(TRIP_ID, 'flattened');
const BACKGROUND_LABEL = 'Moments page background';
const REFRESH_QUESTION = 'Refresh background?';

function renderFlattenedPage(backgroundRevision: number) {
  return renderEditor([], {
    canvases: [SOURCE],
    canvas: {
      type: 'shapes',
      backgroundType: 'canvas',
      backgroundCanvasId: SOURCE.id,
      backgroundPath: BACKGROUND_PATH,
      backgroundRevision,
    },
  });
}

async function switchToCanvas(title: string) {
  await pressButton('Back');
  await openCanvas(title);
}

test('acceptance check 10: a Moments background with a star pasted 3 times shows four stars', async () => {
  await renderEditor([], { canvases: [SOURCE], canvas: { type: 'shapes' } });
  await pressButton('Background');
  await selectOption(SOURCE.title);
  await finishCapture();
  await selectOption('Star');
  await tapAt(POINT);
  await selectOption('Select');
  await tapAt(POINT);

  await pressButton('Copy');
  await pressButton('Paste');
  await pressButton('Paste');
  await pressButton('Paste');

  expect(screen.getByLabelText(BACKGROUND_LABEL)).toBeVisible();
  expect(queryPageByTestId('ink')).toHaveLength(4);
});

test('a source whose photo fails to load does not become the background', async () => {
  const photo = buildMediaAsset();
  const { database } = await renderEditor([], {
    canvas: { type: 'shapes' },
    canvases: [SOURCE],
    canvasElements: buildElementRows(SOURCE.id, [createImage(photo, POINT, 100)]),
    mediaAssets: [photo],
  });
  await pressButton('Background');

  await selectOption(SOURCE.title);
  await finishCapture('onError');

  expect(await screen.findByText(/^A photo on this page can’t be shown/)).toBeOnTheScreen();
  expect(findCanvas(database, CANVAS.id)?.backgroundType).toBe('none');
});

test('an unchanged source asks nothing', async () => {
  await renderFlattenedPage(SOURCE.revision);

  expect(screen.queryByText(REFRESH_QUESTION)).toBeNull();
});

test('Refresh flattens a changed source to a new image', async () => {
  const { database, files } = await renderFlattenedPage(SOURCE.revision - 1);

  await pressButton('Refresh');
  await finishCapture();

  await waitFor(() =>
    expect(findCanvas(database, CANVAS.id)?.backgroundRevision).toBe(SOURCE.revision),
  );
  const { backgroundPath } = findCanvas(database, CANVAS.id)!;
  expect(await files.exists(files.getDocumentPath(backgroundPath!))).toBe(true);
});

test('a declined refresh is not offered again', async () => {
  await renderFlattenedPage(SOURCE.revision - 1);
  await pressButton('Keep as it is');

  await switchToCanvas(CANVAS.title);

  expect(screen.queryByText(REFRESH_QUESTION)).toBeNull();
});

test('a declined refresh is offered again after the next stroke on the source', async () => {
  await renderFlattenedPage(SOURCE.revision - 1);
  await pressButton('Keep as it is');
  await switchToCanvas(SOURCE.title);
  await tapAt(POINT);

  await switchToCanvas(CANVAS.title);

  expect(await screen.findByText(REFRESH_QUESTION)).toBeOnTheScreen();
});

test('deleting the source keeps the image', async () => {
  await renderFlattenedPage(SOURCE.revision);
  await switchToCanvas(SOURCE.title);
  await pressButton('Page menu');
  await pressButton('Delete page');
  await pressButton('Delete');

  await openCanvas();

  expect(screen.getByLabelText(BACKGROUND_LABEL)).toBeVisible();
});
