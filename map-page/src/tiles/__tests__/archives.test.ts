import { readFileSync } from 'node:fs';
import { openArchive, rangeRequests } from '../archives';

const archiveBytes = readFileSync('src/assets/basemap/relief.pmtiles');

function readArchiveRange(offset: number, length: number) {
  return archiveBytes.toString('base64', offset, offset + length);
}

/** Stands in for the app's end of the bridge. */
function answerRangeRequests(readRange: (offset: number, length: number) => string | null) {
  window.ReactNativeWebView = {
    postMessage(json) {
      const { requestId, offset, length } = JSON.parse(json);
      rangeRequests.resolveRequest(requestId, readRange(offset, length));
    },
  };
}

function createWorldTileReader() {
  const readTile = openArchive({ origin: 'bundle', name: 'relief' });
  return () => readTile([0, 0, 0], new AbortController());
}

afterEach(() => jest.useRealTimers());

test('reads a tile when the app takes minutes to answer', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  answerRangeRequests((offset, length) => {
    jest.advanceTimersByTime(120_000);
    return readArchiveRange(offset, length);
  });
  const readWorldTile = createWorldTileReader();

  const tile = await readWorldTile();

  expect(tile.byteLength).toBeGreaterThan(0);
});

test('rejects when the app fails to read a range', async () => {
  answerRangeRequests(() => null);
  const readWorldTile = createWorldTileReader();

  await expect(readWorldTile()).rejects.toThrow('at offset 0 of relief failed');
});

test('reads the header again after its read has failed', async () => {
  const readWorldTile = createWorldTileReader();
  answerRangeRequests(() => null);
  await readWorldTile().catch(() => {});
  answerRangeRequests(readArchiveRange);

  const tile = await readWorldTile();

  expect(tile.byteLength).toBeGreaterThan(0);
});
