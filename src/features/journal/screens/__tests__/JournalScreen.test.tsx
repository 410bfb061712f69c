import { screen } from '@testing-library/react-native';
import { buildImageRow, buildLinedPanelRow } from '../../../../../dev/fixtures/journalRecords';
import {
  buildCanvas,
  buildMediaAsset,
  buildTrip,
  TODAY,
  TRIP_ID,
} from '../../../../../dev/fixtures/records';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  renderTripTab,
} from '../../../../../dev/testing/renderApp';
import { listCanvasElements } from '../../../../database/repositories/canvasElements';
import { listCanvases } from '../../../../database/repositories/canvases';
import { listMediaAssets } from '../../../../database/repositories/mediaAssets';
import type { Canvas } from '../../../../database/schema/canvases';
import { getCanvasImagePath } from '../../../../utils/tripPaths';

const READ_ONLY_TRIPS = [
  buildTrip(),
  buildTrip({ id: 'earlier', name: 'Hoh River', startDate: '2027-08-01' }),
];

function buildPage(title: string, createdAt: number, values: Partial<Canvas> = {}) {
  return buildCanvas({ title, createdAt, thumbnailRevision: 0, ...values });
}

const [first, second, third] = [
  buildPage('First', 1),
  buildPage('Second', 2),
  buildPage('Third', 3),
];

async function choosePageAction(title: string, actionName: string) {
  await pressButton(`Options for ${title}`);
  await pressButton(actionName);
}

function listPageLabels() {
  return screen
    .getAllByRole('button', { name: /, (Moments|Shapes)/ })
    .map(page => page.props.accessibilityLabel);
}

test('lists the latest day first, and the newest page first within a day', async () => {
  await renderTripTab('Journal', {
    entitlement: 'basic',
    canvases: [first, { ...second, type: 'shapes' }, { ...third, dayDate: '2027-08-09' }],
  });

  expect(listPageLabels()).toEqual([
    'Second, Day 3, Shapes',
    'First, Day 3, Moments',
    'Third, Day 1, Moments',
  ]);
});

test.each([
  ['New Moments', { type: 'moments', backgroundType: 'none' }],
  ['New Shapes', { type: 'shapes', backgroundType: 'nightSky' }],
])('%s creates a page for today', async (buttonName, expected) => {
  const { database } = await renderTripTab('Journal');

  await pressButton(buttonName);

  expect(listCanvases(database, TRIP_ID)).toMatchObject([{ ...expected, dayDate: TODAY }]);
});

test('a page made before the trip belongs to its first day', async () => {
  const { database } = await renderTripTab('Journal', {
    trips: [buildTrip({ startDate: '2027-08-15' })],
  });

  await pressButton('New Moments');

  expect(listCanvases(database, TRIP_ID)).toMatchObject([{ dayDate: '2027-08-15' }]);
});

test('a third page on Free opens the subscription screen', async () => {
  const { database } = await renderTripTab('Journal', { canvases: [first, second] });

  await pressButton('New Shapes');

  expect(await screen.findByText('Free includes 2 canvases per trip.')).toBeOnTheScreen();
  expect(listCanvases(database, TRIP_ID)).toHaveLength(2);
});

test('creates the third page once a trial starts', async () => {
  const { database } = await renderTripTab('Journal', { canvases: [first, second] });
  await pressButton('New Moments');

  await pressButton('Start 7-day free trial');

  expect(listCanvases(database, TRIP_ID)).toHaveLength(3);
});

test('on Free, the pages after the first two created are read-only, whatever their day', async () => {
  await renderTripTab('Journal', {
    canvases: [first, second, { ...third, dayDate: '2027-08-09' }],
  });

  expect(listPageLabels().filter(label => label.endsWith('read-only'))).toEqual([
    'Third, Day 1, Moments, read-only',
  ]);
});

