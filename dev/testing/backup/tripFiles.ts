import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { exportTripFile } from '../../../src/features/backup/archive/exportTripFile';
import type { ImportMode } from '../../../src/features/backup/archive/importArchive';
import { importTripFile } from '../../../src/features/backup/archive/importTripFile';
import { createPickedDocument } from '../../fakes/fakeDocumentPicker';
import { TRIP_ID } from '../../fixtures/records';
import type { TestServices } from '../createTestServices';

export async function exportZip(phone: TestServices, tripId = TRIP_ID) {
  const { path } = await exportTripFile(phone, tripId, () => {});
  return phone.files.readBytes(path);
}

export function importZip(phone: TestServices, zip: Uint8Array, mode: ImportMode = 'replace') {
  const pickedFile = createPickedDocument(phone.files, 'trip.zip', zip);
  return importTripFile(phone, pickedFile, { chooseMode: async () => mode, onProgress: () => {} });
}

/** Returns a copy of `zip` after `editEntries` has changed its entries. */
export function editZip(zip: Uint8Array, editEntries: (entries: Unzipped) => void) {
  const entries = unzipSync(zip);
  editEntries(entries);
  return zipSync(entries, { level: 0 });
}

/** Returns a copy of `zip` in whose entry `name` the first `text` is replaced. */
export function replaceEntryText(zip: Uint8Array, name: string, text: string, newText: string) {
  return editZip(zip, entries => {
    entries[name] = strToU8(strFromU8(entries[name]).replace(text, newText));
  });
}
