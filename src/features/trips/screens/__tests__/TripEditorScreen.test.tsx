import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/renderApp';
import { listTripSummaries } from '../../../../database/repositories/tripSummaries';

async function startNewTrip(name, seed) {
  const services = await renderApp(seed);
  await pressButton('New');
  await enterText('Trip name', name);
  return services;
}

test('saves a five-month trip with its cover', async () => {
  const { database } = await startNewTrip('  Pacific Crest Trail ');
  await pickDateTime(/^Start date/, '2028-04-20');
  await pickDateTime(/^End date/, '2028-09-22');
  await pressControl('radio', 'Forest creek');

  await pressButton('Save trip');

  expect(listTripSummaries(database)).toMatchObject([
    {
      name: 'Pacific Crest Trail',
      startDate: '2028-04-20',
      endDate: '2028-09-22',
      coverName: 'forest-creek',
    },
  ]);
});

test('opens the trip after saving', async () => {
  await startNewTrip('Lost Coast');

  await pressButton('Save trip');

  expect(await screen.findByRole('tab', { name: 'Gear', selected: true })).toBeOnTheScreen();
});

test('accepts dates in the past', async () => {
  const { database } = await startNewTrip('Lost Coast');
  await pickDateTime(/^Start date/, '2020-06-01');
  await pickDateTime(/^End date/, '2020-06-03');

  await pressButton('Save trip');

  expect(listTripSummaries(database)).toMatchObject([{ endDate: '2020-06-03' }]);
});

test('describes a trip that starts and ends on one date as 1 day', async () => {
  await startNewTrip('Day hike');

  await pickDateTime(/^End date/, '2027-08-11');

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Give your trip a name'],
  ['x'.repeat(61), 'Use 60 characters or fewer'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await startNewTrip(name);

  await pressButton('Save trip');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses an end date before the start', async () => {
  await startNewTrip('Lost Coast');

  await pickDateTime(/^End date/, '2027-08-10');

  expect(screen.getByText('Pick an end date on or after the start')).toBeOnTheScreen();
});

test('keeps the input when the hiker declines to discard it', async () => {
  await startNewTrip('Lost Coast');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Lost Coast');
});

test('closes once the hiker agrees to discard', async () => {
  await startNewTrip('Lost Coast');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('Plan your first trip')).toBeOnTheScreen();
});

test('Retry saves the trip after a failed write', async () => {
  const { database } = await startNewTrip('Lost Coast');
  database.run(sql`PRAGMA query_only = ON`);
  await pressButton('Save trip');
  database.run(sql`PRAGMA query_only = OFF`);

  await pressButton('Retry');

  expect(listTripSummaries(database)).toMatchObject([{ name: 'Lost Coast' }]);
});

test('saves a photo from the library as the cover of a new trip', async () => {
  const { database, files, photoLibrary } = await startNewTrip('Lost Coast');
  photoLibrary.enqueuePhoto();
  await pressControl('radio', 'Your own photo');
  await screen.findByRole('radio', { name: 'Your own photo', checked: true });

  await pressButton('Save trip');

  const [{ coverPath }] = listTripSummaries(database);
  expect(await files.exists(files.getDocumentPath(coverPath))).toBe(true);
});
