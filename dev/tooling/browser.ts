import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { TIME_ZONE } from '../fixtures/records';
import { PREVIEW_DIRECTORY } from './expoCli';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: TIME_ZONE,
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // The map needs WebGL, which a machine without a GPU provides in software.
  return {
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  };
}

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function servePreview(): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
