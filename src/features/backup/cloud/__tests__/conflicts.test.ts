import { NOW, TRIP_ID } from '../../../../../dev/fixtures/records';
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
  drawElement,
  readContent,
  readRestoredContent,
  restorePhone,
} from '../../../../../dev/testing/backup/phones';
import type { TestServices } from '../../../../../dev/testing/createTestServices';
import { findAccountBackup } from '../../../../database/repositories/backup';
import { findTripBackup } from '../../../../database/repositories/tripBackups';
import { deleteTrip } from '../../../../database/repositories/trips';
import { keepLocalCopy } from '../conflicts';

let server: MediaServer;
let oldPhone: TestServices;
let newPhone: TestServices;

beforeEach(async () => {
  server = createMediaServer();
  oldPhone = await createBackedUpPhone(server);
  newPhone = await createPhone(server);
  await restorePhone(newPhone);
});

async function uploadEdit(phone: TestServices) {
  drawElement(phone);
  await backUpPhone(phone);
}

function hasConflict(phone: TestServices) {
  return findTripBackup(phone.database, TRIP_ID).conflictEtag !== null;
}

test('an edit on an older phone does not overwrite the newer backup', async () => {
  await uploadEdit(newPhone);

  await uploadEdit(oldPhone);

  expect(await readRestoredContent(server)).toEqual(readContent(newPhone));
});

test('a backup written during the upload of the older phone is not overwritten', async () => {
  server.interceptUpload('trip.json', () => uploadEdit(newPhone));

  await uploadEdit(oldPhone);

  expect(hasConflict(oldPhone)).toBe(true);
  expect(await readRestoredContent(server)).toEqual(readContent(newPhone));
});

test('a copy that did not come from the backup is a conflict', async () => {
  const phone = await createPhoneWithTrip(server);

  await backUpPhone(phone);

  expect(hasConflict(phone)).toBe(true);
});

test('deleting a photo on an older phone leaves the newer backup whole', async () => {
  await uploadEdit(newPhone);
  await deletePhoto(oldPhone);

  await backUpPhone(oldPhone);

  expect(await readRestoredContent(server)).toEqual(readContent(newPhone));
});

test('deleting the trip on an older phone leaves the newer backup whole', async () => {
  await uploadEdit(newPhone);
  deleteTrip(oldPhone.database, TRIP_ID);

  await backUpPhone(oldPhone);

  expect(await readRestoredContent(server)).toEqual(readContent(newPhone));
});

describe('in conflict', () => {
  beforeEach(async () => {
    await uploadEdit(newPhone);
    await uploadEdit(oldPhone);
  });

  test('a run does not advance the time of the last backup', async () => {
    oldPhone.clock.setNow(NOW + 1);

    await backUpPhone(oldPhone);

    expect(findAccountBackup(oldPhone.database, ACCOUNT_ID).lastSuccessAt).toBe(NOW);
  });

  test('keeping the local copy overwrites the backup', async () => {
    keepLocalCopy(oldPhone.database, TRIP_ID);

    await backUpPhone(oldPhone);

    expect(await readRestoredContent(server)).toEqual(readContent(oldPhone));
  });

  test('keeping the local copy does not overwrite a backup written after that choice', async () => {
    keepLocalCopy(oldPhone.database, TRIP_ID);
    await uploadEdit(newPhone);

    await backUpPhone(oldPhone);

    expect(await readRestoredContent(server)).toEqual(readContent(newPhone));
  });

  test('replacing the local copy resumes the backup', async () => {
    await restorePhone(oldPhone);

    await uploadEdit(oldPhone);

    expect(await readRestoredContent(server)).toEqual(readContent(oldPhone));
  });

  test('keeping both backs up two trips', async () => {
    await restorePhone(oldPhone, 'keepBoth');

    await backUpPhone(oldPhone);

    expect(hasConflict(oldPhone)).toBe(false);
    expect([...server.getObjects().keys()].filter(key => key.endsWith('trip.json'))).toHaveLength(
      2,
    );
  });
});
