import { getTableColumns, getTableName } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import {
  buildCanvas,
  buildGearItem,
  buildMediaAsset,
  buildTrip,
  TRIP_ID,
} from '../../../../../dev/fixtures/records';
import { buildElementRow } from '../../../../../dev/fixtures/completeTrip';
import { insertSampleTrip } from '../../../../../dev/fixtures/sampleTrip/insertSampleTrip';
import { applySeed } from '../../../../../dev/fixtures/seed';
import {
  createPhone,
  createPhoneWithTrip,
  drawElement,
  readContent,
} from '../../../../../dev/testing/backup/phones';
import { exportZip, importZip } from '../../../../../dev/testing/backup/tripFiles';
import { updateCanvas } from '../../../../database/repositories/canvases';
import { findTripRecords, listElementRecords } from '../../../../database/repositories/tripRecords';
import { findTrip, updateTrip } from '../../../../database/repositories/trips';
import { groupMembers } from '../../../../database/schema/groupMembers';
import { TRIP_TABLES } from '../../../../database/tripTables';
import { getCanvasImagePath, getMediaPath } from '../../../../utils/tripPaths';
import { BYTES_PER_MEGABYTE } from '../../../../utils/units';
import { canvasDocumentSchema, tripDocumentSchema } from '../archiveFormat';

const { shape } = tripDocumentSchema;

// A new column belongs in archiveFormat.ts, or here when the reader can derive it.
const ARCHIVED_TABLES = {
  trips: { schema: shape.trip, derivedColumns: [] },
  tracks: { schema: shape.track.unwrap(), derivedColumns: ['tripId'] },
  waypoints: { schema: shape.waypoints.element, derivedColumns: ['tripId'] },
  gear_items: { schema: shape.gearItems.element, derivedColumns: ['tripId'] },
  todo_items: { schema: shape.todoItems.element, derivedColumns: ['tripId'] },
  media_assets: {
    schema: shape.mediaAssets.element,
    derivedColumns: ['tripId', 'localPath', 'remoteKey', 'uploadState'],
  },
  canvases: {
    schema: shape.canvases.element,
    derivedColumns: ['tripId', 'backgroundPath', 'thumbnailPath', 'thumbnailRevision'],
  },
  canvas_elements: {
    schema: canvasDocumentSchema.shape.elements.element,
    derivedColumns: ['canvasId'],
  },
};

async function transferTrip(phone) {
  const newPhone = await createPhone();
  await importZip(newPhone, await exportZip(phone));
  return newPhone;
}

test.each(
  TRIP_TABLES.filter(table => table !== groupMembers).map(table => [getTableName(table), table]),
)('the archive has every column of %s', (tableName, table) => {
  const { schema, derivedColumns } = ARCHIVED_TABLES[tableName];

  const omittedColumns = Object.keys(getTableColumns(table)).filter(name => !schema.shape[name]);

  expect(omittedColumns).toEqual(derivedColumns);
});

test('an imported trip has the same records and image bytes', async () => {
  const phone = await createPhoneWithTrip();

  expect(readContent(await transferTrip(phone))).toEqual(readContent(phone));
});

test('the sample trip is unchanged by an export and an import', async () => {
  const phone = await createPhone();
  await insertSampleTrip(phone, TRIP_ID);

  expect(readContent(await transferTrip(phone)).rows).toEqual(readContent(phone).rows);
});

test('an imported trip stays attached to the account that exported it', async () => {
  const phone = await createPhone(undefined, { trips: [buildTrip({ userId: 'other-account' })] });

  const newPhone = await transferTrip(phone);

  expect(findTrip(newPhone.database, TRIP_ID).userId).toBe('other-account');
});

test('the archive holds no contact', async () => {
  const entries = unzipSync(await exportZip(await createPhoneWithTrip()));

  const text = Object.values(entries).map(bytes => strFromU8(bytes));

  expect(text.join()).not.toMatch(/Ana Torres|2065550142/);
});

test('an imported canvas has no thumbnail', async () => {
  const phone = await createPhoneWithTrip();
  const thumbnailPath = getCanvasImagePath(TRIP_ID, 'thumbnail');
  updateCanvas(phone.database, 'moments', { thumbnailPath, thumbnailRevision: 9 });

  const { rows } = readContent(await transferTrip(phone));

  expect(rows.canvases[0]).toMatchObject({ thumbnailPath: null, thumbnailRevision: null });
});

