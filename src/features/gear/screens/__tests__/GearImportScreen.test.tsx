import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { LIGHTERPACK_CSV } from '../../../../../dev/fixtures/gearCsv';
import { buildGearItem, TRIP_ID } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { pressButton, pressControl, renderTripTab } from '../../../../../dev/testing/renderApp';
import { listGearItems } from '../../../../database/repositories/gearItems';

async function previewCsv(content: string | Uint8Array, seed?: Seed) {
  const services = await renderTripTab('Gear', seed);
  services.documentPicker.enqueueDocument('gear.csv', content);
  await pressButton('Trip menu');
  await pressButton('Import CSV');
  await pressButton('Choose file');
  return services;
}

test('a preview saves nothing', async () => {
  const { database } = await previewCsv(LIGHTERPACK_CSV);

  expect(listGearItems(database, TRIP_ID)).toEqual([]);
});

test('confirming shows the items in the list', async () => {
  await previewCsv(LIGHTERPACK_CSV);

  await pressButton('Import 6 items');

  expect(screen.getAllByRole('checkbox')).toHaveLength(6);
});

test('Undo removes only the imported items', async () => {
  const existingItem = buildGearItem();
  const { database } = await previewCsv(LIGHTERPACK_CSV, { gearItems: [existingItem] });
  await pressButton('Import 6 items');

  await pressButton('Undo');

  expect(listGearItems(database, TRIP_ID)).toEqual([existingItem]);
});

test('a failure on the last row imports nothing', async () => {
  const { database } = await previewCsv(`Name${'\nStake'.repeat(600)}\nStove`);
  database.run(sql`CREATE TRIGGER fail_insert BEFORE INSERT ON gear_items WHEN NEW.name = 'Stove'
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

  await pressButton('Import 601 items');

  expect(listGearItems(database, TRIP_ID)).toEqual([]);
});

test('gives the reason for a skipped row', async () => {
  await previewCsv(LIGHTERPACK_CSV);

  await pressButton('See why');

  expect(screen.getByText('Row 8 · Ice axe')).toBeOnTheScreen();
  expect(screen.getByText('Quantity is 0')).toBeOnTheScreen();
});

test('cannot import while a question is unanswered', async () => {
  await previewCsv('Name,Weight\nTent,1.5');

  expect(screen.getByRole('button', { name: 'Answer above to import' })).toBeDisabled();
});

test('imports with the answered unit and date order', async () => {
  const { database } = await previewCsv('Name,Weight,Due\nTent,1.5,08/12/2027');

  await pressControl('radio', 'Kilos');
  await pressControl('radio', 'Month first');
  await pressButton('Import 1 item');

  expect(listGearItems(database, TRIP_ID)).toMatchObject([
    { weightGrams: 1500, requiredDate: '2027-08-12' },
  ]);
});

test('says how to save a file that is not UTF-8', async () => {
  await previewCsv(Uint8Array.from(Buffer.from('Name\nCafé mug', 'latin1')));

  expect(screen.getByText(/choose Save As, pick “CSV UTF-8”/)).toBeOnTheScreen();
});

test('names the size limit for a larger file', async () => {
  await previewCsv(new Uint8Array(2 * 1024 * 1024 + 1));

  expect(screen.getByText(/The limit is 2 MB/)).toBeOnTheScreen();
});

test('cancelling the choice of another file keeps the preview', async () => {
  await previewCsv(LIGHTERPACK_CSV);

  await pressButton('Change file');

  expect(screen.getByRole('button', { name: 'Import 6 items' })).toBeOnTheScreen();
});
