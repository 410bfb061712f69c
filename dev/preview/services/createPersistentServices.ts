import { drizzle } from 'drizzle-orm/sql-js';
import { createHttpClient } from '../../../src/api/httpClient';
import { prepareDatabase, type Database } from '../../../src/database/database';
import type { Clock } from '../../../src/services/clock';
import type { CredentialStore } from '../../../src/services/credentialStore';
import type { FormatOptions } from '../../../src/utils/formatters';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createFakeClock, type FakeClock } from '../../fakes/fakeClock';
import { createFakeDevice, type DeviceState, type FakeDevice } from '../../fakes/fakeDevice';
import { createFakeFiles, type FakeFile, type FakeFiles } from '../../fakes/fakeFiles';
import { DEV_SERVER_PORT } from '../../ports';
import { openBrowserStorage, type BrowserStorage } from './browserStorage';
import { createBrowserServices } from './createBrowserServices';
import { openSqlite } from './openSqlite';

const CLOCK_TICK_MS = 1000;

async function openDatabase(storage: BrowserStorage): Promise<Database> {
  const connection = await openSqlite(
    storage.initialEntries.get('database') as Uint8Array | undefined,
  );

  function exportDatabase(): Uint8Array {
    const bytes = connection.export();
    // Exporting reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
    return bytes;
  }

  function logQuery(query: string): void {
    if (!/^\s*(select|pragma)/i.test(query)) {
      storage.scheduleWrite('database', exportDatabase);
    }
  }

  const database = drizzle(connection, { logger: { logQuery } });
  await prepareDatabase(database);
  return database;
}

function createClock(storage: BrowserStorage): FakeClock {
  const offsetMs = Number(storage.initialEntries.get('clockOffsetMs') ?? 0);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const clock = createFakeClock(Date.now() + offsetMs, timeZone, Date.now);
  clock.subscribe(() => storage.scheduleWrite('clockOffsetMs', () => clock.getNow() - Date.now()));
  setInterval(clock.notifyListeners, CLOCK_TICK_MS);
  return clock;
}

function createDevice(storage: BrowserStorage): FakeDevice {
  const device = createFakeDevice(storage.initialEntries.get('device') as DeviceState | undefined);
  device.subscribe(() => storage.scheduleWrite('device', device.getState));
  return device;
}

function createFiles(storage: BrowserStorage, clock: Clock): FakeFiles {
  const files = createFakeFiles(clock);
  const documentsDirectory = files.getDocumentPath('');
  for (const [key, value] of storage.initialEntries) {
    if (key.startsWith(documentsDirectory)) {
      files.entries.set(key, value as FakeFile);
    }
  }
  files.subscribe(path => {
    if (path.startsWith(documentsDirectory)) {
      storage.scheduleWrite(path, () => files.entries.get(path));
    }
  });
  return files;
}

function createCredentialStore(storage: BrowserStorage): CredentialStore {
  let storedToken = (storage.initialEntries.get('token') ?? null) as string | null;
  async function setToken(token: string | null): Promise<void> {
    storedToken = token;
    storage.scheduleWrite('token', () => token);
  }
  return { getToken: async () => storedToken, setToken, clearToken: () => setToken(null) };
}

function getFormatOptions(): FormatOptions {
  const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  return {
    languageTag: locale,
    unitSystem: locale.endsWith('-US') ? 'imperial' : 'metric',
    uses24HourClock: !hour12,
  };
}

/** Returns the preview's services: the real backend, and a phone kept in IndexedDB. */
export async function createPersistentServices(): Promise<{
  services: FakeServices;
  storage: BrowserStorage;
}> {
  const storage = await openBrowserStorage();
  const clock = createClock(storage);
  // End-to-end tests start a backend on a free port and pass its address as `?api=`.
  const apiUrl =
    new URLSearchParams(location.search).get('api') ??
    `http://${location.hostname}:${DEV_SERVER_PORT}`;
  const services = createBrowserServices({
    database: await openDatabase(storage),
    httpClient: createHttpClient(apiUrl),
    clock,
    device: createDevice(storage),
    files: createFiles(storage, clock),
    credentialStore: createCredentialStore(storage),
  });
  return { services: { ...services, locale: { getFormatOptions } }, storage };
}
