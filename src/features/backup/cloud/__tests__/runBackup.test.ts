import { buildTrip, TRIP_ID } from '../../../../../dev/fixtures/records';
import {
  ACCOUNT_ID,
  buildErrorReply,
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
  listUploadedNames,
  listUploadStates,
  readContent,
  readRestoredContent,
  restorePhone,
  signInPhone,
} from '../../../../../dev/testing/backup/phones';
import { exportZip, importZip } from '../../../../../dev/testing/backup/tripFiles';
import { findAccountBackup, resetBackupState } from '../../../../database/repositories/backup';
import { findNextDeletion } from '../../../../database/repositories/remoteDeletions';
import { deleteTrip, findTrip } from '../../../../database/repositories/trips';
import { getUser, updateUser } from '../../../../database/repositories/users';
import { getMediaPath } from '../../../../utils/tripPaths';
import { getMediaKey } from '../../archive/archiveEntries';

const PHOTO_KEY = getMediaKey(TRIP_ID, 'photo');

let server: MediaServer;

beforeEach(() => {
  server = createMediaServer();
});

/** Calls `handleUpload` during the next upload of the entry `name`. */
function interceptUpload(name: string, handleUpload: MediaServer['interceptRequest']) {
  server.interceptRequest = request => {
    if (request.method === 'put' && request.url.endsWith(name)) {
      server.interceptRequest = () => {};
      return handleUpload(request);
    }
  };
}

describe('upload', () => {
  test('attaches a trip without an account to the signed-in one', async () => {
    const phone = await createBackedUpPhone(server);

    expect(findTrip(phone.database, TRIP_ID).userId).toBe(ACCOUNT_ID);
  });

  test('uploads the trip document before any photo', async () => {
    const phone = await createPhoneWithTrip(server);

    await backUpPhone(phone);

    expect(listUploadedNames(phone).slice(-2).sort()).toEqual(['photo.jpg', 'snapshot.jpg']);
  });

  test('uploads nothing when nothing changed', async () => {
    const phone = await createBackedUpPhone(server);

    await backUpPhone(phone);

    expect(listUploadedNames(phone)).toEqual([]);
  });

  test('uploads only the changed canvas and the trip document', async () => {
    const phone = await createBackedUpPhone(server);
    drawElement(phone);

    await backUpPhone(phone);

    expect(listUploadedNames(phone)).toEqual([expect.stringMatching(/^canvas-/), 'trip.json']);
  });

  test.each(['.json', 'trip.json'])(
    'uploads an edit made during the upload of *%s next time',
    async name => {
      const phone = await createPhoneWithTrip(server);
      interceptUpload(name, () => drawElement(phone));
      await backUpPhone(phone);

      await backUpPhone(phone);

      expect(await readRestoredContent(server)).toEqual(readContent(phone));
    },
  );

  test('uploads everything again when the server has lost it', async () => {
    const phone = await createBackedUpPhone(server);
    server.getObjects().clear();

    await backUpPhone(phone);

    expect(await readRestoredContent(server)).toEqual(readContent(phone));
  });

  test('uploads nothing of a trip that is attached to another account', async () => {
    const phone = await createBackedUpPhone(server);
    await signInPhone(phone, 'second-account');

    await backUpPhone(phone);

    expect(server.getObjects('second-account').size).toBe(0);
  });
});

describe('upload state', () => {
  test('is uploading during the request', async () => {
    const phone = await createPhoneWithTrip(server);
    let photoState;
    interceptUpload('photo.jpg', () => {
      [photoState] = listUploadStates(phone);
    });

    await backUpPhone(phone);

    expect(photoState).toBe('uploading');
  });

  test('is failed after a server error', async () => {
    const phone = await createPhoneWithTrip(server);
    interceptUpload('photo.jpg', () => buildErrorReply(503, 'database_unavailable'));

    await backUpPhone(phone);

    expect(listUploadStates(phone)[0]).toBe('failed');
  });

  test('is failed only for the file that is too large', async () => {
    const phone = await createPhoneWithTrip(server);
    interceptUpload('snapshot.jpg', () => buildErrorReply(413, 'object_too_large'));

    await backUpPhone(phone);

    expect(listUploadStates(phone)).toEqual(['uploaded', 'failed']);
  });

  test('is failed only for the file that is lost', async () => {
    const phone = await createPhoneWithTrip(server);
    await phone.files.remove(phone.files.getDocumentPath(getMediaPath(TRIP_ID, 'snapshot')));

    await backUpPhone(phone);

    expect(listUploadStates(phone)).toEqual(['uploaded', 'failed']);
  });

  test('returns to local when the run is aborted', async () => {
    const phone = await createPhoneWithTrip(server);
    const controller = new AbortController();
    interceptUpload('photo.jpg', () => controller.abort());

    await backUpPhone(phone, controller.signal);

    expect(listUploadStates(phone)[0]).toBe('local');
  });

  test('returns to local when the backup state is reset', async () => {
    const phone = await createBackedUpPhone(server);

    resetBackupState(phone.database);

    expect(listUploadStates(phone)).toEqual(['local', 'local']);
  });
});

