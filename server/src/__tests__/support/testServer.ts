import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import assert from 'node:assert/strict';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, afterEach, before, beforeEach } from 'node:test';
import { createTestResources, type TestResources } from '../../../../dev/backend/testResources';
import { buildApp, type AppOptions } from '../../app';
import { startSession } from '../../auth/sessions';
import { findOrCreateAccount, updateEntitlement, type Entitlement } from '../../database/accounts';
import type { Dependencies } from '../../dependencies';
import { addMilliseconds, DAY_MS } from '../../durations';

export const EMAIL = 'hiker@example.com';
export const START_TIME = new Date('2027-08-11T12:00:00.000Z');
export const ENTITLEMENT_DURATION_MS = 30 * DAY_MS;

export type TestClient = ReturnType<TestServer['createClient']>;

class TestServer {
  resources!: TestResources;
  dependencies!: Dependencies;
  app!: FastifyInstance;
  now = START_TIME;
  logLines: string[] = [];

  get database() {
    return this.resources.dependencies.database;
  }

  /** Replaces `app` with one that has other dependencies or options. */
  async rebuildApp(dependencies: Partial<Dependencies> = {}, options: Partial<AppOptions> = {}) {
    await this.app?.close();
    const stream = { write: (line: string) => this.logLines.push(line) };
    this.dependencies = { ...this.resources.dependencies, ...dependencies };
    this.app = await buildApp(this.dependencies, { log: { level: 'info', stream }, ...options });
  }

  advanceTime(durationMs: number) {
    this.now = addMilliseconds(this.now, durationMs);
  }

  requestCode(email = EMAIL, options: InjectOptions = {}) {
    return this.app.inject({ method: 'POST', url: '/auth/code', body: { email }, ...options });
  }

  async receiveCode(email = EMAIL) {
    await this.requestCode(email);
    return this.resources.smtp.takeSignInCode(email)!;
  }

  verifyCode(code: string, email = EMAIL) {
    return this.app.inject({ method: 'POST', url: '/auth/verify', body: { email, code } });
  }

  createClient(token: string) {
    const authorization = `Bearer ${token}`;
    const sendRequest = (options: InjectOptions) =>
      this.app.inject({ ...options, headers: { authorization, ...options.headers } });
    return {
      token,
      authorization,
      get: (url: string) => sendRequest({ url }),
      post: (url: string, headers?: InjectOptions['headers']) =>
        sendRequest({ method: 'POST', url, headers }),
      put: (url: string, body: InjectOptions['body'], headers?: InjectOptions['headers']) =>
        sendRequest({ method: 'PUT', url, body, headers }),
      delete: (url: string) => sendRequest({ method: 'DELETE', url }),
    };
  }

  /** Signs in with a code received over SMTP. */
  async signIn(email = EMAIL) {
    const response = await this.verifyCode(await this.receiveCode(email), email);
    return this.createClient(response.json().token);
  }

  /** Returns a signed-in client whose level lasts for `ENTITLEMENT_DURATION_MS`. */
  async createSubscriber(level: Entitlement, email = EMAIL) {
    const account = await findOrCreateAccount(this.database, email);
    const expiresAt = addMilliseconds(this.now, ENTITLEMENT_DURATION_MS);
    await updateEntitlement(this.database, email, level, expiresAt);
    return this.createClient(await startSession(this.database, account.id, this.now));
  }

  countMediaFiles() {
    return this.resources.countMediaFiles();
  }

  async listTableNames() {
    const rows = await this.database.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
    );
    return rows.map(row => String(row.tablename));
  }

  /** Returns every value in every table as text. */
  async dumpDatabase() {
    const tableNames = await this.listTableNames();
    const values: unknown[] = [];
    for (const tableName of tableNames) {
      const rows = await this.database.query(`SELECT * FROM ${tableName}`);
      values.push(...rows.flatMap(Object.values));
    }
    // A query without ORDER BY can return equal rows in another order.
    return values.map(String).sort().join('\n');
  }

  async resetState() {
    for (const tableName of await this.listTableNames()) {
      await this.database.query(`DELETE FROM ${tableName}`);
    }
    const { mediaDirectory, smtp } = this.resources;
    for (const entryName of readdirSync(mediaDirectory)) {
      rmSync(path.join(mediaDirectory, entryName), { recursive: true });
    }
    smtp.messages = [];
    smtp.isAccepting = true;
    this.now = START_TIME;
    this.logLines = [];
  }
}

/** Gives each test of the calling file a new app on an empty database, with a fixed clock. */
export function setUpTestServer() {
  const server = new TestServer();
  before(async () => {
    server.resources = await createTestResources(() => server.now);
  });
  beforeEach(() => server.rebuildApp());
  afterEach(async () => {
    server.app.server.closeAllConnections();
    await server.app.close();
    await server.resetState();
  });
  after(() => server.resources.dispose());
  return server;
}

export function assertError(response: LightMyRequestResponse, statusCode: number, code: string) {
  assert.deepEqual(
    { statusCode: response.statusCode, code: response.json().error?.code },
    { statusCode, code },
  );
}

export function getSortedStatusCodes(responses: LightMyRequestResponse[]) {
  return responses.map(response => response.statusCode).sort();
}
