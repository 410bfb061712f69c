import { sql } from 'drizzle-orm';
import { buildGearItem, buildTrip } from '../../../dev/fixtures/records';
import { createTestServices, openTestDatabase } from '../../../dev/testing/createTestServices';
import { prepareDatabase } from '../database';
import bundledMigrations from '../migrations/migrations';
import { gearItems } from '../schema/gearItems';
import { trips } from '../schema/trips';

function buildMigrations(...laterStatements) {
  const [initialEntry] = bundledMigrations.journal.entries;
  const laterEntry = { ...initialEntry, idx: 1, when: initialEntry.when + 1 };
  return {
    journal: { entries: laterStatements.length > 0 ? [initialEntry, laterEntry] : [initialEntry] },
    migrations: {
      m0000: bundledMigrations.migrations.m0000,
      m0001: laterStatements.join('--> statement-breakpoint'),
    },
  };
}

test('a migration that rebuilds the trips table keeps the child rows', async () => {
  const database = await openTestDatabase();
  await prepareDatabase(database, buildMigrations());
  database.insert(trips).values(buildTrip()).run();
  database.insert(gearItems).values(buildGearItem()).run();
  const [[createTable]] = database.values(sql`SELECT sql FROM sqlite_master WHERE name = 'trips'`);

  await prepareDatabase(
    database,
    buildMigrations(
      createTable.replace('`trips`', 'new_trips'),
      'INSERT INTO new_trips SELECT * FROM trips',
      'DROP TABLE trips',
      'ALTER TABLE new_trips RENAME TO trips',
    ),
  );

  expect(database.select().from(gearItems).all()).toHaveLength(1);
});

test('refuses a row whose trip does not exist', async () => {
  const { database } = await createTestServices();

  expect(() => database.insert(gearItems).values(buildGearItem()).run()).toThrow(/FOREIGN KEY/);
});

test('every foreign key is the first column of an index', async () => {
  const { database } = await createTestServices();

  const unindexedKeys = database.all(sql`
    SELECT tables.name, keys."from"
    FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys
    WHERE tables.type = 'table' AND NOT EXISTS (
      SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
      WHERE columns.seqno = 0 AND columns.name = keys."from"
    )`);

  expect(unindexedKeys).toEqual([]);
});
