import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import {
  assertError,
  ENTITLEMENT_DURATION_MS,
  getSortedStatusCodes,
  setUpTestServer,
  START_TIME,
  type TestClient,
} from '../../__tests__/support/testServer';
import { QUOTA_BYTES } from '../uploadRules';

const server = setUpTestServer();
let client: TestClient;
let otherClient: TestClient;

beforeEach(async () => {
  client = await server.createSubscriber('plus');
  otherClient = await server.createSubscriber('plus', 'other@example.com');
});

function computeEtag(content: string) {
  return createHash('sha256').update(content).digest('hex');
}

for (const contentType of ['image/jpeg', 'application/json', 'text/plain', undefined]) {
  test(`returns the bytes that were uploaded with content type ${contentType}`, async () => {
    const content = randomBytes(100_000);

    await client.put(
      '/media/trips/1/photo.jpg',
      content,
      contentType ? { 'content-type': contentType } : {},
    );

    assert.deepEqual((await client.get('/media/trips/1/photo.jpg')).rawPayload, content);
  });
}

test('stores an empty object', async () => {
  await client.put('/media/empty', '');

  const response = await client.get('/media/empty');

  assert.deepEqual([response.statusCode, response.body], [200, '']);
});

test('uses the SHA-256 of the content as the etag', async () => {
  const response = await client.put('/media/photo', 'bytes');

  assert.deepEqual(response.json(), { etag: computeEtag('bytes') });
  assert.equal((await client.get('/media/photo')).headers.etag, `"${computeEtag('bytes')}"`);
});

test('never serves an object as a page', async () => {
  await client.put('/media/page.html', '<script></script>', { 'content-type': 'text/html' });

  const { headers } = await client.get('/media/page.html');

  assert.equal(headers['content-type'], 'application/octet-stream');
  assert.equal(headers['x-content-type-options'], 'nosniff');
});

test('lists the objects with the used bytes and the quota', async () => {
  await client.put('/media/b', '22');
  await client.put('/media/a', '1');
  const updatedAt = START_TIME.toISOString();

  assert.deepEqual((await client.get('/media')).json(), {
    objects: [
      { key: 'a', sizeBytes: 1, etag: computeEtag('1'), updatedAt },
      { key: 'b', sizeBytes: 2, etag: computeEtag('22'), updatedAt },
    ],
    usedBytes: 3,
    quotaBytes: QUOTA_BYTES,
  });
});

test('stores a key that is a path prefix of another key', async () => {
  await client.put('/media/trip/photo', 'child');

  await client.put('/media/trip', 'parent');

  assert.equal((await client.get('/media/trip/photo')).body, 'child');
  assert.equal((await client.get('/media/trip')).body, 'parent');
});

test('keeps only the new content of a replaced object', async () => {
  await client.put('/media/photo', 'old');

  await client.put('/media/photo', 'new');

  assert.equal((await client.get('/media/photo')).body, 'new');
  assert.equal(server.countMediaFiles(), 1);
});

test('deletes an object with its content', async () => {
  await client.put('/media/photo', 'bytes');

  await client.delete('/media/photo');

  assertError(await client.get('/media/photo'), 404, 'not_found');
  assert.equal(server.countMediaFiles(), 0);
});

test('accepts the deletion of a missing object', async () => {
  assert.equal((await client.delete('/media/missing')).statusCode, 204);
});

test('accepts a key of 6 segments and 255 characters', async () => {
  const response = await client.put(`/media/${'a/b/c/d/e/'.padEnd(255, 'f')}`, 'bytes');

  assert.equal(response.statusCode, 200);
});

for (const [description, key] of Object.entries({
  'no characters': '',
  'a parent segment': 'a%2F..%2Fb',
  'a leading dot': '.hidden',
  'an empty segment': 'a//b',
  'a backslash': 'a%5Cb',
  'a NUL character': 'a%00',
  'a trailing line break': 'a%0A',
  '7 segments': 'a/b/c/d/e/f/g',
  '256 characters': 'a'.repeat(256),
})) {
  test(`refuses a key with ${description}`, async () => {
    assertError(await client.put(`/media/${key}`, 'bytes'), 400, 'invalid_request');
  });
}

for (const level of ['free', 'trial', 'basic'] as const) {
  test(`refuses an upload on level ${level}`, async () => {
    const subscriber = await server.createSubscriber(level);

    assertError(await subscriber.put('/media/photo', 'bytes'), 403, 'plus_required');
  });
}

test('refuses an upload after Plus has expired', async () => {
  server.advanceTime(ENTITLEMENT_DURATION_MS);

  assertError(await client.put('/media/photo', 'bytes'), 403, 'plus_required');
});

test('allows a download after Plus has expired', async () => {
  await client.put('/media/photo', 'bytes');
  server.advanceTime(ENTITLEMENT_DURATION_MS);

  assert.equal((await client.get('/media/photo')).body, 'bytes');
});

test('allows a deletion after Plus has expired', async () => {
  await client.put('/media/photo', 'bytes');
  server.advanceTime(ENTITLEMENT_DURATION_MS);

  await client.delete('/media/photo');

  assert.deepEqual((await client.get('/media')).json().objects, []);
});

test("an account cannot read another's object", async () => {
  await client.put('/media/photo', 'bytes');

  assertError(await otherClient.get('/media/photo'), 404, 'not_found');
});

test("an account cannot list another's objects", async () => {
  await client.put('/media/photo', 'bytes');

  assert.deepEqual((await otherClient.get('/media')).json().objects, []);
});

test("an account cannot overwrite another's object", async () => {
  await client.put('/media/photo', 'bytes');

  await otherClient.put('/media/photo', 'other bytes');

  assert.equal((await client.get('/media/photo')).body, 'bytes');
});

test("an account cannot delete another's object", async () => {
  await client.put('/media/photo', 'bytes');

  await otherClient.delete('/media/photo');

  assert.equal((await client.get('/media/photo')).body, 'bytes');
});

test('If-Match refuses to replace a newer object', async () => {
  await client.put('/media/trip', 'newer');

  const response = await client.put('/media/trip', 'stale', {
    'if-match': `"${computeEtag('old')}"`,
  });

  assertError(response, 412, 'precondition_failed');
  assert.equal((await client.get('/media/trip')).body, 'newer');
});

test('If-Match refuses to recreate a deleted object', async () => {
  const response = await client.put('/media/trip', 'new', {
    'if-match': `"${computeEtag('old')}"`,
  });

  assertError(response, 412, 'precondition_failed');
});

test('If-Match lets one of several concurrent uploads replace an object', async () => {
  await client.put('/media/trip', 'old');
  const headers = { 'if-match': `"${computeEtag('old')}"` };

  const responses = await Promise.all(
    ['a', 'b', 'c'].map(content => client.put('/media/trip', content, headers)),
  );

  assert.deepEqual(getSortedStatusCodes(responses), [200, 412, 412]);
});

test('If-None-Match lets one of several concurrent uploads create an object', async () => {
  const headers = { 'if-none-match': '*' };

  const responses = await Promise.all(
    ['a', 'b', 'c'].map(content => client.put('/media/trip', content, headers)),
  );

  assert.deepEqual(getSortedStatusCodes(responses), [200, 412, 412]);
});
