import type { Page } from '@playwright/test';
import type { Alert } from '../../src/services/alerts';
import type { DeviceState } from '../fakes/fakeDevice';
import { buildTrip, NOW } from '../fixtures/records';
import type { Seed } from '../fixtures/seed';

type Name = string | RegExp;

export interface TouchPoint {
  x: number;
  y: number;
}

/** Operates the preview for end-to-end tests and benchmarks. */
export interface PreviewDriver {
  /** Loads the app at the fixtures' time. Without `seed` it is a fresh install. */
  openApp(seed?: Seed): Promise<void>;
  reloadApp(): Promise<void>;
  setDevice(state: Partial<DeviceState>): Promise<void>;
  setTime(timestamp: number): Promise<void>;
  /** Earliest first. */
  listPendingAlerts(): Promise<Alert[]>;
  openTrip(tabName: string, tripName?: string): Promise<void>;
  tapButton(name: Name): Promise<void>;
  /** Opens the picker behind the button `name` and picks a `YYYY-MM-DD` date or an `HH:MM` time. */
  pickDateTime(name: Name, value: string): Promise<void>;
  /** Taps the button `name` and answers the file chooser that it opens. */
  pickFile(name: Name, fileName: string, content: string | Uint8Array): Promise<void>;
  /** Moves one finger through `points`, and rests on the last for `holdMs` before lifting. */
  dragFinger(points: readonly TouchPoint[], holdMs?: number): Promise<void>;
}

export function createPreviewDriver(
  page: Page,
  previewUrl: string,
  apiUrl: string | null = null,
): PreviewDriver {
  async function tapButton(name: Name): Promise<void> {
    await page.locator('.phone').getByRole('button', { name, exact: true }).tap();
  }

  async function setTime(timestamp: number): Promise<void> {
    await page.evaluate(value => window.preview.setTime(value), timestamp);
  }

  return {
    tapButton,
    setTime,
    listPendingAlerts: () =>
      page.evaluate(() => window.preview.services.alerts.store.getState().pending),
    async openApp(seed) {
      await page.goto(apiUrl ? `${previewUrl}/?api=${encodeURIComponent(apiUrl)}` : previewUrl);
      await page.locator('.phone').waitFor();
      await setTime(NOW);
      if (seed) {
        // One string crosses to the page much faster than thousands of objects.
        await page.evaluate(
          json => window.preview.loadSeed(JSON.parse(json)),
          JSON.stringify(seed),
        );
      }
    },
    async reloadApp() {
      await page.evaluate(() => window.preview.flushStorage());
      await page.reload();
      await page.locator('.phone').waitFor();
    },
    async setDevice(state) {
      await page.evaluate(value => window.preview.services.device.setState(value), state);
    },
    async openTrip(tabName, tripName = buildTrip().name) {
      await tapButton(new RegExp(`^${tripName},`));
      await page.getByRole('tab', { name: tabName, exact: true }).tap();
    },
    async pickDateTime(name, value) {
      await tapButton(name);
      await page.getByLabel(/^(YYYY-MM-DD|HH:MM)$/).fill(value);
      await tapButton('Done');
    },
    async pickFile(name, fileName, content) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(name)]);
      await chooser.setFiles({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
    async dragFinger(points, holdMs = 0) {
      const session = await page.context().newCDPSession(page);
      for (const [index, point] of points.entries()) {
        await session.send('Input.dispatchTouchEvent', {
          type: index === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [point],
        });
      }
      await page.waitForTimeout(holdMs);
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
