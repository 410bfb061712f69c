// Usage: npm run screenshots -- [ID_PATTERN] [--size 360x640] [--theme dark]
import { chromium, type Browser, type Page } from '@playwright/test';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLaunchOptions, PHONE_CONTEXT, servePreview } from '../dev/tooling/browser';
import { ROOT_DIRECTORY } from '../dev/tooling/expoCli';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LAYOUT_DELAY_MS = 250;
const MIN_NOTCHED_HEIGHT = 800;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { size: { type: 'string', default: '390x844' }, theme: { type: 'string' } },
});
const idPattern = new RegExp(positionals[0] ?? '');
const [width = 0, height = 0] = options.size.split('x').map(Number);
const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', options.size);

async function showStory(page: Page, storyId: string): Promise<void> {
  await page.evaluate(id => window.storyBrowser.showStory(id), storyId);
  await page.locator(`[data-story="${storyId}"]`).waitFor();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(
    () =>
      !document.querySelector('[data-testid="story-pending"]') &&
      Array.from(document.images).every(image => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function captureStories(
  browser: Browser,
  previewUrl: string,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT,
    viewport: { width, height },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    colorScheme,
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: height >= MIN_NOTCHED_HEIGHT ? { top: 47, bottom: 34 } : { top: 24 },
  });

  let currentStoryId = 'index';
  function reportFailure(message: string): void {
    console.error(`${currentStoryId}: ${message}`);
    process.exitCode = 1;
  }
  page.on('pageerror', error => reportFailure(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && reportFailure(message.text()));

  await page.goto(`${previewUrl}/?story`);
  await page.locator('.story-index').waitFor();
  const allStoryIds = await page.evaluate(() => window.storyBrowser.storyIds);
  const storyIds = allStoryIds.filter(id => idPattern.test(id));
  for (currentStoryId of storyIds) {
    await showStory(page, currentStoryId);
    await page.screenshot({
      path: path.join(outputDirectory, `${currentStoryId}.${colorScheme}.png`),
    });
  }
  console.log(`${storyIds.length} ${colorScheme} screenshots in ${outputDirectory}`);
}

async function captureScreenshots(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const preview = await servePreview();
  try {
    const colorSchemes = COLOR_SCHEMES.filter(scheme => (options.theme ?? scheme) === scheme);
    await Promise.all(colorSchemes.map(scheme => captureStories(browser, preview.url, scheme)));
  } finally {
    await browser.close();
    preview.close();
  }
}

captureScreenshots();
