import { screen } from '@testing-library/react-native';
import { buildCanvas, buildTrip, TRIP_ID } from '../../../../../dev/fixtures/records';
import { applySeed } from '../../../../../dev/fixtures/seed';
import { createPhoneWithTrip, readContent } from '../../../../../dev/testing/backup/phones';
import {
  exportZip,
  importZip,
  replaceEntryText,
} from '../../../../../dev/testing/backup/tripFiles';
import {
  createTestServices,
  type TestServices,
} from '../../../../../dev/testing/createTestServices';
import {
  pressButton,
  renderApp,
  renderTripTab,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { findTrip } from '../../../../database/repositories/trips';

describe('export', () => {
  async function shareTripFile() {
    await pressButton('Trip menu');
    await pressButton('Export trip');
    await pressButton('Share trip file');
  }

  describe('a trip named PCT 1/2, "south"', () => {
    const trip = buildTrip({ name: 'PCT 1/2, "south"' });

    test('gets a valid file name', async () => {
      const { share } = await renderTripTab('Gear', { trips: [trip] });

      await shareTripFile();

      expect(share.sharedFiles).toMatchObject([
        { name: 'PCT 1 2, south.zip', mimeType: 'application/zip' },
      ]);
    });

    test('is imported under the same name', async () => {
      const { share } = await renderTripTab('Gear', { trips: [trip] });
      const newPhone = await createTestServices();

      await shareTripFile();
      await importZip(newPhone, share.sharedFiles[0].bytes);

      expect(findTrip(newPhone.database, TRIP_ID).name).toBe(trip.name);
    });
  });

  test('shows progress while the zip is written', async () => {
    const { zipArchives } = await renderTripTab('Gear');
    let finishZip;
    const { createZip } = zipArchives;
    zipArchives.createZip = async (filePaths, zipPath, onProgress) => {
      onProgress(0.5);
      await new Promise(resolve => (finishZip = resolve));
      await createZip(filePaths, zipPath, onProgress);
    };

    await shareTripFile();

    expect(screen.getByRole('progressbar', { name: 'Packing your trip' })).toHaveAccessibilityValue(
      { now: 60 },
    );
    await runAndFlush(finishZip);
  });

  test('shows a failure of the disk', async () => {
    const { files } = await renderTripTab('Gear');
    files.freeBytes = 0;

    await shareTripFile();

    expect(await screen.findByText('Couldn’t export this trip')).toBeOnTheScreen();
  });

  test('reports a failure of the disk', async () => {
    const { crashReporter, files } = await renderTripTab('Gear');
    files.freeBytes = 0;

    await shareTripFile();

    expect(crashReporter.reports).toMatchObject([{ operation: 'exportTripFile' }]);
  });
});

describe('import', () => {
  let zip: Uint8Array;

  beforeAll(async () => {
    zip = await exportZip(await createPhoneWithTrip());
  });

  async function pickTripFile({ documentPicker }: TestServices, file = zip) {
    documentPicker.enqueueDocument('trip.zip', file);
    await pressButton('Settings');
    await pressButton('Import a trip file');
    await pressButton('Choose file');
  }

  test('opens the imported trip', async () => {
    await pickTripFile(await renderApp());

    await pressButton('Open trip');

    expect(await screen.findByText('Rain jacket')).toBeOnTheScreen();
  });

  test('schedules the alerts of the imported trip', async () => {
    const phone = await renderApp({ device: { notifications: 'granted' } });

    await pickTripFile(phone);
    await screen.findByText('Trip imported');

    expect(phone.alerts.store.getState().pending).toMatchObject([{ id: 'cache' }]);
  });

  test('imports the canvases past the free limit and says that they are read-only', async () => {
    const oldPhone = await createPhoneWithTrip();
    applySeed(oldPhone, { canvases: [buildCanvas()] });
    const phone = await renderApp();

    await pickTripFile(phone, await exportZip(oldPhone));

    expect(await screen.findByText('Later pages are read-only')).toBeOnTheScreen();
    expect(readContent(phone).rows.canvases).toHaveLength(3);
  });

  test.each([
    ['Keep both', ['Edited', 'Wonderland Trail (copy)']],
    ['Replace', ['Wonderland Trail']],
    ['Cancel', ['Edited']],
  ])('answering %s about an existing trip leaves %j', async (answer, expectedNames) => {
    const phone = await renderApp({ trips: [buildTrip({ name: 'Edited' })] });
    await pickTripFile(phone);

    await pressButton(answer);

    expect(readContent(phone).rows.trips.map(trip => trip.name)).toEqual(expectedNames);
  });

  test('names the cause of a refusal', async () => {
    const newerZip = replaceEntryText(zip, 'trip.json', '"version":1', '"version":2');

    await pickTripFile(await renderApp(), newerZip);

    expect(await screen.findByText(/^A newer version of Ridgenote/)).toBeOnTheScreen();
  });
});
