import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { buildGpxText, LOOP_TRACK, LOOP_WAYPOINTS } from '../dev/fixtures/gpx';
import { buildTrip } from '../dev/fixtures/records';
import { parseGpx } from '../src/features/map/utils/parseGpx';
import { test } from './support/test';

test('a route imported offline exports in trail order after a restart', async ({ app, page }) => {
  const gpxText = buildGpxText([...LOOP_WAYPOINTS].reverse(), LOOP_TRACK);
  await app.openApp({
    trips: [buildTrip()],
    entitlement: 'basic',
    device: { connectionType: 'offline' },
  });
  await app.openTrip('Map');
  await app.tapButton('Trip menu');
  await app.tapButton('Import GPX');
  await app.pickFile('Choose file', 'wonderland.gpx', gpxText);
  await app.tapButton('Import 7 waypoints and track');
  await page.getByText('Next waypoint · 1 of 7').waitFor();

  await app.reloadApp();
  await app.openTrip('Map');
  await app.tapButton('Trip menu');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Export GPX'),
  ]);

  expect(parseGpx(await readFile(await download.path(), 'utf8'))).toMatchObject({
    waypoints: LOOP_WAYPOINTS,
    tracks: [LOOP_TRACK],
  });
});
