import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { zipArchives } from '../zipArchives';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const listeners = new Set();

subscribe.mockImplementation(listener => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

test('zips a list of files at the fastest level', async () => {
  await zipArchives.createZip(['/cache/trip.json'], '/cache/trip.zip', () => {});

  expect(zip).toHaveBeenCalledWith(['/cache/trip.json'], '/cache/trip.zip', 1);
});

test('reports the progress of an operation', async () => {
  const onProgress = jest.fn();
  unzip.mockImplementationOnce(async filePath =>
    listeners.forEach(listener => listener({ progress: 0.5, filePath })),
  );

  await zipArchives.extractZip('/cache/trip.zip', '/cache/entries', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('removes the progress listener when an operation fails', async () => {
  unzip.mockRejectedValueOnce(new Error('invalid CRC'));

  await expect(
    zipArchives.extractZip('/cache/trip.zip', '/cache/entries', () => {}),
  ).rejects.toThrow('invalid CRC');

  expect(listeners.size).toBe(0);
});

test('lists each entry with its unpacked size', async () => {
  listContents.mockResolvedValueOnce([
    { path: 'trip.json', size: 900, compressedSize: 200, isDirectory: false, isEncrypted: false },
  ]);

  expect(await zipArchives.listEntries('/cache/trip.zip')).toEqual([
    { path: 'trip.json', sizeBytes: 900 },
  ]);
});
