import { sql } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readContent } from '../../dev/testing/backup/phones';
import { importZip } from '../../dev/testing/backup/tripFiles';
import { createTestServices, openTestDatabase } from '../../dev/testing/createTestServices';
import { prepareDatabase, type Database } from '../database/database';
import { canvasElements } from '../database/schema/canvasElements';
import { parseElement } from '../features/journal/canvas/model/elements';

// Each directory holds a database and a trip file written by one release, and a description of
// their content. Only `expected.json` may change, when a migration renames or converts a column.
const RELEASES_DIRECTORY = path.resolve(__dirname, '../../dev/fixtures/releases');

function listReadableKinds(database: Database) {
  const rows = database.select().from(canvasElements).all();
  return rows.flatMap(row => parseElement(row)?.kind ?? []);
}

describe.each(readdirSync(RELEASES_DIRECTORY))('release %s', release => {
  const readFixture = (name: string) => readFileSync(path.join(RELEASES_DIRECTORY, release, name));
  const expected = JSON.parse(readFixture('expected.json').toString());

  async function openDatabase() {
    const database = await openTestDatabase(readFixture('ridgenote.db'));
    await prepareDatabase(database);
    return database;
  }

  async function importTripFile() {
    const phone = await createTestServices();
    await importZip(phone, new Uint8Array(readFixture('trip.zip')));
    return phone;
  }

  test.each(Object.keys(expected.databaseRows))('the database keeps its %s', async table => {
    const database = await openDatabase();

    const rows = database.all(sql`SELECT * FROM ${sql.identifier(table)} ORDER BY rowid`);

    expect(rows).toMatchObject(expected.databaseRows[table]);
  });

  test('every element kind of the database is readable', async () => {
    expect(listReadableKinds(await openDatabase())).toEqual(expected.elementKinds);
  });

  test('the trip file gives all of its records and image bytes', async () => {
    expect(readContent(await importTripFile())).toMatchObject(expected.tripFileContent);
  });

  test('every element kind of the trip file is readable', async () => {
    const { database } = await importTripFile();

    expect(listReadableKinds(database)).toEqual(expected.elementKinds);
  });
});
