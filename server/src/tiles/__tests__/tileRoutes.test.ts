import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TileType } from 'pmtiles';
import { createTemporaryDirectory } from '../../__tests__/support/temporaryFiles';
import { assertError, setUpTestServer } from '../../__tests__/support/testServer';

const BOUNDS = [-122, 46.5, -121.5, 47];

const server = setUpTestServer();

/** The offsets are those of the PMTiles version 3 header. */
function buildArchive(tileType: TileType) {
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  header.set([tileType, 9, 15], 99);
  BOUNDS.forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index));
  return header;
}

function serveFiles(files: Record<string, string | Buffer>) {
  return server.rebuildApp({}, { tilesDirectory: createTemporaryDirectory(files) });
}

test('lists nothing without a tiles directory', async () => {
  assert.deepEqual((await server.app.inject('/tiles')).json(), []);
});

test('describes each archive from its header', async () => {
  await serveFiles({
    'park.pmtiles': buildArchive(TileType.Mvt),
    'relief.pmtiles': buildArchive(TileType.Png),
    'notes.txt': '',
  });

  assert.deepEqual((await server.app.inject('/tiles')).json(), [
    { name: 'park.pmtiles', type: 'vector', bounds: BOUNDS, minZoom: 9, maxZoom: 15 },
    { name: 'relief.pmtiles', type: 'terrain', bounds: BOUNDS, minZoom: 9, maxZoom: 15 },
  ]);
});

test('serves a byte range', async () => {
  await serveFiles({ 'my park.pmtiles': buildArchive(TileType.Mvt) });

  const response = await server.app.inject({
    url: '/tiles/my%20park.pmtiles',
    headers: { range: 'bytes=2-6' },
  });

  assert.deepEqual([response.statusCode, response.body], [206, 'Tiles']);
});

test('refuses a range past the end and gives the size', async () => {
  await serveFiles({ 'park.pmtiles': buildArchive(TileType.Mvt) });

  const response = await server.app.inject({
    url: '/tiles/park.pmtiles',
    headers: { range: 'bytes=500-600' },
  });

  assertError(response, 416, 'range_not_satisfiable');
  assert.equal(response.headers['content-range'], 'bytes */127');
});

test('serves no file that is not a listed archive', async () => {
  await serveFiles({ 'notes.txt': 'private' });

  assertError(await server.app.inject('/tiles/notes.txt'), 404, 'not_found');
});

test('refuses to start with a file that is not PMTiles', async () => {
  await assert.rejects(serveFiles({ 'park.pmtiles': 'text' }), /park\.pmtiles is not a PMTiles/);
});

test('refuses to start with an archive of JPEG tiles', async () => {
  await assert.rejects(serveFiles({ 'aerial.pmtiles': buildArchive(TileType.Jpeg) }), /has Jpeg/);
});
