import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { buildElementRow } from '../../../dev/fixtures/completeTrip';
import {
  buildCanvas,
  buildGearItem,
  buildMediaAsset,
  buildTodoItem,
  buildTrip,
  buildWaypoint,
  TRIP_ID,
} from '../../../dev/fixtures/records';
import { applySeed } from '../../../dev/fixtures/seed';
import { createMediaServer } from '../../../dev/testing/backup/mediaServer';
import { backUpPhone, createBackedUpPhone, createPhone } from '../../../dev/testing/backup/phones';
import { findTripBackup } from '../repositories/tripBackups';
import { deleteTrip } from '../repositories/trips';
import { groupMembers } from '../schema/groupMembers';
import { remoteDeletions } from '../schema/remoteDeletions';
import { TRIP_TABLES } from '../tripTables';

// These run on the latest schema. A migration that rebuilds a table drops its triggers and must
// create them again; one that adds a column may have to add it to an `UPDATE OF` list.

const KEY_COLUMNS = ['id', 'trip_id'];
const LOCAL_COLUMNS = [
  'user_id',
  'local_path',
  'remote_key',
  'upload_state',
  'thumbnail_path',
  'thumbnail_revision',
];

const tables = TRIP_TABLES.filter(table => table !== groupMembers);
const childTableNames = tables.map(getTableName).filter(name => name !== 'trips');
const columnCases = tables.flatMap(table =>
  Object.values(getTableColumns(table))
    .filter(({ name }) => !KEY_COLUMNS.includes(name))
    .map(({ name }) => [
      getTableName(table),
      name,
      LOCAL_COLUMNS.includes(name) ? 'uploaded' : 'changed',
    ]),
);

test.each(columnCases)(
  'updating %s.%s leaves the backup %s',
  async (table, column, expectedState) => {
    const { database } = await createBackedUpPhone(createMediaServer());

    database.run(sql.raw(`UPDATE ${table} SET "${column}" = "${column}"`));

    expect(findTripBackup(database, TRIP_ID).documentState).toBe(expectedState);
  },
);

test.each(childTableNames)('deleting from %s marks the backup as changed', async table => {
  const { database } = await createBackedUpPhone(createMediaServer());
  // A cascade would hide a missing trigger.
  database.run(sql`PRAGMA foreign_keys = OFF`);

  database.run(sql.raw(`DELETE FROM ${table}`));

  expect(findTripBackup(database, TRIP_ID).documentState).toBe('changed');
});

test.each(
  Object.entries({
    gearItems: buildGearItem(),
    todoItems: buildTodoItem(),
    waypoints: buildWaypoint(),
    tracks: { tripId: TRIP_ID, name: 'Loop', points: [] },
    mediaAssets: buildMediaAsset(),
    canvases: buildCanvas(),
    canvasElements: buildElementRow(),
  }),
)('inserting into %s marks the backup as changed', async (table, row) => {
  const phone = await createPhone(createMediaServer(), {
    trips: [buildTrip()],
    canvases: [buildCanvas({ id: 'moments' })],
  });
  await backUpPhone(phone);

  applySeed(phone, { [table]: [row] });

  expect(findTripBackup(phone.database, TRIP_ID).documentState).toBe('changed');
});

test('deleting a trip queues its document and, by cascade, its media', async () => {
  const { database } = await createBackedUpPhone(createMediaServer());

  deleteTrip(database, TRIP_ID);

  const deletions = database.select().from(remoteDeletions).orderBy(remoteDeletions.key).all();
  expect(deletions.map(deletion => deletion.key)).toEqual(
    ['photo.jpg', 'snapshot.jpg', 'trip.json'].map(name => `trips/${TRIP_ID}/${name}`),
  );
});
