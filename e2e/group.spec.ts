import { expect } from '@playwright/test';
import { buildNumberedContacts } from '../dev/fixtures/contacts';
import { buildTrip, buildWaypoint } from '../dev/fixtures/records';
import { test } from './support/test';

test('a group chosen before a restart gets the check-in', async ({ app, page }) => {
  await app.openApp({ trips: [buildTrip()], waypoints: [buildWaypoint()] });
  await app.openTrip('Group');
  await app.tapButton('Choose contacts');
  await page.getByRole('checkbox', { name: 'Ana Torres' }).tap();
  await page.getByLabel('Search contacts').pressSequentially('grace');
  await page.getByRole('checkbox', { name: 'Grace Kim' }).tap();
  await app.tapButton('(206) 555-0152');
  await page.getByText('2/20').waitFor();

  await app.reloadApp();
  await app.openTrip('Group');
  await app.tapButton('Send update');
  await app.tapButton('Check-in');

  await expect
    .poll(() => page.evaluate(() => window.preview.services.messaging.openedDrafts))
    .toEqual([
      {
        phoneNumbers: ['(206) 555-0142', '(206) 555-0152'],
        body: expect.stringContaining('Next: Mowich Lake'),
      },
    ]);
});

test('the 21st contact is refused', async ({ app, page }) => {
  const contacts = buildNumberedContacts(21);
  await app.openApp({ trips: [buildTrip()], device: { contacts: 'granted' } });
  await page.evaluate(addressBook => {
    window.preview.services.contacts.addressBook = addressBook;
  }, contacts);
  await app.openTrip('Group');

  for (const { name } of contacts) {
    await page.getByRole('checkbox', { name }).tap();
  }

  await expect(page.getByText(/^A group holds up to 20 people/)).toBeVisible();
  await expect(page.getByText('20/20')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Hiker 21' })).not.toBeChecked();
});
