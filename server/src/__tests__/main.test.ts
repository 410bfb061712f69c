import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { startServerProcess } from '../../../dev/backend/serverProcess';
import { waitUntil } from '../../../dev/backend/waitUntil';
import { openUpload } from './support/openUpload';
import { runScript } from './support/runScript';
import { EMAIL, setUpTestServer } from './support/testServer';

const server = setUpTestServer();

async function startInstance(context: TestContext) {
  const instance = await startServerProcess(server.resources);
  context.after(instance.stop);
  return instance;
}

function postJson(url: string, body: object) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

test('two instances on one database serve one sign-in', async context => {
  const [first, second] = await Promise.all([startInstance(context), startInstance(context)]);

  await postJson(`${first.url}/auth/code`, { email: EMAIL });
  const code = server.resources.smtp.takeSignInCode(EMAIL);
  const verification = await postJson(`${second.url}/auth/verify`, { email: EMAIL, code });
  const { token } = JSON.parse(await verification.text());
  const account = await fetch(`${first.url}/account`, {
    headers: { authorization: `Bearer ${token}` },
  });

  assert.equal(JSON.parse(await account.text()).email, EMAIL);
});

/** Sends SIGTERM during an upload, and ends the upload once the shutdown has started. */
async function stopDuringUpload(context: TestContext) {
  server.now = new Date();
  const client = await server.createSubscriber('plus');
  const instance = await startInstance(context);
  let logText = '';
  instance.child.stdout?.on('data', chunk => (logText += chunk));
  const { body, response } = openUpload(`${instance.url}/media/photo`, client);
  body.write('first half');
  await waitUntil('the upload to start', () => server.countMediaFiles() === 1);

  const exitCode = instance.stop();
  await waitUntil('the shutdown to start', () => logText.includes('shutting down'));
  body.end('second half');
  return { response: await response, exitCode: await exitCode };
}

test('finishes an upload in progress after SIGTERM', async context => {
  const { response } = await stopDuringUpload(context);

  assert.equal(response?.statusCode, 200);
});

test('exits with code 0 after SIGTERM although a client keeps its connection open', async context => {
  const { exitCode } = await stopDuringUpload(context);

  assert.equal(exitCode, 0);
});

test('refuses to start and names each invalid setting', async () => {
  const { exitCode, output } = await runScript('start', [], {
    env: { DATABASE_URL: '', SMTP_URL: 'example.com', PORT: 'http' },
  });

  assert.equal(exitCode, 1);
  assert.match(output, /DATABASE_URL: .*PORT: .*SMTP_URL: /s);
});
