import { buildTrip, TRIP_ID } from '../../../../../dev/fixtures/records';
import {
  ACCOUNT_ID,
  createMediaServer,
  type MediaServer,
} from '../../../../../dev/testing/backup/mediaServer';
import {
  backUpPhone,
  createBackedUpPhone,
  createPhone,
  createPhoneWithTrip,
  deletePhoto,
  restorePhone,
  signInPhone,
} from '../../../../../dev/testing/backup/phones';
import { exportZip, importZip } from '../../../../../dev/testing/backup/tripFiles';
import { resetBackupState } from '../../../../database/repositories/backup';
import { findNextDeletion } from '../../../../database/repositories/remoteDeletions';
import { deleteTrip } from '../../../../database/repositories/trips';
import { updateUser } from '../../../../database/repositories/users';
import { getMediaKey } from '../../archive/archiveEntries';

const PHOTO_KEY = getMediaKey(TRIP_ID, 'photo');

let server: MediaServer;

beforeEach(() => {
  server = createMediaServer();
});

test('deletes a photo after Plus has ended', async () => {
  const phone = await createBackedUpPhone(server);
  updateUser(phone.database, { entitlement: 'free' });
  await deletePhoto(phone);

  await backUpPhone(phone);

  expect(server.getObjects().has(PHOTO_KEY)).toBe(false);
});

test('deletes a photo that was deleted during its upload', async () => {
  const phone = await createPhoneWithTrip(server);
  server.interceptUpload('photo.jpg', () => deletePhoto(phone));
  await backUpPhone(phone);

  await backUpPhone(phone);

  expect(server.getObjects().has(PHOTO_KEY)).toBe(false);
});

test('deletes a trip that was deleted during its upload', async () => {
  const phone = await createPhoneWithTrip(server);
  server.interceptUpload('.json', () => deleteTrip(phone.database, TRIP_ID));

  await backUpPhone(phone);

  expect(server.getObjects().size).toBe(0);
});

test('keeps the objects of a trip whose id starts with the deleted id', async () => {
  const phone = await createPhone(server, {
    trips: [buildTrip({ id: 'a' }), buildTrip({ id: 'ab' })],
  });
  await backUpPhone(phone);
  deleteTrip(phone.database, 'a');

  await backUpPhone(phone);

  expect([...server.getObjects().keys()]).toEqual(['trips/ab/trip.json']);
});

test('a new phone deletes nothing of a trip that it has not restored', async () => {
  await createBackedUpPhone(server);
  const newPhone = await createPhone(server, { trips: [buildTrip({ id: 'new-trip' })] });

  await backUpPhone(newPhone);

  expect(newPhone.backend.history.delete).toEqual([]);
});

test('a deletion waits for the account that owns the objects', async () => {
  const phone = await createBackedUpPhone(server);
  await signInPhone(phone, 'second-account');
  deleteTrip(phone.database, TRIP_ID);
  await backUpPhone(phone);
  await signInPhone(phone, ACCOUNT_ID);

  await backUpPhone(phone);

  expect(server.getObjects().size).toBe(0);
});

test('a deletion is cancelled by importing the trip file', async () => {
  const phone = await createBackedUpPhone(server);
  const zip = await exportZip(phone);
  deleteTrip(phone.database, TRIP_ID);

  await importZip(phone, zip);

  expect(findNextDeletion(phone.database, ACCOUNT_ID)).toBeNull();
});

test('a deletion is cancelled by restoring the trip', async () => {
  const phone = await createBackedUpPhone(server);
  await deletePhoto(phone);

  await restorePhone(phone);

  expect(findNextDeletion(phone.database, ACCOUNT_ID)).toBeNull();
});

test('a deletion is cancelled when the backup state is reset', async () => {
  const phone = await createBackedUpPhone(server);
  deleteTrip(phone.database, TRIP_ID);

  resetBackupState(phone.database);

  expect(findNextDeletion(phone.database, ACCOUNT_ID)).toBeNull();
});
