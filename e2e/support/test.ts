import { test as base, expect } from '@playwright/test';
import { servePreview } from '../../dev/tooling/browser';
import { createPreviewDriver, type PreviewDriver } from '../../dev/tooling/previewDriver';

interface Fixtures {
  /** The backend's address, or null for a test that must need none. */
  apiUrl: string | null;
  app: PreviewDriver;
}

// Chromium logs every 4xx reply, including refusals that the app handles.
const HANDLED_REFUSAL = /^Failed to load resource: the server responded with a status of 4/;

/** Provides `app`, and fails the test on any console error. */
export const test = base.extend<Fixtures>({
  apiUrl: null,
  app: async ({ page, apiUrl }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const isRefusal =
        apiUrl !== null &&
        message.location().url.startsWith(apiUrl) &&
        HANDLED_REFUSAL.test(message.text());
      if (message.type() === 'error' && !isRefusal) {
        errors.push(message.text());
      }
    });
    const preview = await servePreview();

    await runTest(createPreviewDriver(page, preview.url, apiUrl));

    await page.close();
    preview.close();
    expect(errors).toEqual([]);
  },
});
