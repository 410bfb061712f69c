import { fireEvent, screen } from '@testing-library/react-native';
import { buildLoopTrack, buildTrailWaypoints } from '../../../../../dev/fixtures/mapRecords';
import {
  enterText,
  openTrip,
  pressButton,
  pressControl,
  restartApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import {
  listSavedWaypoints,
  performMoveAction,
  renderMapTab,
} from '../../../../../dev/testing/renderMapTab';

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /^Waypoint \d/ })
    .map(row => row.props.accessibilityLabel);
}

test('acceptance check 6: Navigate opens the maps app at the next waypoint', async () => {
  const { links } = await renderMapTab({ waypoints: buildTrailWaypoints(5, 3) });

  await pressButton('Navigate');

  expect(links.openedUrls).toEqual(['maps://?daddr=46.938300,-121.862100']);
});

test('Navigate does not mark the waypoint as visited', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(1) });

  await pressButton('Navigate to Longmire');

  expect(listSavedWaypoints(services)).toMatchObject([{ visited: false }]);
});

test('shows no coordinates when the maps app opens', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(1) });

  await pressButton('Navigate');

  expect(screen.queryByText(/46\.74980/)).toBeNull();
});

test('offers to copy the coordinates when no maps app opens', async () => {
  const { clipboard, links } = await renderMapTab({ waypoints: buildTrailWaypoints(1) });
  links.openUrl = () => Promise.reject(new Error('No Activity found to handle Intent'));

  await pressButton('Navigate');
  await screen.findByText(/46\.74980, -121\.81260/);
  await pressButton('Copy');

  expect(clipboard.copiedTexts).toEqual(['46.74980, -121.81260']);
});

test('shows the straight-line distance and the direction to the next waypoint', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(5, 3) });

  expect(screen.getByText('6.2 km northeast, straight-line')).toBeOnTheScreen();
});

test('shows the distance, ascent and descent along a track', async () => {
  const waypoints = buildTrailWaypoints(3);

  await renderMapTab({ waypoints, tracks: [buildLoopTrack(waypoints)] });

  expect(listRowLabels()[1]).toMatch(/, \d\.\d km · \+\d{3} m · −\d{3} m$/);
});

test('shows the totals of a track above the waypoints', async () => {
  const waypoints = buildTrailWaypoints(3);

  await renderMapTab({ waypoints, tracks: [buildLoopTrack(waypoints)] });

  expect(screen.getByLabelText(/^Ascent, /)).toBeOnTheScreen();
});

test('ticking the next waypoint makes the one after it next', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(3) });

  await pressControl('checkbox', 'Longmire visited');

  expect(screen.getByText('Next waypoint · 2 of 3')).toBeOnTheScreen();
});

test('unticking a waypoint makes it next again', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(3, 3) });

  await pressControl('checkbox', 'Longmire visited');

  expect(screen.getByText('Next waypoint · 1 of 3')).toBeOnTheScreen();
});

test('"Mark all up to here" ticks the waypoint and those before it', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(4) });

  await pressButton('Golden Lakes pin');
  await pressButton('Mark all up to here');

  expect(listSavedWaypoints(services)).toEqual(buildTrailWaypoints(4, 3));
});

test('undoing "Mark all up to here" keeps the earlier ticks', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(4, 1) });
  await pressButton('Golden Lakes pin');
  await pressButton('Mark all up to here');

  await pressButton('Undo');

  expect(listSavedWaypoints(services)).toEqual(buildTrailWaypoints(4, 1));
});

test('a screen reader action moves a waypoint up', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(3) });

  await performMoveAction('Golden Lakes', 'moveUp');

  expect(listSavedWaypoints(services)[1].name).toBe('Golden Lakes');
});

test('saves a new name, position and note', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(3) });
  await pressButton(/^Waypoint 1,/);
  await pressButton('Edit waypoint');

  await enterText('Name', 'Trailhead');
  await enterText('Position in route', '3');
  await enterText('Note', 'Overnight lot');
  await pressButton('Save waypoint');

  expect(listSavedWaypoints(services)[2]).toMatchObject({
    id: 'waypoint-1',
    name: 'Trailhead',
    note: 'Overnight lot',
  });
});

test('refuses a position past the end of the route', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(3) });
  await pressButton(/^Waypoint 1,/);
  await pressButton('Edit waypoint');

  await enterText('Position in route', '4');
  await pressButton('Save waypoint');

  expect(screen.getByText('Enter a number from 1 to 3')).toBeOnTheScreen();
});

test('deleting a waypoint renumbers those after it', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(2) });

  await pressButton(/^Waypoint 1,/);
  await pressButton('Delete waypoint');

  expect(listRowLabels()).toEqual(['Waypoint 1, Indian Henrys Hunting Ground, Start']);
});

test('Undo puts a deleted waypoint back at its position', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(3, 2) });
  await pressButton(/^Waypoint 2,/);
  await pressButton('Delete waypoint');

  await pressButton('Undo');

  expect(listSavedWaypoints(services)).toEqual(buildTrailWaypoints(3, 2));
});

test('a long list opens at the current leg', async () => {
  await renderMapTab({ entitlement: 'basic', waypoints: buildTrailWaypoints(9, 6) });

  expect(listRowLabels()[0]).toBe('Waypoint 6, Sunrise, Visited');
});

test('a long list shows its earlier waypoints on request', async () => {
  await renderMapTab({ entitlement: 'basic', waypoints: buildTrailWaypoints(9, 6) });

  await pressButton('Show 5 earlier waypoints');

  expect(listRowLabels()[0]).toBe('Waypoint 1, Longmire, Visited');
});

test('searching a long list also finds its earlier waypoints', async () => {
  await renderMapTab({ entitlement: 'basic', waypoints: buildTrailWaypoints(9, 6) });

  await enterText('Find waypoint', 'henry’s');

  expect(listRowLabels()).toEqual(['Waypoint 2, Indian Henrys Hunting Ground, Visited']);
});

test('the elevation profile makes room while the list is searched', async () => {
  const waypoints = buildTrailWaypoints(9);
  await renderMapTab({ entitlement: 'basic', waypoints, tracks: [buildLoopTrack(waypoints)] });

  await runAndFlush(() => fireEvent(screen.getByLabelText('Find waypoint'), 'focus'));

  expect(screen.queryByLabelText(/^Elevation profile/)).toBeNull();
});

test('Navigate writes decimal points under a Spanish locale', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(5, 3) });
  services.locale.getFormatOptions = () => ({
    languageTag: 'es-ES',
    unitSystem: 'metric',
    uses24HourClock: true,
  });
  await restartApp(services);
  await openTrip('Map');
  await screen.findByText('6,2 km northeast, straight-line');

  await pressButton('Navigate');

  expect(services.links.openedUrls).toEqual(['maps://?daddr=46.938300,-121.862100']);
});
