import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { LIGHTERPACK_CSV } from '../dev/fixtures/gearCsv';
import { buildGearItem, buildTrip } from '../dev/fixtures/records';
import type { Seed } from '../dev/fixtures/seed';
import { test } from './support/test';

const SEED: Seed = { trips: [buildTrip()], preferences: { unitSystem: 'metric' } };

test('a list imported and ticked offline is unchanged after a restart', async ({ app, page }) => {
  await app.openApp({ ...SEED, device: { connectionType: 'offline' } });
  await app.openTrip('Gear');
  await app.tapButton('Import CSV');
  await app.pickFile('Choose file', 'lighterpack.csv', LIGHTERPACK_CSV);
  await app.tapButton('Import 6 items');
  await page.getByRole('checkbox', { name: 'Backpack' }).tap();
  await page.getByLabel('Packed 1 of 6').waitFor();

  await app.reloadApp();
  await app.openTrip('Gear');

  await expect(page.getByRole('checkbox', { name: 'Backpack' })).toBeChecked();
  await expect(page.getByLabel('Base weight 1.8 kg')).toBeVisible();
});

test('an item typed into the sheet is in the exported file', async ({ app, page }) => {
  await app.openApp(SEED);
  await app.openTrip('Gear');
  await app.tapButton('Add gear');
  await page.getByLabel('Name', { exact: true }).pressSequentially('Tent stakes');
  await page.getByLabel('Quantity', { exact: true }).fill('8');
  await page.getByLabel('Weight each').pressSequentially('12,5');
  await page.getByRole('radio', { name: 'Shelter' }).tap();
  await app.tapButton('Add to list');
  await app.tapButton('Trip menu');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Export CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Tent stakes,Shelter,,8,12.5,gram',
  );
});

test('the search field keeps its focus while the list narrows', async ({ app, page }) => {
  const gearItems = ['Stove', 'Stakes', 'Tent'].map(name => buildGearItem({ name }));
  await app.openApp({ ...SEED, gearItems });
  await app.openTrip('Gear');

  await page.getByLabel('Search gear').tap();
  await page.keyboard.type('stove', { delay: 30 });

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Stove');
});
