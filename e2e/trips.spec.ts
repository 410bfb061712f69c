import { expect } from '@playwright/test';
import { LIGHTERPACK_CSV } from '../dev/fixtures/gearCsv';
import { buildTrip } from '../dev/fixtures/records';
import { test } from './support/test';

test('a trip planned and ticked offline is unchanged after a restart', async ({ app, page }) => {
  const getCheckbox = (name: string) => page.getByRole('checkbox', { name, exact: true });

  await test.step('skip sign-in and create a trip', async () => {
    await app.openApp();
    await app.setDevice({ connectionType: 'offline' });
    await app.tapButton('Next');
    await app.tapButton('Continue without account');
    await app.tapButton('New');
    await page.getByLabel('Trip name').fill('Wonderland Trail');
    await app.pickDateTime(/^End date/, '2027-08-19');
    await app.tapButton('Save trip');
  });

  await test.step('import a LighterPack list and pack one item', async () => {
    await app.tapButton('Import CSV');
    await app.pickFile('Choose file', 'lighterpack.csv', LIGHTERPACK_CSV);
    await app.tapButton('Import 6 items');
    await getCheckbox('Backpack').tap();
  });

  await test.step('add two to-dos with alerts and finish one', async () => {
    await page.getByRole('tab', { name: 'To-Dos' }).tap();
    for (const [title, time] of [
      ['Pick up permit', '10:00'],
      ['Hang the food bags', '20:00'],
    ]) {
      await app.tapButton('Add to-do');
      await page.getByLabel('Title').fill(title);
      await app.pickDateTime(/^Time,/, time);
      await page.getByRole('switch', { name: 'Alert' }).tap();
      await app.tapButton('Add to plan');
    }
    await getCheckbox('Pick up permit').tap();
    await page.getByText('1 of 2 done').waitFor();
  });

  await app.reloadApp();

  await expect(
    page.getByRole('button', { name: /Day 1 of 9, Aug 11 – 19, 5 gear left, 1 to-do left/ }),
  ).toBeVisible();
  await app.openTrip('Gear');
  await expect(getCheckbox('Backpack')).toBeChecked();
  await page.getByRole('tab', { name: 'To-Dos' }).tap();
  await expect(getCheckbox('Pick up permit')).toBeChecked();
  expect(await app.listPendingAlerts()).toMatchObject([{ title: 'Hang the food bags' }]);
});

test('swiping a trip and confirming deletes it', async ({ app, page }) => {
  await app.openApp({ trips: [buildTrip()] });
  await page.getByText('Wonderland Trail').waitFor();

  await app.dragFinger(
    [340, 320, 280, 240, 200, 160].map(x => ({ x, y: 200 })),
    200,
  );
  await app.tapButton('Delete Wonderland Trail');
  await app.tapButton('Delete');

  await expect(page.getByText('Plan your first trip')).toBeVisible();
});
