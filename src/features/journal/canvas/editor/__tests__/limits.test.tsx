import { screen, waitFor, within } from '@testing-library/react-native';
import { buildTrip, NOW } from '../../../../../../dev/fixtures/records';
import {
  buildCapturedCanvas,
  dragBetween,
  readSavedElements,
  renderEditor,
  selectOption,
  tapAt,
} from '../../../../../../dev/testing/canvasEditor';
import { finishCapture } from '../../../../../../dev/testing/finishCapture';
import { pressButton, pressControl } from '../../../../../../dev/testing/renderApp';
import { canvasColors } from '../../../../../theme/tokens';
import { createLinedPanel } from '../../model/createElements';

const PANEL = createLinedPanel({ x: 20, y: 100, width: 200, height: 144 }, 'Fog');
const PANEL_POINT = { x: 120, y: 170 };
const EARLIER_CANVASES = ['First', 'Second'].map(title =>
  buildCapturedCanvas({ title, createdAt: NOW - 1 }),
);
const EARLIER_TRIP = buildTrip({ id: 'earlier-trip', name: 'Timberline', startDate: '2027-08-01' });

test('acceptance check 8: Lines opens the subscription screen, and adds the panel once a trial starts', async () => {
  const services = await renderEditor();

  await pressButton('Lines');
  expect(await screen.findByText('Lined panels need a subscription.')).toBeOnTheScreen();
  await pressButton('Start 7-day free trial');

  expect(await screen.findByRole('img', { name: 'Lined panel: empty' })).toBeOnTheScreen();
  expect(readSavedElements(services)).toMatchObject([{ kind: 'linedPanel' }]);
});

test('closing the subscription screen adds no panel', async () => {
  const services = await renderEditor();
  await pressButton('Lines');

  await pressButton('Close');

  expect(readSavedElements(services)).toEqual([]);
});

test('acceptance check 9: both panels alternate their line colors once that is enabled', async () => {
  const { blue, coral } = canvasColors.panelLines;
  await renderEditor([PANEL, { ...PANEL, y: 300 }], { entitlement: 'basic' });
  await selectOption('Select');
  await tapAt(PANEL_POINT);
  await pressButton('Line settings');

  await pressControl('switch', 'Alternate colour');
  await pressButton('Back');

  const lineColors = screen.getAllByRole('img', { name: 'Lined panel: Fog' }).map(panel =>
    within(panel)
      .getAllByTestId('panel-line')
      .map(line => line.props.style.backgroundColor),
  );
  expect(lineColors).toEqual([
    [blue, coral, blue, coral],
    [blue, coral, blue, coral],
  ]);
});

describe('a lined panel without a subscription', () => {
  test('cannot be dragged, even when selected', async () => {
    const services = await renderEditor([PANEL]);
    await selectOption('Select');
    await tapAt(PANEL_POINT);

    await dragBetween(PANEL_POINT, { x: 200, y: 400 });

    expect(readSavedElements(services)).toMatchObject([PANEL]);
  });

  test('offers only an upgrade and deletion', async () => {
    await renderEditor([PANEL]);
    await selectOption('Select');

    await tapAt(PANEL_POINT);

    const buttons = within(screen.getByLabelText('Selection')).getAllByRole('button');
    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Upgrade to edit',
      'Delete',
    ]);
  });

  test('can be deleted', async () => {
    const services = await renderEditor([PANEL]);
    await selectOption('Select');
    await tapAt(PANEL_POINT);

    await pressButton('Delete');

    expect(readSavedElements(services)).toEqual([]);
  });
});

test.each([
  ['the third canvas', { canvases: EARLIER_CANVASES }, 'Later pages are read-only'],
  [
    'a canvas of a second active trip',
    { trips: [buildTrip(), EARLIER_TRIP] },
    'This trip is read-only',
  ],
])('%s of a free user cannot be drawn on', async (_name, seed, expectedNotice) => {
  const services = await renderEditor([], seed);

  await dragBetween(PANEL_POINT, { x: 200, y: 400 });

  expect(readSavedElements(services)).toEqual([]);
  expect(screen.getByText(expectedNotice)).toBeVisible();
});

test('a read-only canvas can be exported', async () => {
  const { share } = await renderEditor([PANEL], { canvases: EARLIER_CANVASES });
  await pressButton('Page menu');

  await pressButton('Export as image');
  await finishCapture();

  await waitFor(() => expect(share.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]));
});
