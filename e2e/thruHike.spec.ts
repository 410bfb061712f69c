import { expect } from '@playwright/test';
import { buildGpxText, LOOP_TRACK, LOOP_WAYPOINTS } from '../dev/fixtures/gpx';
import { buildTodoItem, buildTrip, TODAY } from '../dev/fixtures/records';
import { addDays } from '../src/utils/dates';
import { test } from './support/test';

const TIMES = ['10:00', '14:00', '18:00'];

const todoItems = Array.from({ length: 400 }, (_, index) =>
  buildTodoItem({
    title: `Task ${index}`,
    dayDate: addDays(TODAY, Math.floor(index / TIMES.length)),
    time: TIMES[index % TIMES.length],
    alertEnabled: true,
  }),
);

/** The earliest 49 alerts, which all fall in daylight saving time, then the reminder to open the app. */
function buildExpectedAlerts(shiftDayCount: number) {
  const todoAlerts = todoItems.slice(0, 49).map(({ id, dayDate, time }) => ({
    id,
    timestamp: Date.parse(`${addDays(dayDate, shiftDayCount)}T${time}-07:00`),
  }));
  return [...todoAlerts, { id: 'overflow' }];
}

test('a 150-day plan with a route and 400 alerts slips by 3 days', async ({ app, page }) => {
  await app.openApp({
    entitlement: 'basic',
    trips: [buildTrip({ startDate: TODAY, endDate: '2028-01-07' })],
    todoItems,
    device: { connectionType: 'offline', notifications: 'granted' },
  });
  await expect.poll(app.listPendingAlerts).toMatchObject(buildExpectedAlerts(0));
  await app.openTrip('Map');
  await app.tapButton('Trip menu');
  await app.tapButton('Import GPX');
  await app.pickFile('Choose file', 'route.gpx', buildGpxText(LOOP_WAYPOINTS, LOOP_TRACK));
  await app.tapButton('Import 7 waypoints and track');
  await expect(page.getByText('Next waypoint · 1 of 7')).toBeVisible();

  await app.tapButton('Trip menu');
  await app.tapButton('Shift plan');
  await page.getByLabel('Days', { exact: true }).fill('3');
  await app.tapButton('Move 3 days later');

  await expect.poll(app.listPendingAlerts).toMatchObject(buildExpectedAlerts(3));
  await app.reloadApp();
  await expect(
    page.getByRole('button', { name: /Day 1 of 153, Aug 11, 2027 – Jan 10, 2028/ }),
  ).toBeVisible();
});
