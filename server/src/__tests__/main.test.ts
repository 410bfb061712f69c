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

test('finishes an upload in progress before it exits on SIGTERM', async context => {
  server.now = new Date();
  const client = await server.createSubscriber('plus');
  const instance = await startInstance(context);
  const { body, response } = openUpload(`${instance.url}/media/photo`, client);
  body.write('first half');
  await waitUntil('the upload to start', () => server.countMediaFiles() === 1);

  const exitCode = instance.stop();
  await waitUntil('the port to close', () =>
    fetch(instance.url).then(
      () => false,
      () => true,
    ),
  );
  body.end('second half');

  assert.equal((await response)?.statusCode, 200);
  assert.equal(await exitCode, 0);
});

test('refuses to start and names each invalid setting', async () => {
  const { exitCode, output } = await runScript('start', [], {
    env: { DATABASE_URL: '', SMTP_URL: 'example.com', PORT: 'http' },
  });

  assert.equal(exitCode, 1);
  assert.match(output, /DATABASE_URL: .*PORT: .*SMTP_URL: /s);
});