describe('failure', () => {
  test.each([
    [403, 'plus_required', 'plusRequired'],
    [413, 'quota_exceeded', 'quotaExceeded'],
    [503, 'database_unavailable', 'network'],
  ])('stores the reply %i %s as %s', async (status, code, expectedFailure) => {
    const phone = await createPhoneWithTrip(server);
    interceptUpload('photo.jpg', () => buildErrorReply(status, code));

    await backUpPhone(phone);

    expect(findAccountBackup(phone.database, ACCOUNT_ID)).toMatchObject({
      failure: expectedFailure,
      lastSuccessAt: null,
    });
  });

  test('reaches the crash reporter', async () => {
    const phone = await createPhoneWithTrip(server);
    interceptUpload('photo.jpg', () => buildErrorReply(500, 'internal_error'));

    await backUpPhone(phone);

    expect(phone.crashReporter.reports).toMatchObject([{ operation: 'runBackup' }]);
  });

  test('a 401 marks the session as expired', async () => {
    const phone = await createPhoneWithTrip(server);
    server.interceptRequest = () => buildErrorReply(401, 'unauthorized');

    await backUpPhone(phone);

    expect(getUser(phone.database).isSessionExpired).toBe(true);
  });
});

describe('deletion', () => {
  test('deletes a photo after Plus has ended', async () => {
    const phone = await createBackedUpPhone(server);
    updateUser(phone.database, { entitlement: 'free' });
    await deletePhoto(phone);

    await backUpPhone(phone);

    expect(server.getObjects().has(PHOTO_KEY)).toBe(false);
  });

  test('deletes a photo that was deleted during its upload', async () => {
    const phone = await createPhoneWithTrip(server);
    interceptUpload('photo.jpg', () => deletePhoto(phone));
    await backUpPhone(phone);

    await backUpPhone(phone);

    expect(server.getObjects().has(PHOTO_KEY)).toBe(false);
  });

  test('deletes a trip that was deleted during its upload', async () => {
    const phone = await createPhoneWithTrip(server);
    interceptUpload('.json', () => deleteTrip(phone.database, TRIP_ID));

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

  test('waits for the account that owns the objects', async () => {
    const phone = await createBackedUpPhone(server);
    await signInPhone(phone, 'second-account');
    deleteTrip(phone.database, TRIP_ID);
    await backUpPhone(phone);
    await signInPhone(phone, ACCOUNT_ID);

    await backUpPhone(phone);

    expect(server.getObjects().size).toBe(0);
  });

  test('is cancelled by importing the trip file', async () => {
    const phone = await createBackedUpPhone(server);
    const zip = await exportZip(phone);
    deleteTrip(phone.database, TRIP_ID);

    await importZip(phone, zip);

    expect(findNextDeletion(phone.database, ACCOUNT_ID)).toBeNull();
  });

  test('is cancelled by restoring the trip', async () => {
    const phone = await createBackedUpPhone(server);
    await deletePhoto(phone);

    await restorePhone(phone);

    expect(findNextDeletion(phone.database, ACCOUNT_ID)).toBeNull();
  });

  test('is cancelled when the backup state is reset', async () => {
    const phone = await createBackedUpPhone(server);
    deleteTrip(phone.database, TRIP_ID);

    resetBackupState(phone.database);

    expect(findNextDeletion(phone.database, ACCOUNT_ID)).toBeNull();
  });
});
