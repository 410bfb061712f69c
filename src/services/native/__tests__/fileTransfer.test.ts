import { downloadFile, mkdir } from '@dr.pogodin/react-native-fs';
import AxiosMockAdapter from 'axios-mock-adapter';
import { createHttpClient, getErrorStatus } from '../../../api/httpClient';
import { createFileTransfer } from '../fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  mkdir: jest.fn(async () => {}),
  downloadFile: jest.fn(() => ({ promise: Promise.resolve({ statusCode: 200 }) })),
}));

const httpClient = createHttpClient('http://backend.test');
const backend = new AxiosMockAdapter(httpClient);
const fileTransfer = createFileTransfer(httpClient);
const request = {
  url: '/media/photo.jpg',
  path: '/app data/photo.jpg',
  headers: { Authorization: 'Bearer token', 'Content-Type': 'application/octet-stream' },
  signal: new AbortController().signal,
};

beforeEach(() => jest.clearAllMocks());

test('uploads an unserialized { uri } body with its content type', async () => {
  backend.onPut().reply(200, { etag: 'abc' });

  await fileTransfer.uploadFile(request);

  expect(backend.history.put).toMatchObject([
    { data: { uri: 'file:///app%20data/photo.jpg' }, headers: request.headers },
  ]);
});

test('downloads from the address of the backend, with the headers', async () => {
  await fileTransfer.downloadFile(request);

  expect(downloadFile.mock.lastCall).toMatchObject([
    {
      fromUrl: 'http://backend.test/media/photo.jpg',
      toFile: request.path,
      headers: request.headers,
    },
  ]);
});

test('creates the directory of a download', async () => {
  await fileTransfer.downloadFile(request);

  expect(mkdir).toHaveBeenCalledWith('/app data');
});

test('rejects with the status when the library resolves with a 401', async () => {
  downloadFile.mockReturnValueOnce({ promise: Promise.resolve({ statusCode: 401 }) });

  expect(await fileTransfer.downloadFile(request).catch(getErrorStatus)).toBe(401);
});

test('rejects with a network error when the library rejects', async () => {
  downloadFile.mockImplementationOnce(() => ({ promise: Promise.reject(new Error('timeout')) }));

  await expect(fileTransfer.downloadFile(request)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('rejects when iOS reports a resumable download and never settles', async () => {
  downloadFile.mockImplementationOnce(({ resumable }) => ({
    promise: new Promise(() => resumable()),
  }));

  await expect(fileTransfer.downloadFile(request)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('starts no download once the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    fileTransfer.downloadFile({ ...request, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'ERR_CANCELED' });

  expect(downloadFile).not.toHaveBeenCalled();
});