test('imports two canvases that share a background image', async () => {
  const phone = await createPhoneWithTrip();
  applySeed(phone, {
    canvases: [buildCanvas({ backgroundPath: getCanvasImagePath(TRIP_ID, 'background') })],
  });

  expect(readContent(await transferTrip(phone))).toEqual(readContent(phone));
});

test('a photo whose file is lost is left out, and the rest can be imported', async () => {
  const phone = await createPhoneWithTrip();
  await phone.files.remove(phone.files.getDocumentPath(getMediaPath(TRIP_ID, 'photo')));

  const { rows } = readContent(await transferTrip(phone));

  expect(rows.media_assets.map(asset => asset.id)).toEqual(['snapshot']);
});

test('refuses to export a document that an import would refuse as too large', async () => {
  const phone = await createPhoneWithTrip();
  applySeed(phone, {
    canvasElements: [buildElementRow({ payload: 'x'.repeat(20 * BYTES_PER_MEGABYTE) })],
  });

  await expect(exportZip(phone)).rejects.toMatchObject({ code: 'documentTooLarge' });
});

test('an import leaves no file in the cache directory', async () => {
  const { files } = await transferTrip(await createPhoneWithTrip());

  expect([...files.entries.keys()].filter(path => path.startsWith(files.getCachePath('')))).toEqual(
    [],
  );
});

describe('replace', () => {
  test('removes the records and files that were added after the export', async () => {
    const phone = await createPhoneWithTrip();
    const exportedContent = readContent(phone);
    const zip = await exportZip(phone);
    const photo = buildMediaAsset();
    await phone.files.writeText(phone.files.getDocumentPath(photo.localPath), 'jpeg');
    applySeed(phone, { gearItems: [buildGearItem()], mediaAssets: [photo] });
    updateTrip(phone.database, TRIP_ID, { name: 'Renamed', coverMediaId: photo.id });
    drawElement(phone);

    await importZip(phone, zip);

    expect(readContent(phone)).toEqual(exportedContent);
  });

  test('keeps the group', async () => {
    const phone = await createPhoneWithTrip();

    await importZip(phone, await exportZip(phone));

    expect(phone.database.select().from(groupMembers).all()).toHaveLength(1);
  });
});

describe('keep both', () => {
  async function importCopy() {
    const phone = await createPhoneWithTrip();
    const original = findTripRecords(phone.database, TRIP_ID);
    const copyId = await importZip(phone, await exportZip(phone), 'keepBoth');
    return { ...phone, original, copy: findTripRecords(phone.database, copyId) };
  }

  test('leaves the existing trip unchanged', async () => {
    const { database, original } = await importCopy();

    expect(findTripRecords(database, TRIP_ID)).toEqual(original);
  });

  test('points the references of the copy at its own records', async () => {
    const { copy } = await importCopy();

    expect(copy).toMatchObject({
      trip: { coverMediaId: copy.mediaAssets[0].id },
      todoItems: [{ waypointId: null }, { waypointId: copy.waypoints[1].id }],
      canvases: [{ backgroundCanvasId: null }, { backgroundCanvasId: copy.canvases[0].id }],
    });
  });

  test('points an image element at the copied photo', async () => {
    const { database, copy } = await importCopy();

    const image = listElementRecords(database, copy.canvases[0].id).find(
      row => row.kind === 'image',
    );

    expect(JSON.parse(image.payload)).toMatchObject({
      mediaId: copy.mediaAssets[0].id,
      caption: 'Spray Park',
    });
  });

  test('keeps an unreadable payload verbatim', async () => {
    const { database, copy } = await importCopy();

    expect(listElementRecords(database, copy.canvases[1].id)).toMatchObject([
      { payload: '{"media' },
    ]);
  });

  test('stores the images of the copy in its own directory', async () => {
    const { files, copy } = await importCopy();
    const storedPaths = [
      ...copy.mediaAssets.map(asset => asset.localPath),
      copy.canvases[1].backgroundPath,
    ];

    const paths = [...files.entries.keys()].filter(path =>
      path.includes(`/trips/${copy.trip.id}/`),
    );

    expect(paths).toEqual(storedPaths.map(files.getDocumentPath));
  });
});
