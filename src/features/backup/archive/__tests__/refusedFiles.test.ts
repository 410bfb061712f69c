import { strToU8, zipSync } from 'fflate';
import {
  buildCanvas,
  buildGearItem,
  buildMediaAsset,
  buildTrip,
  buildWaypoint,
  TRIP_ID,
} from '../../../../../dev/fixtures/records';
import { buildElementRow } from '../../../../../dev/fixtures/completeTrip';
import { createPhoneWithTrip, readContent } from '../../../../../dev/testing/backup/phones';
import {
  editZip,
  exportZip,
  importZip,
  replaceEntryText,
} from '../../../../../dev/testing/backup/tripFiles';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { BYTES_PER_MEGABYTE } from '../../../../utils/units';

let zip: Uint8Array;

beforeAll(async () => {
  zip = await exportZip(await createPhoneWithTrip());
});

/** Imports `file` beside another trip, and expects the error `code` and no change. */
async function expectRefusal(file: Uint8Array, code: string, freeBytes = Infinity) {
  const tripId = 'other-trip';
  const phone = await createTestServices({
    trips: [buildTrip({ id: tripId })],
    gearItems: [buildGearItem({ tripId, id: 'other-gear' })],
    waypoints: [buildWaypoint({ tripId, id: 'other-waypoint' })],
    mediaAssets: [buildMediaAsset({ tripId, id: 'other-photo' })],
    canvases: [buildCanvas({ tripId, id: 'other-canvas' })],
    canvasElements: [buildElementRow({ canvasId: 'other-canvas', id: 'other-element' })],
  });
  phone.files.freeBytes = freeBytes;
  const previousContent = readContent(phone);

  await expect(importZip(phone, file)).rejects.toMatchObject({ code });

  expect(readContent(phone)).toEqual(previousContent);
  expect([...phone.files.entries.keys()]).toEqual([]);
}

function addEntry(name: string, bytes = strToU8('content')) {
  return editZip(zip, entries => Object.assign(entries, { [name]: bytes }));
}

test('refuses a file that is not a zip', () => expectRefusal(strToU8('<gpx/>'), 'unreadable'));

test('refuses a truncated zip', () => expectRefusal(zip.slice(0, zip.length / 2), 'unreadable'));

test('refuses a zip without a trip document', () =>
  expectRefusal(zipSync({ 'notes.txt': strToU8('Day 1') }), 'foreign'));

test('refuses the trip.json of another app', () =>
  expectRefusal(zipSync({ 'trip.json': strToU8('{"version":1}') }), 'foreign'));

test('refuses a newer version, whatever its fields', () =>
  expectRefusal(
    addEntry('trip.json', strToU8('{"format":"ridgenote-trip","version":2}')),
    'newer',
  ));

test.each([
  '../outside.jpg',
  'a/../../outside.jpg',
  '/outside.jpg',
  '..\\outside.jpg',
  'C:outside.jpg',
])('refuses the entry path %s', name => expectRefusal(addEntry(name), 'unsafePath'));

test('refuses a document over 20 MB', () =>
  expectRefusal(
    addEntry('canvas-moments.json', new Uint8Array(20 * BYTES_PER_MEGABYTE + 1)),
    'documentTooLarge',
  ));

test('refuses a zip whose unpacked size exceeds the free space', () => {
  const compressedZip = zipSync({
    'trip.json': strToU8('{}'),
    'photo.jpg': new Uint8Array(100_000),
  });

  return expectRefusal(compressedZip, 'insufficientSpace', 50_000);
});

test.each(['photo.jpg', 'background.jpg', 'canvas-shapes.json'])('refuses a zip without %s', name =>
  expectRefusal(
    editZip(zip, entries => delete entries[name]),
    'damaged',
  ),
);

test.each([
  ['malformed JSON', '"trip":{', '"trip":'],
  ['an impossible date', '2027-08-09', '2027-02-30'],
  ['an end before the start', '2027-08-17', '2027-08-01'],
  ['a latitude out of range', '46.9383', '146.9383'],
  ['a trip id that is a path', TRIP_ID, '../other-trip'],
  ['a media id that is a path', '"snapshot"', '"../snapshot"'],
  ['a background id that is a path', '"background"', '"../background"'],
  ['a document id that is a path', '"documentId":"', '"documentId":"../'],
  ['a duplicate id', '"dinner"', '"jacket"'],
  ['the gear id of another trip', '"jacket"', '"other-gear"'],
  ['the cover photo of another trip', '"coverMediaId":"photo"', '"coverMediaId":"other-photo"'],
  ['the waypoint of another trip', '"waypointId":"lake"', '"waypointId":"other-waypoint"'],
  ['the background of another trip', 'CanvasId":"moments"', 'CanvasId":"other-canvas"'],
])('refuses a trip document with %s', (_description, text, newText) =>
  expectRefusal(replaceEntryText(zip, 'trip.json', text, newText), 'damaged'),
);

test.each([
  ['the canvas id of another trip', '"moments"', '"other-canvas"', 'damaged'],
  ['the element id of another trip', '"star-element"', '"other-element"', 'damaged'],
  ['a media id that is a path', 'photo', '../../other-trip/media/other-photo', 'unsafePath'],
])('refuses a canvas document with %s', (_description, text, newText, code) =>
  expectRefusal(replaceEntryText(zip, 'canvas-moments.json', text, newText), code),
);
