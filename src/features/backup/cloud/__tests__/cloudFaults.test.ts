import { TRIP_ID } from '../../../../../dev/fixtures/records';
import { repeatForEachStep } from '../../../../../dev/testing/backup/faults';
import { createMediaServer } from '../../../../../dev/testing/backup/mediaServer';
import {
  backUpPhone,
  createBackedUpPhone,
  createPhone,
  createPhoneWithTrip,
  deletePhoto,
  drawElement,
  listUploadStates,
  readContent,
  readRestoredContent,
  restorePhone,
} from '../../../../../dev/testing/backup/phones';
import { deleteTrip, updateTrip } from '../../../../database/repositories/trips';

const FAULTS = [
  'lostRequest',
  'lostResponse',
  'fileFailure',
  'databaseFailure',
  'appStop',
] as const;

/** The trip document, two canvas documents, a background, a photo and a snapshot. */
const OBJECT_COUNT = 6;

describe.each(FAULTS)('%s at each step', fault => {
  test('the next run completes a first backup', () =>
    repeatForEachStep(fault, async runWithFault => {
      const server = createMediaServer();
      const phone = await createPhoneWithTrip(server);
      const expectedContent = readContent(phone);
      await runWithFault(phone, backUpPhone);

      await backUpPhone(phone);

      expect(readContent(phone)).toEqual(expectedContent);
      expect(listUploadStates(phone)).toEqual(['uploaded', 'uploaded']);
      expect(await readRestoredContent(server)).toEqual(expectedContent);
      expect(server.getObjects().size).toBe(OBJECT_COUNT);
    }));

  test('an update leaves the whole previous backup or the whole new one', () =>
    repeatForEachStep(fault, async runWithFault => {
      const server = createMediaServer();
      const phone = await createBackedUpPhone(server);
      const previousContent = readContent(phone);
      drawElement(phone);
      updateTrip(phone.database, TRIP_ID, { name: 'Renamed' });

      await runWithFault(phone, backUpPhone);

      expect([previousContent, readContent(phone)]).toContainEqual(
        await readRestoredContent(server),
      );
    }));

  test('the next run deletes a deleted photo and a superseded canvas document', () =>
    repeatForEachStep(fault, async runWithFault => {
      const server = createMediaServer();
      const phone = await createBackedUpPhone(server);
      await deletePhoto(phone);
      drawElement(phone);
      await runWithFault(phone, backUpPhone);

      await backUpPhone(phone);

      expect(await readRestoredContent(server)).toEqual(readContent(phone));
      expect(server.getObjects().size).toBe(OBJECT_COUNT - 1);
    }));

  test('restoring again gives exactly one copy of every record and file', async () => {
    const server = createMediaServer();
    const expectedContent = readContent(await createBackedUpPhone(server));

    await repeatForEachStep(fault, async runWithFault => {
      const newPhone = await createPhone(server);
      await runWithFault(newPhone, restorePhone);

      await restorePhone(newPhone);

      expect(readContent(newPhone)).toEqual(expectedContent);
    });
  });
});

test.each(FAULTS.filter(fault => fault !== 'fileFailure'))(
  'the next run completes the deletion of a trip after %s at each step',
  fault =>
    repeatForEachStep(fault, async runWithFault => {
      const server = createMediaServer();
      const phone = await createBackedUpPhone(server);
      deleteTrip(phone.database, TRIP_ID);
      await runWithFault(phone, backUpPhone);

      await backUpPhone(phone);

      expect([...server.getObjects().keys()]).toEqual([]);
    }),
);
