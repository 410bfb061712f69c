import { TRIP_ID } from '../../../../../dev/fixtures/records';
import {
  buildErrorReply,
  createMediaServer,
  type MediaServer,
} from '../../../../../dev/testing/backup/mediaServer';
import {
  backUpPhone,
  createBackedUpPhone,
  createPhone,
  drawElement,
  listUploadedNames,
  readContent,
  restorePhone,
} from '../../../../../dev/testing/backup/phones';
import type { TestServices } from '../../../../../dev/testing/createTestServices';
import { getMediaKey } from '../../archive/archiveEntries';

const PHOTO_KEY = getMediaKey(TRIP_ID, 'photo');

let server: MediaServer;
let oldPhone: TestServices;
let newPhone: TestServices;

beforeEach(async () => {
  server = createMediaServer();
  oldPhone = await createBackedUpPhone(server);
  newPhone = await createPhone(server);
});

test('restores the same records and image bytes', async () => {
  await restorePhone(newPhone);

  expect(readContent(newPhone)).toEqual(readContent(oldPhone));
});

test('a restored trip is not uploaded again', async () => {
  await restorePhone(newPhone);

  await backUpPhone(newPhone);

  expect(listUploadedNames(newPhone)).toEqual([]);
});

test('restores the rest of a trip whose photo was never uploaded', async () => {
  server.getObjects().delete(PHOTO_KEY);

  await restorePhone(newPhone);

  expect(readContent(newPhone).rows.media_assets).toMatchObject([{ id: 'snapshot' }]);
});

test('counts the photos that were never uploaded', async () => {
  server.getObjects().delete(PHOTO_KEY);

  expect(await restorePhone(newPhone)).toBe(1);
});

test('an edit after a restore does not delete a photo that the other phone uploaded later', async () => {
  const photoObject = server.getObjects().get(PHOTO_KEY);
  server.getObjects().delete(PHOTO_KEY);
  await restorePhone(newPhone);
  server.getObjects().set(PHOTO_KEY, photoObject);
  drawElement(newPhone);

  await backUpPhone(newPhone);

  expect(server.getObjects().has(PHOTO_KEY)).toBe(true);
});

test('keeps a photo of the backed-up trip that only this phone has', async () => {
  const previousContent = readContent(oldPhone);
  server.getObjects().delete(PHOTO_KEY);

  await restorePhone(oldPhone);

  expect(readContent(oldPhone)).toEqual(previousContent);
});

test('a second attempt does not download a photo again', async () => {
  server.interceptRequest = request =>
    request.url.endsWith('snapshot.jpg') ? buildErrorReply(500, 'internal_error') : undefined;
  await expect(restorePhone(newPhone)).rejects.toThrow('500');
  server.interceptRequest = () => {};

  await restorePhone(newPhone);

  expect(newPhone.backend.history.get.filter(({ url }) => url.endsWith(PHOTO_KEY))).toHaveLength(1);
});

test('refuses a trip that does not fit in the free space', async () => {
  newPhone.files.getFreeBytes = async () => 100;

  await expect(restorePhone(newPhone)).rejects.toMatchObject({ code: 'insufficientSpace' });
});

test('refuses a backup without one of its canvas documents', async () => {
  const objects = server.getObjects();
  objects.delete([...objects.keys()].find(key => key.includes('/canvas-')));

  await expect(restorePhone(newPhone)).rejects.toMatchObject({ code: 'damaged' });
});
