import { expect, type Page } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';
import { buildTodoItem, buildTrip, buildWaypoint, NOW } from '../dev/fixtures/records';
import { test } from './support/test';

function getAlerts(page: Page) {
  return page.evaluate(() => window.preview.services.alerts.store.getState());
}

test('an alert set offline survives a restart, arrives on time and opens its to-do', async ({
  app,
  page,
}) => {
  await app.openApp({ trips: [buildTrip()], device: { connectionType: 'offline' } });
  await app.openTrip('To-Dos');
  await app.tapButton('Add to-do');
  await page.getByLabel('Title').pressSequentially('Filter water');
  await app.pickDateTime(/^Time,/, '09:43');
  await page.getByRole('switch', { name: 'Alert' }).tap();
  await app.tapButton('Add to plan');
  await page.getByRole('checkbox', { name: 'Filter water' }).waitFor();

  await app.reloadApp();
  await expect.poll(() => getAlerts(page)).toMatchObject({ pending: [{ title: 'Filter water' }] });
  await app.setTime(NOW + 2 * millisecondsInMinute);
  const [alert] = (await getAlerts(page)).delivered;
  await page.evaluate(alertId => window.preview.services.alerts.tapAlert(alertId), alert.id);

  await expect(page.getByLabel('Title')).toHaveValue('Filter water');
});

test('a to-do ticked offline is still done after a restart', async ({ app, page }) => {
  const checkbox = page.getByRole('checkbox', { name: 'Swim' });
  await app.openApp({
    trips: [buildTrip()],
    todoItems: [buildTodoItem({ title: 'Swim' })],
    device: { connectionType: 'offline' },
  });
  await app.openTrip('To-Dos');

  await checkbox.tap();
  await page.getByText('1 of 1 done').waitFor();
  await app.reloadApp();
  await app.openTrip('To-Dos');

  await expect(checkbox).toBeChecked();
});

test('the strip of a 180-day trip follows the selected day', async ({ app, page }) => {
  await app.openApp({ trips: [buildTrip({ startDate: '2027-04-01', endDate: '2027-09-27' })] });
  await app.openTrip('To-Dos');
  await expect(page.getByRole('tab', { name: /^Day 133, Today/ })).toBeInViewport({ ratio: 1 });

  await app.pickDateTime('Go to date', '2027-04-20');
  await expect(page.getByRole('tab', { name: /^Day 20,/ })).toBeInViewport({ ratio: 1 });
  await app.tapButton('Go to today');

  await expect(page.getByRole('tab', { name: /^Day 133, Today/ })).toBeInViewport({ ratio: 1 });
});

test('the waypoint picker opens at the next of 3,000 waypoints and finds another', async ({
  app,
  page,
}) => {
  await app.openApp({
    entitlement: 'basic',
    trips: [buildTrip()],
    todoItems: [buildTodoItem({ title: 'Resupply' })],
    waypoints: Array.from({ length: 3000 }, (_, index) =>
      buildWaypoint({ name: `Mile ${index}`, order: index + 1, visited: index < 1500 }),
    ),
  });
  await app.openTrip('To-Dos');
  await app.tapButton('Resupply, Any time');

  await app.tapButton('Waypoint, None');
  await expect(page.getByRole('radio', { name: 'Mile 1500' })).toBeInViewport();
  await page.getByLabel('Search waypoints').pressSequentially('2650');
  await page.getByRole('radio', { name: 'Mile 2650' }).tap();
  await app.tapButton('Save changes');

  await expect(page.getByRole('button', { name: 'Resupply, Any time, Mile 2650' })).toBeVisible();
});

test('a to-do added to every day is removed by Undo', async ({ app, page }) => {
  await app.openApp({ trips: [buildTrip()] });
  await app.openTrip('To-Dos');
  await app.tapButton('Add to-do');
  await page.getByLabel('Title').fill('Stretch');
  await page.getByRole('switch', { name: 'Repeat every day' }).tap();
  await app.tapButton('Add to plan');
  await expect(page.getByText('Added to 7 days')).toBeVisible();

  await app.tapButton('Undo');

  await expect(page.getByText('Plan your days')).toBeVisible();
});
