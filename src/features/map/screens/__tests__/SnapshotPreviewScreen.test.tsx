import { screen } from '@testing-library/react-native';
import { TRIP_ID } from '../../../../../dev/fixtures/records';
import { enterText, pressButton } from '../../../../../dev/testing/renderApp';
import { renderMapTab } from '../../../../../dev/testing/renderMapTab';
import { listMediaAssets } from '../../../../database/repositories/mediaAssets';

async function renderPreview() {
  const services = await renderMapTab();
  await pressButton('Snapshot region');
  await enterText('Caption', 'Day 3');
  return services;
}

test('saves the snapshot to the trip with its caption', async () => {
  const { database } = await renderPreview();

  await pressButton('Save to trip');

  expect(listMediaAssets(database, TRIP_ID)).toMatchObject([
    { kind: 'mapSnapshot', caption: 'Day 3', width: 780, height: 660, uploadState: 'local' },
  ]);
});

test('writes the image to the path that its row names', async () => {
  const { database, files } = await renderPreview();

  await pressButton('Save to trip');

  const [{ localPath }] = listMediaAssets(database, TRIP_ID);
  expect(await files.exists(files.getDocumentPath(localPath))).toBe(true);
});

test('saves no row when the disk is full', async () => {
  const { database, files } = await renderPreview();
  files.freeBytes = 0;

  await pressButton('Save to trip');

  expect(listMediaAssets(database, TRIP_ID)).toEqual([]);
});

test('Retry saves the caption after a failure', async () => {
  const { database, files } = await renderPreview();
  files.freeBytes = 0;
  await pressButton('Save to trip');
  files.freeBytes = Infinity;

  await pressButton('Retry');

  expect(listMediaAssets(database, TRIP_ID)).toMatchObject([{ caption: 'Day 3' }]);
});

test('asks before it discards a caption', async () => {
  await renderPreview();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
