import { TRIP_ID } from '../../../../../dev/fixtures/records';
import {
  ACCOUNT_ID,
  buildErrorReply,
  createMediaServer,
  type MediaServer,
} from '../../../../../dev/testing/backup/mediaServer';
import {
  backUpPhone,
  createBackedUpPhone,
  createPhoneWithTrip,
  drawElement,
  listUploadedNames,
  listUploadStates,
  readContent,
  readRestoredContent,
  signInPhone,
} from '../../../../../dev/testing/backup/phones';
import { findAccountBackup, resetBackupState } from '../../../../database/repositories/backup';
import { findTrip } from '../../../../database/repositories/trips';
import { getUser } from '../../../../database/repositories/users';
import { getMediaPath } from '../../../../utils/tripPaths';

let server: MediaServer;

beforeEach(() => {
  server = createMediaServer();
});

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
      server.interceptUpload(name, () => drawElement(phone));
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
    server.interceptUpload('photo.jpg', () => {
      [photoState] = listUploadStates(phone);
    });

    await backUpPhone(phone);

    expect(photoState).toBe('uploading');
  });

  test('is failed after a server error', async () => {
    const phone = await createPhoneWithTrip(server);
    server.interceptUpload('photo.jpg', () => buildErrorReply(503, 'database_unavailable'));

    await backUpPhone(phone);

    expect(listUploadStates(phone)[0]).toBe('failed');
  });

  test('is failed only for the file that is too large', async () => {
    const phone = await createPhoneWithTrip(server);
    server.interceptUpload('snapshot.jpg', () => buildErrorReply(413, 'object_too_large'));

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
    server.interceptUpload('photo.jpg', () => controller.abort());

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
    server.interceptUpload('photo.jpg', () => buildErrorReply(status, code));

    await backUpPhone(phone);

    expect(findAccountBackup(phone.database, ACCOUNT_ID)).toMatchObject({
      failure: expectedFailure,
      lastSuccessAt: null,
    });
  });

  test('reaches the crash reporter', async () => {
    const phone = await createPhoneWithTrip(server);
    server.interceptUpload('photo.jpg', () => buildErrorReply(500, 'internal_error'));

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
