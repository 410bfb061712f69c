import { waitFor } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { NOW } from '../../../../../dev/fixtures/records';
import { applySeed } from '../../../../../dev/fixtures/seed';
import { createMediaServer, type MediaServer } from '../../../../../dev/testing/backup/mediaServer';
import {
  createBackedUpPhone,
  createPhoneWithTrip,
  listUploadedNames,
  listUploadStates,
} from '../../../../../dev/testing/backup/phones';
import {
  launchApp,
  openTrip,
  pressButton,
  pressControl,
  restartApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { updateMediaUpload } from '../../../../database/repositories/mediaUploads';
import { tripBackups } from '../../../../database/schema/tripBackups';

let server: MediaServer;

beforeEach(() => {
  server = createMediaServer();
});

test.each(['free', 'trial', 'basic'] as const)(
  'does no work at launch on %s',
  async entitlement => {
    const { backend, database } = await launchApp(
      await createPhoneWithTrip(server, { entitlement }),
    );

    expect(backend.history).toHaveLength(0);
    expect(database.select().from(tripBackups).all()).toEqual([]);
  },
);

test('uploads a photo that a stopped app left in uploading', async () => {
  const phone = await createPhoneWithTrip(server);
  updateMediaUpload(phone.database, 'photo', { uploadState: 'uploading' });

  await launchApp(phone);

  await waitFor(() => expect(listUploadStates(phone)).toEqual(['uploaded', 'uploaded']));
});

test('uploads when the connection returns', async () => {
  const phone = await launchApp(
    await createPhoneWithTrip(server, { device: { connectionType: 'offline' } }),
  );

  await runAndFlush(() => phone.device.setState({ connectionType: 'wifi' }));

  await waitFor(() => expect(listUploadStates(phone)).toEqual(['uploaded', 'uploaded']));
});

test('uploads two ticks as one document a minute later', async () => {
  const phone = await launchApp(await createBackedUpPhone(server));
  await openTrip('Gear');
  await pressControl('checkbox', 'Rain jacket');
  await pressControl('checkbox', 'Dinner');

  await runAndFlush(() => phone.clock.setNow(NOW + millisecondsInMinute));

  await waitFor(() => expect(listUploadedNames(phone)).toEqual(['trip.json']));
});

test('deletes the backup of a trip deleted offline, after a restart and without Plus', async () => {
  const phone = await createBackedUpPhone(server);
  applySeed(phone, { device: { connectionType: 'offline', billingScenario: 'expired' } });
  await launchApp(phone);
  await pressButton('Delete Wonderland Trail');
  await pressButton('Delete');
  await restartApp(phone);

  await runAndFlush(() => phone.device.setState({ connectionType: 'wifi' }));

  await waitFor(() => expect(server.getObjects().size).toBe(0));
});
