import { screen } from '@testing-library/react-native';
import { buildMediaAsset } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { pressButton, renderTripTab } from '../../../../../dev/testing/renderApp';

async function openPicker(toolName: 'Photo' | 'Map', seed?: Seed) {
  await renderTripTab('Journal', seed);
  await pressButton('New Moments');
  await pressButton(toolName);
}

test('offers only images of its kind', async () => {
  await openPicker('Map', {
    mediaAssets: [
      buildMediaAsset({ caption: 'Lake' }),
      buildMediaAsset({ kind: 'mapSnapshot', caption: 'Lake' }),
    ],
  });

  expect(screen.getByRole('button', { name: /Lake$/ })).toHaveAccessibleName('Map snapshot, Lake');
});

test('is still open, with the new photo, after the camera closes', async () => {
  await openPicker('Photo');

  await pressButton('Take photo');
  await pressButton('Shutter');
  await pressButton('Save to trip');

  expect(screen.getByText('Add a photo')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo' })).toBeOnTheScreen();
});

test('leads to the Map tab when the trip has no snapshot', async () => {
  await openPicker('Map', { device: { connectionType: 'offline' } });

  await pressButton('Open the map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
