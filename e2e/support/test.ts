import { test as base, expect } from '@playwright/test';
import { servePreview } from '../../dev/tooling/browser';
import { createPreviewDriver, type PreviewDriver } from '../../dev/tooling/previewDriver';

interface Fixtures {
  /** The backend's address, or null for a test that must need none. */
  apiUrl: string | null;
  app: PreviewDriver;
}

// Chromium logs every 4xx reply, including refusals that the app handles.
const HANDLED_HTTP_ERROR_PATTERN =
  /^Failed to load resource: the server responded with a status of 4/;

/** Provides `app`, and fails the test on any console error. */
export const test = base.extend<Fixtures>({
  apiUrl: null,
  app: async ({ page, apiUrl }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const isHandledHttpError =
        apiUrl !== null &&
        message.location().url.startsWith(apiUrl) &&
        HANDLED_HTTP_ERROR_PATTERN.test(message.text());
      if (message.type() === 'error' && !isHandledHttpError) {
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