test('a read-only page cannot be renamed', async () => {
  await renderTripTab('Journal', { trips: READ_ONLY_TRIPS, canvases: [first] });

  await pressButton('Options for First');

  expect(screen.getByRole('button', { name: 'Rename or change day' })).toBeDisabled();
});

test('deleting a page makes the next one editable', async () => {
  await renderTripTab('Journal', { canvases: [first, second, third] });

  await choosePageAction('First', 'Delete page');
  await pressButton('Delete');

  expect(listPageLabels()).toEqual(['Third, Day 3, Moments', 'Second, Day 3, Moments']);
});

test('a read-only trip offers an upgrade in place of the camera', async () => {
  await renderTripTab('Journal', { trips: READ_ONLY_TRIPS });
  await pressControl('tab', /^Photos/);

  await pressButton('Take photo');

  expect(await screen.findByText('Free includes 1 active trip.')).toBeOnTheScreen();
});

test('renames a page', async () => {
  await renderTripTab('Journal', { canvases: [first] });

  await choosePageAction('First', 'Rename or change day');
  await enterText('Title', ' Spray Park ');
  await pressButton('Save');

  expect(listPageLabels()).toEqual(['Spray Park, Day 3, Moments']);
});

test('refuses an empty title', async () => {
  await renderTripTab('Journal', { canvases: [first] });

  await choosePageAction('First', 'Rename or change day');
  await enterText('Title', ' ');
  await pressButton('Save');

  expect(screen.getByText('Give the page a title')).toBeOnTheScreen();
});

test('moves a page to another day', async () => {
  await renderTripTab('Journal', { canvases: [first] });

  await choosePageAction('First', 'Rename or change day');
  await pickDateTime(/^Day, /, '2027-08-14');
  await pressButton('Save');

  expect(listPageLabels()).toEqual(['First, Day 6, Moments']);
});

test('duplicates every element, unreadable ones included', async () => {
  const rows = [
    buildImageRow(first, buildMediaAsset()),
    { ...buildLinedPanelRow(first), payload: '{broken' },
  ];
  const { database } = await renderTripTab('Journal', {
    entitlement: 'basic',
    canvases: [first],
    canvasElements: rows,
  });

  await choosePageAction('First', 'Duplicate page');

  const [, copy] = listCanvases(database, TRIP_ID);
  expect(listCanvasElements(database, copy.id)).toEqual(
    rows.map(row => ({ ...row, id: expect.any(String), canvasId: copy.id })),
  );
});

test('duplicating a lined panel needs a subscription', async () => {
  await renderTripTab('Journal', {
    canvases: [first],
    canvasElements: [buildLinedPanelRow(first)],
  });

  await choosePageAction('First', 'Duplicate page');

  expect(await screen.findByText('Lined panels need a subscription.')).toBeOnTheScreen();
});

test('a duplicate keeps its background after the original is deleted', async () => {
  const backgroundPath = getCanvasImagePath(TRIP_ID, 'background');
  const { database, files } = await renderTripTab('Journal', {
    canvases: [{ ...first, backgroundPath }],
  });
  await files.writeText(files.getDocumentPath(backgroundPath), 'jpeg');

  await choosePageAction('First', 'Duplicate page');
  await choosePageAction('First', 'Delete page');
  await pressButton('Delete');

  const [copy] = listCanvases(database, TRIP_ID);
  expect([...files.entries.keys()]).toEqual([files.getDocumentPath(copy.backgroundPath)]);
});

test('deleting a page keeps its photos', async () => {
  const photo = buildMediaAsset();
  const { database } = await renderTripTab('Journal', {
    mediaAssets: [photo],
    canvases: [first],
    canvasElements: [buildImageRow(first, photo)],
  });

  await choosePageAction('First', 'Delete page');
  await pressButton('Delete');

  expect(screen.getByText('Start your journal')).toBeOnTheScreen();
  expect(listMediaAssets(database, TRIP_ID)).toEqual([photo]);
});
