import { expect } from '@playwright/test';
import { buildTrip } from '../dev/fixtures/records';
import { test } from './support/test';

test('a trip planned offline is unchanged after a restart', async ({ app, page }) => {
  await app.openApp();
  await app.tapButton('Next');
  await app.tapButton('Continue without account');
  await app.tapButton('New');
  await page.getByLabel('Trip name').fill('Wonderland Trail');
  await app.pickDateTime(/^End date/, '2027-08-19');
  await app.tapButton('Save trip');
  await app.tapButton('Trip menu');
  await app.tapButton('Edit trip');

  await app.reloadApp();

  await expect(page.getByText('Day 1 of 9')).toBeVisible();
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
