import { eq, getTableName, sql } from 'drizzle-orm';
import { getUser } from '../../../src/database/repositories/users';
import { canvasElements } from '../../../src/database/schema/canvasElements';
import { groupMembers } from '../../../src/database/schema/groupMembers';
import { mediaAssets } from '../../../src/database/schema/mediaAssets';
import { TRIP_TABLES } from '../../../src/database/tripTables';
import type { ImportMode } from '../../../src/features/backup/archive/importArchive';
import { runWithMediaApi } from '../../../src/features/backup/cloud/mediaSession';
import { restoreTrip } from '../../../src/features/backup/cloud/restoreTrip';
import { runBackup } from '../../../src/features/backup/cloud/runBackup';
import { buildElementRow, insertCompleteTrip } from '../../fixtures/completeTrip';
import { TRIP_ID } from '../../fixtures/records';
import { applySeed, type Seed } from '../../fixtures/seed';
import { createTestServices, type TestServices } from '../createTestServices';
import { ACCOUNT_ID, createMediaServer, getSha256, type MediaServer } from './mediaServer';

export async function signInPhone(phone: TestServices, accountId: string) {
  applySeed(phone, { user: { accountId, email: `${accountId}@example.com` } });
  await phone.credentialStore.setToken(accountId);
}

/** Returns a phone that is signed in to `server` with Plus. */
export async function createPhone(server: MediaServer = createMediaServer(), seed: Seed = {}) {
  const phone = await createTestServices({ entitlement: 'plus', ...seed });
  await signInPhone(phone, ACCOUNT_ID);
  server.connectPhone(phone);
  return phone;
}

export async function createPhoneWithTrip(server?: MediaServer, seed?: Seed) {
  const phone = await createPhone(server, seed);
  insertCompleteTrip(phone);
  return phone;
}

export async function createBackedUpPhone(server: MediaServer) {
  const phone = await createPhoneWithTrip(server);
  await backUpPhone(phone);
  phone.backend.resetHistory();
  return phone;
}

export function backUpPhone(phone: TestServices, signal = new AbortController().signal) {
  const { accountId, entitlement } = getUser(phone.database);
  const hasPlus = entitlement === 'plus';
  return runBackup(phone, { accountId, hasPlus, signal, onStateChange: () => {} });
}

export function restorePhone(phone: TestServices, mode: ImportMode = 'replace') {
  const options = { accountId: ACCOUNT_ID, tripId: TRIP_ID, mode, onProgress: () => {} };
  return runWithMediaApi(phone, new AbortController().signal, api =>
    restoreTrip(phone, api, options),
  );
}

export function drawElement(phone: TestServices) {
  applySeed(phone, { canvasElements: [buildElementRow()] });
}

export async function deletePhoto({ database, files }: TestServices, mediaId = 'photo') {
  const asset = database.delete(mediaAssets).where(eq(mediaAssets.id, mediaId)).returning().get();
  await files.remove(files.getDocumentPath(asset.localPath));
}

/** Returns the rows and file hashes that an archive must preserve, without the upload state. */
export function readContent({ database, files }: TestServices) {
  const tables = TRIP_TABLES.filter(table => table !== groupMembers).map(table => {
    // An archive preserves the insertion order within a canvas, not across canvases.
    const order = table === canvasElements ? sql`canvas_id, rowid` : sql`rowid`;
    const rows = database.select().from(table).orderBy(order).all();
    return [getTableName(table), rows.map(({ userId, remoteKey, uploadState, ...row }) => row)];
  });
  const storedFiles = [...files.entries]
    .filter(([path]) => path.startsWith(files.getDocumentPath('')))
    .map(([path, { bytes }]) => [path, getSha256(bytes)]);
  return { rows: Object.fromEntries(tables), files: Object.fromEntries(storedFiles) };
}

/** Returns the content that a new phone gets from the backup on `server`. */
export async function readRestoredContent(server: MediaServer) {
  const newPhone = await createPhone(server);
  await restorePhone(newPhone);
  return readContent(newPhone);
}

export function listUploadStates({ database }: TestServices) {
  return database
    .select()
    .from(mediaAssets)
    .all()
    .map(asset => asset.uploadState);
}

/** Returns the last path segment of each PUT request. */
export function listUploadedNames({ backend }: TestServices) {
  return backend.history.put.map(request => request.url.split('/').pop());
}
