import {
  findOrCreateAccount,
  updateEntitlement,
  type Entitlement,
} from '../../server/src/database/accounts';
import { startSession } from '../../server/src/auth/sessions';
import { addMilliseconds, DAY_MS } from '../../server/src/durations';
import { NOW } from '../fixtures/records';
import { buildDevApp } from '../server';
import { storeSamplePlaces } from './devPlaces';
import { createTestResources } from './testResources';
import { waitUntil } from './waitUntil';

const ENTITLEMENT_DURATION_MS = 30 * DAY_MS;

export interface TestBackend {
  url: string;
  countMediaFiles(): number;
  /** Waits for a code that was mailed to `email` after the previous call. */
  readSignInCode(email: string): Promise<string>;
  /** Grants `level` for 30 days, creating the account when `email` has none. */
  setEntitlement(email: string, level: Entitlement): Promise<void>;
  /** Signs `email` in without a code, for seeding a signed-in app. */
  createSession(email: string): Promise<{ accountId: string; token: string }>;
  close(): Promise<void>;
}

/**
 * Starts the real server on a free port for end-to-end tests and benchmarks. It has its own
 * database with the sample places, and its clock starts at the fixtures' time.
 */
export async function startTestBackend(tilesDirectory?: string): Promise<TestBackend> {
  const clockOffsetMs = NOW - Date.now();
  const resources = await createTestResources(() => new Date(Date.now() + clockOffsetMs));
  const { database, getNow } = resources.dependencies;
  await storeSamplePlaces(database);
  const app = await buildDevApp(resources.dependencies, tilesDirectory);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    countMediaFiles: resources.countMediaFiles,
    readSignInCode: email =>
      waitUntil(`a sign-in code for ${email}`, () => resources.smtp.takeSignInCode(email)),
    async setEntitlement(email, level) {
      await findOrCreateAccount(database, email);
      const expiresAt =
        level === 'free' ? null : addMilliseconds(getNow(), ENTITLEMENT_DURATION_MS);
      await updateEntitlement(database, email, level, expiresAt);
    },
    async createSession(email) {
      const account = await findOrCreateAccount(database, email);
      return { accountId: account.id, token: await startSession(database, account.id, getNow()) };
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await resources.dispose();
    },
  };
}
