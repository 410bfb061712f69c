import type { AxiosInstance } from 'axios';
import type { FileTransfer } from '../../src/services/fileTransfer';
import type { FakeFiles } from './fakeFiles';

/** Sends the in-memory `files` through `httpClient`. */
export function createFakeFileTransfer(httpClient: AxiosInstance, files: FakeFiles): FileTransfer {
  return {
    async uploadFile({ url, path, headers, signal }) {
      // axios sends a view's whole buffer, so the bytes get a buffer of their own.
      const body = new Uint8Array(await files.readBytes(path));
      return (await httpClient.put<unknown>(url, body, { headers, signal })).data;
    },
    async downloadFile({ url, path, headers, signal }) {
      const response = await httpClient.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
      });
      files.writeBytes(path, new Uint8Array(response.data));
    },
  };
}
