import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runScript } from '../../__tests__/support/runScript';
import { startTcpProxy } from '../../__tests__/support/tcpProxy';
import { createTemporaryDirectory } from '../../__tests__/support/temporaryFiles';
import { EMAIL, setUpTestServer } from '../../__tests__/support/testServer';

const server = setUpTestServer();

function setEntitlement(args: string[], databaseUrl = server.resources.databaseUrl) {
  return runScript('entitlement:set', args, { env: { DATABASE_URL: databaseUrl } });
}

test('entitlement:set upgrades a trial until the end of the given day', async () => {
  const client = await server.signIn();
  await client.post('/account/trial');

  await setEntitlement(['Hiker@Example.com', 'plus', '2099-12-31']);

  const account = (await client.get('/account')).json();
  assert.equal(account.entitlement, 'plus');
  assert.equal(account.entitlementExpiresAt, '2099-12-31T23:59:59.999Z');
});

test('entitlement:set revokes a level without a date', async () => {
  const client = await server.createSubscriber('plus');

  await setEntitlement([EMAIL, 'free']);

  assert.equal((await client.get('/account')).json().entitlement, 'free');
});

for (const { args, expectedOutput } of [
  { args: [EMAIL, 'plus', '2099-12-31'], expectedOutput: `no account has email ${EMAIL}` },
  { args: [EMAIL, 'gold', '2099-12-31'], expectedOutput: 'invalid level "gold"' },
  { args: [EMAIL, 'plus', '2099-02-30'], expectedOutput: 'invalid date "2099-02-30"' },
]) {
  test(`entitlement:set fails with: ${expectedOutput}`, async () => {
    const { exitCode, output } = await setEntitlement(args);

    assert.equal(exitCode, 1);
    assert.match(output, new RegExp(expectedOutput));
  });
}

test('a command names DATABASE_URL in one line when PostgreSQL is unreachable', async context => {
  const proxy = await startTcpProxy(server.resources.databaseUrl);
  context.after(proxy.close);
  proxy.startOutage();

  const { output } = await setEntitlement([EMAIL, 'free'], proxy.url);

  assert.match(output, /^Error: PostgreSQL at DATABASE_URL is unavailable: .*\n$/);
});

test('places:import reads a path relative to the directory where npm was run', async () => {
  const cwd = createTemporaryDirectory({
    'huts.csv':
      'id,name,kind,region,lat,lon,elevation_m,population\nh1,High Hut,hut,,46.7,-122,,\nh2,Lost Hut,hut,,,,,',
  });

  const { output } = await runScript('places:import', ['huts.csv'], {
    cwd,
    env: { DATABASE_URL: server.resources.databaseUrl },
  });

  assert.equal(output, 'Places imported: 1. Rows skipped for lack of usable coordinates: 1.\n');
});
