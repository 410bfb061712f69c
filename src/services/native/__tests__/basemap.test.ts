import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createBasemap } from '../basemap';

const mockFiles = new Map<string, string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/Ridgenote.app',
  exists: async path => mockFiles.has(path),
  copyFileAssets: jest.fn(async (_assetPath, path) => mockFiles.set(path, 'PMTiles')),
  async moveFile(from, to) {
    mockFiles.set(to, mockFiles.get(from));
    mockFiles.delete(from);
  },
  read: async (path, length, position) =>
    btoa(mockFiles.get(path).slice(position, position + length)),
}));

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(fs.copyFileAssets).mockClear();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('reads a range from the main bundle on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockFiles.set('/Ridgenote.app/basemap/world.pmtiles', 'Bundled');

  expect(await createBasemap().readRange('world', 2, 4)).toBe(btoa('ndle'));
});

test('extracts an Android asset once for concurrent and later reads', async () => {
  const basemap = createBasemap();

  await Promise.all([basemap.readRange('world', 0, 2), basemap.readRange('world', 2, 4)]);
  await basemap.readRange('world', 0, 2);

  expect(jest.mocked(fs.copyFileAssets).mock.calls).toEqual([
    ['basemap/world.pmtiles', expect.any(String)],
  ]);
});

test('extracts again after an interrupted copy', async () => {
  const basemap = createBasemap();
  jest.mocked(fs.copyFileAssets).mockImplementationOnce(async (_assetPath, path) => {
    mockFiles.set(path, 'PM');
    throw new Error('ENOSPC');
  });
  await expect(basemap.readRange('world', 2, 4)).rejects.toThrow('ENOSPC');

  expect(await basemap.readRange('world', 2, 4)).toBe(btoa('Tile'));
});

test('extracts again after the system has emptied the cache', async () => {
  const basemap = createBasemap();
  await basemap.readRange('world', 0, 2);
  mockFiles.clear();

  expect(await basemap.readRange('world', 2, 4)).toBe(btoa('Tile'));
});
